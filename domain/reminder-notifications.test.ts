import { CATALOG } from "@/catalog/catalog";
import { PARTNER_ID } from "@/dev/samples/builders";
import { applyAction, createPerk, createTestWallet, PERK_KEY } from "@/test/wallets";

import { setReminderOffset } from "./actions/perks";
import { listNotifications } from "./reminder-notifications";
import { planReminders } from "./reminder-plan";

const INSTANT = { now: new Date("2027-04-20T12:00-07:00"), timeZone: "America/Los_Angeles" };
const PREMIUM = { entitlement: "premium" };

function createPerks(count) {
  return Array.from({ length: count }, (_perk, index) =>
    createPerk({
      id: `perk-${index + 1}`,
      title: `Credit ${index + 1}`,
      amount: (index + 1) * 100,
    }),
  );
}

function getFirstNotification(wallet) {
  return listNotifications(wallet, INSTANT)[0];
}

describe("a single reminder", () => {
  it("fires on the 27th of a 30-day month at 09:00 and opens its perk", () => {
    expect(getFirstNotification(createTestWallet())).toEqual({
      fireOn: "2027-04-27",
      fireAt: "2027-04-27T16:00:00.000Z",
      title: "Dining credit ends Apr 30",
      body: "$10 left to use on Test Card.",
      target: { kind: "perk", ...PERK_KEY },
    });
  });

  it("stays at 09:00 after daylight saving time ends", () => {
    const fireTimes = listNotifications(createTestWallet(), INSTANT).map(({ fireAt }) => fireAt);
    expect(fireTimes).toContain("2027-11-27T17:00:00.000Z");
  });

  it("says when the perk needs enrollment", () => {
    const wallet = createTestWallet({ perks: [createPerk({ requiresEnrollment: true })] });
    expect(getFirstNotification(wallet).body).toBe("$10 left to use on Test Card. Enroll first.");
  });

  it("gives a certificate no amount", () => {
    const perks = [createPerk({ amount: 0, certificate: { useCount: 1 } })];
    expect(getFirstNotification(createTestWallet({ perks })).body).toBe(
      "Still unused on Test Card.",
    );
  });

  it("states a renewing fee and opens its card", () => {
    const wallet = createTestWallet({ perks: [], cards: [{ anniversaryMonth: 9 }] });
    expect(getFirstNotification(wallet)).toMatchObject({
      title: "Test Card renews Sep 1",
      body: "The annual fee is $250. See whether the card is worth keeping.",
      target: { kind: "card", userCardId: "card-1" },
    });
  });

  it("states the spend that a bonus still needs", () => {
    const signupBonuses = [
      { userCardId: "card-1", spendTarget: 400_000, spentSoFar: 280_000, deadline: "2027-06-30" },
    ];
    expect(
      getFirstNotification({ ...createTestWallet({ perks: [] }), signupBonuses }),
    ).toMatchObject({
      title: "Test Card bonus ends Jun 30",
      body: "Spend $1,200 more to earn it.",
    });
  });
});

describe("reminders with the same fire time", () => {
  it("arrive as one notification with their count and total", () => {
    const notifications = listNotifications(createTestWallet({ perks: createPerks(22) }), INSTANT);
    expect(notifications.filter(({ fireOn }) => fireOn < "2027-05-01")).toEqual([
      {
        fireOn: "2027-04-27",
        fireAt: "2027-04-27T16:00:00.000Z",
        title: "$253 in 22 credits ends Apr 30",
        body: "Credit 22 $22, Credit 21 $21, Credit 20 $20 and 19 more",
        target: { kind: "credits" },
      },
    ]);
  });

  it("name the owner of a partner's credit", () => {
    const wallet = createTestWallet({ cards: [{}, { ownerId: PARTNER_ID }], settings: PREMIUM });
    expect(getFirstNotification(wallet).body).toBe("Dining credit $10 and Sam’s Dining credit $10");
  });

  it("claim no common deadline when theirs differ", () => {
    const perks = [createPerk(), createPerk({ id: "taxi", title: "Taxi", endsOn: "2027-04-28" })];
    const wallet = applyAction(createTestWallet({ perks, settings: PREMIUM }), setReminderOffset, {
      ...PERK_KEY,
      dayCount: 5,
    });
    expect(getFirstNotification(wallet)).toMatchObject({
      title: "$20 in 2 credits ends soon",
      body: "Taxi $10 and Dining credit $10. The first ends Apr 28.",
    });
  });

  it("mention a fee after the credits", () => {
    const wallet = createTestWallet({ cards: [{ anniversaryMonth: 5, anniversaryDay: 27 }] });
    expect(getFirstNotification(wallet).body).toBe(
      "$10 left to use on Test Card.\nAlso: Test Card renews May 27",
    );
  });

  it("open the Wallet when none is for a credit", () => {
    const cards = [{ anniversaryMonth: 9 }, { anniversaryMonth: 9 }];
    const wallet = createTestWallet({ perks: [], cards });
    expect(getFirstNotification(wallet).target).toEqual({ kind: "wallet" });
  });
});

describe("the notification limit", () => {
  it("covers the next 90 days of the 14 cards with the most credits", () => {
    const cards = [...CATALOG]
      .sort((first, second) => second.perks.length - first.perks.length)
      .slice(0, 14)
      .map((product, index) => ({
        product,
        anniversaryMonth: (index % 12) + 1,
        anniversaryDay: index + 2,
      }));
    const wallet = createTestWallet({ cards, settings: PREMIUM });
    const scheduledDates = listNotifications(wallet, INSTANT).map(({ fireOn }) => fireOn);
    const dueDates = planReminders(wallet, INSTANT)
      .map(({ fireOn }) => fireOn)
      .filter((fireOn) => fireOn <= "2027-07-19");
    expect(dueDates.length).toBeGreaterThan(60);
    expect(scheduledDates.length).toBeLessThanOrEqual(60);
    expect(scheduledDates).toEqual(expect.arrayContaining(dueDates));
  });

  it("keeps the soonest 60", () => {
    const perks = createPerks(10);
    const wallet = perks.reduce(
      (current, { id }, index) =>
        applyAction(current, setReminderOffset, { ...PERK_KEY, perkId: id, dayCount: index + 1 }),
      createTestWallet({ perks, settings: PREMIUM }),
    );
    const plannedDates = planReminders(wallet, INSTANT).map(({ fireOn }) => fireOn);
    const scheduledDates = listNotifications(wallet, INSTANT).map(({ fireOn }) => fireOn);
    expect(plannedDates.length).toBeGreaterThan(60);
    expect(scheduledDates).toEqual(plannedDates.sort().slice(0, 60));
  });
});
