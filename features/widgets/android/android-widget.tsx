import { type ReactElement } from "react";
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ColorProp,
  type FlexWidgetStyle,
  type WidgetInfo,
  type WidgetRepresentation,
} from "react-native-android-widget";
import * as z from "zod";

import { FONT_FAMILIES, GUTTER, RADII } from "@/config/design-tokens";
import { WIDGET_URL } from "@/core/services/widget-publisher";
import { type WidgetContent } from "@/domain/widget-content";

import { createHomeScreenLayout } from "../layout/home-screen-layout";
import {
  type BoxNode,
  type ColumnNode,
  type IconNode,
  type RowNode,
  type TextNode,
  type WidgetNode,
} from "../layout/widget-nodes";
import { WIDGET_PALETTES, type WidgetPalette } from "../layout/widget-palettes";
import { formatSpokenSummary } from "../layout/widget-text";

/** The `minWidth` and `minHeight` in app.json. A launcher can report 0 before its first layout. */
const MIN_WIDGET_SIZE = 110;

const FONT_WEIGHTS = { regular: "400", semibold: "600", mono: "500" } as const;

/** Outlines on a 24-unit grid. */
const ICON_PATHS: Record<IconNode["name"], string> = {
  "checkmark.circle": "M12 2a10 10 0 1 0 0 20a10 10 0 1 0 0-20M7.5 12.5l3 3l6-6.5",
  creditcard: "M4 5h16q2 0 2 2v10q0 2-2 2H4q-2 0-2-2V7q0-2 2-2M2 10h20M6 15h3",
  "arrow.clockwise": "M20 13a8 8 0 1 1-8-8h3M12.5 2l3 3l-3 3",
};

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
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <path d="${ICON_PATHS[name]}" fill="none" stroke="${palette[color]}" stroke-width="2"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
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
export function renderAndroidWidget(
  content: WidgetContent,
  { width, height }: Pick<WidgetInfo, "width" | "height">,
): WidgetRepresentation {
  const layout = createHomeScreenLayout(content, {
    width: Math.max(width, MIN_WIDGET_SIZE) - 2 * GUTTER,
    height: Math.max(height, MIN_WIDGET_SIZE) - 2 * GUTTER,
  });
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
        padding: GUTTER,
        borderRadius: RADII.sheet,
      }}
    >
      {layout.children.map((child) => renderNode(child, palette))}
    </FlexWidget>
  );
  const { light, dark } = WIDGET_PALETTES[layout.theme];
  return { light: renderRoot(light), dark: renderRoot(dark) };
}
