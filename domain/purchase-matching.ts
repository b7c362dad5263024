import { compareDates, type LocalDate } from "./dates";
import { coversCategory, listCurrentRates } from "./earn-rates";
import { isPerkTracked, type HeldCard, type HeldPerk } from "./held-cards";
import { getPurchaseCategories, includesMerchant } from "./merchants";
import { type Cents } from "./money";
import {
  getDefaultClaimAmount,
  getMonthCount,
  getPerkPeriod,
  isMultiYear,
  type PerkPeriod,
} from "./perk-periods";
import { type EarnRate, type PurchaseCategory } from "./schemas/catalog";

export interface Purchase {
  readonly date: LocalDate;
  readonly category: PurchaseCategory;
  /** The merchant's name after `normalizeText`. Empty when none is entered. */
  readonly merchantKey: string;
  /** Above 0 when present. */
  readonly amount?: Cents;
}

const NO_RATE: EarnRate = { category: "other", multiplier: 0 };

function matchesRate(rate: EarnRate, { category, merchantKey }: Purchase): boolean {
  return (
    (rate.category === "other" || coversCategory(rate.category, category)) &&
    (!rate.merchants?.length || includesMerchant(rate.merchants, merchantKey))
  );
}

/** Returns the highest rate of `card` that applies to `purchase`. */
export function getBestRate(card: HeldCard, purchase: Purchase): EarnRate {
  return listCurrentRates(card, purchase.date)
    .filter((rate) => matchesRate(rate, purchase))
    .reduce((best, rate) => (rate.multiplier > best.multiplier ? rate : best), NO_RATE);
}

/**
 * `other` says nothing about what a credit is for. It never matches by category, and it does not
 * rule out a purchase at one of the credit's own merchants.
 */
function matchesCredit(perk: HeldPerk, { category, merchantKey }: Purchase): boolean {
  const { merchantHints } = perk.terms;
  const categories = getPurchaseCategories(perk.terms);
  if (includesMerchant(merchantHints, merchantKey)) {
    return categories.length === 0 || categories.includes(category) || categories.includes("other");
  }
  if (isMultiYear(perk) || (merchantKey !== "" && merchantHints.length > 0)) {
    return false;
  }
  return category !== "other" && categories.includes(category);
}

function meetsMinimum({ terms }: HeldPerk, { amount }: Purchase): boolean {
  return amount === undefined || amount >= (terms.minimumPurchase ?? 0);
}

/** Sorts `credits` into the order in which to use them for a purchase in `category`. */
export function sortCredits(
  credits: readonly PerkPeriod[],
  category: PurchaseCategory,
): PerkPeriod[] {
  const hasCategory = ({ perk }: PerkPeriod): boolean =>
    coversCategory(perk.terms.category, category);
  return [...credits].sort(
    (first, second) =>
      Number(isMultiYear(first.perk)) - Number(isMultiYear(second.perk)) ||
      compareDates(first.end, second.end) ||
      getMonthCount(first.perk.terms) - getMonthCount(second.perk.terms) ||
      getDefaultClaimAmount(second) - getDefaultClaimAmount(first) ||
      Number(hasCategory(second)) - Number(hasCategory(first)),
  );
}

/** Lists the credits of `card` with a balance that `purchase` can use, the one to use first. */
export function listApplicableCredits(card: HeldCard, purchase: Purchase): PerkPeriod[] {
  const credits = card.perks
    .filter(
      (perk) =>
        isPerkTracked(card, perk) && matchesCredit(perk, purchase) && meetsMinimum(perk, purchase),
    )
    .flatMap((perk) => getPerkPeriod(card, perk, purchase.date) ?? [])
    .filter((period) => getDefaultClaimAmount(period) > 0);
  return sortCredits(credits, purchase.category);
}
