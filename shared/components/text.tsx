import { memo, type ReactElement } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import { FONT_FAMILIES, type ColorName } from "@/config/design-tokens";
import {
  getMaxFontScale,
  MUTED_VARIANTS,
  TEXT_STYLES,
  type TextVariant,
} from "@/config/typography";
import { useColor } from "@/shared/theme/use-color";

interface SpanProps
  extends
    Omit<TextStyle, "color" | "fontFamily">,
    Pick<
      NativeTextProps,
      "children" | "role" | "aria-label" | "aria-hidden" | "numberOfLines" | "maxFontSizeMultiplier"
    > {
  readonly color?: ColorName;
  readonly font?: keyof typeof FONT_FAMILIES;
}

/**
 * Inline text that inherits whatever it does not set from the enclosing `Text`. Not a Tamagui
 * component, because text is most of what a list renders and those cost several times more.
 */
export function Span({
  color,
  font,
  children,
  role,
  "aria-label": label,
  "aria-hidden": isHidden,
  numberOfLines,
  maxFontSizeMultiplier,
  ...style
}: SpanProps): ReactElement {
  const colorValue = useColor(color ?? "text");
  return (
    <NativeText
      role={role}
      aria-label={label}
      aria-hidden={isHidden}
      numberOfLines={numberOfLines}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[style, color && { color: colorValue }, font && { fontFamily: FONT_FAMILIES[font] }]}
    >
      {children}
    </NativeText>
  );
}

export const Text = memo(function Text({
  variant = "body",
  color,
  ...props
}: SpanProps & { readonly variant?: TextVariant }): ReactElement {
  return (
    <Span
      minWidth={0}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...TEXT_STYLES[variant]}
      {...props}
      color={color ?? (MUTED_VARIANTS.includes(variant) ? "muted" : "text")}
    />
  );
});
