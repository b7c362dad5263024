import { type LocalDate } from "../dates";
import { getFeeYearResult } from "../fees";
import { type HeldCard } from "../held-cards";
import { getFeeYear } from "../periods";
import { type Result } from "../result";
import { type ActionContext, type Wallet } from "../wallet";
import { patchUserCard } from "./updates";

/** Returns whether `card` covers a fee above $0 that has not been celebrated this fee year. */
export function isCelebrationDue(card: HeldCard, today: LocalDate): boolean {
  const { feeYear, fee, verdict } = getFeeYearResult(card, getFeeYear(card, today));
  return fee > 0 && verdict === "keep" && (card.celebratedOn ?? "") < feeYear.start;
}

export function markCelebrated(
  wallet: Wallet,
  userCardId: string,
  { today }: ActionContext,
): Result<Wallet> {
  return patchUserCard(wallet, userCardId, { celebratedOn: today });
}
