import { useMemo } from "react";

import { useToday, useWallet } from "@/core/store/hooks";
import { findHeldCard } from "@/domain/held-cards";
import { summarizeCard, type CardSummary } from "@/domain/wallet-summary";

/** Returns undefined if the wallet has no card with `userCardId`. */
export function useCardSummary(userCardId: string): CardSummary | undefined {
  const card = findHeldCard(useWallet(), userCardId);
  const today = useToday();
  return useMemo(() => card && summarizeCard(card, today), [card, today]);
}
