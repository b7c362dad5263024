import { formatMonthDay } from "@/domain/dates";
import { type OpenCreditsContent } from "@/domain/widget-content";
import { type Balance } from "@/domain/widget-snapshot";

import { createText, type TextNode } from "./widget-nodes";
import { type WidgetColor } from "./widget-palettes";
import { formatBalance } from "./widget-text";

/** The mean width of a character, as a share of the font size. Exact only for `mono`. */
const CHARACTER_WIDTHS = { regular: 0.5, semibold: 0.58, mono: 0.62 };

/** The height of `createTotalNodes` on Android, whose lines are the taller ones. */
export const TOTAL_HEIGHT = 66;

function estimateTextWidth({ text, size, font }: TextNode): number {
  return text.length * size * CHARACTER_WIDTHS[font];
}

/** Reduces the font size of `node` until it fits `width`, but not below `minSize`. */
export function shrinkText(node: TextNode, width: number, minSize = 0): TextNode {
  const fittingSize = Math.floor((node.size * width) / estimateTextWidth(node));
  return { ...node, size: Math.min(node.size, Math.max(minSize, fittingSize)) };
}

/** Replaces the text of `node` with `shortText` if it does not fit `width`. */
export function shortenText(node: TextNode, width: number, shortText: string): TextNode {
  return estimateTextWidth(node) <= width ? node : { ...node, text: shortText };
}

export function createOverline(text: string): TextNode {
  return createText(text.toUpperCase(), 11, { font: "semibold", color: "muted" });
}

export function createBalanceText(balance: Balance, size: number, color?: WidgetColor): TextNode {
  const font = balance.remaining > 0 ? "mono" : "semibold";
  return createText(formatBalance(balance), size, { font, color });
}

/** Returns the deadline and, under it, the total as a large figure. */
export function createTotalNodes(
  { deadline, total }: OpenCreditsContent,
  width: number,
): TextNode[] {
  return [
    createOverline(`Use by ${formatMonthDay(deadline)}`),
    shrinkText(createBalanceText(total, 34, "primary"), width),
  ];
}
