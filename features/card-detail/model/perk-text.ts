import { formatDate, formatShortDate, type LocalDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { getResetDate, isMultiYear, type PerkPeriod } from "@/domain/perk-periods";
import { type CatalogPerk } from "@/domain/schemas/catalog";
import { formatPerkTerms } from "@/shared/perks/perk-labels";

import { type GroupedPerk } from "./perk-groups";

const NO_BREAK_SPACE = "\u00A0";

function joinPhrases(phrases: readonly (string | undefined)[]): string {
  return phrases.filter(Boolean).join(" · ");
}

function describeBalance(period: PerkPeriod): string {
  const { terms } = period.perk;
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
  return `resets ${formatDate(resetDate, "MMM d")}`;
}

/** Formats "$10 monthly · resets Oct 1", or "$4 left of $10 monthly · …" once partly used. */
export function describePeriod(period: PerkPeriod, today: LocalDate): string {
  return joinPhrases([
    describeBalance(period),
    describeReset(period, today)?.replaceAll(" ", NO_BREAK_SPACE),
    period.perk.trackingMode === "auto" ? "automatic" : undefined,
  ]);
}

function describeCondition({ spendRequirement, eligibility }: CatalogPerk): string {
  return joinPhrases([
    spendRequirement ? `After you spend ${formatMoney(spendRequirement)}` : undefined,
    eligibility,
  ]);
}

/** Says why a perk cannot be claimed today. Empty if its group's title says it all. */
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
