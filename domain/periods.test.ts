import fc from "fast-check";

import { addDays, countDaysLeft, isInWindow } from "./dates";
import { getCalendarWindow, getFeeYear, getPeriodWindow, listPeriodWindows } from "./periods";

it("runs in a time zone with daylight saving time", () => {
  expect(new Date(2027, 0).getTimezoneOffset()).not.toBe(new Date(2027, 6).getTimezoneOffset());
});

it.each([
  ["monthly", "2027-02-10", "2027-02-01", "2027-02-28"],
  ["monthly", "2028-02-29", "2028-02-01", "2028-02-29"],
  ["monthly", "2027-03-14", "2027-03-01", "2027-03-31"],
  ["monthly", "2027-04-04", "2027-04-01", "2027-04-30"],
  ["monthly", "2027-09-26", "2027-09-01", "2027-09-30"],
  ["monthly", "2026-11-01", "2026-11-01", "2026-11-30"],
  ["quarterly", "2027-03-31", "2027-01-01", "2027-03-31"],
  ["quarterly", "2027-04-01", "2027-04-01", "2027-06-30"],
  ["semiannual", "2027-09-01", "2027-07-01", "2027-12-31"],
  ["annual", "2027-12-31", "2027-01-01", "2027-12-31"],
])("puts the %s calendar period of %s at %s to %s", (period, date, ...[start, end]) => {
  expect(getCalendarWindow(period, date)).toEqual({ start, end });
});

it.each([
  { month: 3, day: undefined, date: "2027-02-28", start: "2026-03-01", end: "2027-02-28" },
  { month: 3, day: undefined, date: "2027-03-01", start: "2027-03-01", end: "2028-02-29" },
  { month: 3, day: 14, date: "2027-03-13", start: "2026-03-14", end: "2027-03-13" },
  { month: 2, day: 29, date: "2027-02-28", start: "2027-02-28", end: "2028-02-28" },
  { month: 2, day: 29, date: "2028-02-29", start: "2028-02-29", end: "2029-02-27" },
  { month: null, day: 15, date: "2027-01-05", start: "2027-01-01", end: "2027-12-31" },
])(
  "puts the fee year of $date with anniversary $month/$day at $start to $end",
  ({ month, day, date, start, end }) => {
    expect(getFeeYear({ anniversaryMonth: month, anniversaryDay: day }, date)).toEqual({
      start,
      end,
    });
  },
);

it("keeps a calendar-basis period on the calendar when the card has an anniversary", () => {
  const window = getPeriodWindow(
    { period: "annual", resetBasis: "calendar" },
    { anniversaryMonth: 3, anniversaryDay: 9 },
    "2027-04-01",
  );
  expect(window).toEqual({ start: "2027-01-01", end: "2027-12-31" });
});

it.each([
  ["2027-03-13", "2027-03-15"],
  ["2027-11-06", "2027-11-08"],
  ["2027-04-03", "2027-04-05"],
  ["2027-09-25", "2027-09-27"],
  ["2028-02-28", "2028-03-01"],
])("counts two days from %s to %s", (today, end) => {
  expect(countDaysLeft(today, end)).toBe(2);
});

describe("any schedule", () => {
  const inputs = fc.record({
    period: fc.constantFrom("monthly", "quarterly", "semiannual", "annual"),
    resetBasis: fc.constantFrom("calendar", "anniversary"),
    anniversaryMonth: fc.option(fc.integer({ min: 1, max: 12 })),
    anniversaryDay: fc.integer({ min: 1, max: 31 }),
    date: fc.nat(3000).map((dayCount) => addDays("2024-01-01", dayCount)),
  });
  const assertProperty = (predicate) =>
    fc.assert(fc.property(inputs, predicate), { seed: 1, numRuns: 500 });

  it("has a period that contains the date", () => {
    assertProperty((input) => {
      expect(isInWindow(input.date, getPeriodWindow(input, input, input.date))).toBe(true);
    });
  });

  it("tiles the calendar with no gap or overlap", () => {
    assertProperty((input) => {
      const windows = listPeriodWindows(input, input, {
        start: input.date,
        end: addDays(input.date, 800),
      });
      expect(windows.slice(1).map(({ start }) => start)).toEqual(
        windows.slice(0, -1).map(({ end }) => addDays(end, 1)),
      );
    });
  });
});
