import { memo, useEffect, type ReactElement } from "react";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { type ColorName } from "@/config/design-tokens";
import { useColor } from "@/shared/theme/use-color";

import { Column } from "./stack";

/** Reanimated skips this, like every animation, when the system asks for reduced motion. */
export const BAR_TIMING = { duration: 500, easing: Easing.bezier(0.16, 1, 0.3, 1) };

interface AnimatedBarProps {
  readonly percent: SharedValue<number>;
  readonly color: ColorName;
  readonly height: number;
}

/** Follows `percent` without rendering again. */
const AnimatedBar = memo(function AnimatedBar({
  percent,
  color,
  height,
}: AnimatedBarProps): ReactElement {
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  const backgroundColor = useColor(color);
  return (
    <Column
      aria-hidden
      height={height}
      borderRadius="$pill"
      backgroundColor="$track"
      overflow="hidden"
    >
      <Animated.View style={[{ height, borderRadius: height, backgroundColor }, widthStyle]} />
    </Column>
  );
});

interface ProgressBarProps {
  readonly value: number;
  /** The `value` at which the bar is full. A `max` of 0 draws an empty bar. */
  readonly max: number;
  readonly color?: ColorName;
  readonly height?: number;
}

/** Hidden from screen readers: the figures that it draws are always beside it as text. */
export function ProgressBar({
  value,
  max,
  color = "primary",
  height = 6,
}: ProgressBarProps): ReactElement {
  const targetPercent = max > 0 ? Math.min(1, value / max) * 100 : 0;
  const percent = useSharedValue(0);
  useEffect(() => {
    percent.set(withTiming(targetPercent, BAR_TIMING));
  }, [percent, targetPercent]);
  return <AnimatedBar percent={percent} color={color} height={height} />;
}
