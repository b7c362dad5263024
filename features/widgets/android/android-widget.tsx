import { type ReactElement } from "react";
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ColorProp,
  type FlexWidgetStyle,
  type WidgetRepresentation,
} from "react-native-android-widget";
import * as z from "zod";

import { FONT_FAMILIES, RADII } from "@/config/design-tokens";
import { WIDGET_URL } from "@/core/services/widget-publisher";
import { type WidgetContent } from "@/domain/widget-content";

import { createAndroidLayout, getAndroidMargin } from "./android-layout";
import { createIconSvg } from "./icon-svg";
import {
  type BoxNode,
  type ColumnNode,
  type IconNode,
  type RowNode,
  type Size,
  type TextNode,
  type WidgetNode,
} from "../layout/widget-nodes";
import { WIDGET_PALETTES, type WidgetPalette } from "../layout/widget-palettes";
import { formatSpokenSummary } from "../layout/widget-text";

const FONT_WEIGHTS = { regular: "400", semibold: "600", mono: "500" } as const;

const colorSchema = z.custom<ColorProp>((value) => /^(#|rgba\()/.test(String(value)));

function getFillStyle(fill: BoxNode["fill"], palette: WidgetPalette): FlexWidgetStyle {
  if (typeof fill === "string") {
    return { backgroundColor: colorSchema.parse(palette[fill]) };
  }
  const [from, to] = [colorSchema.parse(fill[0]), colorSchema.parse(fill[1])];
  return { backgroundGradient: { from, to, orientation: "TL_BR" } };
}

function getColumnStyle({ gap, alignment }: ColumnNode): FlexWidgetStyle {
  const position = alignment === "center" ? "center" : "flex-start";
  return { flexGap: gap, alignItems: position, justifyContent: position };
}

function getContainerStyle(
  node: BoxNode | RowNode | ColumnNode,
  palette: WidgetPalette,
): FlexWidgetStyle {
  switch (node.kind) {
    case "box":
      return {
        ...getFillStyle(node.fill, palette),
        width: node.width,
        height: node.height,
        borderRadius: node.radius,
        alignItems: "center",
        justifyContent: "center",
      };
    case "row":
      return {
        width: "match_parent",
        flexDirection: "row",
        flexGap: node.gap,
        alignItems: "center",
      };
    case "column":
      return { ...getColumnStyle(node), width: 0, flex: 1 };
  }
}

function renderText({ text, size, font, color }: TextNode, palette: WidgetPalette): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontSize: size,
        fontFamily: FONT_FAMILIES[font],
        fontWeight: FONT_WEIGHTS[font],
        color: colorSchema.parse(palette[color]),
      }}
    />
  );
}

function renderIcon({ name, size, color }: IconNode, palette: WidgetPalette): ReactElement {
  const svg = createIconSvg(name, palette[color]);
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}

function renderNode(node: WidgetNode, palette: WidgetPalette): ReactElement {
  switch (node.kind) {
    case "text":
      return renderText(node, palette);
    case "icon":
      return renderIcon(node, palette);
    case "spacer":
      return <FlexWidget style={{ height: 0, flex: 1 }} />;
    default:
      return (
        <FlexWidget style={getContainerStyle(node, palette)}>
          {node.children.map((child) => renderNode(child, palette))}
        </FlexWidget>
      );
  }
}

/** Returns the light and dark trees for a widget of the given size. The launcher picks one. */
export function renderAndroidWidget(content: WidgetContent, size: Size): WidgetRepresentation {
  const layout = createAndroidLayout(content, size);
  const renderRoot = (palette: WidgetPalette): ReactElement => (
    <FlexWidget
      accessibilityLabel={formatSpokenSummary(content)}
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_URL }}
      style={{
        ...getColumnStyle(layout),
        ...getFillStyle(palette.background, palette),
        width: "match_parent",
        height: "match_parent",
        padding: getAndroidMargin(size),
        borderRadius: RADII.sheet,
      }}
    >
      {layout.children.map((child) => renderNode(child, palette))}
    </FlexWidget>
  );
  const { light, dark } = WIDGET_PALETTES[layout.theme];
  return { light: renderRoot(light), dark: renderRoot(dark) };
}
