import { sumBy } from "./collections";
import { type LocalDate } from "./dates";
import { type Cents } from "./money";
import { getPeriodAmount } from "./perk-periods";
import { getCalendarWindow, listPeriodWindows } from "./periods";
import { type CatalogCard, type CatalogPerk } from "./schemas/catalog";

/** Lists the perks that every holder of `product` has on `date`, with no spend to unlock. */
export function listStandardPerks(product: CatalogCard, date: LocalDate): CatalogPerk[] {
  return product.perks.filter(
    ({ spendRequirement, isRetired, startsOn = date, endsOn = date }) =>
      !spendRequirement && !isRetired && startsOn <= date && date <= endsOn,
  );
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
