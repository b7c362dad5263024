import { addDays as addDaysToDate } from "date-fns/addDays";
import { addMonths as addMonthsToDate } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";

import { memoizeByValue } from "./collections";

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** A span of dates, both ends inclusive. */
export interface DateWindow {
  readonly start: LocalDate;
  readonly end: LocalDate;
}

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: "date" });
}

// The conversions in this file are memoized: lists, reminders and widgets convert the same few
// hundred dates thousands of times, and `Date` and `Intl` are slow on Hermes.

export const addDays = memoizeByValue((date: LocalDate, dayCount: number): LocalDate =>
  toLocalDate(addDaysToDate(parseISO(date), dayCount)),
);

/** Adds `monthCount` months, clamping the day in shorter months. */
export const addMonths = memoizeByValue((date: LocalDate, monthCount: number): LocalDate =>
  toLocalDate(addMonthsToDate(parseISO(date), monthCount)),
);

/** Returns 0 when `end` is `today`, and a negative count once it has passed. */
export const countDaysLeft = memoizeByValue((today: LocalDate, end: LocalDate): number =>
  differenceInCalendarDays(parseISO(end), parseISO(today)),
);

/** Returns the start of `hour` on `date` in `timeZone`, in ISO 8601. */
export const getZonedInstant = memoizeByValue(
  (date: LocalDate, hour: number, timeZone: string): string =>
    fromZonedTime(`${date}T${String(hour).padStart(2, "0")}:00`, timeZone).toISOString(),
);

export function isInWindow(date: LocalDate, window: DateWindow): boolean {
  return date >= window.start && date <= window.end;
}

export function getLaterDate(date: LocalDate, other: LocalDate | undefined): LocalDate {
  return other !== undefined && other > date ? other : date;
}

export function getEarlierDate(date: LocalDate, other: LocalDate | undefined): LocalDate {
  return other !== undefined && other < date ? other : date;
}

export function compareDates(first: LocalDate, second: LocalDate): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Formats `date` with a date-fns `pattern`. */
export const formatDate = memoizeByValue((date: LocalDate, pattern: string): string =>
  format(parseISO(date), pattern),
);

/** Formats `date` as "Sep 30". */
export function formatMonthDay(date: LocalDate): string {
  return formatDate(date, "MMM d");
}

/** Formats `date` as "Sep 30, 2027". */
export function formatFullDate(date: LocalDate): string {
  return formatDate(date, "MMM d, yyyy");
}

/** Formats `date` as "Sep 30", adding the year when it is not the year of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatMonthDay(date) : formatFullDate(date);
}

export function formatMonthName(date: LocalDate): string {
  return formatDate(date, "MMMM");
}

/** Formats a `month` from 1 to 12 as its name. */
export function formatMonthNumber(month: number): string {
  return formatMonthName(addMonths("2000-01-01", month - 1));
}

/** A deadline at most this many days away is shown as urgent. */
export const URGENT_DAY_COUNT = 7;
