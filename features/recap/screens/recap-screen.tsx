import { type ReactElement } from "react";

import { type CreditsView, type StackScreenProps } from "@/core/navigation/routes";
import { useToday } from "@/core/store/hooks";
import { formatMonthName } from "@/domain/dates";
import { Button, IconButton } from "@/shared/components/button";
import { Column } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { HeroPage } from "@/shared/layout/hero-page";

import { ExpiringPanel } from "../components/expiring-panel";
import { MissedPanel } from "../components/missed-panel";
import { RecapHeadline } from "../components/recap-headline";
import { useRecapScreen } from "../hooks/use-recap-screen";

export function RecapScreen({ navigation }: StackScreenProps<"Recap">): ReactElement {
  const recap = useRecapScreen();
  const currentMonthName = formatMonthName(useToday());
  const lastMonthName = formatMonthName(recap.lastMonth.start);
  const openCredits = (view: CreditsView): void =>
    navigation.popTo("Tabs", { screen: "Credits", params: { view } });
  return (
    <HeroPage
      header={
        <>
          <Text role="heading" variant="overline" flex={1}>
            {lastMonthName} recap
          </Text>
          <IconButton icon="close" label="Close" onPress={navigation.goBack} />
        </>
      }
      actions={
        <Button label={`See ${currentMonthName}’s credits`} onPress={() => openCredits("open")} />
      }
    >
      <Column gap={12}>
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
      </Column>
    </HeroPage>
  );
}
