import { DARK_COLORS, HERO_COLORS, LIGHT_COLORS } from "@/config/design-tokens";

export type WidgetColor =
  "text" | "muted" | "primary" | "success" | "warning" | "warningTint" | "track";

/** The colours at the top left and the bottom right. */
export type Gradient = readonly [string, string];

export type WidgetPalette = Readonly<Record<WidgetColor, string> & { background: Gradient }>;

function createPalette(colors: Record<WidgetColor, string>, background: Gradient): WidgetPalette {
  const { text, muted, primary, success, warning, warningTint, track } = colors;
  return { text, muted, primary, success, warning, warningTint, track, background };
}

/** For the iOS lock screen and tinted home screen, which replace hues and keep opacity. */
const MONOCHROME_PALETTE: WidgetPalette = {
  text: "#FFFFFF",
  muted: "#FFFFFFBF",
  primary: "#FFFFFF",
  success: "#FFFFFF",
  warning: "#FFFFFF",
  warningTint: "#FFFFFF40",
  track: "#FFFFFF1F",
  background: ["#00000000", "#00000000"],
};

export const WIDGET_PALETTES = {
  surface: {
    light: createPalette(LIGHT_COLORS, [LIGHT_COLORS.surface, LIGHT_COLORS.surface]),
    dark: createPalette(DARK_COLORS, [DARK_COLORS.surface, DARK_COLORS.surface]),
  },
  hero: {
    light: createPalette(HERO_COLORS, [LIGHT_COLORS.heroStart, LIGHT_COLORS.heroEnd]),
    dark: createPalette(HERO_COLORS, [DARK_COLORS.heroStart, DARK_COLORS.heroEnd]),
  },
  monochrome: { light: MONOCHROME_PALETTE, dark: MONOCHROME_PALETTE },
};

export type WidgetTheme = keyof typeof WIDGET_PALETTES;
