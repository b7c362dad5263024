import { useMemo, type ReactElement } from "react";

import { GUTTER } from "@/config/design-tokens";
import { useToday, useWallet } from "@/core/store/hooks";
import { listEndedPeriods } from "@/domain/credit-lists";
import { addDays, addMonths, formatShortDate } from "@/domain/dates";
import { sumRemaining } from "@/domain/perk-periods";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { SectionHeader } from "@/shared/components/list";
import { Text } from "@/shared/components/text";
import { GroupedList } from "@/shared/layout/grouped-list";
import { getPeriodKey } from "@/shared/perks/perk-labels";

import { type CreditListProps } from "./list-props";
import { SectionTotal } from "./section-total";
import { usePeriodSections } from "../hooks/use-period-sections";

const MONTH_COUNT = 12;

export function MissedList({ perks, noResults, onViewChange }: CreditListProps): ReactElement {
  const wallet = useWallet("deferred");
  const today = useToday();
  // Used periods are listed too, so that a row keeps its position once it is logged.
  const periods = useMemo(
    () =>
      listEndedPeriods(wallet, { start: addMonths(today, -MONTH_COUNT), end: addDays(today, -1) }),
    [wallet, today],
  );
  const { sections, renderRow } = usePeriodSections(periods, perks);
  const hint = (
    <Text variant="caption" paddingHorizontal={GUTTER} paddingTop={8}>
      From the last {MONTH_COUNT} months. Used one after all? Log it.
    </Text>
  );
  return (
    <GroupedList
      header={sections.length > 0 ? hint : undefined}
      sections={[...sections].reverse()}
      getItemKey={getPeriodKey}
      renderItem={renderRow}
      renderSectionHeader={({ deadline, items }) =>
        deadline && (
          <SectionHeader title={`Ended ${formatShortDate(deadline, today)}`}>
            <SectionTotal amount={sumRemaining(items)} spokenSuffix="missed" />
          </SectionHeader>
        )
      }
      empty={
        noResults ?? (
          <EmptyState
            icon="calendar-check-outline"
            tone="success"
            title="Nothing missed"
            description="A credit that expires unused shows here, so you can log it if you only forgot."
          >
            <Button
              variant="secondary"
              label="See credits to use"
              onPress={() => onViewChange("open")}
            />
          </EmptyState>
        )
      }
    />
  );
}
