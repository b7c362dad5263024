import { useEffect, useMemo, useState } from "react";

import { type CreditsView, type TabScreenProps } from "@/core/navigation/routes";
import { useWallet } from "@/core/store/hooks";
import { type CardPerk } from "@/domain/held-cards";
import { type Person } from "@/domain/schemas/wallet";

import { listMatchingPerks, NO_FILTERS, type CreditFilters } from "../model/credit-filters";

interface CreditsScreenModel {
  readonly hasCards: boolean;
  /** The people who hold a card. Empty unless there are several to choose between. */
  readonly persons: readonly Person[];
  readonly view: CreditsView;
  readonly filters: CreditFilters;
  readonly matchingPerks: readonly CardPerk[];
  readonly setView: (view: CreditsView) => void;
  readonly updateFilters: (changes: Partial<CreditFilters>) => void;
}

export function useCreditsScreen({
  route,
  navigation,
}: TabScreenProps<"Credits">): CreditsScreenModel {
  const wallet = useWallet();
  const requestedView = route.params?.view;
  const [view, setView] = useState(requestedView ?? "open");
  const [filters, setFilters] = useState(NO_FILTERS);
  const [appliedView, setAppliedView] = useState(requestedView);

  if (requestedView !== appliedView) {
    setAppliedView(requestedView);
    if (requestedView) {
      setView(requestedView);
      setFilters(NO_FILTERS);
    }
  }

  // Cleared so that a later request for the same view is seen as a change.
  useEffect(() => {
    if (requestedView) {
      navigation.setParams({ view: undefined });
    }
  }, [navigation, requestedView]);

  const owners = wallet.persons.filter(({ id }) =>
    wallet.userCards.some(({ ownerId }) => ownerId === id),
  );
  const persons = owners.length > 1 ? owners : [];
  if (filters.personId && !persons.some(({ id }) => id === filters.personId)) {
    setFilters((current) => ({ ...current, personId: null }));
  }

  return {
    hasCards: wallet.userCards.length > 0,
    persons,
    view,
    filters,
    matchingPerks: useMemo(() => listMatchingPerks(wallet, filters), [wallet, filters]),
    setView,
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
  };
}
