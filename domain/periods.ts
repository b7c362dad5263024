import { getDaysInMonth } from "date-fns/getDaysInMonth";

import { addDays, toLocalDate, type DateWindow, type LocalDate } from "./dates";
import { type Period, type ResetBasis } from "./schemas/catalog";

export type RecurringPeriod = Exclude<Period, "multiyear">;

interface Schedule {
  readonly period: RecurringPeriod;
  readonly resetBasis: ResetBasis;
}

export interface Anniversary {
  readonly anniversaryMonth?: number | null;
  readonly anniversaryDay?: number | null;
}

export const MONTHS_PER_PERIOD: Record<RecurringPeriod, number> = {
  monthly: 1,
  quarterly: 3,
  semiannual: 6,
  annual: 12,
};

/** A period identified by its first month, counted from January of year 0. */
interface PeriodPosition {
  readonly monthIndex: number;
  readonly monthCount: number;
  readonly startDay: number;
}

/** A wallet asks for the same few windows thousands of times, and `Date` is slow on Hermes. */
const windowCache = new Map<number, DateWindow>();

function getClampedDate(monthIndex: number, day: number): LocalDate {
  const year = Math.floor(monthIndex / 12);
  const month = monthIndex % 12;
  return toLocalDate(new Date(year, month, Math.min(day, getDaysInMonth(new Date(year, month)))));
}

/** Returns the window `periodOffset` periods after `position`. */
function getWindowAt(position: PeriodPosition, periodOffset = 0): DateWindow {
  const { monthCount, startDay } = position;
  const monthIndex = position.monthIndex + periodOffset * monthCount;
  const cacheKey = (monthIndex * 100 + monthCount) * 100 + startDay;
  let window = windowCache.get(cacheKey);
  if (!window) {
    window = {
      start: getClampedDate(monthIndex, startDay),
      end: addDays(getClampedDate(monthIndex + monthCount, startDay), -1),
    };
    windowCache.set(cacheKey, window);
  }
  return window;
}

function locatePeriod(
  schedule: Schedule,
  anniversary: Anniversary,
  date: LocalDate,
): PeriodPosition {
  const startMonth = schedule.resetBasis === "anniversary" ? anniversary.anniversaryMonth : null;
  const startDay = startMonth ? (anniversary.anniversaryDay ?? 1) : 1;
  const monthCount = MONTHS_PER_PERIOD[schedule.period];
  const dateMonthIndex = Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
  const elapsedMonthCount = (dateMonthIndex - ((startMonth ?? 1) - 1)) % monthCount;
  const position = { monthIndex: dateMonthIndex - elapsedMonthCount, monthCount, startDay };
  return date < getWindowAt(position).start
    ? { ...position, monthIndex: position.monthIndex - monthCount }
    : position;
}

/** Returns the period that contains `date`. Without an anniversary month, the calendar applies. */
export function getPeriodWindow(
  schedule: Schedule,
  anniversary: Anniversary,
  date: LocalDate,
): DateWindow {
  return getWindowAt(locatePeriod(schedule, anniversary, date));
}

/** Lists, in order, the whole periods that overlap `range`. */
export function listPeriodWindows(
  schedule: Schedule,
  anniversary: Anniversary,
  range: DateWindow,
): DateWindow[] {
  if (range.start > range.end) {
    return [];
  }
  const position = locatePeriod(schedule, anniversary, range.start);
  const windows: DateWindow[] = [];
  let window = getWindowAt(position);
  while (window.start <= range.end) {
    windows.push(window);
    window = getWindowAt(position, windows.length);
  }
  return windows;
}

export function getCalendarWindow(period: RecurringPeriod, date: LocalDate): DateWindow {
  return getPeriodWindow({ period, resetBasis: "calendar" }, {}, date);
}

export function getFeeYear(anniversary: Anniversary, date: LocalDate): DateWindow {
  return getPeriodWindow({ period: "annual", resetBasis: "anniversary" }, anniversary, date);
}
