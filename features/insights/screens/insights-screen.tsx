import { type ReactElement } from "react";

import { type TabScreenProps } from "@/core/navigation/routes";
import { useIsPremium, useToday, useWalletState } from "@/core/store/hooks";
import { formatMonthName } from "@/domain/dates";
import { getRecapMonth } from "@/domain/recap";
import { Chip } from "@/shared/components/chip";
import { TabHeader } from "@/shared/layout/headers";
import { Screen } from "@/shared/layout/screen";

import { LockedInsights } from "../components/locked-insights";
import { PremiumInsights } from "../components/premium-insights";

export function InsightsScreen({ navigation }: TabScreenProps<"Insights">): ReactElement {
  const isPremium = useIsPremium();
  const hasCards = useWalletState((state) => state.wallet.userCards.length > 0);
  const recapMonthName = formatMonthName(getRecapMonth(useToday()).start);
  return (
    <Screen>
      <TabHeader title="Insights">
        {hasCards && (
          <Chip
            role="button"
            icon="calendar-star"
            label={`${recapMonthName} recap`}
            onPress={() => navigation.navigate("Recap")}
          />
        )}
      </TabHeader>
      {isPremium ? <PremiumInsights /> : <LockedInsights />}
    </Screen>
  );
}
