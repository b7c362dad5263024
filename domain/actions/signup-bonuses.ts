import { createSuccess, mapResult, type Result } from "../result";
import { signupBonusSchema, type SignupBonus } from "../schemas/wallet";
import { type Wallet } from "../wallet";
import { checkPositiveAmount, checkStorable, requireEditableCard } from "./guards";

function listOtherBonuses(wallet: Wallet, userCardId: string): SignupBonus[] {
  return wallet.signupBonuses.filter((bonus) => bonus.userCardId !== userCardId);
}

/** Adds `bonus`, or replaces the one that its card has. */
export function saveBonus(wallet: Wallet, bonus: SignupBonus): Result<Wallet> {
  const card = requireEditableCard(wallet, bonus.userCardId);
  if (!card.ok) {
    return card;
  }
  const signupBonuses = [...listOtherBonuses(wallet, bonus.userCardId), bonus];
  return (
    checkPositiveAmount(bonus.spendTarget) ??
    checkStorable(signupBonusSchema, bonus) ??
    createSuccess({ ...wallet, signupBonuses })
  );
}

export function removeBonus(
  wallet: Wallet,
  { userCardId }: { userCardId: string },
): Result<Wallet> {
  return mapResult(requireEditableCard(wallet, userCardId), () => ({
    ...wallet,
    signupBonuses: listOtherBonuses(wallet, userCardId),
  }));
}
