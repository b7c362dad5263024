import { styled } from "@tamagui/core";
import { Text as NativeText } from "react-native";

const BODY_SCALE = { maxFontSizeMultiplier: 2 };
const HEADLINE_SCALE = { maxFontSizeMultiplier: 1.3 };

/** Inline text that inherits whatever it does not set from the enclosing `Text`. */
export const Span = styled(NativeText, {}, { isText: true });

export const Text = styled(Span, {
  color: "$text",
  variants: {
    variant: {
      serif: {
        fontFamily: "$serif",
        fontSize: 42,
        lineHeight: 47,
        letterSpacing: -0.6,
        ...HEADLINE_SCALE,
      },
      display: {
        fontFamily: "$bold",
        fontSize: 34,
        lineHeight: 39,
        letterSpacing: -1,
        ...HEADLINE_SCALE,
      },
      headline: {
        fontFamily: "$bold",
        fontSize: 28,
        lineHeight: 34,
        letterSpacing: -0.6,
        ...HEADLINE_SCALE,
      },
      title: {
        fontFamily: "$bold",
        fontSize: 20,
        lineHeight: 26,
        letterSpacing: -0.3,
        ...HEADLINE_SCALE,
      },
      heading: { fontFamily: "$semibold", fontSize: 16, lineHeight: 22, ...BODY_SCALE },
      label: { fontFamily: "$semibold", fontSize: 15, lineHeight: 20, ...BODY_SCALE },
      control: { fontFamily: "$semibold", fontSize: 14, lineHeight: 18, ...BODY_SCALE },
      body: { fontFamily: "$regular", fontSize: 15, lineHeight: 21, ...BODY_SCALE },
      caption: {
        fontFamily: "$regular",
        fontSize: 13,
        lineHeight: 18,
        color: "$muted",
        ...BODY_SCALE,
      },
      footnote: {
        fontFamily: "$regular",
        fontSize: 12,
        lineHeight: 16,
        color: "$muted",
        ...BODY_SCALE,
      },
      overline: {
        fontFamily: "$semibold",
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.7,
        textTransform: "uppercase",
        color: "$muted",
        ...BODY_SCALE,
      },
      moneyHero: {
        fontFamily: "$mono",
        fontSize: 44,
        lineHeight: 54,
        letterSpacing: -1.6,
        maxFontSizeMultiplier: 1.1,
      },
      moneyLarge: {
        fontFamily: "$mono",
        fontSize: 26,
        lineHeight: 34,
        letterSpacing: -0.8,
        ...HEADLINE_SCALE,
      },
      moneyMedium: {
        fontFamily: "$mono",
        fontSize: 18,
        lineHeight: 24,
        letterSpacing: -0.5,
        ...HEADLINE_SCALE,
      },
      money: {
        fontFamily: "$mono",
        fontSize: 15,
        lineHeight: 20,
        letterSpacing: -0.5,
        ...BODY_SCALE,
      },
      moneySmall: {
        fontFamily: "$mono",
        fontSize: 13,
        lineHeight: 18,
        letterSpacing: -0.3,
        ...BODY_SCALE,
      },
    },
  } as const,
  defaultVariants: { variant: "body" },
});
