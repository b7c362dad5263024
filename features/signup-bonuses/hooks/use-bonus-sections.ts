import { useToday, useWallet } from "@/core/store/hooks";
import { compareDates } from "@/domain/dates";
import { listOpenCards, type HeldCard } from "@/domain/held-cards";
import { type SignupBonus } from "@/domain/schemas/wallet";
import { findBonus, getBonusStatus } from "@/domain/signup-bonuses";
import { type ListSection } from "@/shared/layout/grouped-list";

export interface CardBonus {
  readonly card: HeldCard;
  readonly bonus?: SignupBonus;
}

interface CardBonusSection extends ListSection<CardBonus> {
  readonly title: string;
}

/** Groups the open cards: active bonuses by deadline, finished ones, then the rest, newest first. */
export function useBonusSections(): CardBonusSection[] {
  const wallet = useWallet();
  const today = useToday();
  const items = listOpenCards(wallet).map((card) => ({ card, bonus: findBonus(wallet, card.id) }));
  const trackedItems = items
    .flatMap(({ card, bonus }) =>
      bonus ? { card, bonus, isActive: getBonusStatus(bonus, today) === "active" } : [],
    )
    .sort((first, second) => compareDates(first.bonus.deadline, second.bonus.deadline));
  return [
    { key: "active", title: "In progress", items: trackedItems.filter(({ isActive }) => isActive) },
    { key: "finished", title: "Finished", items: trackedItems.filter(({ isActive }) => !isActive) },
    {
      key: "untracked",
      title: "Add a bonus",
      items: items.filter(({ card, bonus }) => !bonus && card.isEditable).reverse(),
    },
  ].filter((section) => section.items.length > 0);
}
