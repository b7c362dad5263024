import { type LocalDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { isClaimableInOneTap, type PerkPeriod } from "@/domain/perk-periods";
import { formatQuantity } from "@/domain/text";
import { describeMissedAmount } from "@/shared/perks/missed-text";
import { formatFrequency } from "@/shared/perks/perk-labels";

/** Undefined if nothing is left, or if the row's button already shows the period's full value. */
function describeBalance(period: PerkPeriod, today: LocalDate): string | undefined {
  const hasEnded = period.end < today;
  if (!period.isOpen) {
    return undefined;
  }
  if (period.perk.terms.certificate) {
    return `${formatQuantity(period.remainingUseCount, "use")} ${hasEnded ? "missed" : "left"}`;
  }
  if (hasEnded) {
    return describeMissedAmount(period);
  }
  return isClaimableInOneTap(period) ? undefined : `${formatMoney(period.remaining)} left`;
}

/** Formats "monthly" or "$4 left". */
export function describeCredit(period: PerkPeriod, today: LocalDate): string {
  return describeBalance(period, today) ?? formatFrequency(period.perk.terms);
}
