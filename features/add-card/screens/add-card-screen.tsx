import { type ReactElement } from "react";

import { type StackScreenProps } from "@/core/navigation/routes";
import { TextButton } from "@/shared/components/button";
import { Chip } from "@/shared/components/chip";
import { Row } from "@/shared/components/stack";
import { StackHeader } from "@/shared/layout/headers";
import { Screen, ScreenFooter } from "@/shared/layout/screen";
import { useSendMail } from "@/shared/mail/use-send-mail";

import { CatalogBrowser } from "../components/catalog-browser";
import { useAddCardScreen } from "../hooks/use-add-card-screen";

export function AddCardScreen({ navigation, route }: StackScreenProps<"AddCard">): ReactElement {
  const { heldProductIds, addedCardCount, openCardSetup, openCustomCard } = useAddCardScreen(
    route.params?.prefill,
  );
  const sendMail = useSendMail();
  const hasAddedCard = addedCardCount > 0;
  return (
    <Screen>
      <StackHeader isModal title={hasAddedCard ? "Add another card" : "Add a card"}>
        {hasAddedCard && <Chip role="button" isSelected label="Done" onPress={navigation.goBack} />}
      </StackHeader>
      {/* The key clears the search after each added card. */}
      <CatalogBrowser
        key={addedCardCount}
        heldProductIds={heldProductIds}
        onSelectCard={openCardSetup}
        onCreateCard={openCustomCard}
      />
      <ScreenFooter>
        <Row marginVertical={-6} columnGap={16} flexWrap="wrap" justifyContent="space-between">
          <TextButton label="Card missing?" onPress={() => sendMail("Earnback: missing card")} />
          <TextButton icon="plus" label="Create your own" onPress={openCustomCard} />
        </Row>
      </ScreenFooter>
    </Screen>
  );
}
