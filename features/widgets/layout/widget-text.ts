import { formatMonthDay } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { formatDaysLeft, formatQuantity } from "@/domain/text";
import {
  type EmptyContent,
  type OpenCreditsContent,
  type WidgetContent,
  type WidgetCredit,
} from "@/domain/widget-content";
import { type Balance } from "@/domain/widget-snapshot";

import { type IconNode } from "./widget-nodes";

const SPOKEN_CREDIT_COUNT = 3;

interface EmptyMessage {
  readonly icon: Pick<IconNode, "name" | "color">;
  readonly title: string;
  readonly detail: string;
  /** Replaces `detail` in a widget that is too narrow for it. */
  readonly shortDetail?: string;
}

const CARD_ICON = { name: "creditcard", color: "primary" } as const;
const CHECK_ICON = { name: "checkmark.circle", color: "success" } as const;
const REFRESH_ICON = { name: "arrow.clockwise", color: "primary" } as const;

const EMPTY_MESSAGES: Record<EmptyContent["kind"], EmptyMessage> = {
  missing: { icon: CARD_ICON, title: "Open Earnback", detail: "to get started" },
  stale: { icon: REFRESH_ICON, title: "Out of date", detail: "Tap to refresh" },
  "no-cards": { icon: CARD_ICON, title: "No cards yet", detail: "Tap to add one" },
  "no-credits": { icon: CARD_ICON, title: "No credits", detail: "Nothing expires" },
  "all-claimed": { icon: CHECK_ICON, title: "All claimed", detail: "Nothing left" },
};

/** Formats "$10" or, for certificates alone, "1 award". */
export function formatBalance({ remaining, remainingUseCount }: Balance): string {
  return remaining > 0 ? formatMoney(remaining) : formatQuantity(remainingUseCount, "award");
}

/** Formats "$100 Dining credit", or only the title for a certificate. */
function formatCreditHeadline({ remaining, title }: WidgetCredit): string {
  return remaining > 0 ? `${formatMoney(remaining)} ${title}` : title;
}

/** Formats "$150 to use by Sep 30". */
export function formatTotalLine({ total, deadline }: OpenCreditsContent): string {
  return `${formatBalance(total)} to use by ${formatMonthDay(deadline)}`;
}

/** Formats "6d" or "Today". */
export function formatShortDaysLeft(dayCount: number): string {
  return dayCount === 0 ? "Today" : `${dayCount}d`;
}

function prependAmount({ remaining }: WidgetCredit, text: string): string {
  return remaining > 0 ? `${formatMoney(remaining)} · ${text}` : text;
}

/** Formats "$25 · 6 days left", without an amount for a certificate. */
export function formatCreditStatus(credit: WidgetCredit): string {
  return prependAmount(credit, formatDaysLeft(credit.daysLeft));
}

/** Formats "$25 · 6d", without an amount for a certificate. */
export function formatShortCreditStatus(credit: WidgetCredit): string {
  return prependAmount(credit, formatShortDaysLeft(credit.daysLeft));
}

export function getEmptyMessage(content: EmptyContent): EmptyMessage {
  const message = EMPTY_MESSAGES[content.kind];
  if (content.kind !== "all-claimed" || !content.nextCreditOn) {
    return message;
  }
  const date = formatMonthDay(content.nextCreditOn);
  return { ...message, detail: `New credits ${date}`, shortDetail: `More ${date}` };
}

/** Returns what a screen reader says for the whole widget. */
export function formatSpokenSummary(content: WidgetContent): string {
  if (content.kind !== "open") {
    const { title, detail } = getEmptyMessage(content);
    return `${title}, ${detail}`;
  }
  const creditLines = content.credits
    .slice(0, SPOKEN_CREDIT_COUNT)
    .map((credit) =>
      [formatCreditHeadline(credit), credit.cardName, formatDaysLeft(credit.daysLeft)].join(", "),
    );
  return [formatTotalLine(content), ...creditLines].join(". ");
}
