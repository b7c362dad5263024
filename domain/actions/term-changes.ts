import { indexBy } from "../collections";
import { addDays, type DateWindow, type LocalDate } from "../dates";
import { listHeldCards, type CardPerk } from "../held-cards";
import { getPeriodWindow } from "../periods";
import { getPerkPeriod } from "../perk-periods";
import { type PerkState } from "../schemas/wallet";
import { type Wallet } from "../wallet";
import { upsertPerkStates } from "./updates";

/** Covers the whole period and its end after any cut, so that a moved end date counts too. */
function serializeSchedule({ card, perk }: CardPerk, today: LocalDate): string {
  const { period, resetBasis } = perk.terms;
  const window =
    period === "multiyear" ? null : getPeriodWindow({ period, resetBasis }, card, today);
  return JSON.stringify([window, getPerkPeriod(card, perk, today)?.end]);
}

function serializeValue({ perk }: CardPerk): string {
  const { amount, monthAmounts, certificate } = perk.terms;
  return JSON.stringify([amount, monthAmounts, certificate?.useCount]);
}

/** Marks `period` as handled, unless automatic claims were switched off before it began. */
function skipAutoClaim(state: PerkState, period: DateWindow): PerkState {
  const { autoClaim, trackingMode } = state;
  return autoClaim && (trackingMode === "auto" || autoClaim.nextOn > period.start)
    ? { ...state, autoClaim: { ...autoClaim, nextOn: addDays(period.end, 1) } }
    : state;
}

function getChangedState(
  previous: CardPerk | undefined,
  current: CardPerk,
  today: LocalDate,
): PerkState | undefined {
  const state = { ...current.perk.state, termsChangedOn: today };
  if (!previous) {
    return state;
  }
  if (serializeSchedule(previous, today) !== serializeSchedule(current, today)) {
    const period = getPerkPeriod(current.card, current.perk, today);
    return period ? skipAutoClaim(state, period) : state;
  }
  return serializeValue(previous) === serializeValue(current) ? undefined : state;
}

/**
 * Dates each perk of `nextWallet` that is new, re-priced or rescheduled since `previousWallet`.
 * Its earlier periods are then not reported as missed, and automatic claims on a rescheduled
 * perk resume with its next period.
 */
export function recordTermChanges(
  previousWallet: Wallet,
  nextWallet: Wallet,
  today: LocalDate,
): Wallet {
  const previousCards = indexBy(listHeldCards(previousWallet), ({ id }) => id);
  const changedCards = listHeldCards(nextWallet).filter(
    (card) => card !== previousCards.get(card.id),
  );
  const states = changedCards.flatMap((card) => {
    const previousCard = previousCards.get(card.id);
    return card.perks.flatMap((perk) => {
      const previousPerk = previousCard?.perks.find(({ terms }) => terms.id === perk.terms.id);
      const previous = previousCard && previousPerk && { card: previousCard, perk: previousPerk };
      return getChangedState(previous, { card, perk }, today) ?? [];
    });
  });
  return upsertPerkStates(nextWallet, states);
}
