import { type WidgetContent } from "@/domain/widget-content";

import { createListLayout } from "./list-layout";
import { createMessageLayout } from "./message-layout";
import { createSummaryLayout } from "./summary-layout";
import { type Size, type WidgetLayout } from "./widget-nodes";

const MIN_LIST_WIDTH = 220;

/** Lays out a list where `size`, which excludes the margins, is wide enough, or else a summary. */
export function createHomeScreenLayout(content: WidgetContent, size: Size): WidgetLayout {
  if (content.kind !== "open") {
    return createMessageLayout(content, size);
  }
  return size.width >= MIN_LIST_WIDTH
    ? createListLayout(content, size)
    : createSummaryLayout(content, size);
}
