import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

const HAPTICS = {
  selection: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export type Haptic = keyof typeof HAPTICS;

export function playHaptic(haptic: Haptic): void {
  HAPTICS[haptic]().catch(() => {
    // Some devices have no haptic engine, and no action depends on one.
  });
}
