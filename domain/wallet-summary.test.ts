import { PARTNER_ID } from "@/dev/samples/builders";
import { summarizeFirstCard } from "@/test/queries";
import { addClaims, applyAction, createPerk, createTestWallet, PERK_KEY } from "@/test/wallets";

import { setTrackingMode } from "./actions/perks";
import { summarizeWallet } from "./wallet-summary";

const FREE_NIGHT = createPerk({
  id: "night",
  amount: 0,
  period: "annual",
  certificate: { useCount: 1 },
});

describe("totals", () => {
  it("count the periods that have yet to start as remaining", () => {
    const perks = [
      createPerk(),
      createPerk({ id: "quarterly", amount: 5000, period: "quarterly" }),
      createPerk({ id: "annual", amount: 20_000, period: "annual" }),
    ];
    const wallet = addClaims(createTestWallet({ perks }), { amount: 600, claimedOn: "2027-02-10" });
    expect(summarizeWallet(wallet, "2027-02-10").totals).toEqual({
      month: { claimed: 600, remaining: 400 },
      quarter: { claimed: 600, remaining: 6400 },
      year: { claimed: 600, remaining: 50_400 },
    });
  });

  it.each(["2027-02-10", "2027-04-10"])(
    "count only the current anniversary year as remaining on %s",
    (today) => {
      const wallet = createTestWallet({
        perks: [createPerk({ period: "annual", resetBasis: "anniversary" })],
        cards: [{ anniversaryMonth: 3 }],
      });
      expect(summarizeWallet(wallet, today).totals.year.remaining).toBe(1000);
    },
  );

  it("keep an ignored perk's claims but not its remaining amount", () => {
    const wallet = addClaims(
      createTestWallet({ perks: [createPerk(), createPerk({ id: "rides", amount: 1500 })] }),
      { amount: 300, claimedOn: "2027-01-01" },
    );
    const ignoredWallet = applyAction(wallet, setTrackingMode, { ...PERK_KEY, mode: "ignored" });
    expect(summarizeWallet(ignoredWallet, "2027-01-10").totals.month).toEqual({
      claimed: 300,
      remaining: 1500,
    });
  });

  it.each([
    ["a multi-year credit", createPerk({ period: "multiyear", periodMonths: 48 })],
    ["a certificate", FREE_NIGHT],
    ["a credit behind a spend requirement", createPerk({ spendRequirement: 1_000_000 })],
    ["a credit that only some accounts get", createPerk({ eligibility: "From your second year" })],
  ])("leave %s out of remaining", (_description, perk) => {
    expect(
      summarizeWallet(createTestWallet({ perks: [perk] }), "2027-02-10").totals.year.remaining,
    ).toBe(0);
  });

  it("count a stored claim dated tomorrow", () => {
    const wallet = addClaims(createTestWallet(), { amount: 600, claimedOn: "2027-02-11" });
    expect(summarizeWallet(wallet, "2027-02-10").totals.month).toEqual({
      claimed: 600,
      remaining: 400,
    });
  });
});

describe("a card's result", () => {
  const perks = [createPerk({ amount: 30_000, period: "annual" }), FREE_NIGHT];

  it.each([
    [17_499, "cancel"],
    [17_500, "borderline"],
    [24_999, "borderline"],
    [25_000, "keep"],
  ])("with %d cents of a $250 fee is %s", (amount, expected) => {
    const wallet = addClaims(createTestWallet({ perks }), { amount, claimedOn: "2027-02-01" });
    expect(summarizeFirstCard(wallet, "2027-02-10").verdict).toBe(expected);
  });

  it("counts a free night at the user's value", () => {
    const wallet = addClaims(
      createTestWallet({ perks, cards: [{ annualFee: 55_000 }] }),
      { amount: 20_000, claimedOn: "2027-02-01" },
      { perkId: "night", amount: 45_000, claimedOn: "2027-03-01" },
    );
    expect(summarizeFirstCard(wallet, "2027-04-01")).toMatchObject({
      captured: 65_000,
      net: 10_000,
      verdict: "keep",
    });
  });

  it("counts only the claims of the current fee year", () => {
    const wallet = addClaims(
      createTestWallet({ cards: [{ anniversaryMonth: 3, anniversaryDay: 15 }] }),
      { amount: 600, claimedOn: "2027-03-14" },
      { amount: 400, claimedOn: "2027-03-15" },
    );
    expect(summarizeFirstCard(wallet, "2027-04-01").captured).toBe(400);
  });

  it("is separate for each holder of the same product", () => {
    const wallet = addClaims(createTestWallet({ cards: [{}, { ownerId: PARTNER_ID }] }), {
      amount: 1000,
      claimedOn: "2027-02-03",
    });
    expect(
      summarizeWallet(wallet, "2027-02-10").cards.map((card) => card.perks[0].remaining),
    ).toEqual([0, 1000]);
  });
});
