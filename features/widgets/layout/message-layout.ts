import { type EmptyContent } from "@/domain/widget-content";

import { shortenText, shrinkText } from "./text-nodes";
import {
  createColumn,
  createText,
  type Size,
  type WidgetLayout,
  type WidgetNode,
} from "./widget-nodes";
import { getEmptyMessage } from "./widget-text";

const MIN_LARGE_MESSAGE_SIZE = 240;

const SMALL_MESSAGE = { iconSize: 28, titleSize: 15, detailSize: 12, gap: 4 };
const LARGE_MESSAGE = { iconSize: 52, titleSize: 20, detailSize: 15, gap: 8 };

export function createMessageLayout(content: EmptyContent, { width, height }: Size): WidgetLayout {
  const { icon, title, detail, shortDetail = detail } = getEmptyMessage(content);
  const { iconSize, titleSize, detailSize, gap } =
    Math.min(width, height) >= MIN_LARGE_MESSAGE_SIZE ? LARGE_MESSAGE : SMALL_MESSAGE;
  const detailText = createText(detail, detailSize, { color: "muted" });
  const children: WidgetNode[] = [
    { kind: "icon", size: iconSize, ...icon },
    shrinkText(createText(title, titleSize, { font: "semibold" }), width),
    shrinkText(shortenText(detailText, width, shortDetail), width),
  ];
  return { ...createColumn(children, { alignment: "center", gap }), theme: "surface" };
}
