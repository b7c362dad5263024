import { FACE_GRADIENTS } from "@/config/design-tokens";
import { URGENT_DAY_COUNT, formatMonthDay } from "@/domain/dates";
import { type OpenCreditsContent, type WidgetCredit } from "@/domain/widget-content";

import {
  createBalanceText,
  createOverline,
  createTotalNodes,
  shrinkText,
  TOTAL_HEIGHT,
} from "./text-nodes";
import {
  createColumn,
  createText,
  SPACER,
  type Size,
  type WidgetLayout,
  type WidgetNode,
} from "./widget-nodes";
import { formatShortDaysLeft } from "./widget-text";

const MIN_TALL_LIST_HEIGHT = 240;
const MAX_ROW_GAP = 10;

/** The width that the compact header's overline, deadline and gaps take. */
const HEADER_LABELS_WIDTH = 156;

const COMPACT_LIST = {
  createHeader: createCompactHeader,
  headerHeight: 24,
  rowHeight: 34,
  titleSize: 13,
  captionSize: 11,
  thumbnailHeight: 18,
};
const TALL_LIST = {
  createHeader: createTallHeader,
  headerHeight: TOTAL_HEIGHT,
  rowHeight: 42,
  titleSize: 14,
  captionSize: 12,
  thumbnailHeight: 22,
};

function createCompactHeader({ total, deadline }: OpenCreditsContent, width: number): WidgetNode {
  return {
    kind: "row",
    gap: 4,
    children: [
      createColumn([createOverline("Expiring next")]),
      shrinkText(createBalanceText(total, 16, "primary"), width - HEADER_LABELS_WIDTH),
      createText(`by ${formatMonthDay(deadline)}`, 12, { color: "muted" }),
    ],
  };
}

function createTallHeader(content: OpenCreditsContent, width: number): WidgetNode {
  return { kind: "row", gap: 0, children: [createColumn(createTotalNodes(content, width))] };
}

/** Returns one width for the badges of all `credits`, so that their amounts align. */
function getBadgeWidth(credits: readonly WidgetCredit[]): number {
  const labelLengths = credits.map(({ daysLeft }) => formatShortDaysLeft(daysLeft).length);
  return 16 + 6 * Math.max(...labelLengths);
}

function createDeadlineBadge(daysLeft: number, width: number): WidgetNode {
  const isUrgent = daysLeft <= URGENT_DAY_COUNT;
  const label = formatShortDaysLeft(daysLeft);
  return {
    kind: "box",
    width,
    height: 20,
    radius: 10,
    fill: isUrgent ? "warningTint" : "track",
    children: [createText(label, 11, { font: "semibold", color: isUrgent ? "warning" : "muted" })],
  };
}

function createCreditRow(
  credit: WidgetCredit,
  metrics: typeof COMPACT_LIST,
  badgeWidth: number,
): WidgetNode {
  const thumbnail: WidgetNode = {
    kind: "box",
    width: metrics.thumbnailHeight * 1.5,
    height: metrics.thumbnailHeight,
    radius: 4,
    fill: FACE_GRADIENTS[credit.faceColor ?? "teal"],
    children: [],
  };
  const names = [
    createText(credit.title, metrics.titleSize, { font: "semibold" }),
    createText(credit.cardName, metrics.captionSize, { color: "muted" }),
  ];
  return {
    kind: "row",
    gap: 8,
    children: [
      thumbnail,
      createColumn(names),
      createBalanceText(credit, 14),
      createDeadlineBadge(credit.daysLeft, badgeWidth),
    ],
  };
}

export function createListLayout(
  content: OpenCreditsContent,
  { width, height }: Size,
): WidgetLayout {
  const metrics = height >= MIN_TALL_LIST_HEIGHT ? TALL_LIST : COMPACT_LIST;
  const listHeight = height - metrics.headerHeight;
  const maxRowCount = Math.max(1, Math.floor(listHeight / metrics.rowHeight));
  const credits = content.credits.slice(0, maxRowCount);
  const badgeWidth = getBadgeWidth(credits);
  const header = metrics.createHeader(content, width);
  const rows = credits.map((credit) => createCreditRow(credit, metrics, badgeWidth));
  const freeHeight = listHeight - rows.length * metrics.rowHeight;
  const gap = Math.min(MAX_ROW_GAP, Math.floor(freeHeight / (rows.length + 1)));
  // A full list spreads over the height. A shorter one stays at the top.
  const column =
    rows.length === maxRowCount
      ? createColumn([header, ...rows.flatMap((row) => [SPACER, row])])
      : createColumn([header, ...rows, SPACER], { gap });
  return { ...column, theme: "surface" };
}
