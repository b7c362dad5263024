import { sumBy } from "./collections";
import {
  addDays,
  addMonths,
  getEarlierDate,
  getLaterDate,
  type DateWindow,
  type LocalDate,
} from "./dates";
import { findCardPerk, type CardPerk, type HeldCard, type HeldPerk } from "./held-cards";
import { type Cents } from "./money";
import { getPeriodWindow, listPeriodWindows, MONTHS_PER_PERIOD } from "./periods";
import { type CatalogPerk } from "./schemas/catalog";
import { type PerkKey, type Wallet } from "./wallet";

/** One period of one held perk, cut to the perk's start and end dates, with its balance. */
export interface PerkPeriod extends CardPerk, DateWindow {
  /** The period's full value. 0 for a certificate. */
  readonly amount: Cents;
  readonly claimed: Cents;
  /** 0 for a certificate, which is counted in `remainingUseCount`. */
  readonly remaining: Cents;
  /** 0 for anything but a certificate. */
  readonly remainingUseCount: number;
  /** Whether any value or use is left. */
  readonly isOpen: boolean;
}

function tallyClaims(perk: HeldPerk, window: DateWindow): { total: Cents; count: number } {
  let total = 0;
  let count = 0;
  for (const claim of perk.activeClaims) {
    if (claim.claimedOn < window.start) {
      break;
    }
    if (claim.claimedOn <= window.end) {
      total += claim.amount;
      count += 1;
    }
  }
  return { total, count };
}

/** Sums the claims of `perk` that are dated in `window` and not undone. */
export function sumPerkClaims(perk: HeldPerk, window: DateWindow): Cents {
  return tallyClaims(perk, window).total;
}

/** Sums the claims of `card` that are dated in `window` and not undone. */
export function sumCardClaims(card: HeldCard, window: DateWindow): Cents {
  return sumBy(card.perks, (perk) => sumPerkClaims(perk, window));
}

export function isOfferedOn(terms: CatalogPerk, date: LocalDate): boolean {
  const { isRetired, startsOn = date, endsOn = date } = terms;
  return !isRetired && startsOn <= date && date <= endsOn;
}

function clipToPerkDates(terms: CatalogPerk, window: DateWindow): DateWindow {
  return {
    start: getLaterDate(window.start, terms.startsOn),
    end: getEarlierDate(window.end, terms.endsOn),
  };
}

/** Returns the value of the whole period `window`, before any claim. */
export function getPeriodAmount(terms: CatalogPerk, window: DateWindow): Cents {
  return terms.certificate
    ? 0
    : (terms.monthAmounts?.[Number(window.start.slice(5, 7))] ?? terms.amount);
}

function createPerkPeriod(card: HeldCard, perk: HeldPerk, window: DateWindow): PerkPeriod {
  const { start, end } = clipToPerkDates(perk.terms, window);
  const amount = getPeriodAmount(perk.terms, window);
  const { total, count } = tallyClaims(perk, window);
  const remaining = Math.max(0, amount - total);
  const remainingUseCount = Math.max(0, (perk.terms.certificate?.useCount ?? 0) - count);
  const isOpen = remaining > 0 || remainingUseCount > 0;
  return { card, perk, start, end, amount, claimed: total, remaining, remainingUseCount, isOpen };
}

export function getMonthCount({ period, periodMonths = 0 }: CatalogPerk): number {
  return period === "multiyear" ? periodMonths : MONTHS_PER_PERIOD[period];
}

/** Returns a window of one whole period of `terms` that begins on `start`. */
export function getWindowFrom(terms: CatalogPerk, start: LocalDate): DateWindow {
  return { start, end: addDays(addMonths(start, getMonthCount(terms)), -1) };
}

/** Returns the running cycle of a multi-year perk, or the one that a claim on `date` would start. */
function getMultiYearCycle(perk: HeldPerk, date: LocalDate): DateWindow {
  let cycle: DateWindow | undefined;
  for (const { claimedOn } of [...perk.activeClaims].reverse()) {
    if (claimedOn <= date && (!cycle || claimedOn > cycle.end)) {
      cycle = getWindowFrom(perk.terms, claimedOn);
    }
  }
  return cycle && date <= cycle.end ? cycle : getWindowFrom(perk.terms, date);
}

/** A multi-year perk never expires: the `end` of its period is the day before it returns. */
export function isMultiYear(perk: HeldPerk): boolean {
  return perk.terms.period === "multiyear";
}

/** Lists, in order, the expiring periods that overlap `range`. A multi-year perk has none. */
export function listPerkPeriods(card: HeldCard, perk: HeldPerk, range: DateWindow): PerkPeriod[] {
  const { period, resetBasis, isRetired } = perk.terms;
  if (period === "multiyear" || isRetired) {
    return [];
  }
  return listPeriodWindows({ period, resetBasis }, card, clipToPerkDates(perk.terms, range)).map(
    (window) => createPerkPeriod(card, perk, window),
  );
}

/** Returns the period that contains `date`, or undefined if the perk is not offered then. */
export function getPerkPeriod(
  card: HeldCard,
  perk: HeldPerk,
  date: LocalDate,
): PerkPeriod | undefined {
  if (!isOfferedOn(perk.terms, date)) {
    return undefined;
  }
  const { period, resetBasis } = perk.terms;
  const window =
    period === "multiyear"
      ? getMultiYearCycle(perk, date)
      : getPeriodWindow({ period, resetBasis }, card, date);
  return createPerkPeriod(card, perk, window);
}

export function findPerkPeriod(
  wallet: Wallet,
  key: PerkKey,
  date: LocalDate,
): PerkPeriod | undefined {
  const cardPerk = findCardPerk(wallet, key);
  return cardPerk && getPerkPeriod(cardPerk.card, cardPerk.perk, date);
}

/** Returns the one-tap amount: the lesser of the remaining amount and the per-use cap. */
export function getDefaultClaimAmount(period: PerkPeriod): Cents {
  return Math.min(period.remaining, period.perk.terms.maxPerUse ?? period.remaining);
}

/** Returns whether one tap claims the full amount of `period`. */
export function isClaimableInOneTap(period: PerkPeriod): boolean {
  return period.card.isEditable && getDefaultClaimAmount(period) === period.amount;
}

/** Returns the first day of the next period, or undefined if the perk ends with this one. */
export function getResetDate(period: PerkPeriod): LocalDate | undefined {
  return period.end === period.perk.terms.endsOn ? undefined : addDays(period.end, 1);
}

export function sumRemaining(periods: readonly PerkPeriod[]): Cents {
  return sumBy(periods, (period) => period.remaining);
}
