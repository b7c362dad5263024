import { indexBy } from "../collections";
import { createSuccess, type Result } from "../result";
import {
  perkStateSchema,
  userCardSchema,
  type Claim,
  type PerkState,
  type UserCard,
} from "../schemas/wallet";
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

/** Merges `changes` into `claim`. The caller checks that its card may be changed. */
export function patchClaim(wallet: Wallet, claim: Claim, changes: Partial<Claim>): Wallet {
  const claims = (wallet.claimsByCardId.get(claim.userCardId) ?? []).map((other) =>
    other.id === claim.id ? { ...other, ...changes } : other,
  );
  return {
    ...wallet,
    claimsByCardId: new Map(wallet.claimsByCardId).set(claim.userCardId, claims),
  };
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
