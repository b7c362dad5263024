import { formatMonthDay, formatShortDate, type LocalDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import {
  getResetDate,
  isClaimableInOneTap,
  isMultiYear,
  type PerkPeriod,
} from "@/domain/perk-periods";
import { type CatalogPerk } from "@/domain/schemas/catalog";
import { joinPhrases } from "@/shared/layout/phrases";
import { formatFrequencyTitle, formatPerkTerms } from "@/shared/perks/perk-labels";

import { type GroupedPerk } from "./perk-groups";

/** Returns whether the row's claim button or check mark shows the full amount of `period`. */
function isAmountOnButton(period: PerkPeriod): boolean {
  return period.isOpen ? isClaimableInOneTap(period) : period.claimed === period.amount;
}

function describeBalance(period: PerkPeriod): string {
  const { terms } = period.perk;
  if (!terms.certificate && isAmountOnButton(period)) {
    return formatFrequencyTitle(terms);
  }
  const fullTerms = formatPerkTerms(terms, period.amount);
  if (!period.isOpen || period.claimed === 0) {
    return fullTerms;
  }
  const balance = terms.certificate ? period.remainingUseCount : formatMoney(period.remaining);
  return `${balance} left of ${fullTerms}`;
}

function describeReset(period: PerkPeriod, today: LocalDate): string | undefined {
  const resetDate = getResetDate(period);
  if (!resetDate) {
    return `ends ${formatShortDate(period.end, today)}`;
  }
  if (isMultiYear(period.perk)) {
    return period.claimed > 0 ? `resets ${formatShortDate(resetDate, today)}` : undefined;
  }
  return `resets ${formatMonthDay(resetDate)}`;
}

/** Formats "Monthly, resets Oct 1", or "$4 left of $10 monthly, resets Oct 1" once partly used. */
export function describePeriod(period: PerkPeriod, today: LocalDate): string {
  return joinPhrases(
    describeBalance(period),
    period.perk.trackingMode === "auto" && "automatic",
    describeReset(period, today),
  );
}

function describeCondition({ spendRequirement, eligibility }: CatalogPerk): string {
  const spendText = spendRequirement && `After you spend ${formatMoney(spendRequirement)}`;
  return [spendText, eligibility].filter(Boolean).join("\n");
}

/** Returns why a perk cannot be claimed on `today`, or "" if its group's title is the reason. */
export function describeInactiveReason({ perk, groupKey }: GroupedPerk, today: LocalDate): string {
  const { startsOn = today, endsOn = today } = perk.terms;
  if (endsOn < today) {
    return `Ended ${formatShortDate(endsOn, today)}`;
  }
  if (groupKey === "upcoming") {
    return `Starts ${formatShortDate(startsOn, today)}`;
  }
  return groupKey === "ignored" ? describeCondition(perk.terms) : "";
}
