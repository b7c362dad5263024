import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";

import { type CardPrefill } from "@/core/navigation/routes";
import { useWallet } from "@/core/store/hooks";
import { hasCardSlot } from "@/domain/free-tier";
import { listOpenCards } from "@/domain/held-cards";
import { useRequirePremium } from "@/shared/premium/premium-gate";

interface AddCardScreenModel {
  readonly heldProductIds: ReadonlySet<string>;
  /** The number of cards added since the screen opened. */
  readonly addedCardCount: number;
  readonly openCardSetup: (catalogCardId: string) => void;
  readonly openCustomCard: (name: string) => void;
}

export function useAddCardScreen(prefill: CardPrefill | undefined): AddCardScreenModel {
  const navigation = useNavigation();
  const wallet = useWallet();
  const requirePremium = useRequirePremium();
  const [initialCardCount] = useState(wallet.userCards.length);

  function requireCardSlot(openForm: () => void, catalogCardId?: string): void {
    Keyboard.dismiss();
    if (hasCardSlot(wallet, prefill?.replacedCardId)) {
      openForm();
    } else {
      requirePremium({ feature: "cards", catalogCardId }, openForm);
    }
  }

  return {
    heldProductIds: new Set(listOpenCards(wallet).map((card) => card.catalogCardId)),
    addedCardCount: wallet.userCards.length - initialCardCount,
    openCardSetup: (catalogCardId) =>
      requireCardSlot(
        () => navigation.navigate("CardSetup", { catalogCardId, prefill }),
        catalogCardId,
      ),
    openCustomCard: (name) =>
      requireCardSlot(() => navigation.navigate("CustomCard", { name, prefill })),
  };
}
