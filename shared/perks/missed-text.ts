import { formatMoney } from "@/domain/money";
import { getDefaultClaimAmount, type PerkPeriod } from "@/domain/perk-periods";
import { joinPhrases } from "@/shared/layout/phrases";

/**
 * Formats an ended `period` as "$10 used, $10 missed" or "$20 missed, $10 a use". Undefined if no
 * amount was missed, or if the row's button already shows the period's full value.
 */
export function describeMissedAmount(period: PerkPeriod): string | undefined {
  const { card, claimed, remaining } = period;
  const missedText = `${formatMoney(remaining)}\u00A0missed`;
  if (remaining === 0) {
    return undefined;
  }
  if (claimed > 0) {
    return joinPhrases(`${formatMoney(claimed)}\u00A0used`, missedText);
  }
  if (!card.isEditable) {
    return missedText;
  }
  const tapAmount = getDefaultClaimAmount(period);
  return tapAmount < remaining
    ? joinPhrases(missedText, `${formatMoney(tapAmount)} a use`)
    : undefined;
}
