import { formatCount } from "./money";

/** Formats "1 credit" or "2,000 credits" from a `noun` with a regular plural. */
export function formatQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;
}

export function formatDaysLeft(dayCount: number): string {
  return dayCount === 0 ? "Ends today" : `${formatQuantity(dayCount, "day")} left`;
}

/** Formats "A, B and C", or "A, B and 3 more" when `items` is longer than `maxCount`. */
export function formatList(items: readonly string[], maxCount = items.length): string {
  const hiddenCount = items.length - maxCount;
  const parts =
    hiddenCount > 0 ? [...items.slice(0, maxCount), `${formatCount(hiddenCount)} more`] : items;
  return parts.length < 2 ? parts.join("") : `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}`;
}

/**
 * Reduces `text` to a comparison key without case, accents, spaces or punctuation.
 * "+" and "&" are spelled out, so "Walmart+" equals "walmart plus" and differs from "Walmart".
 */
export function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replaceAll("+", "plus")
    .replaceAll("&", "and")
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** Returns a predicate that accepts a text containing every word of `query`, in any order. */
export function createQueryMatcher(query: string): (text: string) => boolean {
  const words = query.split(/\s+/).map(normalizeText).filter(Boolean);
  return (text) => words.every((word) => normalizeText(text).includes(word));
}
