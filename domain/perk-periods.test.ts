import { getRemaining, summarizeFirstCard } from "@/test/queries";
import { addClaims, createPerk, createTestWallet } from "@/test/wallets";

import { getDefaultClaimAmount, getResetDate } from "./perk-periods";

const createPerkWallet = (terms, card = {}) =>
  createTestWallet({ perks: [createPerk(terms)], cards: [card] });
const getPeriod = (wallet, date) => summarizeFirstCard(wallet, date).perks[0].period;

it("does not roll an unused half-year into the next", () => {
  expect(getRemaining(createPerkWallet({ amount: 5000, period: "semiannual" }), "2027-09-01")).toBe(
    5000,
  );
});

it.each([
  ["2027-11-30", 1500],
  ["2027-12-01", 3500],
])("uses the amount of the month on %s", (date, expected) => {
  expect(getRemaining(createPerkWallet({ amount: 1500, monthAmounts: { 12: 3500 } }), date)).toBe(
    expected,
  );
});

describe("a yearly credit claimed in February on a card with a March anniversary", () => {
  it.each([
    { resetBasis: "anniversary", resetsYearlyPerksOnAnniversary: false, expected: 1000 },
    { resetBasis: "calendar", resetsYearlyPerksOnAnniversary: false, expected: 0 },
    { resetBasis: "calendar", resetsYearlyPerksOnAnniversary: true, expected: 1000 },
  ])(
    "has $expected cents in April with basis $resetBasis and reset-all $resetsYearlyPerksOnAnniversary",
    ({ resetBasis, expected, ...card }) => {
      const wallet = createPerkWallet(
        { period: "annual", resetBasis },
        { ...card, anniversaryMonth: 3 },
      );
      expect(
        getRemaining(addClaims(wallet, { amount: 1000, claimedOn: "2027-02-10" }), "2027-04-10"),
      ).toBe(expected);
    },
  );
});

describe("start and end dates", () => {
  const wallet = createPerkWallet({
    period: "quarterly",
    startsOn: "2027-01-24",
    endsOn: "2027-08-31",
  });

  it("cut the first period short", () => {
    expect(getPeriod(wallet, "2027-02-01")).toMatchObject({
      start: "2027-01-24",
      end: "2027-03-31",
    });
  });

  it("cut the last period short", () => {
    expect(getPeriod(wallet, "2027-08-01")).toMatchObject({
      start: "2027-07-01",
      end: "2027-08-31",
    });
  });

  it.each(["2027-01-23", "2027-09-01"])("leave no period on %s", (date) => {
    expect(getPeriod(wallet, date)).toBeUndefined();
  });

  it("leave the last period without a reset date", () => {
    expect(getResetDate(getPeriod(wallet, "2027-08-01"))).toBeUndefined();
  });
});

describe("a per-use cap", () => {
  const wallet = createPerkWallet({ amount: 10_000, period: "annual", maxPerUse: 5000 });

  it("leaves $50 of $100 after a one-tap claim", () => {
    const amount = getDefaultClaimAmount(getPeriod(wallet, "2027-02-01"));
    expect(
      getPeriod(addClaims(wallet, { amount, claimedOn: "2027-02-01" }), "2027-02-01"),
    ).toMatchObject({ claimed: 5000, remaining: 5000 });
  });

  it("gives way to a smaller remaining amount", () => {
    const period = getPeriod(
      addClaims(wallet, { amount: 7000, claimedOn: "2027-02-01" }),
      "2027-02-01",
    );
    expect(getDefaultClaimAmount(period)).toBe(3000);
  });
});

describe("a multi-year credit", () => {
  const unusedWallet = createPerkWallet({ amount: 12_000, period: "multiyear", periodMonths: 48 });

  it.each([
    ["2028-06-01", 0],
    ["2031-02-09", 0],
    ["2031-02-10", 12_000],
  ])("used on 2027-02-10 has, on %s, %d cents", (date, expected) => {
    expect(
      getRemaining(addClaims(unusedWallet, { amount: 12_000, claimedOn: "2027-02-10" }), date),
    ).toBe(expected);
  });

  it("returns 48 months after the first claim of its cycle", () => {
    const wallet = addClaims(
      unusedWallet,
      { amount: 8500, claimedOn: "2027-02-10" },
      { amount: 3500, claimedOn: "2029-05-01" },
    );
    expect(getResetDate(getPeriod(wallet, "2030-01-01"))).toBe("2031-02-10");
  });
});

it("counts a certificate in uses, not dollars", () => {
  const wallet = createPerkWallet({ amount: 0, period: "annual", certificate: { useCount: 2 } });
  const period = getPeriod(
    addClaims(wallet, { amount: 5900, claimedOn: "2027-02-01" }),
    "2027-03-01",
  );
  expect(period).toMatchObject({ remaining: 0, remainingUseCount: 1, isOpen: true });
});
