import { FREE_CARD_COUNT, FREE_REMINDER_DAYS } from "./limits";
import { type PerkState } from "./schemas/wallet";
import { getPrimaryPerson, type Wallet } from "./wallet";

export const FREE_PLAN_MESSAGE = `The free plan covers your own ${FREE_CARD_COUNT} oldest cards.`;

export function isPremium(wallet: Wallet): boolean {
  return wallet.settings.entitlement === "premium";
}

/** Returns whether the plan allows one more open card, once any `replacedCardId` is closed. */
export function hasCardSlot(wallet: Wallet, replacedCardId?: string): boolean {
  const openCards = wallet.userCards.filter((card) => !card.closedOn && card.id !== replacedCardId);
  return isPremium(wallet) || openCards.length < FREE_CARD_COUNT;
}

/** On the free plan, every open card but the primary person's three oldest is read-only. */
export function getReadOnlyCardIds(wallet: Wallet): Set<string> {
  if (isPremium(wallet)) {
    return new Set();
  }
  const primaryId = getPrimaryPerson(wallet).id;
  const openCards = wallet.userCards.filter((card) => !card.closedOn);
  const editableCards = openCards
    .filter((card) => card.ownerId === primaryId)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .slice(0, FREE_CARD_COUNT);
  return new Set(openCards.filter((card) => !editableCards.includes(card)).map(({ id }) => id));
}

/** Returns the reminder offset in force: for `perkState` if given, otherwise the default. */
export function getReminderDays(wallet: Wallet, perkState?: PerkState): number {
  return isPremium(wallet)
    ? (perkState?.reminderOffsetDays ?? wallet.settings.defaultReminderDays)
    : FREE_REMINDER_DAYS;
}
