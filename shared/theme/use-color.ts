import { useTheme } from "@tamagui/core";

import { type ColorName } from "@/config/design-tokens";

/** Returns a theme colour as a plain value, for components that do not take Tamagui tokens. */
export function useColor(name: ColorName): string {
  return useTheme()[name].val;
}
