import { type WidgetContent } from "@/domain/widget-content";

import { createBalanceText, shortenText, shrinkText } from "./text-nodes";
import { createColumn, createText, type WidgetLayout, type WidgetNode } from "./widget-nodes";
import {
  formatCreditStatus,
  formatShortCreditStatus,
  formatTotalLine,
  getEmptyMessage,
} from "./widget-text";

/** The widths for text on a 375 × 667 phone. */
const CIRCULAR_WIDTH = 56;
const RECTANGULAR_WIDTH = 153;

function createLayout(alignment: WidgetLayout["alignment"], children: WidgetNode[]): WidgetLayout {
  return { ...createColumn(children, { alignment }), theme: "monochrome" };
}

export function createCircularLayout(content: WidgetContent): WidgetLayout {
  if (content.kind !== "open") {
    return createLayout("center", [{ kind: "icon", size: 26, ...getEmptyMessage(content).icon }]);
  }
  return createLayout("center", [
    shrinkText(createBalanceText(content.total, 17), CIRCULAR_WIDTH),
    createText("to use", 11),
  ]);
}

export function createRectangularLayout(content: WidgetContent): WidgetLayout {
  if (content.kind !== "open") {
    const { title, detail } = getEmptyMessage(content);
    return createLayout("leading", [
      createText(title, 15, { font: "semibold" }),
      createText(detail, 14, { color: "muted" }),
    ]);
  }
  const [credit] = content.credits;
  const status = createText(formatCreditStatus(credit), 14);
  return createLayout("leading", [
    createText(credit.title, 15, { font: "semibold" }),
    createText(credit.cardName, 14, { color: "muted" }),
    shortenText(status, RECTANGULAR_WIDTH, formatShortCreditStatus(credit)),
  ]);
}

export function createInlineLayout(content: WidgetContent): WidgetLayout {
  const text = content.kind === "open" ? formatTotalLine(content) : getEmptyMessage(content).title;
  return createLayout("leading", [createText(text, 15)]);
}
