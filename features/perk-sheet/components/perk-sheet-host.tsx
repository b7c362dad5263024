import { useEffect, type ReactElement } from "react";

import { closePerkSheet, usePerkSheetStore } from "@/core/navigation/perk-sheet-store";
import { useWallet } from "@/core/store/hooks";
import { findCardPerk } from "@/domain/held-cards";
import { serializePerkKey } from "@/domain/wallet";

import { PerkSheet } from "./perk-sheet";
import { useIsOriginRouteCurrent } from "../hooks/use-is-origin-route-current";

/** Shows the sheet that `openPerkSheet` asks for, above whichever screen asked. */
export function PerkSheetHost(): ReactElement | null {
  const request = usePerkSheetStore((state) => state.request);
  const isOriginRouteCurrent = useIsOriginRouteCurrent(request);
  const wallet = useWallet("deferred");
  const cardPerk = request && findCardPerk(wallet, request);
  const isPerkDeleted = request !== null && !cardPerk;

  useEffect(() => closePerkSheet, []);
  useEffect(() => {
    if (isPerkDeleted) {
      closePerkSheet();
    }
  }, [isPerkDeleted]);

  if (!request || !cardPerk) {
    return null;
  }
  return (
    <PerkSheet
      key={`${serializePerkKey(request)}\\${request.claimedOn}`}
      {...cardPerk}
      initialDate={request.claimedOn}
      isVisible={isOriginRouteCurrent}
    />
  );
}
