import { parseDecimalInput } from "./decimal-input";
import { isBaseRate } from "./earn-rates";
import { LIMITS } from "./limits";
import { type Cents } from "./money";
import { type Result } from "./result";
import { type CatalogCard, type FaceColor } from "./schemas/catalog";

/** What the user enters for a card that is not in the catalogue. */
export interface ProductTerms {
  readonly name: string;
  readonly issuer: string;
  readonly faceColor: FaceColor;
  /** Points per dollar, or percent back, on any purchase. */
  readonly baseRate: number;
  readonly rewardCurrency: string;
}

export const DEFAULT_PRODUCT_TERMS: ProductTerms = {
  name: "",
  issuer: "",
  faceColor: "teal",
  baseRate: 1,
  rewardCurrency: "cash",
};

/** Parses a typed earn rate: `1.5`, `1,5`, `2x` or `2%`. */
export function parseEarnRateInput(text: string): Result<number> {
  const hint = "Enter a rate, like 1 or 1.5";
  return parseDecimalInput(text.trim().replace(/\s*[x×%]$/i, ""), {
    max: LIMITS.earnRate,
    allowsAnyPrecision: true,
    errorCode: "invalid-input",
    messages: {
      malformed: hint,
      negative: hint,
      tooLarge: `The highest rate is ${LIMITS.earnRate}`,
    },
  });
}

export function getProductTerms(product: CatalogCard): ProductTerms {
  const { name, issuer, faceColor = DEFAULT_PRODUCT_TERMS.faceColor, rewardCurrency } = product;
  const baseRate = product.earnRates.find(isBaseRate)?.multiplier ?? DEFAULT_PRODUCT_TERMS.baseRate;
  return { name, issuer, faceColor, baseRate, rewardCurrency };
}

/** Returns `product` with `terms`. Its perks and category rates stay. */
export function applyProductTerms(product: CatalogCard, terms: ProductTerms): CatalogCard {
  const { baseRate, ...fields } = terms;
  const categoryRates = product.earnRates.filter((rate) => !isBaseRate(rate));
  return {
    ...product,
    ...fields,
    earnRates: [...categoryRates, { category: "other", multiplier: baseRate }],
  };
}

/** Returns the snapshot of a new custom card. Credits are added to the held card afterwards. */
export function createCustomProduct(id: string, terms: ProductTerms, fee: Cents): CatalogCard {
  const { baseRate, ...fields } = terms;
  return {
    ...fields,
    id,
    defaultFee: fee,
    earnRates: [{ category: "other", multiplier: baseRate }],
    perks: [],
    catalogVersion: 0,
    isCustom: true,
  };
}
