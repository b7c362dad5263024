import { useMemo, type ComponentType, type ReactElement } from "react";

import { type CreditsView } from "@/core/navigation/routes";
import { useWallet } from "@/core/store/hooks";

import { ClaimedList } from "./claimed-list";
import { NoResults } from "./empty-states";
import { type CreditListProps } from "./list-props";
import { MissedList } from "./missed-list";
import { OpenList } from "./open-list";
import { hasActiveFilter, listMatchingPerks, type CreditFilters } from "../model/credit-filters";

/** Each list computes its own rows, so the hidden views cost nothing. */
const LISTS: Record<CreditsView, ComponentType<CreditListProps>> = {
  open: OpenList,
  claimed: ClaimedList,
  missed: MissedList,
};

interface FilteredListProps {
  readonly view: CreditsView;
  readonly filters: CreditFilters;
  readonly onViewChange: (view: CreditsView) => void;
  readonly onClearFilters: () => void;
}

export function FilteredList({
  view,
  filters,
  onViewChange,
  onClearFilters,
}: FilteredListProps): ReactElement {
  const wallet = useWallet("deferred");
  const perks = useMemo(() => listMatchingPerks(wallet, filters), [wallet, filters]);
  const List = LISTS[view];
  return (
    <List
      // A new key returns the list to its top. Typing keeps the key, so that rows are reused.
      key={JSON.stringify([filters.personId, filters.category, filters.query === null])}
      perks={perks}
      noResults={hasActiveFilter(filters) ? <NoResults onClear={onClearFilters} /> : undefined}
      onViewChange={onViewChange}
    />
  );
}
