import { URGENT_DAY_COUNT } from "@/domain/dates";
import { formatDaysLeft } from "@/domain/text";
import { type OpenCreditsContent, type WidgetCredit } from "@/domain/widget-content";

import {
  createBalanceText,
  createTotalNodes,
  shortenText,
  shrinkText,
  TOTAL_HEIGHT,
} from "./text-nodes";
import {
  createColumn,
  createText,
  SPACER,
  type Size,
  type TextNode,
  type WidgetLayout,
  type WidgetNode,
} from "./widget-nodes";
import { formatCreditStatus, formatShortCreditStatus } from "./widget-text";

const CREDIT_HEIGHT = 60;
const MIN_TITLE_SIZE = 12;

function createNameNodes({ title, cardName }: WidgetCredit, width: number): TextNode[] {
  return [
    shrinkText(createText(title, 13, { font: "semibold" }), width, MIN_TITLE_SIZE),
    createText(cardName, 12, { color: "muted" }),
  ];
}

function createDeadlineText(text: string, daysLeft: number): TextNode {
  return createText(text, 12, { color: daysLeft > URGENT_DAY_COUNT ? "muted" : "warning" });
}

/** Returns the total, and under it as many credits as `height` holds. */
function createFullSummary(content: OpenCreditsContent, { width, height }: Size): WidgetNode[] {
  const creditCount = Math.floor((height - TOTAL_HEIGHT) / CREDIT_HEIGHT);
  const creditNodes = content.credits.slice(0, creditCount).flatMap((credit) => {
    const status = createDeadlineText(formatCreditStatus(credit), credit.daysLeft);
    return [
      SPACER,
      ...createNameNodes(credit, width),
      shortenText(status, width, formatShortCreditStatus(credit)),
    ];
  });
  return [...createTotalNodes(content, width), ...creditNodes];
}

function createShortSummary(credit: WidgetCredit, { width, height }: Size): WidgetNode[] {
  return [
    shrinkText(createBalanceText(credit, Math.floor(height / 4), "primary"), width),
    SPACER,
    ...createNameNodes(credit, width),
    createDeadlineText(formatDaysLeft(credit.daysLeft), credit.daysLeft),
  ];
}

/** Leads with the total or, where `size` is too short for both, with the next credit's amount. */
export function createSummaryLayout(content: OpenCreditsContent, size: Size): WidgetLayout {
  const children =
    size.height >= TOTAL_HEIGHT + CREDIT_HEIGHT
      ? createFullSummary(content, size)
      : createShortSummary(content.credits[0], size);
  return { ...createColumn(children), theme: "hero" };
}
