import { addClaims, applyAction, createPerk, createTestWallet, PERK_KEY } from "@/test/wallets";

import { closeCard } from "./actions/cards";
import { setTrackingMode } from "./actions/perks";
import { listHeldCards } from "./held-cards";
import { calculateInsights } from "./insights";

function getInsights(wallet, today = "2027-04-20") {
  return calculateInsights(listHeldCards(wallet), today);
}

/** Returns the category shares of a wallet with one claim for each entry of `amountsByCategory`. */
function getCategoryShares(amountsByCategory) {
  const entries = Object.entries(amountsByCategory);
  const wallet = addClaims(
    createTestWallet({
      perks: entries.map(([category]) => createPerk({ id: category, category })),
    }),
    ...entries.map(([perkId, amount]) => ({ perkId, amount, claimedOn: "2027-04-01" })),
  );
  return getInsights(wallet).history.categories;
}

const februaryWallet = addClaims(createTestWallet(), { amount: 1000, claimedOn: "2027-02-05" });
const closedWallet = applyAction(februaryWallet, closeCard, {
  userCardId: "card-1",
  today: "2027-03-10",
});

describe("the capture history", () => {
  it("covers the current month and the five before it, across a year boundary", () => {
    expect(
      getInsights(createTestWallet(), "2027-03-31").history.months.map(({ start }) => start),
    ).toEqual(["2026-10-01", "2026-11-01", "2026-12-01", "2027-01-01", "2027-02-01", "2027-03-01"]);
  });

  it("splits claims at the month boundary", () => {
    const wallet = addClaims(
      createTestWallet(),
      { amount: 295, claimedOn: "2027-03-31" },
      { amount: 600, claimedOn: "2027-04-01" },
    );
    expect(getInsights(wallet).history.months.map(({ captured }) => captured)).toEqual([
      0, 0, 0, 0, 295, 600,
    ]);
  });

  it("excludes a claim from before its first month", () => {
    expect(getInsights(februaryWallet, "2027-08-01").history.captured).toBe(0);
  });

  it("keeps the claims of a closed card", () => {
    expect(getInsights(closedWallet).history.captured).toBe(1000);
  });

  it("keeps the claims of an ignored perk", () => {
    const wallet = applyAction(februaryWallet, setTrackingMode, { ...PERK_KEY, mode: "ignored" });
    expect(getInsights(wallet).history.captured).toBe(1000);
  });
});

describe("category shares", () => {
  it("are ordered by value", () => {
    expect(getCategoryShares({ dining: 100, travel: 200 })).toEqual([
      { category: "travel", captured: 200, percent: 67 },
      { category: "dining", captured: 100, percent: 33 },
    ]);
  });

  it("sum to 100 percent when each would round down", () => {
    const shares = getCategoryShares({ dining: 333, travel: 334, other: 333 });
    expect(shares.map(({ percent }) => percent)).toEqual([34, 33, 33]);
  });

  it("are empty without claims", () => {
    expect(getCategoryShares({})).toEqual([]);
  });
});

describe("the net total", () => {
  it("uses each card's own fee year", () => {
    const wallet = addClaims(
      createTestWallet({ cards: [{}, { anniversaryMonth: 3 }] }),
      { amount: 1000, claimedOn: "2027-02-05" },
      { userCardId: "card-2", amount: 700, claimedOn: "2027-02-05" },
    );
    expect(getInsights(wallet).net).toBe(1000 - 2 * 25_000);
  });

  it("includes a closed card until its fee year ends", () => {
    expect(getInsights(closedWallet, "2027-12-31").net).toBe(-24_000);
  });

  it("excludes a closed card after its fee year", () => {
    expect(getInsights(closedWallet, "2028-01-01").net).toBe(0);
  });
});
