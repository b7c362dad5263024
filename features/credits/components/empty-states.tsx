import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";

import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";

export function NoCards(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="ticket-confirmation-outline"
      title="No credits yet"
      description="Add a card and its credits line up here, soonest deadline first."
    >
      <Button icon="plus" label="Add a card" onPress={() => navigation.navigate("AddCard")} />
    </EmptyState>
  );
}

export function NoTrackedCredits(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="ticket-confirmation-outline"
      title="No credits to track"
      description="Add a card that has credits, or open one of yours and add a credit to it."
    >
      <Button
        label="Go to Wallet"
        onPress={() => navigation.navigate("Tabs", { screen: "Wallet" })}
      />
    </EmptyState>
  );
}

export function NoResults({ onClear }: { readonly onClear: () => void }): ReactElement {
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No matches"
      description="Nothing in this list fits your search or filters."
    >
      <Button variant="secondary" label="Clear filters" onPress={onClear} />
    </EmptyState>
  );
}
