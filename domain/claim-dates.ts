import { addDays, getEarlierDate, type DateWindow, type LocalDate } from "./dates";
import { type CardPerk } from "./held-cards";
import { getPerkPeriod, isMultiYear, isOfferedOn } from "./perk-periods";
import { type CatalogPerk } from "./schemas/catalog";

const EARLIEST_CLAIM_DATE = "2000-01-01";

/** Returns the dates that a new claim on a perk with `terms` may have. */
export function getClaimDateRange(terms: CatalogPerk, today: LocalDate): DateWindow {
  return { start: terms.startsOn ?? EARLIEST_CLAIM_DATE, end: getEarlierDate(today, terms.endsOn) };
}

/** Returns the last day of the latest period that ended before `today`, if there is one. */
export function getLastPeriodEnd(
  { card, perk }: CardPerk,
  today: LocalDate,
): LocalDate | undefined {
  const period = getPerkPeriod(card, perk, today);
  const end = period ? addDays(period.start, -1) : perk.terms.endsOn;
  return end && end < today && isOfferedOn(perk.terms, end) && !isMultiYear(perk) ? end : undefined;
}
