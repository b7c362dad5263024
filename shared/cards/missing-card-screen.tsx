import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";

import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { StackHeader } from "@/shared/layout/headers";
import { Screen, ScreenScroll } from "@/shared/layout/screen";

/** Shown by a route whose card has left the wallet, as when a restore ends while it is open. */
export function MissingCardScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader title="Card" />
      <ScreenScroll contentContainerStyle={{ paddingTop: "30%" }}>
        <EmptyState
          icon="credit-card-off-outline"
          title="Card not found"
          description="This card is no longer in your wallet."
        >
          <Button
            label="Go to Wallet"
            onPress={() => navigation.navigate("Tabs", { screen: "Wallet" }, { pop: true })}
          />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
