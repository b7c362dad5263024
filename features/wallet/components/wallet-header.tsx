import { type ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useToday } from "@/core/store/hooks";
import { formatShortDate, getLaterDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { getCalendarWindow } from "@/domain/periods";
import { sumRemaining, type PerkPeriod } from "@/domain/perk-periods";
import { type Totals } from "@/domain/wallet-summary";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { HeroBackground } from "@/shared/layout/hero-background";
import { LightStatusBar } from "@/shared/layout/screen";
import { HeroTheme } from "@/shared/theme/hero-theme";

import { TotalTile } from "./total-tile";
import { WalletTitle } from "./wallet-title";

/** Keeps the area above the header teal when iOS scrolls past the top. */
const OVERSCROLL_HEIGHT = 800;

interface HeadlineProps {
  readonly totals: Totals;
  readonly currentPeriods: readonly PerkPeriod[];
}

/** Shows what expires this month or, when nothing does, at the next deadline. */
function Headline({ totals, currentPeriods }: HeadlineProps): ReactElement {
  const today = useToday();
  let deadline = getCalendarWindow("monthly", today).end;
  let amount = totals.month.remaining;
  if (amount === 0) {
    deadline = getLaterDate(deadline, currentPeriods.find(({ remaining }) => remaining > 0)?.end);
    amount = sumRemaining(currentPeriods.filter(({ end }) => end === deadline));
  }
  return (
    <Row columnGap={10} marginTop={-4} alignItems="baseline" flexWrap="wrap">
      <Text variant="moneyHero" color="primary">
        {formatMoney(amount)}
      </Text>
      <Text color="muted">
        {amount > 0 ? `to use by ${formatShortDate(deadline, today)}` : "left to use right now"}
      </Text>
    </Row>
  );
}

interface WalletHeaderProps extends HeadlineProps {
  readonly onHeightChange: (height: number) => void;
}

export function WalletHeader({
  totals,
  currentPeriods,
  onHeightChange,
}: WalletHeaderProps): ReactElement {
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
          <Column gap={6} paddingHorizontal="$gutter" paddingBottom="$gutter">
            <Headline totals={totals} currentPeriods={currentPeriods} />
            <Text variant="overline">Claimed so far</Text>
            <Row gap={8} flexWrap="wrap" alignItems="stretch">
              <TotalTile label="Month" total={totals.month} />
              <TotalTile label="Quarter" total={totals.quarter} />
              <TotalTile label="Year" total={totals.year} />
            </Row>
          </Column>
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
