import { getCatalogCard } from "@/dev/samples/builders";
import { createPerk, createProduct } from "@/test/wallets";

import { getYearlyCreditValue } from "./product-value";

it("values the Amex Gold's credits at $424 a year", () => {
  expect(getYearlyCreditValue(getCatalogCard("amex-gold"), "2027-01-09")).toBe(42_400);
});

it.each([
  [{ amount: 1500, monthAmounts: { 12: 3500 } }, 20_000],
  [{ spendRequirement: 100_000 }, 0],
  [{ endsOn: "2026-12-31" }, 0],
  [{ period: "multiyear", periodMonths: 48 }, 0],
])("values a perk with %j at %d cents a year", (terms, expected) => {
  expect(getYearlyCreditValue(createProduct({ perks: [createPerk(terms)] }), "2027-01-09")).toBe(
    expected,
  );
});
