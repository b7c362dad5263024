import { useMemo } from "react";

import { useToday, useWallet } from "@/core/store/hooks";
import { sumBy } from "@/domain/collections";
import { listCurrentPeriods } from "@/domain/credit-lists";
import { type Cents } from "@/domain/money";
import { type PerkPeriod } from "@/domain/perk-periods";
import { type Person } from "@/domain/schemas/wallet";
import { summarizeWallet, type CardSummary } from "@/domain/wallet-summary";
import { type ListSection } from "@/shared/layout/grouped-list";

interface CardSection extends ListSection<CardSummary> {
  readonly title: string;
  readonly totalFee: Cents;
}

interface WalletScreenModel {
  readonly currentPeriods: readonly PerkPeriod[];
  readonly sections: readonly CardSection[];
}

function groupCards(persons: readonly Person[], cards: readonly CardSummary[]): CardSection[] {
  const ownerSections = [...persons]
    .sort((first, second) => Number(second.isPrimary) - Number(first.isPrimary))
    .map(({ id, name, isPrimary }) => {
      const items = cards.filter(({ card }) => card.ownerId === id && !card.closedOn);
      const title = isPrimary ? "Your cards" : `${name}’s cards`;
      return { key: `owner:${id}`, title, items, totalFee: sumBy(items, ({ fee }) => fee) };
    });
  const closedCards = cards.filter(({ card }) => card.closedOn);
  const closedSection = { key: "closed", title: "Closed cards", items: closedCards, totalFee: 0 };
  return [...ownerSections, closedSection].filter(({ items }) => items.length > 0);
}

export function useWalletScreen(): WalletScreenModel {
  const wallet = useWallet("deferred");
  const today = useToday();
  return useMemo(
    () => ({
      currentPeriods: listCurrentPeriods(wallet, today),
      sections: groupCards(wallet.persons, summarizeWallet(wallet, today).cards),
    }),
    [wallet, today],
  );
}
