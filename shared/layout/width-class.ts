import { useWindowDimensions } from "react-native";

/**
 * Classifies the screen's width relative to the text size: `narrow` on a small phone or with
 * larger text, and `stacked` when a row's parts no longer fit side by side.
 */
export function useWidthClass(): "regular" | "narrow" | "stacked" {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  if (scaledWidth < 280) {
    return "stacked";
  }
  return scaledWidth < 370 ? "narrow" : "regular";
}
