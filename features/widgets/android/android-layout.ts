import { GUTTER } from "@/config/design-tokens";
import { type WidgetContent } from "@/domain/widget-content";

import { createHomeScreenLayout } from "../layout/home-screen-layout";
import { type Size, type WidgetLayout } from "../layout/widget-nodes";

/** The `minWidth` and `minHeight` in app.json. A launcher can report 0 before its first layout. */
const MIN_WIDGET_SIZE = 110;

const MIN_FULL_MARGIN_SIZE = 148;
const NARROW_MARGIN = 12;

export function getAndroidMargin({ width, height }: Size): number {
  return Math.min(width, height) >= MIN_FULL_MARGIN_SIZE ? GUTTER : NARROW_MARGIN;
}

/** Lays out a widget of `size`, which includes its margins. */
export function createAndroidLayout(content: WidgetContent, size: Size): WidgetLayout {
  const margin = getAndroidMargin(size);
  return createHomeScreenLayout(content, {
    width: Math.max(size.width, MIN_WIDGET_SIZE) - 2 * margin,
    height: Math.max(size.height, MIN_WIDGET_SIZE) - 2 * margin,
  });
}
