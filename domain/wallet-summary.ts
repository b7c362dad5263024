import { memoizeLatest, sumBy } from "./collections";
import { getEarlierDate, type LocalDate } from "./dates";
import { getFeeYearResult, type FeeYearResult } from "./fees";
import { isPerkTracked, listHeldCards, type HeldCard, type HeldPerk } from "./held-cards";
import { type Cents } from "./money";
import { getCalendarWindow, getFeeYear } from "./periods";
import {
  getPerkPeriod,
  listPerkPeriods,
  sumCardClaims,
  sumRemaining,
  type PerkPeriod,
} from "./perk-periods";
import { type Wallet } from "./wallet";

export interface Total {
  readonly claimed: Cents;
  readonly remaining: Cents;
}

export interface Totals {
  readonly month: Total;
  readonly quarter: Total;
  readonly year: Total;
}

export interface PerkSummary {
  readonly id: string;
  /** 0 when the perk is not tracked or not offered today. */
  readonly remaining: Cents;
  readonly perk: HeldPerk;
  /** Undefined when the perk is not offered today. */
  readonly period: PerkPeriod | undefined;
}

/** A card's current fee year; for a closed card, the fee year in which it was closed. */
export interface CardSummary extends FeeYearResult {
  readonly id: string;
  readonly card: HeldCard;
  /** False once a closed card's last fee year has ended. */
  readonly countsInNet: boolean;
  readonly perks: readonly PerkSummary[];
  /** The card's share of the wallet's calendar totals. */
  readonly totals: Totals;
}

interface WalletSummary {
  readonly totals: Totals;
  readonly cards: readonly CardSummary[];
}

function calculateCardTotals(card: HeldCard, today: LocalDate): Totals {
  const month = getCalendarWindow("monthly", today);
  const quarter = getCalendarWindow("quarterly", today);
  const year = getCalendarWindow("annual", today);
  const periods = card.perks
    .filter((perk) => isPerkTracked(card, perk))
    .flatMap((perk) => listPerkPeriods(card, perk, { start: today, end: year.end }));
  return {
    month: {
      claimed: sumCardClaims(card, month),
      remaining: sumRemaining(periods.filter(({ end }) => end <= month.end)),
    },
    quarter: {
      claimed: sumCardClaims(card, quarter),
      remaining: sumRemaining(periods.filter(({ end }) => end <= quarter.end)),
    },
    year: {
      claimed: sumCardClaims(card, year),
      remaining: sumRemaining(
        periods.filter(({ start, end }) => start <= today || end <= year.end),
      ),
    },
  };
}

/** Returns the same object until `card` or `today` changes. */
export const summarizeCard = memoizeLatest((card: HeldCard, today: LocalDate): CardSummary => {
  const feeYear = getFeeYear(card, getEarlierDate(today, card.closedOn));
  const perks = card.perks.map((perk) => {
    const period = getPerkPeriod(card, perk, today);
    const remaining = period && isPerkTracked(card, perk) ? period.remaining : 0;
    return { id: perk.terms.id, remaining, perk, period };
  });
  return {
    id: card.id,
    card,
    countsInNet: today <= feeYear.end,
    perks,
    totals: calculateCardTotals(card, today),
    ...getFeeYearResult(card, feeYear),
  };
});

export function summarizeCards(cards: readonly HeldCard[], today: LocalDate): WalletSummary {
  const summaries = cards.map((card) => summarizeCard(card, today));
  const sumTotals = (span: keyof Totals): Total => ({
    claimed: sumBy(summaries, ({ totals }) => totals[span].claimed),
    remaining: sumBy(summaries, ({ totals }) => totals[span].remaining),
  });
  return {
    totals: { month: sumTotals("month"), quarter: sumTotals("quarter"), year: sumTotals("year") },
    cards: summaries,
  };
}

export const summarizeWallet = memoizeLatest((wallet: Wallet, today: LocalDate): WalletSummary =>
  summarizeCards(listHeldCards(wallet), today),
);
