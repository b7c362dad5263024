import { formatCount, formatMoney } from "@/domain/money";
import { type RecurringPeriod } from "@/domain/periods";
import { type PerkPeriod } from "@/domain/perk-periods";
import { type CatalogPerk, type PerkCategory } from "@/domain/schemas/catalog";
import { formatQuantity } from "@/domain/text";
import { serializePerkKey } from "@/domain/wallet";

export const CATEGORY_LABELS: Record<PerkCategory, string> = {
  dining: "Dining",
  travel: "Travel",
  rideshare: "Rides",
  streaming: "Streaming",
  other: "Other",
};

const FREQUENCY_LABELS: Record<RecurringPeriod, string> = {
  monthly: "monthly",
  quarterly: "quarterly",
  semiannual: "twice a year",
  annual: "yearly",
};

type Frequency = Pick<CatalogPerk, "period" | "periodMonths">;

/** Formats "monthly", "twice a year" or "every 4 years". */
export function formatFrequency({ period, periodMonths = 0 }: Frequency): string {
  return period === "multiyear"
    ? `every ${Number((periodMonths / 12).toFixed(1))} years`
    : FREQUENCY_LABELS[period];
}

/** Formats "Monthly", "Twice a year" or "Every 4 years". */
export function formatFrequencyTitle(frequency: Frequency): string {
  const text = formatFrequency(frequency);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats "$10 monthly", "5,000 yearly" or "2 uses yearly". `amount` is one period's. */
export function formatPerkTerms(terms: CatalogPerk, amount = terms.amount): string {
  const { certificate } = terms;
  if (certificate?.points) {
    // The perk's title names the unit, which may be points, miles or Avios.
    return `${formatCount(certificate.points)} ${formatFrequency(terms)}`;
  }
  const value = certificate ? formatQuantity(certificate.useCount, "use") : formatMoney(amount);
  return `${value} ${formatFrequency(terms)}`;
}

/** Returns a list key that is unique to one period of one held perk. */
export function getPeriodKey(period: PerkPeriod): string {
  return `${serializePerkKey(period.perk.key)}\\${period.end}`;
}
