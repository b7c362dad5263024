import { fromZonedTime } from "date-fns-tz/fromZonedTime";

import { addDays, countDaysLeft, formatDate, type LocalDate } from "./dates";

/**
 * Each rebuild of the reminders and widgets converts the same few hundred dates thousands of
 * times, and `Date` and `Intl` are slow on Hermes.
 */
function memoizeByValue<Inputs extends (string | number)[], Output>(
  compute: (...inputs: Inputs) => Output,
): (...inputs: Inputs) => Output {
  const cache = new Map<string, Output>();
  return (...inputs) => {
    const cacheKey = inputs.join();
    const output = cache.get(cacheKey) ?? compute(...inputs);
    cache.set(cacheKey, output);
    return output;
  };
}

export const addDaysCached = memoizeByValue(addDays);

export const countDaysLeftCached = memoizeByValue(countDaysLeft);

/** Formats `date` as "Sep 30". */
export const formatMonthDay = memoizeByValue((date: LocalDate) => formatDate(date, "MMM d"));

/** Returns the start of `hour` on `date` in `timeZone`, in ISO 8601. */
export const getZonedInstant = memoizeByValue((date: LocalDate, hour: number, timeZone: string) =>
  fromZonedTime(`${date}T${String(hour).padStart(2, "0")}:00`, timeZone).toISOString(),
);
