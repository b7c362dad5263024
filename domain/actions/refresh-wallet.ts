import { indexBy } from "../collections";
import { followListedFee, getLatestListedFee } from "../fee-entry";
import { type CatalogCard } from "../schemas/catalog";
import { type ActionContext, type Wallet } from "../wallet";
import { applyAutoClaims } from "./auto-claims";
import { recordTermChanges } from "./term-changes";

/** Returns the newer of the two. Perks that `entry` dropped stay, retired, for their claims. */
function refreshSnapshot(snapshot: CatalogCard, entry: CatalogCard | undefined): CatalogCard {
  if (!entry || entry.catalogVersion <= snapshot.catalogVersion) {
    return snapshot;
  }
  const retiredPerks = snapshot.perks
    .filter((perk) => !entry.perks.some(({ id }) => id === perk.id))
    .map((perk) => ({ ...perk, isRetired: true }));
  return { ...entry, perks: [...entry.perks, ...retiredPerks] };
}

/**
 * Brings a loaded wallet up to today: automatic claims that fell due under the stored terms,
 * then newer terms from `catalog`. Returns `wallet` itself when nothing changes.
 */
export function refreshWallet(
  wallet: Wallet,
  catalog: readonly CatalogCard[],
  context: ActionContext,
): Wallet {
  const claimedWallet = applyAutoClaims(wallet, context);
  const entriesById = indexBy(catalog, ({ id }) => id);
  const cardSnapshots = wallet.cardSnapshots.map((snapshot) =>
    refreshSnapshot(snapshot, entriesById.get(snapshot.id)),
  );
  if (cardSnapshots.every((snapshot, index) => snapshot === wallet.cardSnapshots[index])) {
    return claimedWallet;
  }
  const { today } = context;
  const userCards = wallet.userCards.map((card) => {
    const isHeldProduct = ({ id }: CatalogCard): boolean => id === card.catalogCardId;
    const previousProduct = wallet.cardSnapshots.find(isHeldProduct);
    const product = cardSnapshots.find(isHeldProduct);
    return previousProduct && product
      ? followListedFee(card, { previousFee: getLatestListedFee(previousProduct), product, today })
      : card;
  });
  return recordTermChanges(claimedWallet, { ...claimedWallet, cardSnapshots, userCards }, today);
}
