import { GUTTER, RADII } from "@/config/design-tokens";
import { type WidgetContent } from "@/domain/widget-content";
import { WIDGET_PALETTES } from "@/features/widgets/layout/widget-palettes";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement } from "react";
import { StyleSheet, useColorScheme } from "react-native";

import { type GalleryWidget } from "./gallery-devices";
import { DIAGONAL, NodeView } from "./node-view";

interface WidgetFrameProps {
  readonly widget: GalleryWidget;
  readonly content: WidgetContent;
  readonly lineHeightRatio: number;
}

/** Draws one widget with the background, margins and corners that it has on a phone. */
export function WidgetFrame({ widget, content, lineHeightRatio }: WidgetFrameProps): ReactElement {
  const { width, height, margin = GUTTER, createLayout } = widget;
  const layout = createLayout(content);
  const palette = WIDGET_PALETTES[layout.theme][useColorScheme() === "dark" ? "dark" : "light"];
  const lockScreenStyle = width === height && styles.circular;
  const homeScreenStyle = { padding: margin, borderRadius: RADII.sheet };
  return (
    <LinearGradient
      {...DIAGONAL}
      colors={palette.background}
      style={[
        { width, height, overflow: "hidden" },
        layout.theme === "monochrome" ? lockScreenStyle : homeScreenStyle,
      ]}
    >
      <NodeView node={layout} palette={palette} lineHeightRatio={lineHeightRatio} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  circular: { padding: 5, borderRadius: RADII.pill, backgroundColor: "#FFFFFF30" },
});
