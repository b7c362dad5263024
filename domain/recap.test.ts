import { PARTNER_ID } from "@/dev/samples/builders";
import { addClaims, applyAction, createPerk, createTestWallet } from "@/test/wallets";

import { closeCard, reopenCard } from "./actions/cards";
import { markRecapSeen } from "./actions/recap";
import { calculateRecap, getRecapMonth, isRecapDue } from "./recap";

const TODAY = "2027-04-20";

function closeCardOn(today) {
  return applyAction(createTestWallet(), closeCard, { userCardId: "card-1", today });
}

function listPerkIds(periods) {
  return periods.map(({ perk }) => perk.terms.id);
}

describe("getRecapMonth", () => {
  it.each([
    ["2027-03-31", { start: "2027-02-01", end: "2027-02-28" }],
    ["2028-01-01", { start: "2027-12-01", end: "2027-12-31" }],
  ])("returns the calendar month before %s", (today, expected) => {
    expect(getRecapMonth(today)).toEqual(expected);
  });
});

describe("calculateRecap", () => {
  it("counts a credit claimed in two parts once", () => {
    const wallet = addClaims(
      createTestWallet(),
      { amount: 400, claimedOn: "2027-03-01" },
      { amount: 295, claimedOn: "2027-03-31" },
    );
    expect(calculateRecap(wallet, TODAY)).toMatchObject({
      lastMonth: { captured: 695 },
      creditCount: 1,
    });
  });

  it("has no month to compare with after the first tracked month", () => {
    expect(
      calculateRecap(createTestWallet({ addedOn: "2027-03-01" }), TODAY).monthBefore,
    ).toBeUndefined();
  });

  it("compares with an untracked month that has a backdated claim", () => {
    const wallet = addClaims(createTestWallet({ addedOn: "2027-03-01" }), {
      amount: 500,
      claimedOn: "2027-02-10",
    });
    expect(calculateRecap(wallet, TODAY).monthBefore.captured).toBe(500);
  });

  it("reports as missed only the periods that ended last month", () => {
    const perks = ["monthly", "quarterly", "annual"].map((period) =>
      createPerk({ id: period, period }),
    );
    expect(listPerkIds(calculateRecap(createTestWallet({ perks }), TODAY).missedPeriods)).toEqual([
      "monthly",
      "quarterly",
    ]);
  });

  it("lists the missed periods of read-only cards last", () => {
    const wallet = createTestWallet({ cards: [{ ownerId: PARTNER_ID }, {}] });
    expect(calculateRecap(wallet, TODAY).missedPeriods.map(({ card }) => card.id)).toEqual([
      "card-2",
      "card-1",
    ]);
  });

  it("reports as expiring only the periods that end this month", () => {
    const perks = ["monthly", "quarterly"].map((period) => createPerk({ id: period, period }));
    expect(listPerkIds(calculateRecap(createTestWallet({ perks }), TODAY).expiringPeriods)).toEqual(
      ["monthly"],
    );
  });

  it("lists an expiring certificate before the credits", () => {
    const perks = [
      createPerk(),
      createPerk({ id: "night", amount: 0, certificate: { useCount: 1 } }),
    ];
    expect(listPerkIds(calculateRecap(createTestWallet({ perks }), TODAY).expiringPeriods)).toEqual(
      ["night", "dining"],
    );
  });
});

describe("isRecapDue", () => {
  it.each([
    [true, "2027-03"],
    [true, ""],
    [true, null],
    [false, "2027-04"],
    [false, "2027-05"],
  ])("is %s in April when lastRecapMonth is %j", (expected, lastRecapMonth) => {
    expect(isRecapDue(createTestWallet({ settings: { lastRecapMonth } }), TODAY)).toBe(expected);
  });

  it.each([
    [true, "2027-03-31"],
    [false, "2027-04-01"],
  ])("is %s in April when the only card was added on %s", (expected, addedOn) => {
    expect(
      isRecapDue(createTestWallet({ addedOn, settings: { lastRecapMonth: "2027-03" } }), TODAY),
    ).toBe(expected);
  });

  it.each([
    [true, "2027-03-10"],
    [false, "2027-02-28"],
  ])("is %s in April when the only card was closed on %s", (expected, closedOn) => {
    expect(isRecapDue(closeCardOn(closedOn), TODAY)).toBe(expected);
  });

  it("is false when no card has a credit", () => {
    const wallet = createTestWallet({ perks: [], settings: { lastRecapMonth: "2027-03" } });
    expect(isRecapDue(wallet, TODAY)).toBe(false);
  });

  it("is false when the only card was closed for all of last month and then reopened", () => {
    const wallet = applyAction(closeCardOn("2027-02-10"), reopenCard, {
      userCardId: "card-1",
      today: "2027-04-01",
    });
    expect(isRecapDue(wallet, TODAY)).toBe(false);
  });
});

describe("markRecapSeen", () => {
  it("advances lastRecapMonth", () => {
    expect(
      applyAction(createTestWallet(), markRecapSeen, { seenOn: TODAY }).settings.lastRecapMonth,
    ).toBe("2027-04");
  });

  it("keeps a later lastRecapMonth after the clock moved back", () => {
    const wallet = createTestWallet({ settings: { lastRecapMonth: "2027-05" } });
    expect(applyAction(wallet, markRecapSeen, { seenOn: TODAY })).toBe(wallet);
  });
});
