import { useEffect, type ReactElement } from "react";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { CATEGORY_COLORS } from "@/config/design-tokens";
import { Column } from "@/shared/components/stack";

const PARTICLE_COUNT = 28;
const COLORS = Object.values(CATEGORY_COLORS);

interface ParticleProps {
  readonly index: number;
  readonly progress: SharedValue<number>;
}

function Particle({ index, progress }: ParticleProps): ReactElement {
  const endX = (index / (PARTICLE_COUNT - 1) - 0.5) * 360;
  const peakY = 120 + ((index * 53) % 170);
  const style = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: Math.min(1, (1 - time) * 4),
      transform: [
        { translateX: endX * time },
        { translateY: -peakY * Math.sin(time * Math.PI * 0.8) },
        { rotate: `${time * endX * 4}deg` },
      ],
    };
  });
  const backgroundColor = COLORS[index % COLORS.length];
  return (
    <Animated.View
      style={[
        { position: "absolute", width: 7, height: 12, borderRadius: 2, backgroundColor },
        style,
      ]}
    />
  );
}

/** One burst from the top centre of its parent. With reduced motion it ends at once, unseen. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: 1600, easing: Easing.out(Easing.quad) }));
  }, [progress]);
  return (
    <Column aria-hidden pointerEvents="none" position="absolute" top={0} left="50%">
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </Column>
  );
}
