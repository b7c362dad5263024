import { TamaguiProvider } from "@tamagui/core";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { Appearance, useColorScheme } from "react-native";

import { DARK_COLORS, LIGHT_COLORS } from "@/config/design-tokens";
import { tamaguiConfig } from "@/config/tamagui-theme";
import { type Settings } from "@/domain/schemas/wallet";

import { ColorsContext } from "./use-color";

interface ThemeProviderProps {
  readonly appearance?: Settings["appearance"];
  readonly children: ReactNode;
}

export function ThemeProvider({
  appearance = "system",
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (appearance === "system" ? systemScheme : appearance) === "dark";
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  useEffect(() => {
    // Keeps the keyboard, pickers and share sheet in the same appearance as the app.
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={isDark ? "dark" : "light"}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <ColorsContext value={colors}>{children}</ColorsContext>
    </TamaguiProvider>
  );
}
