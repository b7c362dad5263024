import { type ReactElement } from "react";

import { type StackScreenProps } from "@/core/navigation/routes";
import { Chip } from "@/shared/components/chip";
import { StackHeader } from "@/shared/layout/headers";
import { Screen } from "@/shared/layout/screen";

import { CatalogBrowser } from "../components/catalog-browser";
import { useAddCardScreen } from "../hooks/use-add-card-screen";

export function AddCardScreen({ navigation, route }: StackScreenProps<"AddCard">): ReactElement {
  const prefill = route.params?.prefill;
  const { heldProductIds, addedCardCount, openCardSetup, openCustomCard } =
    useAddCardScreen(prefill);
  const hasAddedCard = addedCardCount > 0;
  const initialTitle = prefill?.replacedCardId ? "Pick the new card" : "Add a card";
  return (
    <Screen>
      <StackHeader isModal title={hasAddedCard ? "Add another card" : initialTitle}>
        {hasAddedCard && <Chip role="button" isSelected label="Done" onPress={navigation.goBack} />}
      </StackHeader>
      {/* The key clears the search after each added card. */}
      <CatalogBrowser
        key={addedCardCount}
        heldProductIds={heldProductIds}
        onSelectCard={openCardSetup}
        onCreateCard={openCustomCard}
      />
    </Screen>
  );
}
