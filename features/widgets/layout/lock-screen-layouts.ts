import { formatDaysLeft } from "@/domain/text";
import { type WidgetContent } from "@/domain/widget-content";

import { createColumn, createText, type WidgetLayout, type WidgetNode } from "./widget-nodes";
import {
  formatBalance,
  formatCreditHeadline,
  formatTotalLine,
  getEmptyMessage,
} from "./widget-text";

function createLayout(alignment: WidgetLayout["alignment"], children: WidgetNode[]): WidgetLayout {
  return { ...createColumn(children, { alignment }), theme: "monochrome" };
}

export function createCircularLayout(content: WidgetContent): WidgetLayout {
  if (content.kind !== "open") {
    return createLayout("center", [{ kind: "icon", size: 26, ...getEmptyMessage(content).icon }]);
  }
  return createLayout("center", [
    createText(formatBalance(content.total), 17, { font: "mono" }),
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
  return createLayout("leading", [
    createText(formatCreditHeadline(credit), 15, { font: "semibold" }),
    createText(credit.cardName, 14, { color: "muted" }),
    createText(formatDaysLeft(credit.daysLeft), 14),
  ]);
}

export function createInlineLayout(content: WidgetContent): WidgetLayout {
  const text = content.kind === "open" ? formatTotalLine(content) : getEmptyMessage(content).title;
  return createLayout("leading", [createText(text, 15)]);
}
