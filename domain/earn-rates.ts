import { isInWindow, type LocalDate } from "./dates";
import { type HeldCard } from "./held-cards";
import { getCalendarWindow } from "./periods";
import { PURCHASE_CATEGORIES, type EarnRate, type PurchaseCategory } from "./schemas/catalog";

const TRAVEL_SUBCATEGORIES: readonly PurchaseCategory[] = ["flights", "hotels", "car-rental"];

/** An imported card can name a rate category that the app does not have. */
export function isPurchaseCategory(category: string): category is PurchaseCategory {
  return PURCHASE_CATEGORIES.some((name) => name === category);
}

export function isBaseRate({ category, merchants }: EarnRate): boolean {
  return category === "other" && !merchants?.length;
}

/** A `travel` rate also covers flights, hotels and car rental. */
export function coversCategory(rateCategory: string, category: PurchaseCategory): boolean {
  return (
    rateCategory === category ||
    (rateCategory === "travel" && TRAVEL_SUBCATEGORIES.includes(category))
  );
}

/** Lists the holder's picks that are in force. A rotating pick lapses with its calendar quarter. */
export function listSelectedCategories(card: HeldCard, today: LocalDate): PurchaseCategory[] {
  const { selectableRate } = card.product;
  if (!selectableRate || !card.rateSelection) {
    return [];
  }
  const { categories, selectedOn } = card.rateSelection;
  const hasLapsed =
    selectableRate.kind === "rotating" &&
    !isInWindow(selectedOn, getCalendarWindow("quarterly", today));
  return hasLapsed ? [] : selectableRate.categories.filter((name) => categories.includes(name));
}

/** Lists the rates in force on `today`, the holder's picks included. */
export function listCurrentRates(card: HeldCard, today: LocalDate): EarnRate[] {
  const { earnRates, selectableRate } = card.product;
  const rates = earnRates.filter(({ startsOn = today, endsOn = today }) =>
    isInWindow(today, { start: startsOn, end: endsOn }),
  );
  if (!selectableRate) {
    return rates;
  }
  const { kind, multiplier, note } = selectableRate;
  const endsOn = kind === "rotating" ? getCalendarWindow("quarterly", today).end : undefined;
  return rates.concat(
    listSelectedCategories(card, today).map((category) => ({ category, multiplier, note, endsOn })),
  );
}
