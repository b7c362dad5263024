import { useMemo, useState } from "react";

import { useToday, useWallet } from "@/core/store/hooks";
import { compareDates } from "@/domain/dates";
import { listHeldCards, type HeldCard } from "@/domain/held-cards";
import { calculateInsights, type Insights } from "@/domain/insights";
import { type Person } from "@/domain/schemas/wallet";
import { type CardSummary } from "@/domain/wallet-summary";
import { type ListSection } from "@/shared/layout/grouped-list";

interface VerdictSection extends ListSection<CardSummary> {
  readonly title: string;
  readonly caption: string;
}

interface InsightsModel {
  readonly persons: readonly Person[];
  /** Undefined when the filter is on everyone. */
  readonly selectedPerson: Person | undefined;
  readonly selectPerson: (personId: string | null) => void;
  /** The cards that pass the filter, closed ones too. */
  readonly cards: readonly HeldCard[];
  readonly insights: Insights;
  readonly sections: readonly VerdictSection[];
}

/** Orders the cards with a fee first, and then by the nearest renewal. */
function compareByRenewal(first: CardSummary, second: CardSummary): number {
  return (
    Number(second.fee > 0) - Number(first.fee > 0) ||
    compareDates(first.feeYear.end, second.feeYear.end)
  );
}

function groupVerdicts(summaries: readonly CardSummary[]): VerdictSection[] {
  const openCards = summaries.filter(({ card }) => !card.closedOn).sort(compareByRenewal);
  const closedCards = summaries.filter(({ card }) => card.closedOn);
  return [
    { key: "open", title: "Keep or cancel", caption: "So far this fee year", items: openCards },
    { key: "closed", title: "Closed cards", caption: "Still part of your net", items: closedCards },
  ].filter(({ items }) => items.length > 0);
}

export function useInsights(): InsightsModel {
  const wallet = useWallet();
  const today = useToday();
  const [personId, setPersonId] = useState<string | null>(null);
  const selectedPerson = wallet.persons.find(({ id }) => id === personId);
  const figures = useMemo(() => {
    const cards = listHeldCards(wallet).filter(
      ({ ownerId }) => !selectedPerson || ownerId === selectedPerson.id,
    );
    const insights = calculateInsights(cards, today);
    return { cards, insights, sections: groupVerdicts(insights.cards) };
  }, [wallet, today, selectedPerson]);
  return { ...figures, persons: wallet.persons, selectedPerson, selectPerson: setPersonId };
}
