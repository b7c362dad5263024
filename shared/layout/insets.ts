import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const TAB_BAR_HEIGHT = 64;

/** The iOS home indicator leaves room to sit inside its inset; Android's buttons do not. */
const SAFE_AREA_OVERLAP = Platform.OS === "android" ? -6 : 10;

/** Returns the distance from the bottom of the screen to the bottom of the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - SAFE_AREA_OVERLAP, 10);
}

/** Returns the padding that keeps the end of scrolling content clear of the tab or home bar. */
export function useScrollPaddingBottom(): number {
  const { bottom } = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (hasTabBar ? tabBarOffset + TAB_BAR_HEIGHT : bottom) + 24;
}
