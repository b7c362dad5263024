import { type ReactElement } from "react";

import { ChipScroller } from "@/shared/components/chip";
import { SectionHeader } from "@/shared/components/list";
import { PersonChips } from "@/shared/components/person-chips";
import { Column } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { GroupedList } from "@/shared/layout/grouped-list";

import { EmptyInsights } from "./empty-insights";
import { HistoryPanels } from "./history-panels";
import { InsightTotals } from "./insight-totals";
import { VerdictRow } from "./verdict-row";
import { useInsights } from "../hooks/use-insights";

export function PremiumInsights(): ReactElement {
  const { persons, selectedPerson, selectPerson, cards, insights, sections } = useInsights();
  const hasFigures = sections.length > 0 || insights.history.captured > 0;
  return (
    <GroupedList
      header={
        <Column gap={8} paddingHorizontal="$gutter">
          {persons.length > 1 && (
            <ChipScroller>
              <PersonChips
                persons={persons}
                personId={selectedPerson?.id ?? null}
                onChange={selectPerson}
              />
            </ChipScroller>
          )}
          {hasFigures && (
            <>
              <InsightTotals insights={insights} />
              <HistoryPanels history={insights.history} cards={cards} />
            </>
          )}
        </Column>
      }
      sections={sections}
      getItemKey={({ id }) => id}
      renderItem={(summary) => <VerdictRow summary={summary} />}
      renderSectionHeader={({ title, caption }) => (
        <SectionHeader title={title}>
          <Text variant="caption">{caption}</Text>
        </SectionHeader>
      )}
      empty={<EmptyInsights person={selectedPerson} />}
    />
  );
}
