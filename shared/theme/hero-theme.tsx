import { Theme } from "@tamagui/core";
import { use, useMemo, type ReactElement, type ReactNode } from "react";

import { HERO_COLORS } from "@/config/design-tokens";

import { ColorsContext } from "./use-color";

/** Recolours `children` for the teal gradient, a card face or a toast. */
export function HeroTheme({ children }: { readonly children: ReactNode }): ReactElement {
  const parentColors = use(ColorsContext);
  const colors = useMemo(() => ({ ...parentColors, ...HERO_COLORS }), [parentColors]);
  return (
    <ColorsContext value={colors}>
      <Theme name="hero">{children}</Theme>
    </ColorsContext>
  );
}
