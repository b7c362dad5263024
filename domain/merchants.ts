import { groupBy, memoizeByIdentity } from "./collections";
import { coversCategory, isPurchaseCategory } from "./earn-rates";
import { listOpenCards } from "./held-cards";
import {
  type CatalogCard,
  type CatalogPerk,
  type EarnRate,
  type PurchaseCategory,
} from "./schemas/catalog";
import { normalizeText } from "./text";
import { type Wallet } from "./wallet";

const MAX_SUGGESTION_COUNT = 6;

export interface Merchant {
  readonly name: string;
  /** `name`, normalized. */
  readonly key: string;
  /** What the merchant sells, the most likely category first. */
  readonly categories: readonly PurchaseCategory[];
}

/** One rate's or perk's reference to a merchant. */
interface MerchantReference extends Merchant {
  /** The perk lists several merchants and several categories, without saying which go together. */
  readonly isAmbiguous: boolean;
}

const listMerchantKeys = memoizeByIdentity((names: readonly string[]) => names.map(normalizeText));

export function includesMerchant(names: readonly string[], merchantKey: string): boolean {
  return merchantKey !== "" && listMerchantKeys(names).includes(merchantKey);
}

export function getPurchaseCategories(perk: CatalogPerk): readonly PurchaseCategory[] {
  return perk.purchaseCategories ?? [perk.category];
}

const listReferences = memoizeByIdentity((source: EarnRate | CatalogPerk): MerchantReference[] => {
  const isPerk = "merchantHints" in source;
  const names = isPerk ? source.merchantHints : (source.merchants ?? []);
  const categories = isPerk
    ? getPurchaseCategories(source)
    : [source.category].filter(isPurchaseCategory);
  const isAmbiguous = names.length > 1 && categories.length > 1;
  return names.map((name) => ({ name, key: normalizeText(name), categories, isAmbiguous }));
});

/** Orders the categories of `references` by frequency, with the broad `travel` last. */
function inferCategories(references: readonly MerchantReference[]): PurchaseCategory[] {
  const specificReferences = references.filter(({ isAmbiguous }) => !isAmbiguous);
  if (specificReferences.length === 0) {
    const categories = references.flatMap((reference) => reference.categories);
    return categories.includes("other") ? ["other"] : categories;
  }
  const occurrences = groupBy(
    specificReferences.flatMap(({ categories }) => categories),
    (category) => category,
  );
  const getWeight = (category: PurchaseCategory): number =>
    category === "travel" ? 0 : (occurrences.get(category)?.length ?? 0);
  return [...occurrences.keys()].sort((first, second) => getWeight(second) - getWeight(first));
}

/** Lists every merchant that a rate or perk names, those of the wallet's open cards first. */
export function listMerchants(wallet: Wallet, catalog: readonly CatalogCard[]): Merchant[] {
  const sources = new Set([
    ...listOpenCards(wallet).flatMap(({ product, customPerks = [] }) => [
      ...product.perks,
      ...product.earnRates,
      ...customPerks,
    ]),
    ...catalog.flatMap(({ perks, earnRates }) => [...perks, ...earnRates]),
  ]);
  const referencesByKey = groupBy([...sources].flatMap(listReferences), ({ key }) => key);
  referencesByKey.delete("");
  return [...referencesByKey].map(([key, references]) => ({
    key,
    name: references[0]?.name ?? key,
    categories: inferCategories(references),
  }));
}

export function findMerchant(merchants: readonly Merchant[], text: string): Merchant | undefined {
  const textKey = normalizeText(text);
  return merchants.find(({ key }) => key === textKey);
}

/**
 * Suggests merchants for `query`: an exact match, names that start with it, names that contain it,
 * then a name that is its first word ("Dunkin'" for "Dunkin Donuts").
 */
export function suggestMerchants(merchants: readonly Merchant[], query: string): Merchant[] {
  const queryKey = normalizeText(query);
  if (queryKey === "") {
    return [];
  }
  const firstWordKey = normalizeText(query.trim().replace(/\s.*/, ""));
  const matches = new Set([
    ...merchants.filter(({ key }) => key === queryKey),
    ...merchants.filter(({ key }) => key.startsWith(queryKey)),
    ...merchants.filter(({ key }) => key.includes(queryKey)),
    ...merchants.filter(({ key }) => key === firstWordKey),
  ]);
  return [...matches].slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns `preferredCategory` if `merchant` sells it, otherwise the merchant's main category. */
export function getMerchantCategory(
  { categories }: Merchant,
  preferredCategory?: PurchaseCategory,
): PurchaseCategory {
  return preferredCategory && categories.some((name) => coversCategory(name, preferredCategory))
    ? preferredCategory
    : (categories[0] ?? "other");
}
