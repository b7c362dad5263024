import { useDeferredValue, useMemo, useState } from "react";

import { REWARD_CURRENCIES } from "@/catalog/catalog";
import { useWallet } from "@/core/store/hooks";
import {
  findBestRowElsewhere,
  listWalletCredits,
  rankCards,
  rankCardsByPercent,
  type CardEarnings,
  type CardRanking,
  type CardReturn,
} from "@/domain/card-ranking";
import { groupBy } from "@/domain/collections";
import { type PerkPeriod } from "@/domain/perk-periods";
import { type Purchase } from "@/domain/purchase-matching";
import { type Wallet } from "@/domain/wallet";
import { type ListSection } from "@/shared/layout/grouped-list";
import { getPeriodKey } from "@/shared/perks/perk-labels";

/** Leaves the best rate on the first screen of a wallet with many credits. */
const COLLAPSED_CREDIT_COUNT = 3;

/** Cards are keyed by rank, so that a new order updates the list's cells in place. */
export type ResultItem = { readonly key: string } & (
  | { readonly type: "credit"; readonly credit: PerkPeriod }
  | { readonly type: "earnings"; readonly earnings: CardEarnings }
  | {
      readonly type: "return";
      readonly row: CardReturn;
      readonly isHighestTotal: boolean;
      readonly hasMerchant: boolean;
    }
);

interface ResultSection extends ListSection<ResultItem> {
  readonly title: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

interface Results extends CardRanking {
  /** Everything under the best pick. `rows` is empty until the purchase has an amount. */
  readonly sections: readonly ResultSection[];
  /** Present when no store is entered and the best pick's credit works only at certain ones. */
  readonly elsewhereRow?: CardReturn;
}

function hasItems({ items }: ResultSection): boolean {
  return items.length > 0;
}

function getRankedResults(wallet: Wallet, purchase: Required<Purchase>): Results {
  const ranking = rankCards(wallet, purchase, REWARD_CURRENCIES);
  const [bestRow, ...otherRows] = ranking.rows;
  const hasMerchant = purchase.merchantKey !== "";
  const dependsOnMerchant =
    !hasMerchant && Boolean(bestRow?.credit?.perk.terms.merchantHints.length);
  const items = otherRows.map((row, rank) => ({
    key: `rank:${rank}`,
    type: "return" as const,
    row,
    isHighestTotal: row === ranking.highestTotalRow,
    hasMerchant,
  }));
  // Cards with a credit rank first, so a card without one can follow with a higher value.
  const groupsInRankOrder = groupBy(items, ({ row }) => Boolean(row.credit));
  const [nextItems = [], laterItems = []] = groupsInRankOrder.values();
  const sections = [
    { key: "cards", title: "Next best", items: nextItems },
    { key: "later-cards", title: "Without a credit", items: laterItems },
  ];
  return {
    ...ranking,
    sections: sections.filter(hasItems),
    elsewhereRow: dependsOnMerchant
      ? findBestRowElsewhere(wallet, purchase, REWARD_CURRENCIES)
      : undefined,
  };
}

interface CreditToggle {
  readonly isExpanded: boolean;
  readonly setIsExpanded: (isExpanded: boolean) => void;
}

function getResultsWithoutAmount(
  wallet: Wallet,
  purchase: Purchase,
  { isExpanded, setIsExpanded }: CreditToggle,
): Results {
  const credits = listWalletCredits(wallet, purchase);
  const toggleAction = {
    label: isExpanded ? "See fewer" : `See all ${credits.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  const creditSection: ResultSection = {
    key: "credits",
    title: "Credits to use",
    action: credits.length > COLLAPSED_CREDIT_COUNT ? toggleAction : undefined,
    items: credits
      .slice(0, isExpanded ? undefined : COLLAPSED_CREDIT_COUNT)
      .map((credit) => ({ key: getPeriodKey(credit), type: "credit", credit })),
  };
  const cardSection: ResultSection = {
    key: "cards",
    title: "Best rates",
    items: rankCardsByPercent(wallet, purchase, REWARD_CURRENCIES).map((earnings, rank) => ({
      key: `rank:${rank}`,
      type: "earnings",
      earnings,
    })),
  };
  return { rows: [], sections: [creditSection, cardSection].filter(hasItems) };
}

export function useResults(purchase: Purchase): Results {
  const wallet = useWallet();
  const [isExpanded, setIsExpanded] = useState(false);
  const results = useMemo(() => {
    const { amount } = purchase;
    return amount === undefined
      ? getResultsWithoutAmount(wallet, purchase, { isExpanded, setIsExpanded })
      : getRankedResults(wallet, { ...purchase, amount });
  }, [wallet, purchase, isExpanded]);
  // A keystroke draws the fields and the best pick first; the other rows follow.
  return { ...results, sections: useDeferredValue(results.sections) };
}
