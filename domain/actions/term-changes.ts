import { indexBy } from "../collections";
import { addDays, type DateWindow, type LocalDate } from "../dates";
import { isPerkTracked, listHeldCards, type CardPerk } from "../held-cards";
import { getPeriodWindow } from "../periods";
import { getPerkPeriod } from "../perk-periods";
import { type PerkState } from "../schemas/wallet";
import { getNextPastTerms } from "../tracking-history";
import { type Wallet } from "../wallet";
import { resizeAutoClaim } from "./auto-claims";
import { upsertPerkStates } from "./updates";

/** Covers the whole period and its end after any cut, so that a moved end date counts too. */
function serializeSchedule({ card, perk }: CardPerk, today: LocalDate): string {
  const { period, resetBasis } = perk.terms;
  const window =
    period === "multiyear" ? null : getPeriodWindow({ period, resetBasis }, card, today);
  return JSON.stringify([window, getPerkPeriod(card, perk, today)?.end]);
}

/** Marks `period` as handled, unless automatic claims were switched off before it began. */
function skipAutoClaim(state: PerkState, period: DateWindow): PerkState {
  const { autoClaim, trackingMode } = state;
  return autoClaim && (trackingMode === "auto" || autoClaim.nextOn > period.start)
    ? { ...state, autoClaim: { ...autoClaim, nextOn: addDays(period.end, 1) } }
    : state;
}

/** A perk is also new to its holder if the catalogue restores it or lifts its condition. */
function hasStartedTracking(previous: CardPerk, current: CardPerk): boolean {
  return !isPerkTracked(previous.card, previous.perk) && isPerkTracked(current.card, current.perk);
}

interface PerkChange {
  /** Undefined for a perk that the card did not have. */
  readonly previous: CardPerk | undefined;
  readonly current: CardPerk;
}

function recordPerkChange(
  wallet: Wallet,
  { previous, current }: PerkChange,
  today: LocalDate,
): Wallet {
  if (!previous || hasStartedTracking(previous, current)) {
    return upsertPerkStates(wallet, [{ ...current.perk.state, termsChangedOn: today }]);
  }
  const pastTerms = getNextPastTerms(previous, current, today);
  if (!pastTerms) {
    return wallet;
  }
  const state = { ...current.perk.state, pastTerms };
  const period = getPerkPeriod(current.card, current.perk, today);
  if (!period) {
    return upsertPerkStates(wallet, [state]);
  }
  return serializeSchedule(previous, today) === serializeSchedule(current, today)
    ? upsertPerkStates(resizeAutoClaim(wallet, period), [state])
    : upsertPerkStates(wallet, [skipAutoClaim(state, period)]);
}

/**
 * Records each perk of `nextWallet` that is new, repriced or rescheduled since `previousWallet`,
 * so that no period is reported as missed under terms that it did not have. Automatic claims
 * follow a new price from the current period, and a new schedule from the next.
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
  const changes = changedCards.flatMap((card) => {
    const previousCard = previousCards.get(card.id);
    return card.perks.map((perk) => {
      const previousPerk = previousCard?.perks.find(({ terms }) => terms.id === perk.terms.id);
      const previous = previousCard && previousPerk && { card: previousCard, perk: previousPerk };
      return { previous, current: { card, perk } };
    });
  });
  return changes.reduce((wallet, change) => recordPerkChange(wallet, change, today), nextWallet);
}
