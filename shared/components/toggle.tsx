import { type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useColor } from "@/shared/theme/use-color";

import { Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ToggleProps {
  readonly label: string;
  readonly accessibilityLabel?: string;
  readonly labelVariant?: "body" | "caption";
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** A switch and its label as one target. */
export function Toggle({
  label,
  accessibilityLabel = label,
  labelVariant = "body",
  value,
  onChange,
}: ToggleProps): ReactElement {
  const backgroundColor = useColor(value ? "onPrimary" : "muted");
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 18 : 0, { duration: 180 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      haptic="selection"
      onPress={() => onChange(!value)}
    >
      <Row gap={10} justifyContent="space-between">
        <Text variant={labelVariant} flexShrink={1}>
          {label}
        </Text>
        <Row
          width={46}
          height={28}
          padding={3}
          borderRadius="$pill"
          borderWidth={1}
          borderColor={value ? "$primary" : "$border"}
          backgroundColor={value ? "$primary" : "$track"}
        >
          <Animated.View style={[styles.thumb, { backgroundColor }, positionStyle]} />
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ thumb: { width: 20, height: 20, borderRadius: 10 } });
