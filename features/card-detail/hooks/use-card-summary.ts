import { useToday, useWallet } from "@/core/store/hooks";
import { findHeldCard } from "@/domain/held-cards";
import { summarizeCard, type CardSummary } from "@/domain/wallet-summary";

/** Returns undefined if the wallet has no card with `userCardId`. */
export function useCardSummary(userCardId: string): CardSummary | undefined {
  const card = findHeldCard(useWallet("deferred"), userCardId);
  const today = useToday();
  return card && summarizeCard(card, today);
}
