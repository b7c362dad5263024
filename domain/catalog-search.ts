import { memoizeByIdentity } from "./collections";
import { getProductName } from "./held-cards";
import { type CatalogCard } from "./schemas/catalog";
import { createQueryMatcher, normalizeText } from "./text";

const ISSUER_SHORT_NAMES = new Map([
  ["American Express", "Amex"],
  ["Bank of America", "BofA"],
]);

/** Words of a card's full marketing name that the catalogue may omit. */
const STOP_WORDS = new Set(["the", "card", "credit", "from", "by", "visa", "mastercard"]);

interface SearchEntry {
  /** The words of each name and alias. */
  readonly names: readonly (readonly string[])[];
  /** Every word of the issuer, names and aliases. */
  readonly words: readonly string[];
}

export function getIssuerShortName(issuer: string): string {
  return ISSUER_SHORT_NAMES.get(issuer) ?? issuer;
}

function splitWords(text: string): string[] {
  return text
    .split(/[\s/-]+/)
    .map(normalizeText)
    .filter(Boolean);
}

/** Splits `text` into words, without stop words unless it has no others. */
function splitKeywords(text: string): string[] {
  const words = splitWords(text);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return keywords.length > 0 ? keywords : words;
}

const getSearchEntry = memoizeByIdentity((product: CatalogCard): SearchEntry => {
  const { issuer, name, aliases = [] } = product;
  const names = [name, getProductName(product), ...aliases];
  return {
    names: names.map(splitKeywords),
    words: [issuer, getIssuerShortName(issuer), ...names].flatMap(splitWords),
  };
});

/** Matches by word prefix or, if that finds nothing, by substring: "jet blue", "venturex". */
function listMatches(catalog: readonly CatalogCard[], keywords: readonly string[]): CatalogCard[] {
  const prefixMatches = catalog.filter((product) => {
    const { words } = getSearchEntry(product);
    return keywords.every((keyword) => words.some((word) => word.startsWith(keyword)));
  });
  if (prefixMatches.length > 0) {
    return prefixMatches;
  }
  const matchesQuery = createQueryMatcher(keywords.join(" "));
  return catalog.filter((product) => matchesQuery(getSearchEntry(product).words.join("")));
}

/** Returns the word count of the longest name of `product` that `keywords` contain in full. */
function getMatchScore(product: CatalogCard, keywords: readonly string[]): number {
  const wordCounts = getSearchEntry(product)
    .names.filter((words) => words.every((word) => keywords.includes(word)))
    .map((words) => words.length);
  return Math.max(0, ...wordCounts);
}

/** Lists the cards that match every word of `query`, best first and otherwise in catalogue order. */
export function searchCatalog(
  catalog: readonly CatalogCard[],
  query: string,
): readonly CatalogCard[] {
  const keywords = splitKeywords(query);
  if (keywords.length === 0) {
    return catalog;
  }
  return listMatches(catalog, keywords)
    .map((product, index) => ({ product, index, score: getMatchScore(product, keywords) }))
    .sort((first, second) => second.score - first.score || first.index - second.index)
    .map(({ product }) => product);
}
