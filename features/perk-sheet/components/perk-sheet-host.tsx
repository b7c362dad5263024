import { type ReactElement } from "react";

import { closePerkSheet, usePerkSheetStore } from "@/core/navigation/perk-sheet-store";
import { useWallet } from "@/core/store/hooks";
import { findCardPerk } from "@/domain/held-cards";
import { Text } from "@/shared/components/text";
import { Sheet } from "@/shared/overlays/sheet";

export function PerkSheetHost(): ReactElement | null {
  const request = usePerkSheetStore((state) => state.request);
  const wallet = useWallet();
  const terms = request && findCardPerk(wallet, request)?.perk.terms;
  return terms ? (
    <Sheet title={terms.title} onClose={closePerkSheet}>
      <Text>{terms.howToUse}</Text>
    </Sheet>
  ) : null;
}
