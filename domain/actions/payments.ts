import { type CardReturn } from "../card-ranking";
import { LIMITS } from "../limits";
import { formatMoney, type Cents } from "../money";
import { createFailure, createSuccess, type Result } from "../result";
import { findBonus } from "../signup-bonuses";
import { type ActionContext, type Wallet } from "../wallet";
import { recordClaim, undoClaim, type ClaimInput } from "./claims";
import { saveBonus } from "./signup-bonuses";

/** What paying with a card changes. The same value records the payment and undoes it. */
interface Payment {
  readonly userCardId: string;
  readonly claim?: ClaimInput;
  /** 0 unless the card has an active sign-up bonus. */
  readonly bonusSpend: Cents;
}

/** Points are not tracked, so a payment without a credit or a bonus changes nothing. */
export function isRecordable({ credit, bonus }: CardReturn): boolean {
  return Boolean(credit ?? bonus);
}

export function createPayment(row: CardReturn, claimId: string): Payment {
  return {
    userCardId: row.card.id,
    claim: row.credit && { ...row.credit.perk.key, claimId, amount: row.creditValue },
    bonusSpend: row.bonus ? row.amount : 0,
  };
}

function addBonusSpend(wallet: Wallet, userCardId: string, amount: Cents): Result<Wallet> {
  const bonus = findBonus(wallet, userCardId);
  if (!bonus || amount === 0) {
    return createSuccess(wallet);
  }
  const spentSoFar = Math.max(0, bonus.spentSoFar + amount);
  return spentSoFar > LIMITS.amountCents
    ? createFailure("limit-reached", `Bonus spending can’t pass ${formatMoney(LIMITS.amountCents)}`)
    : saveBonus(wallet, { ...bonus, spentSoFar });
}

/** Claims the credit and adds to the bonus progress, or does neither. */
export function recordPayment(
  wallet: Wallet,
  { userCardId, claim, bonusSpend }: Payment,
  context: ActionContext,
): Result<Wallet> {
  const result = claim ? recordClaim(wallet, claim, context) : createSuccess(wallet);
  return result.ok ? addBonusSpend(result.value, userCardId, bonusSpend) : result;
}

export function undoPayment(
  wallet: Wallet,
  { userCardId, claim, bonusSpend }: Payment,
): Result<Wallet> {
  const result = claim ? undoClaim(wallet, claim) : createSuccess(wallet);
  return result.ok ? addBonusSpend(result.value, userCardId, -bonusSpend) : result;
}
