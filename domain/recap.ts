import { wasOpenDuring } from "./card-closures";
import { listMissedPeriods, listTrackedPeriods } from "./credit-lists";
import { addMonths, type DateWindow, type LocalDate } from "./dates";
import { listHeldCards } from "./held-cards";
import { getCapturedMonth, listCapturedCredits, type CapturedMonth } from "./insights";
import { getCalendarWindow } from "./periods";
import { type PerkPeriod } from "./perk-periods";
import { type Wallet } from "./wallet";

export interface Recap {
  readonly lastMonth: CapturedMonth;
  /** Whether any card was open in the wallet during `lastMonth`. */
  readonly wasTracked: boolean;
  /** The number of perks with a claim in `lastMonth`. */
  readonly creditCount: number;
  /** Undefined when the month before `lastMonth` had neither a card nor a claim. */
  readonly monthBefore: CapturedMonth | undefined;
  /** The periods that ended in `lastMonth` with something left. Those that can be logged come first. */
  readonly missedPeriods: readonly PerkPeriod[];
  /** The open periods that end in the current month: certificates, then the largest remaining. */
  readonly expiringPeriods: readonly PerkPeriod[];
}

/** Returns the calendar month that the recap covers on `today`. */
export function getRecapMonth(today: LocalDate): DateWindow {
  return getCalendarWindow("monthly", addMonths(today, -1));
}

function hadCardDuring(wallet: Wallet, window: DateWindow): boolean {
  return wallet.userCards.some((card) => wasOpenDuring(card, window));
}

/** Also true when `lastRecapMonth` is after `today`, which means that the clock moved back. */
export function hasSeenRecap(wallet: Wallet, today: LocalDate): boolean {
  return (wallet.settings.lastRecapMonth ?? "") >= today.slice(0, 7);
}

export function isRecapDue(wallet: Wallet, today: LocalDate): boolean {
  const month = getRecapMonth(today);
  return (
    !hasSeenRecap(wallet, today) &&
    listHeldCards(wallet).some((card) => card.perks.length > 0 && wasOpenDuring(card, month))
  );
}

function listExpiringPeriods(wallet: Wallet, today: LocalDate): PerkPeriod[] {
  const { end } = getCalendarWindow("monthly", today);
  return listTrackedPeriods(wallet, { start: today, end })
    .filter((period) => period.isOpen && period.end <= end)
    .sort(
      (first, second) =>
        second.remainingUseCount - first.remainingUseCount || second.remaining - first.remaining,
    );
}

export function calculateRecap(wallet: Wallet, today: LocalDate): Recap {
  const cards = listHeldCards(wallet);
  const month = getRecapMonth(today);
  const monthBefore = getCapturedMonth(cards, addMonths(month.start, -1));
  const isComparable = monthBefore.captured > 0 || hadCardDuring(wallet, monthBefore);
  return {
    lastMonth: getCapturedMonth(cards, month.start),
    wasTracked: hadCardDuring(wallet, month),
    creditCount: listCapturedCredits(cards, month).length,
    monthBefore: isComparable ? monthBefore : undefined,
    missedPeriods: listMissedPeriods(wallet, month).sort(
      (first, second) => Number(second.card.isEditable) - Number(first.card.isEditable),
    ),
    expiringPeriods: listExpiringPeriods(wallet, today),
  };
}
