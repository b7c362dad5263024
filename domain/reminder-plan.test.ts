import { fromZonedTime } from "date-fns-tz/fromZonedTime";

import { PARTNER_ID } from "@/dev/samples/builders";
import { addClaims, applyAction, createPerk, createTestWallet, PERK_KEY } from "@/test/wallets";

import { closeCard } from "./actions/cards";
import { undoClaim } from "./actions/claims";
import { setReminderOffset, setTrackingMode } from "./actions/perks";
import { updateSettings } from "./actions/settings";
import { getNextReminderDate, planReminders } from "./reminder-plan";

const PREMIUM = { entitlement: "premium" };

function createInstant(localTime = "2027-04-20T12:00", timeZone = "America/Los_Angeles") {
  return { now: fromZonedTime(localTime, timeZone), timeZone };
}

function listFireDates(wallet, instant = createInstant()) {
  return planReminders(wallet, instant).map(({ fireOn }) => fireOn);
}

describe("credit reminders", () => {
  it("fires 3 days before the period ends", () => {
    expect(listFireDates(createTestWallet())[0]).toBe("2027-04-27");
  });

  it("plans every period of the next twelve months", () => {
    const fireDates = listFireDates(createTestWallet());
    expect(fireDates).toHaveLength(12);
    expect(fireDates.slice(-2)).toEqual(["2028-02-26", "2028-03-28"]);
  });

  it.each([
    ["2027-04-27T08:59", "America/Los_Angeles", "2027-04-27"],
    ["2027-04-27T09:00", "America/Los_Angeles", "2027-05-28"],
    ["2027-04-27T09:00", "Asia/Tokyo", "2027-05-28"],
  ])("at %s in %s, starts with %s", (localTime, timeZone, expectedDate) => {
    const instant = createInstant(localTime, timeZone);
    expect(listFireDates(createTestWallet(), instant)[0]).toBe(expectedDate);
  });

  it("drops only the period that is fully claimed", () => {
    const wallet = addClaims(createTestWallet(), { amount: 1000, claimedOn: "2027-04-20" });
    expect(listFireDates(wallet)[0]).toBe("2027-05-28");
  });

  it("keeps a partly claimed period", () => {
    const wallet = addClaims(createTestWallet(), { amount: 600, claimedOn: "2027-04-20" });
    expect(listFireDates(wallet)[0]).toBe("2027-04-27");
  });

  it("returns after an undo", () => {
    const claim = { claimId: "claim-1", amount: 1000, claimedOn: "2027-04-20" };
    const wallet = applyAction(addClaims(createTestWallet(), claim), undoClaim, {
      userCardId: "card-1",
      claimId: "claim-1",
    });
    expect(listFireDates(wallet)[0]).toBe("2027-04-27");
  });

  it("reminds only the person who has not claimed their copy of a credit", () => {
    const household = createTestWallet({
      perks: [createPerk({ amount: 10_000, period: "quarterly" })],
      cards: [{}, { ownerId: PARTNER_ID }],
      settings: PREMIUM,
    });
    const wallet = addClaims(household, { amount: 10_000, claimedOn: "2027-02-03" });
    const reminders = planReminders(wallet, createInstant("2027-02-03T12:00"));
    expect(reminders.filter(({ fireOn }) => fireOn === "2027-03-28")).toMatchObject([
      { period: { card: { ownerId: PARTNER_ID }, remaining: 10_000 } },
    ]);
  });

  it("keeps October's reminder when a claim is logged for September 30", () => {
    const wallet = addClaims(createTestWallet({ perks: [createPerk({ amount: 1500 })] }), {
      amount: 1500,
      claimedOn: "2027-09-30",
      today: "2027-10-02",
    });
    expect(planReminders(wallet, createInstant("2027-10-02T12:00"))[0]).toMatchObject({
      fireOn: "2027-10-28",
      period: { remaining: 1500 },
    });
  });

  it("includes an unused certificate", () => {
    const perks = [createPerk({ amount: 0, period: "annual", certificate: { useCount: 1 } })];
    expect(listFireDates(createTestWallet({ perks }))).toEqual(["2027-12-28"]);
  });

  it("counts back from a perk's end date", () => {
    const wallet = createTestWallet({ perks: [createPerk({ endsOn: "2027-05-15" })] });
    expect(listFireDates(wallet)).toEqual(["2027-04-27", "2027-05-12"]);
  });
});

describe("reminder offsets", () => {
  const wallet = createTestWallet({ settings: { ...PREMIUM, defaultReminderDays: 7 } });
  const walletWithPerkOffset = applyAction(wallet, setReminderOffset, { ...PERK_KEY, dayCount: 1 });

  it("uses the premium default", () => {
    expect(listFireDates(wallet)[0]).toBe("2027-04-23");
  });

  it("prefers the perk's own offset", () => {
    expect(listFireDates(walletWithPerkOffset)[0]).toBe("2027-04-29");
  });

  it("uses 3 days once premium lapses", () => {
    const lapsedWallet = applyAction(walletWithPerkOffset, updateSettings, { entitlement: "free" });
    expect(listFireDates(lapsedWallet)[0]).toBe("2027-04-27");
  });

  it("fires on the first day of a period that is shorter than the offset", () => {
    const longOffsetWallet = applyAction(wallet, updateSettings, { defaultReminderDays: 30 });
    const instant = createInstant("2027-01-20T12:00");
    expect(listFireDates(longOffsetWallet, instant)[0]).toBe("2027-02-01");
  });
});

describe("exclusions", () => {
  it.each([{ mode: "ignored" }, { mode: "auto", amount: 500 }])("skips an $mode perk", (input) => {
    const wallet = applyAction(createTestWallet(), setTrackingMode, { ...PERK_KEY, ...input });
    expect(listFireDates(wallet)).toEqual([]);
  });

  it("skips a multi-year perk", () => {
    const perks = [createPerk({ period: "multiyear", periodMonths: 48 })];
    expect(listFireDates(createTestWallet({ perks }))).toEqual([]);
  });

  it("skips a closed card", () => {
    const wallet = createTestWallet({ cards: [{ anniversaryMonth: 9 }] });
    expect(listFireDates(applyAction(wallet, closeCard, { userCardId: "card-1" }))).toEqual([]);
  });

  it("skips a read-only card", () => {
    const wallet = createTestWallet({ cards: [{ ownerId: PARTNER_ID, anniversaryMonth: 9 }] });
    expect(listFireDates(wallet)).toEqual([]);
  });

  it("plans nothing without the permission", () => {
    const wallet = createTestWallet({ settings: { notificationsGranted: false } });
    expect(listFireDates(wallet)).toEqual([]);
  });
});

describe("fee reminders", () => {
  const listFeeDates = (card) => listFireDates(createTestWallet({ perks: [], cards: [card] }));

  it("fires 30 days before the anniversary", () => {
    expect(listFeeDates({ anniversaryMonth: 9, anniversaryDay: 15 })).toEqual(["2027-08-16"]);
  });

  it("plans next year's once this year's has passed", () => {
    expect(listFeeDates({ anniversaryMonth: 5 })).toEqual(["2028-04-01"]);
  });

  it("skips a card without a fee", () => {
    expect(listFeeDates({ anniversaryMonth: 9, annualFee: 0 })).toEqual([]);
  });

  it("skips a card without an anniversary", () => {
    expect(listFeeDates({})).toEqual([]);
  });
});

describe("bonus reminders", () => {
  function listBonusDates(spentSoFar) {
    const bonus = {
      userCardId: "card-1",
      spendTarget: 400_000,
      spentSoFar,
      deadline: "2027-06-30",
    };
    return listFireDates({ ...createTestWallet({ perks: [] }), signupBonuses: [bonus] });
  }

  it("fires 14 days before an unmet deadline", () => {
    expect(listBonusDates(399_999)).toEqual(["2027-06-16"]);
  });

  it("skips a met target", () => {
    expect(listBonusDates(400_000)).toEqual([]);
  });
});

describe("getNextReminderDate", () => {
  it("moves to the next period once the fire time has passed", () => {
    const instant = createInstant("2027-04-28T12:00");
    expect(getNextReminderDate(createTestWallet(), PERK_KEY, instant)).toBe("2027-05-28");
  });

  it("returns undefined without the permission", () => {
    const wallet = createTestWallet({ settings: { notificationsGranted: false } });
    expect(getNextReminderDate(wallet, PERK_KEY, createInstant())).toBeUndefined();
  });

  it("returns undefined for a card that is not in the wallet", () => {
    const wallet = createTestWallet({ cards: [] });
    expect(getNextReminderDate(wallet, PERK_KEY, createInstant())).toBeUndefined();
  });
});
