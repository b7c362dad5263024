import { createFont, createTamagui, createTokens } from "@tamagui/core";

import {
  DARK_COLORS,
  FONT_FAMILIES,
  GUTTER,
  HERO_COLORS,
  LIGHT_COLORS,
  MIN_TARGET_SIZE,
  RADII,
} from "./design-tokens";

const size = { true: 15 };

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
  // Each weight is its own family, because Android does not select a loaded face by weight.
  fonts: {
    regular: createFont({ family: FONT_FAMILIES.regular, size }),
    semibold: createFont({ family: FONT_FAMILIES.semibold, size }),
    bold: createFont({ family: FONT_FAMILIES.bold, size }),
    mono: createFont({ family: FONT_FAMILIES.mono, size }),
    serif: createFont({ family: FONT_FAMILIES.serif, size }),
  },
  settings: {
    defaultFont: "regular",
    styleCompat: "react-native",
    defaultPosition: "relative",
    disableSSR: true,
  },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module "@tamagui/core" {
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
