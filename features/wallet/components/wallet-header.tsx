import { type ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column } from "@/shared/components/stack";
import { HeroBackground } from "@/shared/layout/hero-background";
import { LightStatusBar } from "@/shared/layout/screen";
import { HeroTheme } from "@/shared/theme/hero-theme";

import { WalletTitle } from "./wallet-title";
import { WalletTotals } from "./wallet-totals";

/** Keeps the area above the header teal when iOS scrolls past the top. */
const OVERSCROLL_HEIGHT = 800;

interface WalletHeaderProps {
  readonly onHeightChange: (height: number) => void;
}

export function WalletHeader({ onHeightChange }: WalletHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <HeroTheme>
      <View onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}>
        <Column
          position="absolute"
          top={-OVERSCROLL_HEIGHT}
          width="100%"
          height={OVERSCROLL_HEIGHT}
          backgroundColor="$heroStart"
        />
        <Column
          paddingTop={top}
          borderBottomLeftRadius={28}
          borderBottomRightRadius={28}
          overflow="hidden"
        >
          <HeroBackground />
          <WalletTitle />
          <WalletTotals />
        </Column>
      </View>
    </HeroTheme>
  );
}

/** Repeats the top of the header behind the status bar, so that rows never scroll under its text. */
export function StatusBarBackdrop({
  headerHeight,
}: {
  readonly headerHeight: number;
}): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Column position="absolute" top={0} width="100%" height={top} overflow="hidden">
      <LightStatusBar />
      <Column height={headerHeight}>
        <HeroBackground />
      </Column>
    </Column>
  );
}
