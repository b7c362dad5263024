import { type ComponentType, type ReactElement } from "react";

import { type CreditsView, type TabScreenProps } from "@/core/navigation/routes";
import { type Option } from "@/shared/components/option";
import { SegmentedControl } from "@/shared/components/segmented-control";
import { Column } from "@/shared/components/stack";
import { TabHeader } from "@/shared/layout/headers";
import { Screen, ScreenScroll } from "@/shared/layout/screen";

import { ClaimedList } from "../components/claimed-list";
import { NoCards, NoResults } from "../components/empty-states";
import { FilterChips } from "../components/filter-chips";
import { type CreditListProps } from "../components/list-props";
import { MissedList } from "../components/missed-list";
import { OpenList } from "../components/open-list";
import { SearchHeader } from "../components/search-header";
import { useCreditsScreen } from "../hooks/use-credits-screen";
import { hasActiveFilter, NO_FILTERS } from "../model/credit-filters";

const VIEW_OPTIONS: readonly Option<CreditsView>[] = [
  { value: "open", label: "To use" },
  { value: "claimed", label: "Claimed" },
  { value: "missed", label: "Missed" },
];

/** Each list computes its own rows, so the hidden views cost nothing. */
const LISTS: Record<CreditsView, ComponentType<CreditListProps>> = {
  open: OpenList,
  claimed: ClaimedList,
  missed: MissedList,
};

export function CreditsScreen(props: TabScreenProps<"Credits">): ReactElement {
  const { hasCards, persons, view, filters, matchingPerks, setView, updateFilters } =
    useCreditsScreen(props);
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
  const List = LISTS[view];
  return (
    <Screen>
      <SearchHeader query={filters.query} onChange={(query) => updateFilters({ query })} />
      <Column gap={8} paddingHorizontal="$gutter" paddingBottom={2}>
        <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
        <FilterChips persons={persons} filters={filters} onChange={updateFilters} />
      </Column>
      <List
        // A new key returns the list to its top. Typing keeps the key, so that rows are reused.
        key={JSON.stringify([filters.personId, filters.category, filters.query === null])}
        perks={matchingPerks}
        noResults={
          hasActiveFilter(filters) ? (
            <NoResults onClear={() => updateFilters(NO_FILTERS)} />
          ) : undefined
        }
        onViewChange={setView}
      />
    </Screen>
  );
}
