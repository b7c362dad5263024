import { type ReactElement } from "react";
import { View } from "react-native";

import { formatCount, formatMoney } from "@/domain/money";
import { type PerkPeriod } from "@/domain/perk-periods";
import { formatQuantity } from "@/domain/text";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { getPeriodKey } from "@/shared/perks/perk-labels";

import { EmptyPanel, RecapPanel } from "./recap-panel";

const ROW_COUNT = 3;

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
      <Row gap={12} alignItems="flex-start">
        <Row flex={1} columnGap={8} flexWrap="wrap" alignItems="baseline">
          <Text flexShrink={1}>{perk.terms.title}</Text>
          <Text variant="footnote" flexShrink={1}>
            {card.label}
          </Text>
        </Row>
        <Text variant="money">{value}</Text>
      </Row>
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
  const hiddenCount = periods.length - ROW_COUNT;
  return (
    <RecapPanel title={`Expires in ${monthName}`} periods={periods} totalColor="text">
      <Column gap={7} paddingTop={4} paddingBottom={14}>
        {periods.slice(0, ROW_COUNT).map((period) => (
          <ExpiringRow key={getPeriodKey(period)} period={period} />
        ))}
        {hiddenCount > 0 && <Text variant="caption">and {formatCount(hiddenCount)} more</Text>}
      </Column>
    </RecapPanel>
  );
}
