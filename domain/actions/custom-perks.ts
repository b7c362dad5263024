import { indexBy, sumBy } from "../collections";
import { LIMITS } from "../limits";
import { createFailure, mapResult, type Result } from "../result";
import { type CatalogPerk } from "../schemas/catalog";
import { type UserCard } from "../schemas/wallet";
import { matchesPerkKey, type ActionContext, type PerkKey, type Wallet } from "../wallet";
import {
  checkPositiveAmount,
  createLimitFailure,
  requireEditableCard,
  requireEditablePerk,
} from "./guards";
import { recordTermChanges } from "./term-changes";
import { patchUserCard } from "./updates";

export function countCustomPerks(cards: readonly Pick<UserCard, "customPerks">[]): number {
  return sumBy(cards, (card) => card.customPerks?.length ?? 0);
}

/** Adds `perk` to a card, or replaces the custom perk with the same id. */
export function saveCustomPerk(
  wallet: Wallet,
  { userCardId, perk }: { userCardId: string; perk: CatalogPerk },
  { today }: ActionContext,
): Result<Wallet> {
  const card = requireEditableCard(wallet, userCardId);
  if (!card.ok) {
    return card;
  }
  const perksById = indexBy([...(card.value.customPerks ?? []), perk], ({ id }) => id);
  const result = patchUserCard(wallet, userCardId, { customPerks: [...perksById.values()] });
  if (result.ok && countCustomPerks(result.value.userCards) > LIMITS.customPerkCount) {
    return createLimitFailure(LIMITS.customPerkCount, "credits of your own");
  }
  const amountFailure = perk.certificate ? undefined : checkPositiveAmount(perk.amount);
  return (
    amountFailure ?? mapResult(result, (nextWallet) => recordTermChanges(wallet, nextWallet, today))
  );
}

/** Deletes a custom perk with its claims and state. */
export function deleteCustomPerk(wallet: Wallet, key: PerkKey): Result<Wallet> {
  const found = requireEditablePerk(wallet, key);
  if (!found.ok) {
    return found;
  }
  const { card, perk } = found.value;
  if (!perk.isCustom) {
    return createFailure("invalid-input", "Only credits you added can be deleted");
  }
  const claimsByCardId = new Map(wallet.claimsByCardId);
  const claims = claimsByCardId.get(card.id)?.filter(({ perkId }) => perkId !== key.perkId) ?? [];
  if (claims.length > 0) {
    claimsByCardId.set(card.id, claims);
  } else {
    claimsByCardId.delete(card.id);
  }
  const perkStates = wallet.perkStates.filter((state) => !matchesPerkKey(state, key));
  return patchUserCard({ ...wallet, claimsByCardId, perkStates }, card.id, {
    customPerks: card.customPerks?.filter(({ id }) => id !== key.perkId),
  });
}
