import { groupBy } from "@/domain/collections";
import { formatShortDate, type LocalDate } from "@/domain/dates";
import { isBaseRate, isPurchaseCategory } from "@/domain/earn-rates";
import { type EarnRate } from "@/domain/schemas/catalog";
import { formatList } from "@/domain/text";
import { PURCHASE_CATEGORY_DETAILS } from "@/shared/perks/purchase-categories";

const MAX_MERCHANT_COUNT = 4;

interface RateLine {
  readonly key: string;
  readonly multiplier: number;
  /** "Dining and groceries". */
  readonly title: string;
  /** Merchants, end date and note, one a line. Empty for an unconditional rate. */
  readonly conditions: string;
}

function formatConditions({ merchants, endsOn, note }: EarnRate, today: LocalDate): string {
  return [
    merchants?.length && `At ${formatList(merchants, MAX_MERCHANT_COUNT)}`,
    endsOn && `Through ${formatShortDate(endsOn, today)}`,
    note,
  ]
    .filter(Boolean)
    .join("\n");
}

function formatCategory(rate: EarnRate): string {
  const { category } = rate;
  // Unlike the purchase category "Other travel", this rate includes flights, hotels and car rental.
  if (category === "travel") {
    return "Travel";
  }
  if (category === "other" && !isBaseRate(rate)) {
    return "Purchases";
  }
  return isPurchaseCategory(category) ? PURCHASE_CATEGORY_DETAILS[category].label : category;
}

function formatCategories(rates: readonly EarnRate[]): string {
  const labels = rates.map(formatCategory);
  return formatList(
    [...new Set(labels)].map((label, index) => (index === 0 ? label : label.toLowerCase())),
  );
}

/** Merges the `rates` that share a multiplier and conditions into one line each, highest first. */
export function listRateLines(rates: readonly EarnRate[], today: LocalDate): RateLine[] {
  const isFlatRate = rates.every(isBaseRate);
  const groups = groupBy(
    [...rates].sort((first, second) => second.multiplier - first.multiplier),
    (rate) => [rate.multiplier, isBaseRate(rate), formatConditions(rate, today)].join(),
  );
  return [...groups].flatMap(([key, group]) => {
    const [rate] = group;
    const title = isFlatRate ? "Every purchase" : formatCategories(group);
    return rate
      ? { key, title, multiplier: rate.multiplier, conditions: formatConditions(rate, today) }
      : [];
  });
}
