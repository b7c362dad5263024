import { type Gradient, type WidgetColor, type WidgetTheme } from "./widget-palettes";

/** One line of text, truncated at its end. */
export interface TextNode {
  readonly kind: "text";
  readonly text: string;
  readonly size: number;
  readonly font: "regular" | "semibold" | "mono";
  readonly color: WidgetColor;
}

export interface IconNode {
  readonly kind: "icon";
  /** An SF Symbols name. */
  readonly name: "checkmark.circle" | "creditcard" | "arrow.clockwise";
  readonly size: number;
  readonly color: WidgetColor;
}

/** A rounded rectangle with its children centred: a badge or a card thumbnail. */
export interface BoxNode {
  readonly kind: "box";
  readonly width: number;
  readonly height: number;
  readonly radius: number;
  readonly fill: WidgetColor | Gradient;
  readonly children: readonly WidgetNode[];
}

/** As wide as the widget, with its children centred vertically. */
export interface RowNode {
  readonly kind: "row";
  readonly gap: number;
  readonly children: readonly WidgetNode[];
}

/** The root, or the child of a row that takes the width that is left. */
export interface ColumnNode {
  readonly kind: "column";
  readonly alignment: "leading" | "center";
  readonly gap: number;
  readonly children: readonly WidgetNode[];
}

/** Takes an equal share of the height that is left. */
interface SpacerNode {
  readonly kind: "spacer";
}

export type WidgetNode = TextNode | IconNode | BoxNode | RowNode | ColumnNode | SpacerNode;

/**
 * A widget's root column as plain data, which each platform maps to its own views. The iOS
 * widget runs in a separate runtime that can import nothing, and receives this through its props.
 */
export interface WidgetLayout extends ColumnNode {
  readonly theme: WidgetTheme;
}

/** In points. */
export interface Size {
  readonly width: number;
  readonly height: number;
}

export const SPACER: SpacerNode = { kind: "spacer" };

export function createColumn(
  children: readonly WidgetNode[],
  { alignment = "leading", gap = 0 }: Partial<Pick<ColumnNode, "alignment" | "gap">> = {},
): ColumnNode {
  return { kind: "column", alignment, gap, children };
}

export function createText(
  text: string,
  size: number,
  { font = "regular", color = "text" }: Partial<Pick<TextNode, "font" | "color">> = {},
): TextNode {
  return { kind: "text", text, size, font, color };
}
