import { createQueryMatcher, formatDaysLeft, formatList, normalizeText } from "./text";

it.each([
  ["Dunkin’", "DUNKIN"],
  ["Café Olé", "cafeole"],
  ["Walmart+", "walmart plus"],
  ["Barnes & Noble", "barnes and noble"],
])("normalizes %j and %j alike", (first, second) => {
  expect(normalizeText(first)).toBe(normalizeText(second));
});

it("keeps Walmart+ distinct from Walmart", () => {
  expect(normalizeText("Walmart+")).not.toBe(normalizeText("Walmart"));
});

it("matches a query's words in any order", () => {
  expect(["Amex Gold", "Amex Green"].filter(createQueryMatcher("gold amex"))).toEqual([
    "Amex Gold",
  ]);
});

it.each([
  [["A"], 2, "A"],
  [["A", "B", "C"], 3, "A, B and C"],
  [["A", "B", "C", "D"], 2, "A, B and 2 more"],
])("formats the list %j limited to %d as %j", (items, maxCount, expected) => {
  expect(formatList(items, maxCount)).toBe(expected);
});

it.each([
  [0, "Ends today"],
  [1, "1 day left"],
  [6, "6 days left"],
])("formats %d days as %j", (dayCount, expected) => {
  expect(formatDaysLeft(dayCount)).toBe(expected);
});
