import { createFailure, type Result } from "../result";
import { type PurchaseCategory } from "../schemas/catalog";
import { type ActionContext, type Wallet } from "../wallet";
import { requireEditableCard } from "./guards";
import { patchUserCard } from "./updates";

interface RateSelectionInput {
  readonly userCardId: string;
  /** Empty clears the selection. */
  readonly categories: PurchaseCategory[];
}

/** Stores the holder's picks for the card's chosen or rotating rate. */
export function selectRateCategories(
  wallet: Wallet,
  { userCardId, categories }: RateSelectionInput,
  { today }: ActionContext,
): Result<Wallet> {
  const card = requireEditableCard(wallet, userCardId);
  if (!card.ok) {
    return card;
  }
  const rate = card.value.product.selectableRate;
  if (!rate || categories.some((category) => !rate.categories.includes(category))) {
    return createFailure("invalid-input", "This card doesn’t offer that category");
  }
  if (categories.length > rate.maxSelectionCount) {
    return createFailure("invalid-input", `Pick at most ${rate.maxSelectionCount}`);
  }
  return patchUserCard(wallet, userCardId, { rateSelection: { categories, selectedOn: today } });
}
