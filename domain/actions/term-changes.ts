import { indexBy } from "../collections";
import { addDays, type DateWindow, type LocalDate } from "../dates";
import { isPerkTracked, listHeldCards, type CardPerk } from "../held-cards";
import { getPeriodWindow } from "../periods";
import { getPerkPeriod, type PerkPeriod } from "../perk-periods";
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

function isRescheduled(previous: CardPerk, current: CardPerk, today: LocalDate): boolean {
  return serializeSchedule(previous, today) !== serializeSchedule(current, today);
}

function getChangedState(
  { previous, current }: PerkChange,
  today: LocalDate,
): PerkState | undefined {
  if (!previous || hasStartedTracking(previous, current)) {
    return { ...current.perk.state, termsChangedOn: today };
  }
  const pastTerms = getNextPastTerms(previous, current, today);
  if (!pastTerms) {
    return undefined;
  }
  const state = { ...current.perk.state, pastTerms };
  const period = getPerkPeriod(current.card, current.perk, today);
  return period && isRescheduled(previous, current, today) ? skipAutoClaim(state, period) : state;
}

/** Returns the current period if it kept its dates and changed its value. */
function getRepricedPeriod(
  { previous, current }: PerkChange,
  today: LocalDate,
): PerkPeriod | undefined {
  if (!previous || isRescheduled(previous, current, today)) {
    return undefined;
  }
  const previousPeriod = getPerkPeriod(previous.card, previous.perk, today);
  const period = getPerkPeriod(current.card, current.perk, today);
  return period?.amount === previousPeriod?.amount ? undefined : period;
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
  const states = changes.flatMap((change) => getChangedState(change, today) ?? []);
  const repricedPeriods = changes.flatMap((change) => getRepricedPeriod(change, today) ?? []);
  return repricedPeriods.reduce(resizeAutoClaim, upsertPerkStates(nextWallet, states));
}
