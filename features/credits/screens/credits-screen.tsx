import { type ReactElement } from "react";

import { type CreditsView, type TabScreenProps } from "@/core/navigation/routes";
import { type Option } from "@/shared/components/option";
import { SegmentedControl } from "@/shared/components/segmented-control";
import { Column } from "@/shared/components/stack";
import { TabHeader } from "@/shared/layout/headers";
import { Screen, ScreenScroll } from "@/shared/layout/screen";

import { NoCards } from "../components/empty-states";
import { FilterChips } from "../components/filter-chips";
import { FilteredList } from "../components/filtered-list";
import { SearchHeader } from "../components/search-header";
import { useCreditsScreen } from "../hooks/use-credits-screen";
import { NO_FILTERS } from "../model/credit-filters";

const VIEW_OPTIONS: readonly Option<CreditsView>[] = [
  { value: "open", label: "To use" },
  { value: "claimed", label: "Claimed" },
  { value: "missed", label: "Missed" },
];

export function CreditsScreen(props: TabScreenProps<"Credits">): ReactElement {
  const { hasCards, persons, view, filters, setView, updateFilters } = useCreditsScreen(props);
  if (!hasCards) {
    return (
      <Screen>
        <TabHeader title="Credits" />
        <ScreenScroll contentContainerStyle={{ justifyContent: "center" }}>
          <NoCards />
        </ScreenScroll>
      </Screen>
    );
  }

  return (
    <Screen>
      <SearchHeader query={filters.query} onChange={(query) => updateFilters({ query })} />
      <Column gap={8} paddingHorizontal="$gutter" paddingBottom={2}>
        <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
        <FilterChips persons={persons} filters={filters} onChange={updateFilters} />
      </Column>
      <FilteredList
        view={view}
        filters={filters}
        onViewChange={setView}
        onClearFilters={() => updateFilters(NO_FILTERS)}
      />
    </Screen>
  );
}
