import { addDays, getEarlierDate, getLaterDate, type DateWindow, type LocalDate } from "./dates";
import { isPerkTracked, type HeldCard } from "./held-cards";
import { getCalendarWindow, getFeeYear } from "./periods";
import { listPerkPeriods, type PerkPeriod } from "./perk-periods";

/** Returns the days of this fee year on which `card` was held but not yet added. It may be empty. */
function getCatchUpRange(card: HeldCard, today: LocalDate): DateWindow {
  return {
    start: getLaterDate(getFeeYear(card, today).start, card.openedAt),
    end: addDays(card.addedOn, -1),
  };
}

/** Lists the open periods, ended or running, that could be used this fee year before `card` was added. */
export function listCatchUpPeriods(card: HeldCard, today: LocalDate): PerkPeriod[] {
  const range = getCatchUpRange(card, today);
  return card.perks
    .filter((perk) => isPerkTracked(card, perk))
    .flatMap((perk) => listPerkPeriods(card, perk, range))
    .filter(({ isOpen }) => isOpen);
}

/** Returns the first day of `period` that catch-up covers. A period can begin before the fee year. */
export function getCatchUpStart(period: PerkPeriod, today: LocalDate): LocalDate {
  return getLaterDate(period.start, getCatchUpRange(period.card, today).start);
}

/**
 * Dates a catch-up claim, whose real date is unknown: the last day of `period` before the month in
 * which the card was added. If this fee year has no such day, it is the first possible one.
 */
export function getCatchUpDate(period: PerkPeriod, today: LocalDate): LocalDate {
  const previousMonthEnd = addDays(getCalendarWindow("monthly", period.card.addedOn).start, -1);
  return getLaterDate(getCatchUpStart(period, today), getEarlierDate(period.end, previousMonthEnd));
}
