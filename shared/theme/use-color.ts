import { createContext, use } from "react";

import { LIGHT_COLORS, type ColorName } from "@/config/design-tokens";

/** The current theme's colours. Tamagui's `useTheme` is too costly to call for every text and icon. */
export const ColorsContext = createContext(LIGHT_COLORS);

/** Returns a theme colour as a plain value, for components that do not take Tamagui tokens. */
export function useColor(name: ColorName): string {
  return use(ColorsContext)[name];
}
