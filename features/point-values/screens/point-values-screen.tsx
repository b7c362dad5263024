import { useState, type ReactElement } from "react";

import { REWARD_CURRENCIES } from "@/catalog/catalog";
import { GUTTER } from "@/config/design-tokens";
import { useWallet } from "@/core/store/hooks";
import { listPointValues, type PointValue } from "@/domain/point-values";
import { SectionHeader } from "@/shared/components/list";
import { Text } from "@/shared/components/text";
import { GroupedList } from "@/shared/layout/grouped-list";
import { StackHeader } from "@/shared/layout/headers";
import { Screen } from "@/shared/layout/screen";

import { PointValueRow } from "../components/point-value-row";
import { PointValueSheet } from "../components/point-value-sheet";

export function PointValuesScreen(): ReactElement {
  const values = listPointValues(useWallet(), REWARD_CURRENCIES);
  const [editedValue, setEditedValue] = useState<PointValue>();
  const sections = [
    { key: "held", title: "Your programs", items: values.filter(({ isHeld }) => isHeld) },
    { key: "other", title: "Other programs", items: values.filter(({ isHeld }) => !isHeld) },
  ];
  return (
    <Screen>
      <StackHeader title="Point values" />
      <GroupedList
        header={
          <Text color="muted" paddingHorizontal={GUTTER}>
            What is a point worth to you? Earnback uses these values to compare your cards.
          </Text>
        }
        sections={sections.filter(({ items }) => items.length > 0)}
        getItemKey={({ currency }) => currency}
        renderItem={(value) => (
          <PointValueRow value={value} onPress={() => setEditedValue(value)} />
        )}
        renderSectionHeader={({ title }) => <SectionHeader title={title} />}
      />
      {editedValue && (
        <PointValueSheet value={editedValue} onClose={() => setEditedValue(undefined)} />
      )}
    </Screen>
  );
}
