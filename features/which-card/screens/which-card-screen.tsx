import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";

import { useWallet } from "@/core/store/hooks";
import { listOpenCards } from "@/domain/held-cards";
import { CardIllustration } from "@/shared/cards/card-illustration";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { Column } from "@/shared/components/stack";
import { TabHeader } from "@/shared/layout/headers";
import { Screen, ScreenScroll } from "@/shared/layout/screen";

import { PurchaseResults } from "../components/purchase-results";

export function WhichCardScreen(): ReactElement {
  const navigation = useNavigation();
  const hasCards = listOpenCards(useWallet()).length > 0;
  const title = <TabHeader title="Which card?" />;
  if (hasCards) {
    return (
      <Screen>
        <PurchaseResults title={title} />
      </Screen>
    );
  }
  return (
    <Screen>
      {title}
      <ScreenScroll>
        <Column flexGrow={1} justifyContent="center">
          <CardIllustration />
          <EmptyState
            title="Always pay with the right card"
            description="Add your cards to see which one gives the most back on any purchase."
          >
            <Button icon="plus" label="Add a card" onPress={() => navigation.navigate("AddCard")} />
          </EmptyState>
        </Column>
      </ScreenScroll>
    </Screen>
  );
}
