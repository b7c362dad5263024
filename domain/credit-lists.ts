import { memoizeLatest } from "./collections";
import { compareDates, type DateWindow, type LocalDate } from "./dates";
import { isPerkTracked, listHeldCards, listTrackedPerks, type HeldCard } from "./held-cards";
import { getPerkPeriod, isMultiYear, listPerkPeriods, type PerkPeriod } from "./perk-periods";
import { type Claim } from "./schemas/wallet";
import { wasTrackedAtEnd } from "./tracking-history";
import { type PerkKey, type Wallet } from "./wallet";

/** Orders by deadline, then by full value, so that a claim does not move its row. */
function compareByDeadline(first: PerkPeriod, second: PerkPeriod): number {
  return compareDates(first.end, second.end) || second.amount - first.amount;
}

/** Lists the tracked, expiring periods that overlap `range`, used or not, soonest deadline first. */
export function listTrackedPeriods(wallet: Wallet, range: DateWindow): PerkPeriod[] {
  return listTrackedPerks(wallet)
    .flatMap(({ card, perk }) => listPerkPeriods(card, perk, range))
    .sort(compareByDeadline);
}

const listCardPeriodsOn = memoizeLatest((card: HeldCard, date: LocalDate): readonly PerkPeriod[] =>
  card.perks
    .filter((perk) => isPerkTracked(card, perk))
    .flatMap((perk) => getPerkPeriod(card, perk, date) ?? []),
);

/** A period keeps its identity until its card or `date` changes. */
function listPeriodsOn(wallet: Wallet, date: LocalDate): PerkPeriod[] {
  return listHeldCards(wallet).flatMap((card) => listCardPeriodsOn(card, date));
}

/** Lists the current period of each tracked, expiring perk, soonest deadline first. */
export function listCurrentPeriods(wallet: Wallet, today: LocalDate): PerkPeriod[] {
  return listPeriodsOn(wallet, today)
    .filter(({ perk }) => !isMultiYear(perk))
    .sort(compareByDeadline);
}

/** Lists the current cycle of each tracked multi-year perk, used or not. */
export function listMultiYearPeriods(wallet: Wallet, today: LocalDate): PerkPeriod[] {
  return listPeriodsOn(wallet, today).filter(({ perk }) => isMultiYear(perk));
}

/** Lists the periods, used or not, that ended in `range` while their perk was tracked. */
export function listEndedPeriods(wallet: Wallet, range: DateWindow): PerkPeriod[] {
  return listTrackedPeriods(wallet, range).filter(
    (period) => period.end <= range.end && wasTrackedAtEnd(period),
  );
}

/** Lists the ended periods with something left, latest first. `range` must end before today. */
export function listMissedPeriods(wallet: Wallet, range: DateWindow): PerkPeriod[] {
  return listEndedPeriods(wallet, range)
    .filter(({ isOpen }) => isOpen)
    .sort(
      (first, second) => compareDates(second.end, first.end) || second.remaining - first.remaining,
    );
}

/** Lists a perk's claims, undone ones too, latest first. */
export function listPerkHistory(wallet: Wallet, key: PerkKey): Claim[] {
  return (wallet.claimsByCardId.get(key.userCardId) ?? [])
    .filter((claim) => claim.perkId === key.perkId)
    .reverse()
    .sort((first, second) => compareDates(second.claimedOn, first.claimedOn));
}
