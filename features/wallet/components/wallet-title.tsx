import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";

import { IconButton } from "@/shared/components/button";
import { TabHeader } from "@/shared/layout/headers";

export const WalletTitle = memo(function WalletTitle(): ReactElement {
  const navigation = useNavigation();
  return (
    <TabHeader title="Wallet">
      <IconButton icon="plus" label="Add a card" onPress={() => navigation.navigate("AddCard")} />
    </TabHeader>
  );
});
