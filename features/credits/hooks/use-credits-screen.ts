import { useEffect, useState } from "react";

import { type CreditsView, type TabScreenProps } from "@/core/navigation/routes";
import { useWalletState } from "@/core/store/hooks";
import { type Person } from "@/domain/schemas/wallet";

import { NO_FILTERS, type CreditFilters } from "../model/credit-filters";

interface CreditsScreenModel {
  readonly hasCards: boolean;
  /** The people who hold a card. Empty unless there are several to choose between. */
  readonly persons: readonly Person[];
  readonly view: CreditsView;
  readonly filters: CreditFilters;
  readonly setView: (view: CreditsView) => void;
  readonly updateFilters: (changes: Partial<CreditFilters>) => void;
}

export function useCreditsScreen({
  route,
  navigation,
}: TabScreenProps<"Credits">): CreditsScreenModel {
  // Not the whole wallet, so that a claim does not render the header and filters.
  const allPersons = useWalletState(({ wallet }) => wallet.persons);
  const userCards = useWalletState(({ wallet }) => wallet.userCards);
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

  const owners = allPersons.filter(({ id }) => userCards.some(({ ownerId }) => ownerId === id));
  const persons = owners.length > 1 ? owners : [];
  if (filters.personId && !persons.some(({ id }) => id === filters.personId)) {
    setFilters((current) => ({ ...current, personId: null }));
  }

  return {
    hasCards: userCards.length > 0,
    persons,
    view,
    filters,
    setView,
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
  };
}
