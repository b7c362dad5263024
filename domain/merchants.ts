import { groupBy, memoizeByIdentity } from "./collections";
import { coversCategory, isPurchaseCategory } from "./earn-rates";
import { listOpenCards } from "./held-cards";
import {
  PURCHASE_CATEGORIES,
  type CatalogCard,
  type CatalogPerk,
  type EarnRate,
  type PurchaseCategory,
} from "./schemas/catalog";
import { normalizeText } from "./text";
import { type Wallet } from "./wallet";

const MAX_SUGGESTION_COUNT = 6;

/** Above any perk's weight: a rate names what a merchant sells, a perk may cover a sideline. */
const RATE_WEIGHT = 2;

export interface Merchant {
  readonly name: string;
  /** `name`, normalized. */
  readonly key: string;
  /** What the merchant sells, the most likely category first. */
  readonly categories: readonly PurchaseCategory[];
}

/** One rate's or perk's reference to a merchant. */
interface MerchantReference extends Merchant {
  /** How strongly the reference suggests that the merchant sells each of `categories`. */
  readonly weight: number;
}

const listMerchantKeys = memoizeByIdentity((names: readonly string[]) => names.map(normalizeText));

export function includesMerchant(names: readonly string[], merchantKey: string): boolean {
  return merchantKey !== "" && listMerchantKeys(names).includes(merchantKey);
}

export function getPurchaseCategories(perk: CatalogPerk): readonly PurchaseCategory[] {
  return perk.purchaseCategories ?? [perk.category];
}

function listRateReferences({ category, merchants = [] }: EarnRate): MerchantReference[] {
  const categories = [category].filter(isPurchaseCategory);
  return merchants.map((name) => ({
    name,
    key: normalizeText(name),
    categories,
    weight: RATE_WEIGHT,
  }));
}

const listPerkReferences = memoizeByIdentity((perk: CatalogPerk): MerchantReference[] => {
  const categories = getPurchaseCategories(perk);
  // A perk with several merchants and several categories does not say which go together.
  const isAmbiguous = perk.merchantHints.length > 1 && categories.length > 1;
  const weight = isAmbiguous ? 0 : 1 / Math.max(1, categories.length);
  return perk.merchantHints.map((name) => ({ name, key: normalizeText(name), categories, weight }));
});

const listProductReferences = memoizeByIdentity(({ perks, earnRates }: CatalogCard) => [
  ...perks.flatMap(listPerkReferences),
  ...earnRates.flatMap(listRateReferences),
]);

/** Orders the categories of one merchant's `references` by weight, with the broad `travel` last. */
function inferCategories(references: readonly MerchantReference[]): PurchaseCategory[] {
  const weights = new Map<PurchaseCategory, number>();
  for (const { categories, weight } of references) {
    for (const category of categories) {
      weights.set(category, Math.max(weights.get(category) ?? 0, weight));
    }
  }
  const knownCategories = PURCHASE_CATEGORIES.filter((category) => weights.get(category));
  if (knownCategories.length === 0) {
    return weights.has("other") ? ["other"] : [...weights.keys()];
  }
  const getRank = (category: PurchaseCategory): number =>
    category === "travel" ? 0 : (weights.get(category) ?? 0);
  return knownCategories.sort((first, second) => getRank(second) - getRank(first));
}

/** Lists every merchant that a rate or perk names, those of the wallet's open cards first. */
export function listMerchants(wallet: Wallet, catalog: readonly CatalogCard[]): Merchant[] {
  const cards = listOpenCards(wallet);
  const products = new Set([...cards.map(({ product }) => product), ...catalog]);
  const references = [
    ...cards.flatMap(({ customPerks = [] }) => customPerks.flatMap(listPerkReferences)),
    ...[...products].flatMap(listProductReferences),
  ];
  const referencesByKey = groupBy(references, ({ key }) => key);
  referencesByKey.delete("");
  return [...referencesByKey].map(([key, group]) => ({
    key,
    name: group[0]?.name ?? key,
    categories: inferCategories(group),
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
