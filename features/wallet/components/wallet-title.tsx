import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";

import { IconButton } from "@/shared/components/button";
import { TabHeader } from "@/shared/layout/headers";

export function WalletTitle(): ReactElement {
  const navigation = useNavigation();
  return (
    <TabHeader title="Wallet">
      <IconButton icon="plus" label="Add a card" onPress={() => navigation.navigate("AddCard")} />
    </TabHeader>
  );
}
