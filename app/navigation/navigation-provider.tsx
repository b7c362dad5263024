import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo, type ReactElement, type ReactNode } from "react";

import { navigationRef } from "@/core/navigation/navigation-ref";
import { useColor } from "@/shared/theme/use-color";

import { useTapNavigation } from "./use-tap-navigation";

export function NavigationProvider({ children }: { readonly children: ReactNode }): ReactElement {
  useTapNavigation();
  const background = useColor("background");
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      {children}
    </NavigationContainer>
  );
}
