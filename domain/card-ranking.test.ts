import { PARTNER_ID } from "@/dev/samples/builders";
import { createBonus, createPurchase, TEST_CURRENCIES } from "@/test/purchases";
import {
  addClaims,
  applyAction,
  createPerk,
  createProduct,
  createTestWallet,
} from "@/test/wallets";

import { closeCard } from "./actions/cards";
import { setPointValue } from "./actions/point-values";
import { saveBonus } from "./actions/signup-bonuses";
import { listWalletCredits, rankCards, rankCardsByPercent } from "./card-ranking";

/** Returns a wallet with one card for each of `products`, which have no perks by default. */
function createWalletOf(...products) {
  return createTestWallet({
    cards: products.map(({ multiplier = 1, ...overrides }, index) => ({
      product: createProduct({
        id: `product-${index}`,
        earnRates: [{ category: "other", multiplier }],
        perks: [],
        ...overrides,
      }),
    })),
  });
}

const getRanking = (wallet, overrides) =>
  rankCards(wallet, createPurchase(overrides), TEST_CURRENCIES);

const listValues = (wallet, overrides) =>
  getRanking(wallet, overrides).rows.map(({ card, value }) => [card.id, value]);

const addBonus = (wallet, overrides) => applyAction(wallet, saveBonus, createBonus(overrides));

describe("cards with a credit", () => {
  it("rank first, at the value of the credit", () => {
    const wallet = createWalletOf({ multiplier: 5 }, { perks: [createPerk()] });
    expect(listValues(wallet)).toEqual([
      ["card-2", 1000],
      ["card-1", 200],
    ]);
  });

  it("rank among themselves by the value of the credit", () => {
    const wallet = createWalletOf(
      { perks: [createPerk()], multiplier: 50 },
      { perks: [createPerk({ amount: 1500 })] },
    );
    expect(listValues(wallet)).toEqual([
      ["card-2", 1500],
      ["card-1", 1000],
    ]);
  });

  it("return at most the purchase amount", () => {
    expect(listValues(createTestWallet(), { amount: 650 })).toEqual([["card-1", 650]]);
  });

  it("return at most the remaining balance", () => {
    const wallet = addClaims(createTestWallet(), { amount: 600, claimedOn: "2027-04-02" });
    expect(listValues(wallet)).toEqual([["card-1", 400]]);
  });

  it("return at most the per-use cap", () => {
    const wallet = createTestWallet({ perks: [createPerk({ maxPerUse: 250 })] });
    expect(listValues(wallet)).toEqual([["card-1", 250]]);
  });

  it("report points and bonus apart from the credit", () => {
    expect(getRanking(addBonus(createTestWallet())).rows[0]).toMatchObject({
      value: 1000,
      percentBack: 25,
      pointsValue: 40,
      bonusValue: 600,
      totalValue: 1640,
    });
  });

  it("use one credit and mention the others", () => {
    const wallet = createTestWallet({
      perks: [createPerk({ id: "yearly", period: "annual" }), createPerk()],
    });
    expect(getRanking(wallet).rows[0]).toMatchObject({
      creditValue: 1000,
      otherCredits: [{ perk: { key: { perkId: "yearly" } } }],
    });
  });
});

describe("cards without a credit", () => {
  it("rank a direct hotel booking without the portal rate", () => {
    const portalRate = { category: "hotels", multiplier: 10, merchants: ["Bank Travel"] };
    const wallet = createWalletOf(
      { rewardCurrency: "points", earnRates: [portalRate, { category: "other", multiplier: 2 }] },
      { rewardCurrency: "points", earnRates: [{ category: "hotels", multiplier: 4 }] },
    );
    expect(listValues(wallet, { category: "hotels", amount: 50_000 })).toEqual([
      ["card-2", 3000],
      ["card-1", 1500],
    ]);
  });

  it("rank by points at a restaurant that the only dining credit does not cover", () => {
    const wallet = createWalletOf(
      { perks: [createPerk({ merchantHints: ["Grubhub"] })] },
      { multiplier: 3 },
    );
    expect(listValues(wallet, { merchant: "Corner Diner" })).toEqual([
      ["card-2", 120],
      ["card-1", 40],
    ]);
  });

  it("reorder when a valuation changes", () => {
    const wallet = createWalletOf({ multiplier: 2 }, { rewardCurrency: "points" });
    const revalued = applyAction(wallet, setPointValue, { currency: "points", centsPerPoint: 2.5 });
    expect(listValues(wallet)[0]).toEqual(["card-1", 80]);
    expect(listValues(revalued)[0]).toEqual(["card-2", 100]);
  });

  it("rank by rate when their values round to the same cent", () => {
    const wallet = createWalletOf({ multiplier: 1 }, { multiplier: 2 });
    expect(listValues(wallet, { amount: 10 })[0]).toEqual(["card-2", 0]);
  });
});

describe("a sign-up bonus", () => {
  const wallet = createWalletOf({ multiplier: 1 }, { multiplier: 5 });

  it("adds its share to the points", () => {
    expect(listValues(addBonus(wallet))[0]).toEqual(["card-1", 640]);
  });

  it("counts only the spend that the target still needs", () => {
    const { rows } = getRanking(addBonus(wallet, { spentSoFar: 380_000 }), { amount: 50_000 });
    expect(rows[0].bonusValue).toBe(3000);
  });

  it("is valued like the card's points", () => {
    const pointsWallet = addBonus(createWalletOf({ rewardCurrency: "points" }));
    expect(getRanking(pointsWallet).rows[0].bonusValue).toBe(900);
  });

  it("counts on its deadline", () => {
    expect(listValues(addBonus(wallet, { deadline: "2027-04-20" }))[0]).toEqual(["card-1", 640]);
  });

  it.each([
    ["met", { spentSoFar: 400_000 }],
    ["expired", { deadline: "2027-04-19" }],
  ])("adds nothing once %s", (_status, overrides) => {
    expect(listValues(addBonus(wallet, overrides))).toEqual(listValues(wallet));
  });
});

describe("the highest total return", () => {
  it("is marked on a lower row, which keeps its rank", () => {
    const wallet = createWalletOf({ perks: [createPerk()] }, { multiplier: 5 });
    const { rows, highestTotalRow } = getRanking(wallet, { amount: 100_000 });
    expect(highestTotalRow).toBe(rows[1]);
    expect(highestTotalRow.card.id).toBe("card-2");
  });

  it("is not marked when a lower row only ties with the first", () => {
    const wallet = createWalletOf({ perks: [createPerk()] }, { multiplier: 2 });
    expect(getRanking(wallet, { amount: 100_000 }).highestTotalRow).toBeUndefined();
  });
});

describe("the ranked cards", () => {
  it("exclude a closed card", () => {
    const wallet = applyAction(createTestWallet(), closeCard, { userCardId: "card-1" });
    expect(getRanking(wallet)).toEqual({ rows: [] });
  });

  it("include a read-only card", () => {
    const wallet = createTestWallet({ cards: [{ ownerId: PARTNER_ID }] });
    expect(listValues(wallet)).toEqual([["card-1", 1000]]);
  });
});

describe("a purchase without an amount", () => {
  const purchase = createPurchase({ amount: undefined });
  const listPercents = (wallet) =>
    rankCardsByPercent(wallet, purchase, TEST_CURRENCIES).map(({ percentBack }) => percentBack);

  it("ranks cards by percent back", () => {
    const wallet = createWalletOf({ multiplier: 2 }, { multiplier: 2, rewardCurrency: "points" });
    expect(listPercents(wallet)).toEqual([3, 2]);
  });

  it("includes an active bonus in the percent", () => {
    expect(listPercents(addBonus(createTestWallet()))).toEqual([16]);
  });

  it("lists the credits of every card by expiry", () => {
    const wallet = createWalletOf(
      { perks: [createPerk({ period: "annual" })] },
      { perks: [createPerk()] },
    );
    expect(listWalletCredits(wallet, purchase).map(({ end }) => end)).toEqual([
      "2027-04-30",
      "2027-12-31",
    ]);
  });
});
