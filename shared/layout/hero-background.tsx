import { LinearGradient } from "expo-linear-gradient";
import { memo, useId, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { HERO_GLOW_COLOR } from "@/config/design-tokens";
import { useColor } from "@/shared/theme/use-color";

/** Fills its parent with the teal gradient. Wrap the content over it in `<HeroTheme>`. */
export const HeroBackground = memo(function HeroBackground(): ReactElement {
  const glowId = useId();
  const colors = [useColor("heroStart"), useColor("heroEnd")] as const;
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height={260}>
        <Defs>
          <RadialGradient id={glowId} cx="100%" cy="0%" fx="100%" fy="0%" r="80%">
            <Stop offset={0} stopColor={HERO_GLOW_COLOR} stopOpacity={0.26} />
            <Stop offset={1} stopColor={HERO_GLOW_COLOR} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${glowId})`} />
      </Svg>
    </LinearGradient>
  );
});
