import { FONT_FAMILIES } from "@/config/design-tokens";
import { createIconSvg } from "@/features/widgets/android/icon-svg";
import { type BoxNode, type WidgetNode } from "@/features/widgets/layout/widget-nodes";
import { type Gradient, type WidgetPalette } from "@/features/widgets/layout/widget-palettes";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { SvgXml } from "react-native-svg";

export const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

interface NodeViewProps {
  readonly node: WidgetNode;
  readonly palette: WidgetPalette;
  readonly lineHeightRatio: number;
}

function getGradient(fill: BoxNode["fill"], palette: WidgetPalette): Gradient {
  return typeof fill === "string" ? [palette[fill], palette[fill]] : fill;
}

/** Draws `node` with React Native views, as the iOS and Android renderers do with their own. */
export function NodeView({ node, palette, lineHeightRatio }: NodeViewProps): ReactElement {
  const renderChild = (child: WidgetNode, index: number): ReactElement => (
    <NodeView key={index} node={child} palette={palette} lineHeightRatio={lineHeightRatio} />
  );
  switch (node.kind) {
    case "text": {
      const fontStyle = {
        fontFamily: FONT_FAMILIES[node.font],
        fontSize: node.size,
        lineHeight: node.size * lineHeightRatio,
        color: palette[node.color],
      };
      return (
        <Text numberOfLines={1} allowFontScaling={false} style={[styles.text, fontStyle]}>
          {node.text}
        </Text>
      );
    }
    case "icon": {
      const xml = createIconSvg(node.name, palette[node.color]);
      return <SvgXml xml={xml} width={node.size} height={node.size} style={styles.icon} />;
    }
    case "box":
      return (
        <LinearGradient
          {...DIAGONAL}
          colors={getGradient(node.fill, palette)}
          style={[
            styles.box,
            { width: node.width, height: node.height, borderRadius: node.radius },
          ]}
        >
          {node.children.map(renderChild)}
        </LinearGradient>
      );
    case "row":
      return <View style={[styles.row, { gap: node.gap }]}>{node.children.map(renderChild)}</View>;
    case "column":
      return (
        <View style={[styles[node.alignment], { gap: node.gap }]}>
          {node.children.map(renderChild)}
        </View>
      );
    case "spacer":
      return <View style={styles.spacer} />;
  }
}

const styles = StyleSheet.create({
  text: { maxWidth: "100%", flexShrink: 0 },
  icon: { flexShrink: 0 },
  box: { alignItems: "center", justifyContent: "center" },
  row: { alignSelf: "stretch", flexDirection: "row", alignItems: "center" },
  leading: { flex: 1, alignItems: "flex-start", justifyContent: "center" },
  center: { flex: 1, alignItems: "center", justifyContent: "center" },
  spacer: { flex: 1 },
});
