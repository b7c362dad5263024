import { type DateWindow, type LocalDate } from "./dates";
import { type UserCard } from "./schemas/wallet";

/** Returns whether `card` was closed at the end of `date` and has been reopened since. */
export function wasClosedOn(card: UserCard, date: LocalDate): boolean {
  return (card.closedSpans ?? []).some((span) => date >= span.closedOn && date < span.reopenedOn);
}

/** Returns whether `card` was open in the wallet on any day of the window. */
export function wasOpenDuring(card: UserCard, { start, end }: DateWindow): boolean {
  const { addedOn, closedOn = end, closedSpans = [] } = card;
  const wasClosedThroughout = closedSpans.some(
    (span) => span.closedOn < start && span.reopenedOn > end,
  );
  return addedOn <= end && closedOn >= start && !wasClosedThroughout;
}
