import { REWARD_CURRENCIES } from "@/catalog/catalog";
import { useWallet } from "@/core/store/hooks";
import { type HeldCard } from "@/domain/held-cards";
import { getValuedCurrency } from "@/domain/point-values";
import { type RewardCurrency } from "@/domain/schemas/catalog";

/** Returns the currency that `card` earns, at the user's valuation. */
export function useCardCurrency(card: HeldCard): RewardCurrency {
  return getValuedCurrency(useWallet("deferred"), card.product.rewardCurrency, REWARD_CURRENCIES);
}
