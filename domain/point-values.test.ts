import { TEST_CURRENCIES } from "@/test/purchases";
import { applyAction, createPerk, createProduct, createTestWallet, PERK_KEY } from "@/test/wallets";

import { resetPointValue, setPointValue } from "./actions/point-values";
import { findCardPerk } from "./held-cards";
import {
  getValuedCurrency,
  listPointValues,
  parsePointValueInput,
  suggestCertificateValue,
} from "./point-values";

const createWalletEarning = (rewardCurrency, perks = []) =>
  createTestWallet({ cards: [{ product: createProduct({ rewardCurrency, perks }) }] });

describe("parsePointValueInput", () => {
  it.each([
    ["2", 2],
    ["1.25", 1.25],
    ["1,5", 1.5],
    [".8", 0.8],
    ["1.", 1],
    [" 1.5¢ ", 1.5],
    ["0", 0],
  ])("reads %j as %d", (text, expected) => {
    expect(parsePointValueInput(text)).toEqual({ ok: true, value: expected });
  });

  it.each([
    ["", "Enter a number"],
    [".", "Enter a number"],
    ["1.2.3", "Enter a number"],
    ["-1", "negative"],
    ["$0.015", "not dollars"],
    ["1.125", "two decimal places"],
    ["1,500", "100¢"],
    ["101", "100¢"],
  ])("refuses %j with a message containing %j", (text, cause) => {
    expect(parsePointValueInput(text).error.message).toContain(cause);
  });
});

describe("a valuation", () => {
  const anniversaryPoints = createPerk({ amount: 0, certificate: { useCount: 1, points: 5000 } });
  const wallet = applyAction(createWalletEarning("points", [anniversaryPoints]), setPointValue, {
    currency: "points",
    centsPerPoint: 2,
  });

  it("replaces the previous one", () => {
    const valuation = { currency: "points", centsPerPoint: 3 };
    expect(applyAction(wallet, setPointValue, valuation).pointValuations).toEqual([valuation]);
  });

  it("returns to the default on reset", () => {
    const resetWallet = applyAction(wallet, resetPointValue, { currency: "points" });
    expect(getValuedCurrency(resetWallet, "points", TEST_CURRENCIES).centsPerPoint).toBe(1.5);
  });

  it("is refused if it cannot be stored", () => {
    expect(setPointValue(wallet, { currency: "points", centsPerPoint: NaN }).ok).toBe(false);
  });

  it("prefills the value of anniversary points", () => {
    expect(suggestCertificateValue(wallet, findCardPerk(wallet, PERK_KEY), TEST_CURRENCIES)).toBe(
      10_000,
    );
  });
});

describe("listPointValues", () => {
  it("leaves out cash", () => {
    expect(listPointValues(createWalletEarning("cash"), TEST_CURRENCIES)).toMatchObject([
      { currency: "points", isHeld: false },
    ]);
  });

  it("includes a held currency that the catalogue lacks, at one cent", () => {
    expect(listPointValues(createWalletEarning("Local points"), [])).toMatchObject([
      { name: "Local points", centsPerPoint: 1, isHeld: true },
    ]);
  });
});
