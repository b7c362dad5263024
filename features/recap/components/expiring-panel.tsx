import { type ReactElement } from "react";
import { View } from "react-native";

import { formatMoney } from "@/domain/money";
import { type PerkPeriod } from "@/domain/perk-periods";
import { formatQuantity } from "@/domain/text";
import { Column } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { getPeriodKey } from "@/shared/perks/perk-labels";

import { EmptyPanel, RecapPanel, RecapRow } from "./recap-panel";

const MAX_ROW_COUNT = 3;

function ExpiringRow({ period }: { readonly period: PerkPeriod }): ReactElement {
  const { card, perk, remaining, remainingUseCount } = period;
  const value = perk.terms.certificate
    ? formatQuantity(remainingUseCount, "use")
    : formatMoney(remaining);
  return (
    <View
      accessible
      role="summary"
      aria-label={`${perk.terms.title}, ${card.label}, ${value} left`}
    >
      <RecapRow title={perk.terms.title} subtitle={card.label}>
        <Text variant={perk.terms.certificate ? "label" : "money"}>{value}</Text>
      </RecapRow>
    </View>
  );
}

interface ExpiringPanelProps {
  readonly monthName: string;
  readonly periods: readonly PerkPeriod[];
}

export function ExpiringPanel({ monthName, periods }: ExpiringPanelProps): ReactElement {
  if (periods.length === 0) {
    return (
      <EmptyPanel
        icon="calendar-check-outline"
        title={`Nothing expires in ${monthName}`}
        description="No unused credit ends this month."
      />
    );
  }
  const countText = formatQuantity(periods.length, "credit");
  return (
    <RecapPanel
      title={`Expires in ${monthName}`}
      caption={periods.length > MAX_ROW_COUNT ? `Top ${MAX_ROW_COUNT} of ${countText}` : countText}
      periods={periods}
      totalColor="text"
    >
      <Column paddingBottom={10}>
        {periods.slice(0, MAX_ROW_COUNT).map((period) => (
          <ExpiringRow key={getPeriodKey(period)} period={period} />
        ))}
      </Column>
    </RecapPanel>
  );
}
