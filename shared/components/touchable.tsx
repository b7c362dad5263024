import { type ReactElement, type ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { MIN_TARGET_SIZE } from "@/config/design-tokens";
import { playHaptic, type Haptic } from "@/shared/feedback/haptics";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress" | "children"> {
  readonly onPress: () => void;
  readonly haptic?: Haptic;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The base of every control: a button role, a 44-point target and press feedback. */
export function Touchable({ onPress, haptic, style, ...props }: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => {
        if (haptic) {
          playHaptic(haptic);
        }
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
        props.disabled && !props["aria-busy"] && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: "center" },
  dimmed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.5 },
});
