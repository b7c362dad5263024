import { PARTNER_ID } from "@/dev/samples/builders";
import { applyAction, createTestWallet } from "@/test/wallets";

import { closeCard } from "./actions/cards";
import { getReadOnlyCardIds, getReminderDays } from "./free-tier";

const cards = [{ ownerId: PARTNER_ID }, {}, {}, {}, {}];

it("makes all but the primary person's three oldest cards read-only", () => {
  expect(getReadOnlyCardIds(createTestWallet({ cards }))).toEqual(new Set(["card-1", "card-5"]));
});

it("passes a closed card's slot to the next oldest", () => {
  const wallet = applyAction(createTestWallet({ cards }), closeCard, { userCardId: "card-2" });
  expect(getReadOnlyCardIds(wallet)).toEqual(new Set(["card-1"]));
});

it("makes no card read-only on premium", () => {
  expect(
    getReadOnlyCardIds(createTestWallet({ cards, settings: { entitlement: "premium" } })).size,
  ).toBe(0);
});

it.each([
  ["free", 10, 3],
  ["premium", 10, 10],
  ["premium", null, 7],
])(
  "on %s, turns a stored offset of %s into %d days",
  (entitlement, reminderOffsetDays, expected) => {
    const wallet = createTestWallet({ settings: { entitlement, defaultReminderDays: 7 } });
    expect(getReminderDays(wallet, { reminderOffsetDays })).toBe(expected);
  },
);
