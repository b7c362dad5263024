import { type TextStyle } from "react-native";

import { FONT_FAMILIES } from "./design-tokens";

const { regular, semibold, bold, mono, serif } = FONT_FAMILIES;

export const TEXT_STYLES = {
  serif: { fontFamily: serif, fontSize: 42, lineHeight: 48, letterSpacing: -0.6 },
  display: { fontFamily: bold, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  headline: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: semibold, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
  moneyHero: { fontFamily: mono, fontSize: 44, lineHeight: 54, letterSpacing: -1.6 },
  moneyLarge: { fontFamily: mono, fontSize: 26, lineHeight: 34, letterSpacing: -0.8 },
  moneyMedium: { fontFamily: mono, fontSize: 18, lineHeight: 24, letterSpacing: -0.5 },
  money: { fontFamily: mono, fontSize: 15, lineHeight: 20, letterSpacing: -0.5 },
  moneySmall: { fontFamily: mono, fontSize: 13, lineHeight: 18, letterSpacing: -0.3 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MUTED_VARIANTS: readonly TextVariant[] = ["caption", "footnote", "overline"];

/** Body text follows the system's text size up to double; text that is already large, less far. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = TEXT_STYLES[variant];
  if (fontSize > 40) {
    return 1.1;
  }
  // A title stays larger than the body text under it.
  if (variant === "title") {
    return 1.6;
  }
  return fontSize > 16 ? 1.3 : 2;
}
