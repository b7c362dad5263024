import { formatShortDate, type LocalDate } from "@/domain/dates";
import { formatMoney, formatSignedMoney } from "@/domain/money";
import { type RenewalOutlook } from "@/domain/renewal-outlook";
import { type CardSummary } from "@/domain/wallet-summary";
import { describeOutlook } from "@/shared/cards/outlook-text";

/** Without an anniversary the renewal date is unknown, and the fee year is the calendar year. */
function describeRenewal(summary: CardSummary, outlook: RenewalOutlook, today: LocalDate): string {
  if (!summary.card.anniversaryMonth) {
    return `Year ends ${formatShortDate(summary.feeYear.end, today)}`;
  }
  const feeChange = outlook.nextFee === summary.fee ? "" : ` at ${formatMoney(outlook.nextFee)}`;
  return `Renews ${formatShortDate(outlook.renewsOn, today)}${feeChange}`;
}

/** Returns the lines under a card's verdict. A card that has yet to cover its fee gets the most detail. */
export function listOutlookLines(
  summary: CardSummary,
  outlook: RenewalOutlook,
  today: LocalDate,
): string[] {
  const { card, fee, feeYear, verdict } = summary;
  if (card.closedOn) {
    return [
      `Closed ${formatShortDate(card.closedOn, today)} · counts through ${formatShortDate(feeYear.end, today)}`,
    ];
  }
  const { lead, rest } = describeOutlook(summary, outlook, today);
  if (fee === 0 && outlook.nextFee === 0) {
    return outlook.claimable > 0 ? [lead + rest] : [];
  }
  const lastYear = outlook.lastYear
    ? ` · last year ${formatSignedMoney(outlook.lastYear.net)}`
    : "";
  return [
    describeRenewal(summary, outlook, today) + lastYear,
    verdict === "keep" ? lead : lead + rest,
  ];
}
