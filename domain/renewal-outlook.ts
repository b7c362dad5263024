import { wasOpenDuring } from "./card-closures";
import { addDays, type LocalDate } from "./dates";
import { getRenewalDate } from "./fee-entry";
import { getFeeYearResult, getPaidFee, type FeeYearResult } from "./fees";
import { isPerkTracked } from "./held-cards";
import { type Cents } from "./money";
import { getFeeYear } from "./periods";
import { listPerkPeriods, sumRemaining } from "./perk-periods";
import { type CardSummary } from "./wallet-summary";

export interface RenewalOutlook {
  readonly renewsOn: LocalDate;
  /** The fee due on `renewsOn`. */
  readonly nextFee: Cents;
  /** What can still be claimed before `renewsOn`. */
  readonly claimable: Cents;
  /** What is still missing from the fee after everything claimable, or 0. */
  readonly shortfall: Cents;
  readonly hasUnusedCertificate: boolean;
  /** Whether a verdict short of Keep can still become Keep in this fee year. */
  readonly isVerdictProvisional: boolean;
  /** Undefined unless the card was open in the wallet, or has claims, in the previous fee year. */
  readonly lastYear: FeeYearResult | undefined;
}

export function getRenewalOutlook(summary: CardSummary, today: LocalDate): RenewalOutlook {
  const { card, feeYear } = summary;
  const periods = card.perks
    .filter((perk) => isPerkTracked(card, perk))
    .flatMap((perk) => listPerkPeriods(card, perk, { start: today, end: feeYear.end }));
  const claimable = sumRemaining(periods);
  const shortfall = Math.max(0, summary.fee - summary.captured - claimable);
  const hasUnusedCertificate = periods.some((period) => period.remainingUseCount > 0);
  const renewsOn = getRenewalDate(card, feeYear.start);
  const lastYear = getFeeYearResult(card, getFeeYear(card, addDays(feeYear.start, -1)));
  const wasLastYearTracked = wasOpenDuring(card, lastYear.feeYear) || lastYear.captured > 0;
  return {
    renewsOn,
    nextFee: getPaidFee(card, getFeeYear(card, renewsOn)),
    claimable,
    shortfall,
    hasUnusedCertificate,
    isVerdictProvisional: summary.verdict !== "keep" && (shortfall === 0 || hasUnusedCertificate),
    lastYear: wasLastYearTracked ? lastYear : undefined,
  };
}
