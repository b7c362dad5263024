import { sumBy } from "../collections";
import { formatShortDate, type LocalDate } from "../dates";
import { type CardPerk } from "../held-cards";
import { LIMITS } from "../limits";
import { formatMoney, type Cents } from "../money";
import { getPerkPeriod, isMultiYear, type PerkPeriod } from "../perk-periods";
import { createFailure, createSuccess, type Failure, type Result } from "../result";
import { claimSchema, type Claim } from "../schemas/wallet";
import { type ActionContext, type PerkKey, type Wallet } from "../wallet";
import {
  checkPositiveAmount,
  checkStorable,
  createLimitFailure,
  requireEditableCard,
  requireEditablePerk,
} from "./guards";
import { patchClaim, patchUserCard } from "./updates";

export interface ClaimInput extends PerkKey {
  /** Chosen by the caller, which needs it to offer Undo. */
  readonly claimId: string;
  readonly amount: Cents;
  /** Defaults to today. */
  readonly claimedOn?: LocalDate;
}

/** Appends `claims` to one card, unless that would pass a limit. */
export function appendClaims(
  wallet: Wallet,
  userCardId: string,
  claims: readonly Claim[],
): Result<Wallet> {
  if (claims.length === 0) {
    return createSuccess(wallet);
  }
  const cardClaims = (wallet.claimsByCardId.get(userCardId) ?? []).concat(claims);
  if (cardClaims.length > LIMITS.claimCountPerCard) {
    return createLimitFailure(LIMITS.claimCountPerCard, "claims for one card");
  }
  const claimsByCardId = new Map(wallet.claimsByCardId).set(userCardId, cardClaims);
  if (sumBy([...claimsByCardId.values()], ({ length }) => length) > LIMITS.claimCount) {
    return createLimitFailure(LIMITS.claimCount, "claims");
  }
  return createSuccess({ ...wallet, claimsByCardId });
}

function checkBalance(period: PerkPeriod, amount: Cents): Failure | undefined {
  if (period.perk.terms.certificate) {
    return period.isOpen ? undefined : createFailure("invalid-amount", "Already used this period");
  }
  return amount > period.remaining
    ? createFailure("invalid-amount", `Only ${formatMoney(period.remaining)} left this period`)
    : undefined;
}

/** A backdated claim can start an earlier cycle, which regroups the claims that follow it. */
function checkLaterCycles({ card, perk }: CardPerk, claim: Claim): Failure | undefined {
  if (!isMultiYear(perk)) {
    return undefined;
  }
  const laterClaims = perk.activeClaims.filter(({ claimedOn }) => claimedOn > claim.claimedOn);
  const claims = [...laterClaims, claim, ...perk.activeClaims.slice(laterClaims.length)];
  const hasOverClaim = laterClaims.some(({ claimedOn, amount }, index) => {
    const period = getPerkPeriod(
      card,
      { ...perk, activeClaims: claims.slice(index + 1) },
      claimedOn,
    );
    return period && checkBalance(period, amount);
  });
  return hasOverClaim
    ? createFailure("invalid-date", "That date leaves too little for this credit’s later claims")
    : undefined;
}

export function recordClaim(
  wallet: Wallet,
  input: ClaimInput,
  context: ActionContext,
): Result<Wallet> {
  const { claimId, userCardId, perkId, amount, claimedOn = context.today } = input;
  const found = requireEditablePerk(wallet, input);
  if (!found.ok) {
    return found;
  }
  if (claimedOn > context.today) {
    return createFailure("invalid-date", "Pick today or an earlier date");
  }
  const period = getPerkPeriod(found.value.card, found.value.perk, claimedOn);
  if (!period) {
    return createFailure(
      "invalid-date",
      `This credit isn’t offered on ${formatShortDate(claimedOn, context.today)}`,
    );
  }
  const claim = {
    id: claimId,
    userCardId,
    perkId,
    amount,
    claimedAt: context.now,
    periodStart: period.start,
    undone: false,
    claimedOn,
  };
  return (
    checkPositiveAmount(amount) ??
    checkBalance(period, amount) ??
    checkStorable(claimSchema, claim) ??
    checkLaterCycles(found.value, claim) ??
    appendClaims(wallet, userCardId, [claim])
  );
}

export function undoClaim(
  wallet: Wallet,
  { userCardId, claimId }: { userCardId: string; claimId: string },
): Result<Wallet> {
  const card = requireEditableCard(wallet, userCardId);
  if (!card.ok) {
    return card;
  }
  const claim = wallet.claimsByCardId.get(userCardId)?.find(({ id }) => id === claimId);
  return claim
    ? createSuccess(patchClaim(wallet, claim, { undone: true }))
    : createFailure("not-found", "This claim is no longer in your history");
}

interface CatchUpInput {
  readonly userCardId: string;
  /** Empty when the user dismisses the offer. */
  readonly uses: readonly { perkId: string; amount: Cents; claimedOn: LocalDate }[];
}

/** Records all of `uses` or none, and stops offering catch-up for the card. */
export function completeCatchUp(
  wallet: Wallet,
  { userCardId, uses }: CatchUpInput,
  context: ActionContext,
): Result<Wallet> {
  const card = requireEditableCard(wallet, userCardId);
  if (!card.ok) {
    return card;
  }
  let nextWallet = wallet;
  for (const use of uses) {
    const result = recordClaim(
      nextWallet,
      { ...use, userCardId, claimId: context.createId() },
      context,
    );
    if (!result.ok) {
      return result;
    }
    nextWallet = result.value;
  }
  return patchUserCard(nextWallet, userCardId, { isCatchUpDone: true });
}
