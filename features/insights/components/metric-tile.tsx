import { type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { type ColorName } from "@/config/design-tokens";
import { Row, Surface } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { useWidthClass } from "@/shared/layout/width-class";

interface MetricTileProps {
  readonly label: string;
  readonly value: string;
  /** Spoken instead of `value`. */
  readonly spokenValue?: string;
  readonly color?: ColorName;
  /** The dates that `value` covers. */
  readonly caption: string;
}

/** Takes half of a `MetricRow`, or more when its value needs it. */
export function MetricTile({
  label,
  value,
  spokenValue = value,
  color = "text",
  caption,
}: MetricTileProps): ReactElement {
  const isNarrow = useWidthClass() === "narrow";
  return (
    <View
      accessible
      role="summary"
      aria-label={`${label}: ${spokenValue}. ${caption}`}
      style={{ flexGrow: 1, minWidth: "48%", maxWidth: "100%" }}
    >
      <Surface flexGrow={1} paddingHorizontal={isNarrow ? 10 : 14} paddingVertical={12}>
        <Text variant="caption">{label}</Text>
        <Text variant="moneyLarge" fontSize={isNarrow ? 20 : 24} color={color}>
          {value}
        </Text>
        <Text variant="footnote" fontSize={isNarrow ? 11 : 12}>
          {caption}
        </Text>
      </Surface>
    </View>
  );
}

export function MetricRow({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <Row gap={8} flexWrap="wrap" alignItems="stretch">
      {children}
    </Row>
  );
}
