import { type ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "@/config/design-tokens";
import { type CreditsView, type StackScreenProps } from "@/core/navigation/routes";
import { useToday } from "@/core/store/hooks";
import { formatMonthName } from "@/domain/dates";
import { Button, IconButton } from "@/shared/components/button";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { HeroScreen, ScreenScroll } from "@/shared/layout/screen";
import { useWidthClass } from "@/shared/layout/width-class";

import { ExpiringPanel } from "../components/expiring-panel";
import { MissedPanel } from "../components/missed-panel";
import { RecapHeadline } from "../components/recap-headline";
import { useRecapScreen } from "../hooks/use-recap-screen";

const WIDE_GUTTER = 24;

export function RecapScreen({ navigation }: StackScreenProps<"Recap">): ReactElement {
  const recap = useRecapScreen();
  const currentMonthName = formatMonthName(useToday());
  const lastMonthName = formatMonthName(recap.lastMonth.start);
  const paddingHorizontal = useWidthClass() === "regular" ? WIDE_GUTTER : GUTTER;
  const { bottom } = useSafeAreaInsets();
  const openCredits = (view: CreditsView): void =>
    navigation.popTo("Tabs", { screen: "Credits", params: { view } });
  return (
    <HeroScreen>
      <Row minHeight={64} gap={12} paddingHorizontal={paddingHorizontal}>
        <Text role="heading" variant="overline" flex={1}>
          {lastMonthName} recap
        </Text>
        <IconButton icon="close" label="Close" onPress={navigation.goBack} />
      </Row>
      <ScreenScroll contentContainerStyle={{ paddingHorizontal, paddingBottom: 8 }}>
        <RecapHeadline recap={recap} />
        {recap.wasTracked && (
          <MissedPanel
            key={recap.lastMonth.start}
            monthName={lastMonthName}
            periods={recap.missedPeriods}
            onSeeAll={() => openCredits("missed")}
          />
        )}
        <ExpiringPanel monthName={currentMonthName} periods={recap.expiringPeriods} />
      </ScreenScroll>
      <Column
        paddingHorizontal={paddingHorizontal}
        paddingTop={8}
        paddingBottom={Math.max(bottom, 12)}
      >
        <Button label={`See ${currentMonthName}’s credits`} onPress={() => openCredits("open")} />
      </Column>
    </HeroScreen>
  );
}
