import { FACE_GRADIENTS } from "@/config/design-tokens";
import { URGENT_DAY_COUNT, formatMonthDay } from "@/domain/dates";
import { formatDaysLeft } from "@/domain/text";
import {
  type EmptyContent,
  type OpenCreditsContent,
  type WidgetContent,
  type WidgetCredit,
} from "@/domain/widget-content";

import {
  createColumn,
  createText,
  SPACER,
  type ContentSize,
  type WidgetLayout,
  type WidgetNode,
} from "./widget-nodes";
import {
  formatBalance,
  formatCreditHeadline,
  formatShortDaysLeft,
  getEmptyMessage,
} from "./widget-text";

const MIN_LIST_WIDTH = 220;
const MIN_FULL_SUMMARY_HEIGHT = 126;
const MIN_TALL_LIST_HEIGHT = 240;
const LIST_HEADER_HEIGHT = 24;

/** Of the monospaced font, as a share of its size. The proportional fonts are narrower. */
const CHARACTER_WIDTH = 0.6;

const COMPACT_ROW = { height: 34, titleSize: 13, captionSize: 11, thumbnailHeight: 18 };
const TALL_ROW = { height: 42, titleSize: 14, captionSize: 12, thumbnailHeight: 22 };

function fitFontSize(text: string, width: number, maxSize: number): number {
  return Math.min(maxSize, Math.floor(width / (text.length * CHARACTER_WIDTH)));
}

function createOverline(text: string): WidgetNode {
  return createText(text.toUpperCase(), 11, { font: "semibold", color: "muted" });
}

function createMessageLayout(content: EmptyContent, { width }: ContentSize): WidgetLayout {
  const { icon, title, detail } = getEmptyMessage(content);
  const children: WidgetNode[] = [
    { kind: "icon", size: 28, ...icon },
    createText(title, fitFontSize(title, width, 15), { font: "semibold" }),
    createText(detail, 12, { color: "muted" }),
  ];
  return { ...createColumn(children, { alignment: "center", gap: 4 }), theme: "surface" };
}

/** Leads with the total or, where `size` is too short for both, with the next credit's amount. */
function createSummaryLayout(content: OpenCreditsContent, size: ContentSize): WidgetLayout {
  const [credit] = content.credits;
  const createFigure = (text: string, maxSize: number): WidgetNode =>
    createText(text, fitFontSize(text, size.width, maxSize), { font: "mono", color: "primary" });
  const leadNodes =
    size.height >= MIN_FULL_SUMMARY_HEIGHT
      ? [
          createOverline(`Use by ${formatMonthDay(content.deadline)}`),
          createFigure(formatBalance(content.total), 34),
          SPACER,
          createText(formatCreditHeadline(credit), 13, { font: "semibold" }),
        ]
      : [
          createFigure(formatBalance(credit), Math.floor(size.height / 4.5)),
          SPACER,
          createText(credit.title, 13, { font: "semibold" }),
        ];
  const children = [
    ...leadNodes,
    createText(credit.cardName, 12, { color: "muted" }),
    createText(formatDaysLeft(credit.daysLeft), 12, {
      color: credit.daysLeft > URGENT_DAY_COUNT ? "muted" : "warning",
    }),
  ];
  return { ...createColumn(children), theme: "hero" };
}

function createDeadlineBadge(daysLeft: number): WidgetNode {
  const isUrgent = daysLeft <= URGENT_DAY_COUNT;
  const label = formatShortDaysLeft(daysLeft);
  return {
    kind: "box",
    width: 42,
    height: 20,
    radius: 10,
    fill: isUrgent ? "warningTint" : "track",
    children: [createText(label, 11, { font: "semibold", color: isUrgent ? "warning" : "muted" })],
  };
}

function createCreditRow(credit: WidgetCredit, metrics: typeof COMPACT_ROW): WidgetNode {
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
      createText(formatBalance(credit), 14, { font: "mono" }),
      createDeadlineBadge(credit.daysLeft),
    ],
  };
}

function createListLayout(content: OpenCreditsContent, { height }: ContentSize): WidgetLayout {
  const metrics = height >= MIN_TALL_LIST_HEIGHT ? TALL_ROW : COMPACT_ROW;
  const maxRowCount = Math.max(1, Math.floor((height - LIST_HEADER_HEIGHT) / metrics.height));
  const rows = content.credits
    .slice(0, maxRowCount)
    .map((credit) => createCreditRow(credit, metrics));
  const header: WidgetNode = {
    kind: "row",
    gap: 4,
    children: [
      createColumn([createOverline("Expiring next")]),
      createText(formatBalance(content.total), 16, { font: "mono", color: "primary" }),
      createText(`by ${formatMonthDay(content.deadline)}`, 12, { color: "muted" }),
    ],
  };
  // A full list spreads over the height. A shorter one stays at the top.
  const column =
    rows.length === maxRowCount
      ? createColumn([header, ...rows.flatMap((row) => [SPACER, row])])
      : createColumn([header, ...rows, SPACER], { gap: 6 });
  return { ...column, theme: "surface" };
}

/** Lays out a home screen widget: a list where `size` is wide enough, otherwise a summary. */
export function createHomeScreenLayout(content: WidgetContent, size: ContentSize): WidgetLayout {
  if (content.kind !== "open") {
    return createMessageLayout(content, size);
  }
  return size.width >= MIN_LIST_WIDTH
    ? createListLayout(content, size)
    : createSummaryLayout(content, size);
}
