import { addDays, getEarlierDate, getLaterDate, type LocalDate } from "./dates";
import { getPaidFee } from "./fees";
import { type HeldCard } from "./held-cards";
import { type Cents } from "./money";
import { getFeeYear, type Anniversary } from "./periods";
import { type CatalogCard } from "./schemas/catalog";
import { type FeeScope, type UserCard } from "./schemas/wallet";

/** The fee of the current fee year, and whether it also applies to later ones. */
export interface FeeEntry {
  readonly amount: Cents;
  readonly scope: FeeScope;
}

/** Returns the first day of the next fee year. */
export function getRenewalDate(anniversary: Anniversary, today: LocalDate): LocalDate {
  return addDays(getFeeYear(anniversary, today).end, 1);
}

/** Returns the fee without any one-year change: what the next renewal costs. */
export function getRegularFee(card: UserCard, today: LocalDate): Cents {
  return getPaidFee(card, getFeeYear(card, getRenewalDate(card, today)));
}

export function getFeeEntry(card: UserCard, today: LocalDate): FeeEntry {
  const amount = getPaidFee(card, getFeeYear(card, today));
  return { amount, scope: amount === getRegularFee(card, today) ? "onward" : "year" };
}

/** Returns whether saving `entry` would change the fee of this fee year or of later ones. */
export function isFeeChange(card: UserCard, entry: FeeEntry, today: LocalDate): boolean {
  const current = getFeeEntry(card, today);
  return entry.amount !== current.amount || (entry.scope === "onward" && current.scope === "year");
}

interface ListedFeeChange {
  /** The fee that the issuer listed until now. */
  readonly previousFee: Cents;
  readonly product: CatalogCard;
  readonly today: LocalDate;
}

/** Returns the fee of `product` once any announced change has taken effect. */
export function getLatestListedFee(product: CatalogCard): Cents {
  return product.upcomingFee?.amount ?? product.defaultFee;
}

/** Returns the first renewal after `today` that the latest listed fee of `product` applies to. */
function getNewFeeDate(
  anniversary: Anniversary,
  product: CatalogCard,
  today: LocalDate,
): LocalDate {
  const lastDateOfOldFee = product.upcomingFee && addDays(product.upcomingFee.startsOn, -1);
  return getRenewalDate(anniversary, getLaterDate(today, lastDateOfOldFee));
}

/**
 * Moves a holder who pays the listed fee to the issuer's new one, from the first renewal that it
 * applies to. A fee that the user set stays.
 */
export function followListedFee(
  card: UserCard,
  { previousFee, product, today }: ListedFeeChange,
): UserCard {
  const amount = getLatestListedFee(product);
  const changedOn = getNewFeeDate(card, product, today);
  if (amount === previousFee || getPaidFee(card, getFeeYear(card, changedOn)) !== previousFee) {
    return card;
  }
  return {
    ...card,
    feeChanges: [...(card.feeChanges ?? []), { changedOn, amount, scope: "onward" }],
  };
}

/**
 * Re-dates the fee changes of `card` for the `edited` anniversary, so that each stays in a past,
 * the current or a coming fee year.
 */
export function rescheduleFeeChanges(
  card: HeldCard,
  edited: Anniversary,
  today: LocalDate,
): UserCard["feeChanges"] {
  const anniversary = { ...card, ...edited };
  const previousYear = getFeeYear(card, today);
  const { start } = getFeeYear(anniversary, today);
  if (start === previousYear.start) {
    return card.feeChanges;
  }
  function moveDate(date: LocalDate): LocalDate {
    if (date > previousYear.end) {
      return getNewFeeDate(anniversary, card.product, today);
    }
    return date < previousYear.start ? getEarlierDate(date, addDays(start, -1)) : today;
  }
  return card.feeChanges?.map((change) => ({ ...change, changedOn: moveDate(change.changedOn) }));
}
