import { listCurrentPeriods } from "./credit-lists";
import { getLaterDate, type LocalDate } from "./dates";
import { type Cents } from "./money";
import { getCalendarWindow } from "./periods";
import { sumRemaining, type PerkPeriod } from "./perk-periods";
import { type Wallet } from "./wallet";
import { summarizeWallet } from "./wallet-summary";

/**
 * Returns the end of the month or, if nothing expires by then, the next deadline of a dollar
 * balance, or else of a certificate. `openPeriods` are in order of deadline.
 */
export function getNextDeadline(
  openPeriods: readonly Pick<PerkPeriod, "end" | "remaining">[],
  today: LocalDate,
): LocalDate {
  const nextPeriod = openPeriods.find(({ remaining }) => remaining > 0) ?? openPeriods[0];
  return getLaterDate(getCalendarWindow("monthly", today).end, nextPeriod?.end);
}

/** Returns the month's remaining total or, when that is $0, what expires at the next deadline. */
export function getExpiringTotal(
  wallet: Wallet,
  today: LocalDate,
): { amount: Cents; deadline: LocalDate } {
  const { remaining } = summarizeWallet(wallet, today).totals.month;
  if (remaining > 0) {
    return { amount: remaining, deadline: getCalendarWindow("monthly", today).end };
  }
  const openPeriods = listCurrentPeriods(wallet, today).filter(({ isOpen }) => isOpen);
  const deadline = getNextDeadline(openPeriods, today);
  return { amount: sumRemaining(openPeriods.filter(({ end }) => end <= deadline)), deadline };
}
