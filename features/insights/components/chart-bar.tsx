import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";

import { type ColorName } from "@/config/design-tokens";
import { BAR_TIMING } from "@/shared/components/progress-bar";
import { Column } from "@/shared/components/stack";
import { useColor } from "@/shared/theme/use-color";

import { PLOT_HEIGHT, type BarShape } from "../model/chart-geometry";

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface ChartBarProps {
  readonly shape: BarShape;
  readonly color: ColorName;
  /** Follows the top of the bar. The parent leaves room for it above the plot. */
  readonly children?: ReactNode;
}

/** One bar that grows from the baseline, and moves to its new height when `shape` changes. */
export function ChartBar({ shape, color, children }: ChartBarProps): ReactElement {
  const height = useSharedValue(0);
  useEffect(() => {
    height.set(withTiming(shape.height, BAR_TIMING));
  }, [height, shape.height]);
  const barProps = useAnimatedProps(() => {
    // The easing goes negative if the first frame is timed before the animation's start.
    const barHeight = Math.max(0, height.get());
    return { y: PLOT_HEIGHT - barHeight, height: barHeight };
  });
  const labelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -height.get() }] }));
  const fill = useColor(color);
  return (
    <Column aria-hidden pointerEvents="none">
      <Svg width="100%" height={PLOT_HEIGHT}>
        <AnimatedRect
          x="18%"
          width="64%"
          rx={shape.cornerRadius}
          fill={fill}
          animatedProps={barProps}
        />
      </Svg>
      <Animated.View style={[styles.label, labelStyle]}>{children}</Animated.View>
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { position: "absolute", left: -6, right: -6, bottom: 3, alignItems: "center" },
});
