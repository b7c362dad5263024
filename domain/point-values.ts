import { type CardPerk } from "./held-cards";
import { type Cents } from "./money";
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
export function getCentsPerPoint(
  wallet: Wallet,
  currency: string,
  defaults: readonly RewardCurrency[],
): number {
  const valuation = wallet.pointValuations.find((entry) => entry.currency === currency);
  return (valuation ?? getRewardCurrency(currency, defaults)).centsPerPoint;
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
