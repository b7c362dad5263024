import { listMissedDeadlines } from "@/test/queries";
import { addClaims, createPerk, createTestWallet, PERK_KEY } from "@/test/wallets";

import { listCurrentPeriods, listMissedPeriods, listPerkHistory } from "./credit-lists";

it("orders current periods by deadline, then value", () => {
  const perks = [
    createPerk({ id: "annual", period: "annual" }),
    createPerk({ id: "small" }),
    createPerk({ id: "large", amount: 2500 }),
  ];
  const periods = listCurrentPeriods(createTestWallet({ perks }), "2027-02-10");
  expect(periods.map(({ perk }) => perk.terms.id)).toEqual(["large", "small", "annual"]);
});

describe("missed periods", () => {
  it("start with the one that ended on the day the card was added", () => {
    expect(listMissedDeadlines(createTestWallet({ addedOn: "2027-02-28" }), "2027-04-30")).toEqual([
      "2027-03-31",
      "2027-02-28",
    ]);
  });

  it("hold what was left after partial claims", () => {
    const wallet = addClaims(
      createTestWallet(),
      { amount: 600, claimedOn: "2027-01-05" },
      { amount: 1000, claimedOn: "2027-02-05" },
    );
    expect(listMissedPeriods(wallet, { start: "2027-01-01", end: "2027-02-28" })).toMatchObject([
      { end: "2027-01-31", remaining: 400 },
    ]);
  });

  it("never include a multi-year credit", () => {
    const wallet = createTestWallet({
      perks: [createPerk({ period: "multiyear", periodMonths: 48 })],
    });
    expect(listMissedDeadlines(wallet, "2035-01-01")).toEqual([]);
  });
});

it("orders a perk's history by date of use", () => {
  const wallet = addClaims(
    createTestWallet(),
    { amount: 200, claimedOn: "2027-02-05" },
    { amount: 100, claimedOn: "2027-01-05" },
  );
  expect(listPerkHistory(wallet, PERK_KEY).map(({ amount }) => amount)).toEqual([200, 100]);
});
