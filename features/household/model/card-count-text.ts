import { type UserCard } from "@/domain/schemas/wallet";
import { formatQuantity } from "@/domain/text";

/** Formats "2 cards", "1 closed card" or "2 cards and 1 closed card". */
export function formatCardCount(cards: readonly UserCard[]): string {
  const closedCount = cards.filter((card) => card.closedOn).length;
  const openText = formatQuantity(cards.length - closedCount, "card");
  const closedText = formatQuantity(closedCount, "closed card");
  if (closedCount === 0) {
    return openText;
  }
  return closedCount === cards.length ? closedText : `${openText} and ${closedText}`;
}
