import { createPerk, createTestWallet, PERK_KEY } from "@/test/wallets";

import { getClaimDateRange, getLastPeriodEnd } from "./claim-dates";
import { findCardPerk } from "./held-cards";

describe("getLastPeriodEnd on May 20", () => {
  it.each([
    ["a monthly perk", {}, "2027-04-30"],
    ["a quarterly perk", { period: "quarterly" }, "2027-03-31"],
    ["a perk that has ended", { endsOn: "2027-02-10" }, "2027-02-10"],
    ["a perk in its first period", { startsOn: "2027-05-01" }, undefined],
    ["a perk that has not started", { startsOn: "2027-06-01", endsOn: "2027-12-31" }, undefined],
    ["a multi-year perk", { period: "multiyear", periodMonths: 48 }, undefined],
  ])("handles %s", (_name, overrides, expected) => {
    const wallet = createTestWallet({ perks: [createPerk(overrides)] });
    expect(getLastPeriodEnd(findCardPerk(wallet, PERK_KEY), "2027-05-20")).toBe(expected);
  });
});

describe("getClaimDateRange", () => {
  it("ends today", () => {
    expect(getClaimDateRange(createPerk(), "2027-05-20").end).toBe("2027-05-20");
  });

  it("stays within the perk's start and end dates", () => {
    const terms = createPerk({ startsOn: "2027-02-01", endsOn: "2027-03-15" });
    expect(getClaimDateRange(terms, "2027-05-20")).toEqual({
      start: "2027-02-01",
      end: "2027-03-15",
    });
  });
});
