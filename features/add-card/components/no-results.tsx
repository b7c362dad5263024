import { type ReactElement } from "react";

import { CATALOG } from "@/catalog/catalog";
import { getIssuerShortName, searchCatalog } from "@/domain/catalog-search";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";

interface NoResultsProps {
  readonly query: string;
  readonly issuer: string | null;
  readonly onClearIssuer: () => void;
  readonly onCreateCard: () => void;
}

export function NoResults({
  query,
  issuer,
  onClearIssuer,
  onCreateCard,
}: NoResultsProps): ReactElement {
  if (issuer !== null && searchCatalog(CATALOG, query).length > 0) {
    return (
      <EmptyState
        icon="credit-card-search-outline"
        title={`No ${getIssuerShortName(issuer)} card matches`}
        description="Another bank has a card by that name."
      >
        <Button label="Search all banks" onPress={onClearIssuer} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="credit-card-search-outline"
      title="No card matches"
      description="Check the spelling, or create the card and add its credits yourself."
    >
      <Button icon="plus" label="Create a card" onPress={onCreateCard} />
    </EmptyState>
  );
}
