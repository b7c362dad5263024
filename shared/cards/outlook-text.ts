import { formatShortDate, type LocalDate } from "@/domain/dates";
import { getRegularFee } from "@/domain/fee-entry";
import { formatMoney } from "@/domain/money";
import { type RenewalOutlook } from "@/domain/renewal-outlook";
import { type CardSummary } from "@/domain/wallet-summary";

function describeCoverage(summary: CardSummary, outlook: RenewalOutlook): string {
  if (summary.verdict === "keep") {
    return summary.fee > 0 ? ". The fee is already covered." : ".";
  }
  if (outlook.shortfall === 0) {
    return ", enough to cover the fee.";
  }
  const shortfall = formatMoney(outlook.shortfall);
  const certificateNote = outlook.hasUnusedCertificate ? ", not counting unused awards" : "";
  return `, which leaves you ${shortfall} short of the fee${certificateNote}.`;
}

/** Words an open card's outlook as one sentence, `lead` + `rest`, so that `lead` can be bold. */
export function describeOutlook(
  summary: CardSummary,
  outlook: RenewalOutlook,
  today: LocalDate,
): { lead: string; rest: string } {
  return {
    lead:
      outlook.claimable > 0
        ? `${formatMoney(outlook.claimable)} still to use`
        : "No credits left to use",
    rest: ` by ${formatShortDate(summary.feeYear.end, today)}${describeCoverage(summary, outlook)}`,
  };
}

/** Distinguishes a waived fee from a card that never charges one. */
export function describeZeroFee({ card, feeYear }: CardSummary): string {
  return getRegularFee(card, feeYear.start) > 0 ? "No fee this year" : "No annual fee";
}
