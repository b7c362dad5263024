import { createTamagui, createTokens } from "@tamagui/core";

import {
  DARK_COLORS,
  GUTTER,
  HERO_COLORS,
  LIGHT_COLORS,
  MIN_TARGET_SIZE,
  RADII,
} from "./design-tokens";

export const tamaguiConfig = createTamagui({
  tokens: createTokens({
    radius: { ...RADII, true: RADII.panel },
    space: { gutter: GUTTER, true: GUTTER },
    size: { target: MIN_TARGET_SIZE, true: MIN_TARGET_SIZE },
    zIndex: { true: 0 },
  }),
  themes: {
    light: LIGHT_COLORS,
    dark: DARK_COLORS,
    light_hero: { ...LIGHT_COLORS, ...HERO_COLORS },
    dark_hero: { ...DARK_COLORS, ...HERO_COLORS },
  },
  settings: {
    styleCompat: "react-native",
    defaultPosition: "relative",
    disableSSR: true,
  },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module "@tamagui/core" {
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
