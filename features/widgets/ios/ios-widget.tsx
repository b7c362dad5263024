/* istanbul ignore file -- coverage counters would be undefined in the widget runtime */
import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  RoundedRectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  widgetURL,
  type ShapeStyle,
} from "@expo/ui/swift-ui/modifiers";
import { type WidgetEnvironment, type WidgetFamily } from "expo-widgets";
import { type ReactElement } from "react";

import { type WidgetLayout, type WidgetNode } from "../layout/widget-nodes";
import { type Gradient, type WIDGET_PALETTES, type WidgetColor } from "../layout/widget-palettes";

export interface TimelineProps {
  readonly layouts: Partial<Record<WidgetFamily, WidgetLayout>>;
  readonly palettes: typeof WIDGET_PALETTES;
  readonly spokenSummary: string;
  readonly url: string;
}

/** A placeholder, or a widget without a timeline, gets empty props. */
type IosWidgetProps = TimelineProps | { readonly layouts?: undefined };

/**
 * Babel turns this function into source text for the widget extension. It can use only its
 * parameters, JavaScript built-ins and the @expo/ui exports under their own names.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  "widget";
  const layout = props.layouts?.[environment.widgetFamily];
  if (!props.layouts || !layout) {
    return (
      <VStack spacing={4} modifiers={[containerBackground("#00000000", "widget")]}>
        <Image systemName="creditcard" />
        <Text modifiers={[lineLimit(1), minimumScaleFactor(0.4)]}>Open Earnback</Text>
      </VStack>
    );
  }
  const mode = environment.widgetRenderingMode;
  const theme = mode === "accented" || mode === "vibrant" ? "monochrome" : layout.theme;
  const palette = props.palettes[theme][environment.colorScheme ?? "light"];
  const diagonal = { startPoint: { x: 0, y: 0 }, endPoint: { x: 1, y: 1 } };
  const getFill = (fill: WidgetColor | Gradient): ShapeStyle =>
    typeof fill === "string"
      ? palette[fill]
      : { type: "linearGradient", colors: fill.slice(), ...diagonal };

  function renderNode(node: WidgetNode): ReactElement {
    switch (node.kind) {
      case "text": {
        const design = node.font === "mono" ? "monospaced" : "default";
        const weight = node.font === "mono" ? "medium" : node.font;
        const textModifiers = [
          font({ size: node.size, weight, design }),
          foregroundStyle(palette[node.color]),
          lineLimit(1),
          minimumScaleFactor(node.font === "mono" ? 0.5 : 1),
        ];
        return <Text modifiers={textModifiers}>{node.text}</Text>;
      }
      case "icon":
        return <Image systemName={node.name} size={node.size} color={palette[node.color]} />;
      case "box": {
        const fill = foregroundStyle(getFill(node.fill));
        return (
          <ZStack modifiers={[frame({ width: node.width, height: node.height })]}>
            <RoundedRectangle cornerRadius={node.radius} modifiers={[fill]} />
            {node.children.map(renderNode)}
          </ZStack>
        );
      }
      case "row":
        return <HStack spacing={node.gap}>{node.children.map(renderNode)}</HStack>;
      case "column": {
        const fullWidth = frame({ maxWidth: Infinity, alignment: node.alignment });
        return (
          <VStack alignment={node.alignment} spacing={node.gap} modifiers={[fullWidth]}>
            {node.children.map(renderNode)}
          </VStack>
        );
      }
      case "spacer":
        return <Spacer minLength={0} />;
    }
  }

  const isCircular = environment.widgetFamily === "accessoryCircular";
  // iOS 16 has neither content margins nor a container background.
  const needsOwnFrame = !environment.widgetContentMargins && layout.theme !== "monochrome";
  const backgroundFill = getFill(palette.background);
  const rootModifiers = [
    padding({ all: needsOwnFrame ? 16 : 0 }),
    frame({ maxWidth: Infinity, maxHeight: Infinity }),
    needsOwnFrame ? background(backgroundFill) : containerBackground(backgroundFill, "widget"),
    privacySensitive(),
    accessibilityElement(),
    accessibilityLabel(props.spokenSummary),
    widgetURL(props.url),
  ];
  return (
    <ZStack modifiers={rootModifiers}>
      {isCircular && <AccessoryWidgetBackground />}
      <ZStack modifiers={[padding({ all: isCircular ? 5 : 0 })]}>{renderNode(layout)}</ZStack>
    </ZStack>
  );
}
