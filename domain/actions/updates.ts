import { indexBy } from "../collections";
import { createSuccess, type Result } from "../result";
import { perkStateSchema, userCardSchema, type PerkState, type UserCard } from "../schemas/wallet";
import { serializePerkKey, type PerkKey, type Wallet } from "../wallet";
import { checkStorable, requireEditablePerk } from "./guards";

/** Merges `changes` into one card. The caller checks that the card may be changed. */
export function patchUserCard(
  wallet: Wallet,
  userCardId: string,
  changes: Partial<UserCard>,
): Result<Wallet> {
  const userCards = wallet.userCards.map((card) =>
    card.id === userCardId ? { ...card, ...changes } : card,
  );
  return (
    checkStorable(userCardSchema.partial(), changes) ?? createSuccess({ ...wallet, userCards })
  );
}

/** Inserts `states`, replacing any with the same card and perk. */
export function upsertPerkStates(wallet: Wallet, states: readonly PerkState[]): Wallet {
  if (states.length === 0) {
    return wallet;
  }
  const statesByKey = indexBy([...wallet.perkStates, ...states], serializePerkKey);
  return { ...wallet, perkStates: [...statesByKey.values()] };
}

/** Merges `changes` into the state of one editable perk. */
export function patchPerkState(
  wallet: Wallet,
  key: PerkKey,
  changes: Partial<PerkState>,
): Result<Wallet> {
  const found = requireEditablePerk(wallet, key);
  if (!found.ok) {
    return found;
  }
  const state = { ...found.value.perk.state, ...changes };
  return checkStorable(perkStateSchema, state) ?? createSuccess(upsertPerkStates(wallet, [state]));
}
