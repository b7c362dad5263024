import { parseDecimalInput } from "./decimal-input";
import { listOpenCards, type CardPerk } from "./held-cards";
import { LIMITS } from "./limits";
import { type Cents } from "./money";
import { createFailure, type Result } from "./result";
import { type RewardCurrency } from "./schemas/catalog";
import { type Wallet } from "./wallet";

/** Returns the entry of `defaults` for `currency`; an unlisted currency is points at one cent. */
export function getRewardCurrency(
  currency: string,
  defaults: readonly RewardCurrency[],
): RewardCurrency {
  return (
    defaults.find((entry) => entry.currency === currency) ?? {
      currency,
      name: currency,
      unit: "points",
      centsPerPoint: 1,
    }
  );
}

/** Returns the user's valuation of `currency`, or its default. */
function getCentsPerPoint(
  wallet: Wallet,
  currency: string,
  defaults: readonly RewardCurrency[],
): number {
  const valuation = wallet.pointValuations.find((entry) => entry.currency === currency);
  return (valuation ?? getRewardCurrency(currency, defaults)).centsPerPoint;
}

/** Returns `currency` with the user's valuation in place of its default. */
export function getValuedCurrency(
  wallet: Wallet,
  currency: string,
  defaults: readonly RewardCurrency[],
): RewardCurrency {
  return {
    ...getRewardCurrency(currency, defaults),
    centsPerPoint: getCentsPerPoint(wallet, currency, defaults),
  };
}

export interface PointValue extends RewardCurrency {
  readonly defaultCentsPerPoint: number;
  /** Whether an open card earns the currency. */
  readonly isHeld: boolean;
}

/** Lists the currencies that can be valued, by name. Cash is listed only if an import revalued it. */
export function listPointValues(wallet: Wallet, defaults: readonly RewardCurrency[]): PointValue[] {
  const heldCurrencies = new Set(listOpenCards(wallet).map((card) => card.product.rewardCurrency));
  return [...new Set([...heldCurrencies, ...defaults.map(({ currency }) => currency)])]
    .map((currency) => ({
      ...getValuedCurrency(wallet, currency, defaults),
      defaultCentsPerPoint: getRewardCurrency(currency, defaults).centsPerPoint,
      isHeld: heldCurrencies.has(currency),
    }))
    .filter((value) => value.unit !== "cash" || isOverridden(value))
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function isOverridden({ centsPerPoint, defaultCentsPerPoint }: PointValue): boolean {
  return centsPerPoint !== defaultCentsPerPoint;
}

/** Returns the value to prefill for a certificate: its points' worth, or the last value entered. */
export function suggestCertificateValue(
  wallet: Wallet,
  { card, perk }: CardPerk,
  defaults: readonly RewardCurrency[],
): Cents | undefined {
  const points = perk.terms.certificate?.points;
  return points
    ? Math.round(points * getCentsPerPoint(wallet, card.product.rewardCurrency, defaults))
    : perk.activeClaims[0]?.amount;
}

/** Parses typed cents per point: `1.5`, `1,5` or `1.5¢`. */
export function parsePointValueInput(text: string): Result<number> {
  const numberText = text.trim().replace(/\s*(¢|c|cents?|cpp)$/i, "");
  if (numberText.includes("$")) {
    return createFailure("invalid-input", "Enter cents, not dollars, like 1.5");
  }
  return parseDecimalInput(numberText, {
    max: LIMITS.centsPerPoint,
    errorCode: "invalid-input",
    messages: {
      malformed: "Enter a number of cents, like 1.5",
      negative: "The value can’t be negative",
      tooLarge: `The most you can enter is ${LIMITS.centsPerPoint}¢`,
    },
  });
}
