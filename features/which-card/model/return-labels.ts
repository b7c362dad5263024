import { type CardEarnings, type CardReturn } from "@/domain/card-ranking";
import { formatMoney } from "@/domain/money";
import { type PerkPeriod } from "@/domain/perk-periods";
import { formatList } from "@/domain/text";
import { formatRate } from "@/shared/earn-rates/rate-labels";

const MAX_MERCHANT_COUNT = 2;

/** Titles that start with one of these words are not brand names, so they lose their capital. */
const COMMON_NOUN =
  /^(Airline|Dining|Entertainment|Flight|Hotel|Restaurant|Rideshare|Streaming|Travel)(?= [a-z])/;

/** Formats "3.75%" or, from 10% up, "29%". */
export function formatPercent(percent: number): string {
  return `${Number(percent.toFixed(percent < 10 ? 2 : 0))}%`;
}

/** Formats "3x points" or "2x miles + sign-up bonus". */
export function describeEarnings({ rate, currency, bonus }: CardEarnings): string {
  if (rate.multiplier === 0) {
    return bonus ? "Sign-up bonus" : "No rewards";
  }
  return `${formatRate(rate.multiplier, currency.unit)}${bonus ? " + sign-up bonus" : ""}`;
}

/** Formats the title of `credit` for the middle of a sentence: "dining credit", "Uber Cash". */
export function formatCreditName(credit: PerkPeriod): string {
  return credit.perk.terms.title.replace(COMMON_NOUN, (word) => word.toLowerCase());
}

export function describeReason(row: CardReturn): string {
  return row.credit
    ? `Uses ${formatMoney(row.creditValue)} ${formatCreditName(row.credit)}`
    : describeEarnings(row);
}

/** Formats "At Grubhub, Seamless and 4 more", or nothing for a credit that works anywhere. */
export function describeMerchants({ perk }: PerkPeriod): string | undefined {
  const { merchantHints } = perk.terms;
  return merchantHints.length > 0
    ? `At ${formatList(merchantHints, MAX_MERCHANT_COUNT)}`
    : undefined;
}

/** Lists the lines under the reason. Where a credit works is left out once a store is entered. */
export function listDetails(row: CardReturn, hasMerchant: boolean): string[] {
  const { credit, otherCredits, rate } = row;
  if (!credit) {
    return rate.note ? [rate.note] : [];
  }
  const rewardsValue = row.pointsValue + row.bonusValue;
  return [
    hasMerchant ? undefined : describeMerchants(credit),
    rewardsValue > 0
      ? `Plus ${describeEarnings(row).toLowerCase()}, worth ${formatMoney(rewardsValue)}`
      : undefined,
    otherCredits.length > 0
      ? `Also has ${formatList(otherCredits.map(formatCreditName), 1)}`
      : undefined,
  ].filter((line) => line !== undefined);
}
