import { compareDates, countDaysLeft, getLaterDate, isInWindow, type LocalDate } from "./dates";
import { getNextDeadline } from "./next-deadline";
import {
  MAX_WIDGET_CREDIT_COUNT,
  SNAPSHOT_LIFETIME_DAYS,
  sumBalances,
  type Balance,
  type CreditGroup,
  type SnapshotCredit,
  type WidgetSnapshot,
} from "./widget-snapshot";

export interface WidgetCredit extends SnapshotCredit {
  readonly daysLeft: number;
}

export interface OpenCreditsContent {
  readonly kind: "open";
  /** What expires by `deadline`. */
  readonly total: Balance;
  /** The end of the month or, if nothing expires by then, the next deadline. */
  readonly deadline: LocalDate;
  /** Soonest expiry first, then the largest. */
  readonly credits: readonly [WidgetCredit, ...WidgetCredit[]];
}

export type EmptyContent =
  | { readonly kind: "missing" | "stale" | "no-cards" | "no-credits" }
  | { readonly kind: "all-claimed"; readonly nextCreditOn: LocalDate | undefined };

export type WidgetContent = OpenCreditsContent | EmptyContent;

function listTopCredits(groups: readonly CreditGroup[], date: LocalDate): WidgetCredit[] {
  return groups
    .flatMap(({ end, credits }) => credits.map((credit) => ({ end, credit })))
    .sort(
      (first, second) =>
        compareDates(first.end, second.end) || second.credit.remaining - first.credit.remaining,
    )
    .slice(0, MAX_WIDGET_CREDIT_COUNT)
    .map(({ end, credit }) => ({ ...credit, daysLeft: countDaysLeft(date, end) }));
}

function getCreditContent(groups: readonly CreditGroup[], date: LocalDate): WidgetContent {
  const currentGroups = groups.filter((group) => isInWindow(date, group));
  const [firstCredit, ...otherCredits] = listTopCredits(currentGroups, date);
  if (!firstCredit) {
    const startDates = groups.map(({ start }) => start).sort(compareDates);
    return { kind: "all-claimed", nextCreditOn: startDates.find((start) => start > date) };
  }
  const deadline = getNextDeadline(currentGroups, date);
  return {
    kind: "open",
    total: sumBalances(currentGroups.filter(({ end }) => end <= deadline)),
    deadline,
    credits: [firstCredit, ...otherCredits],
  };
}

/** Returns what a widget shows on `date`, with no input but the stored `snapshot`. */
export function getWidgetContent(
  snapshot: WidgetSnapshot | undefined,
  date: LocalDate,
): WidgetContent {
  if (!snapshot) {
    return { kind: "missing" };
  }
  if (!snapshot.hasCards) {
    return { kind: "no-cards" };
  }
  if (countDaysLeft(snapshot.createdOn, date) > SNAPSHOT_LIFETIME_DAYS) {
    return { kind: "stale" };
  }
  // After a flight west, `date` can precede the first day that the snapshot covers.
  return snapshot.hasCredits
    ? getCreditContent(snapshot.groups, getLaterDate(date, snapshot.createdOn))
    : { kind: "no-credits" };
}
