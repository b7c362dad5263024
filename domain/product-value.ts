import { sumBy } from "./collections";
import { type LocalDate } from "./dates";
import { isConditional } from "./held-cards";
import { type Cents } from "./money";
import { getCalendarWindow, listPeriodWindows } from "./periods";
import { getPeriodAmount, isOfferedOn } from "./perk-periods";
import { type CatalogCard, type CatalogPerk } from "./schemas/catalog";

/** Lists the perks that every holder of `product` has on `date`. */
export function listStandardPerks(product: CatalogCard, date: LocalDate): CatalogPerk[] {
  return product.perks.filter((perk) => !isConditional(perk) && isOfferedOn(perk, date));
}

/** Returns what the standard, recurring credits of `product` are worth over a full year. */
export function getYearlyCreditValue(product: CatalogCard, date: LocalDate): Cents {
  const year = getCalendarWindow("annual", date);
  return sumBy(listStandardPerks(product, date), (perk) => {
    if (perk.period === "multiyear") {
      return 0;
    }
    const windows = listPeriodWindows({ period: perk.period, resetBasis: "calendar" }, {}, year);
    return sumBy(windows, (window) => getPeriodAmount(perk, window));
  });
}
