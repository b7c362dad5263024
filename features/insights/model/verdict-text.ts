import { formatShortDate, type LocalDate } from "@/domain/dates";
import { formatMoney, formatSignedMoney } from "@/domain/money";
import { type RenewalOutlook } from "@/domain/renewal-outlook";
import { type CardSummary } from "@/domain/wallet-summary";
import { describeOutlook } from "@/shared/cards/outlook-text";

/** A one-line alternative to the `rest` of `describeOutlook`. The badge already says if the fee is covered. */
function abbreviateCoverage(summary: CardSummary, outlook: RenewalOutlook): string {
  if (summary.verdict === "keep") {
    return "";
  }
  if (outlook.shortfall === 0) {
    return ", enough to cover the fee";
  }
  const shortfall = formatMoney(outlook.shortfall);
  return outlook.hasUnusedCertificate
    ? `, ${shortfall} short before awards`
    : `, leaving you ${shortfall} short`;
}

/** Without an anniversary the renewal date is unknown, and the fee year is the calendar year. */
function describeRenewal(summary: CardSummary, outlook: RenewalOutlook, today: LocalDate): string {
  const { renewsOn, nextFee, lastYear } = outlook;
  const event = summary.card.anniversaryMonth ? "Renews" : "New fee year";
  const feeChange = nextFee === summary.fee ? "" : ` at ${formatMoney(nextFee)}`;
  const lastResult = lastYear ? ` · last year ${formatSignedMoney(lastYear.net)}` : "";
  return `${event} ${formatShortDate(renewsOn, today)}${feeChange}${lastResult}`;
}

/** Returns the lines under a card's verdict. */
export function listOutlookLines(
  summary: CardSummary,
  outlook: RenewalOutlook,
  today: LocalDate,
): string[] {
  const { card, fee, feeYear } = summary;
  if (card.closedOn) {
    return [
      `Closed ${formatShortDate(card.closedOn, today)} · counts through ${formatShortDate(feeYear.end, today)}`,
    ];
  }
  const { lead, rest } = describeOutlook(summary, outlook, today);
  if (fee === 0 && outlook.nextFee === 0) {
    return outlook.claimable > 0 ? [lead + rest] : [];
  }
  return [describeRenewal(summary, outlook, today), lead + abbreviateCoverage(summary, outlook)];
}
