import { type ReactElement } from "react";
import { View } from "react-native";

import { CATEGORY_COLORS } from "@/config/design-tokens";
import { type CategoryShare } from "@/domain/insights";
import { formatMoney } from "@/domain/money";
import { Column, Row } from "@/shared/components/stack";
import { Span, Text } from "@/shared/components/text";
import { CATEGORY_LABELS } from "@/shared/perks/perk-labels";

function LegendRow({ share }: { readonly share: CategoryShare }): ReactElement {
  const label = CATEGORY_LABELS[share.category];
  const amount = formatMoney(share.captured);
  const percent = share.percent === 0 ? "<1%" : `${share.percent}%`;
  return (
    <View accessible role="summary" aria-label={`${label}: ${amount}, ${percent}`}>
      <Row gap={7}>
        <Column
          width={9}
          height={9}
          borderRadius="$pill"
          backgroundColor={CATEGORY_COLORS[share.category]}
        />
        <Text variant="caption" flex={1}>
          <Span color="text">{label}</Span> {percent}
        </Text>
        <Text variant="moneySmall">{amount}</Text>
      </Row>
    </View>
  );
}

export function CategoryBreakdown({
  shares,
}: {
  readonly shares: readonly CategoryShare[];
}): ReactElement {
  return (
    <Column gap={4}>
      <Row aria-hidden gap={3} marginBottom={6}>
        {shares.map(({ category, percent }) => (
          <Column
            key={category}
            width={4}
            height={12}
            flexGrow={percent}
            borderRadius={4}
            backgroundColor={CATEGORY_COLORS[category]}
          />
        ))}
      </Row>
      {shares.map((share) => (
        <LegendRow key={share.category} share={share} />
      ))}
    </Column>
  );
}
