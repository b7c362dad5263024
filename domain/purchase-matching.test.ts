import { createPurchase } from "@/test/purchases";
import {
  addClaims,
  applyAction,
  createPerk,
  createProduct,
  createTestWallet,
  PERK_KEY,
} from "@/test/wallets";

import { setTrackingMode } from "./actions/perks";
import { selectRateCategories } from "./actions/rate-selection";
import { listHeldCards } from "./held-cards";
import { getBestRate, listApplicableCredits } from "./purchase-matching";

function listCreditIds(wallet, purchase) {
  const credits = listApplicableCredits(listHeldCards(wallet)[0], createPurchase(purchase));
  return credits.map(({ perk }) => perk.terms.id);
}

const createWalletWith = (...perks) => createTestWallet({ perks: perks.map(createPerk) });

const GRUBHUB = { merchantHints: ["Grubhub"] };
const UBER_ONE = { merchantHints: ["Uber One"], purchaseCategories: [] };
const WALMART_PLUS = { merchantHints: ["Walmart+"], purchaseCategories: [] };
const SAKS = { category: "other", merchantHints: ["Saks"] };
const GLOBAL_ENTRY = {
  category: "travel",
  period: "multiyear",
  periodMonths: 48,
  merchantHints: ["Global Entry"],
};

describe("a credit", () => {
  it.each([
    ["to its own category when it lists none", {}, {}],
    ["to a category that it lists", { purchaseCategories: ["gas"] }, { category: "gas" }],
    ["at any merchant when it names none", {}, { merchant: "Corner Diner" }],
    ["by category when no merchant is entered", GRUBHUB, {}],
    ["at its merchant", GRUBHUB, { merchant: "Grubhub" }],
    ["despite case and spaces in the merchant", GRUBHUB, { merchant: " GRUB hub " }],
    [
      "despite accents and punctuation",
      { merchantHints: ["Café O'Neil"] },
      { merchant: "cafe oneil" },
    ],
    ["at its merchant when it has no category", UBER_ONE, { merchant: "Uber One" }],
    [
      "at its merchant when its category is other",
      SAKS,
      { merchant: "Saks", category: "online-shopping" },
    ],
    [
      "at its merchant when it is multi-year",
      GLOBAL_ENTRY,
      { merchant: "Global Entry", category: "travel" },
    ],
    ["at its minimum purchase", { minimumPurchase: 4000 }, {}],
    [
      "despite a minimum while the amount is unknown",
      { minimumPurchase: 5000 },
      { amount: undefined },
    ],
    ["before enrollment", { requiresEnrollment: true }, {}],
  ])("applies %s", (_case, perk, purchase) => {
    expect(listCreditIds(createWalletWith(perk), purchase)).toEqual(["dining"]);
  });

  it.each([
    ["to another category", {}, { category: "gas" }],
    ["to flights when it lists only travel", { category: "travel" }, { category: "flights" }],
    ["at another merchant", GRUBHUB, { merchant: "Corner Diner" }],
    [
      "at its merchant in a category that it does not list",
      GRUBHUB,
      { merchant: "Grubhub", category: "groceries" },
    ],
    ["at Uber when it is for Uber One", UBER_ONE, { merchant: "Uber" }],
    ["at Walmart when it is for Walmart+", WALMART_PLUS, { merchant: "Walmart" }],
    ["by category when it has none", UBER_ONE, {}],
    ["to everything else without its merchant", SAKS, { category: "other" }],
    ["by category when it is multi-year", GLOBAL_ENTRY, { category: "travel" }],
    ["when it is a certificate", { amount: 0, certificate: { useCount: 1 } }, {}],
    ["below its minimum purchase", { minimumPurchase: 4001 }, {}],
    ["before its start date", { startsOn: "2027-04-21" }, {}],
    ["after its end date", { endsOn: "2027-04-19" }, {}],
  ])("does not apply %s", (_case, perk, purchase) => {
    expect(listCreditIds(createWalletWith(perk), purchase)).toEqual([]);
  });

  it("does not apply once fully claimed", () => {
    const wallet = addClaims(createTestWallet(), { amount: 1000, claimedOn: "2027-04-02" });
    expect(listCreditIds(wallet)).toEqual([]);
  });

  it("does not apply while ignored", () => {
    const wallet = applyAction(createTestWallet(), setTrackingMode, {
      ...PERK_KEY,
      mode: "ignored",
    });
    expect(listCreditIds(wallet)).toEqual([]);
  });
});

describe("of several credits on one card", () => {
  it.each([
    ["expires first", { amount: 9000 }, { period: "annual", endsOn: "2027-06-25" }],
    ["has the shorter period", { period: "quarterly", amount: 9000 }, {}],
    ["is larger", {}, { amount: 1500, category: "rideshare", purchaseCategories: ["dining"] }],
    ["has the purchase's category", { category: "rideshare", purchaseCategories: ["dining"] }, {}],
  ])("the first is the one that %s", (_rule, other, expected) => {
    const wallet = createWalletWith({ ...other, id: "other" }, { ...expected, id: "expected" });
    expect(listCreditIds(wallet, { date: "2027-06-20" })).toEqual(["expected", "other"]);
  });
});

function createRateWallet(rates, selectableRate) {
  const earnRates = [{ category: "other", multiplier: 1 }, ...rates];
  return createTestWallet({ cards: [{ product: createProduct({ earnRates, selectableRate }) }] });
}

const getMultiplier = (wallet, purchase) =>
  getBestRate(listHeldCards(wallet)[0], createPurchase(purchase)).multiplier;

describe("the earn rate", () => {
  it.each([
    ["flights", 3],
    ["hotels", 3],
    ["car-rental", 3],
    ["transit", 1],
  ])("of a 3x travel card on %s is %ix", (category, expected) => {
    const wallet = createRateWallet([{ category: "travel", multiplier: 3 }]);
    expect(getMultiplier(wallet, { category })).toBe(expected);
  });

  it("is the highest of those that apply", () => {
    const wallet = createRateWallet([
      { category: "travel", multiplier: 5 },
      { category: "hotels", multiplier: 3 },
    ]);
    expect(getMultiplier(wallet, { category: "hotels" })).toBe(5);
  });

  it.each([
    ["bank travel", 10],
    ["Hilton", 1],
    ["", 1],
  ])("of a 10x portal card with merchant %j is %ix", (merchant, expected) => {
    const wallet = createRateWallet([
      { category: "hotels", multiplier: 10, merchants: ["Bank Travel"] },
    ]);
    expect(getMultiplier(wallet, { category: "hotels", merchant })).toBe(expected);
  });

  it.each([
    ["2027-03-31", 1],
    ["2027-04-01", 5],
    ["2027-06-30", 5],
    ["2027-07-01", 1],
  ])("of a card with 5x in the second quarter on %s is %ix", (date, expected) => {
    const wallet = createRateWallet([
      { category: "dining", multiplier: 5, startsOn: "2027-04-01", endsOn: "2027-06-30" },
    ]);
    expect(getMultiplier(wallet, { date })).toBe(expected);
  });
});

describe("a selectable rate", () => {
  const createSelectableWallet = (kind) =>
    createRateWallet([], {
      kind,
      multiplier: 5,
      categories: ["dining", "gas"],
      maxSelectionCount: 1,
    });

  const selectCategories = (kind, categories) =>
    applyAction(createSelectableWallet(kind), selectRateCategories, {
      userCardId: "card-1",
      categories,
      today: "2027-04-10",
    });

  it("does not apply before a pick", () => {
    expect(getMultiplier(createSelectableWallet("chosen"))).toBe(1);
  });

  it("does not apply to a category that was not picked", () => {
    expect(getMultiplier(selectCategories("chosen", ["gas"]))).toBe(1);
  });

  it("keeps a chosen category in later quarters", () => {
    expect(getMultiplier(selectCategories("chosen", ["dining"]), { date: "2028-01-01" })).toBe(5);
  });

  it("keeps a rotating category through its quarter", () => {
    expect(getMultiplier(selectCategories("rotating", ["dining"]), { date: "2027-06-30" })).toBe(5);
  });

  it("drops a rotating category after its quarter", () => {
    expect(getMultiplier(selectCategories("rotating", ["dining"]), { date: "2027-07-01" })).toBe(1);
  });

  it("refuses more picks than the card allows", () => {
    expect(() => selectCategories("chosen", ["dining", "gas"])).toThrow("Pick at most 1");
  });

  it("refuses a category that the card does not offer", () => {
    expect(() => selectCategories("chosen", ["hotels"])).toThrow("doesn’t offer that category");
  });
});
