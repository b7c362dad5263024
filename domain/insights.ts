import { groupBy, sumBy } from "./collections";
import { addMonths, type DateWindow, type LocalDate } from "./dates";
import { type CardPerk, type HeldCard } from "./held-cards";
import { type Cents } from "./money";
import { getCalendarWindow, listPeriodWindows } from "./periods";
import { sumCardClaims, sumPerkClaims } from "./perk-periods";
import { type PerkCategory } from "./schemas/catalog";
import { summarizeCards, type CardSummary } from "./wallet-summary";

const HISTORY_MONTH_COUNT = 6;

export interface CapturedCredit extends CardPerk {
  readonly captured: Cents;
}

export interface CapturedMonth extends DateWindow {
  readonly captured: Cents;
}

export interface CategoryShare {
  readonly category: PerkCategory;
  readonly captured: Cents;
  /** An integer. The shares of one list sum to 100. */
  readonly percent: number;
}

/** The current calendar month and the five before it. */
export interface CaptureHistory extends DateWindow {
  readonly captured: Cents;
  readonly months: readonly CapturedMonth[];
  readonly categories: readonly CategoryShare[];
}

export interface Insights {
  /** The cards that make up `net`. */
  readonly cards: readonly CardSummary[];
  /** Captured minus fee, over each card's own fee year. */
  readonly net: Cents;
  /** The year's remaining total. */
  readonly unclaimed: Cents;
  readonly history: CaptureHistory;
}

export function sumCaptured(items: readonly { readonly captured: Cents }[]): Cents {
  return sumBy(items, ({ captured }) => captured);
}

/** Lists the perks with claims in `window`, largest total first. Ignored perks and closed cards count. */
export function listCapturedCredits(
  cards: readonly HeldCard[],
  window: DateWindow,
): CapturedCredit[] {
  return cards
    .flatMap((card) =>
      card.perks.map((perk) => ({ card, perk, captured: sumPerkClaims(perk, window) })),
    )
    .filter(({ captured }) => captured > 0)
    .sort((first, second) => second.captured - first.captured);
}

/** Totals `credits` by category, largest first. Percents are rounded by largest remainder. */
export function listCategoryShares(credits: readonly CapturedCredit[]): CategoryShare[] {
  const total = sumCaptured(credits);
  const shares = [...groupBy(credits, ({ perk }) => perk.terms.category)].map(
    ([category, group]) => {
      const captured = sumCaptured(group);
      return { category, captured, percent: Math.floor((captured * 100) / total) };
    },
  );
  const getRemainder = ({ captured }: CategoryShare): number => (captured * 100) % total;
  const roundUpCount = 100 - sumBy(shares, ({ percent }) => percent);
  return shares
    .sort((first, second) => getRemainder(second) - getRemainder(first))
    .map((share, index) =>
      index < roundUpCount ? { ...share, percent: share.percent + 1 } : share,
    )
    .sort((first, second) => second.captured - first.captured);
}

/** Returns what `cards` captured in the calendar month that contains `date`. */
export function getCapturedMonth(cards: readonly HeldCard[], date: LocalDate): CapturedMonth {
  const month = getCalendarWindow("monthly", date);
  return { ...month, captured: sumBy(cards, (card) => sumCardClaims(card, month)) };
}

function getCaptureHistory(cards: readonly HeldCard[], today: LocalDate): CaptureHistory {
  const currentMonth = getCalendarWindow("monthly", today);
  const range = {
    start: addMonths(currentMonth.start, 1 - HISTORY_MONTH_COUNT),
    end: currentMonth.end,
  };
  const windows = listPeriodWindows({ period: "monthly", resetBasis: "calendar" }, {}, range);
  // Card by card, so that a large wallet's claims are read from memory once, not once a month.
  const cardHistories = cards.map((card) => ({
    totals: windows.map((window) => sumCardClaims(card, window)),
    credits: listCapturedCredits([card], range),
  }));
  const months = windows.map((window, index) => ({
    ...window,
    captured: sumBy(cardHistories, ({ totals }) => totals[index] ?? 0),
  }));
  return {
    ...range,
    captured: sumCaptured(months),
    months,
    categories: listCategoryShares(cardHistories.flatMap(({ credits }) => credits)),
  };
}

export function calculateInsights(cards: readonly HeldCard[], today: LocalDate): Insights {
  const summary = summarizeCards(cards, today);
  const countedCards = summary.cards.filter(({ countsInNet }) => countsInNet);
  return {
    cards: countedCards,
    net: sumBy(countedCards, ({ net }) => net),
    unclaimed: summary.totals.year.remaining,
    history: getCaptureHistory(cards, today),
  };
}
