import { checkPositiveAmount } from "./actions/guards";
import { countDaysLeft, type LocalDate } from "./dates";
import { LIMITS } from "./limits";
import { formatCount, formatMoney, parseMoneyInput, type Cents } from "./money";
import { createFailure, createSuccess, type Result } from "./result";
import { type SignupBonus } from "./schemas/wallet";
import { type Wallet } from "./wallet";

export type BonusStatus = "active" | "met" | "expired";

const DAYS_PER_WEEK = 7;
const GROUPED_INTEGER = /^(\d+|[1-9]\d{0,2}([,.\s]\d{3})+)$/;

export function findBonus(wallet: Wallet, userCardId: string): SignupBonus | undefined {
  return wallet.signupBonuses.find((bonus) => bonus.userCardId === userCardId);
}

export function getRemainingSpend(bonus: SignupBonus): Cents {
  return Math.max(0, bonus.spendTarget - bonus.spentSoFar);
}

/** A bonus is active through its deadline, and stays met after it. */
export function getBonusStatus(bonus: SignupBonus, today: LocalDate): BonusStatus {
  if (getRemainingSpend(bonus) === 0) {
    return "met";
  }
  return bonus.deadline < today ? "expired" : "active";
}

/**
 * Returns the weekly spend that meets an active `bonus` on its deadline, rounded up to a dollar.
 * Returns undefined in the last week, when the whole remainder is due.
 */
export function getWeeklySpend(bonus: SignupBonus, today: LocalDate): Cents | undefined {
  const dayCount = countDaysLeft(today, bonus.deadline) + 1;
  return dayCount > DAYS_PER_WEEK
    ? Math.ceil((getRemainingSpend(bonus) * DAYS_PER_WEEK) / dayCount / 100) * 100
    : undefined;
}

export function getBonusValue(bonus: SignupBonus, centsPerPoint: number): Cents {
  return Math.round(bonus.bonusPoints * centsPerPoint);
}

/** Returns the part of an active bonus's value that spending `amount` earns. */
export function getBonusShare(bonus: SignupBonus, amount: Cents, centsPerPoint: number): Cents {
  const countedSpend = Math.min(amount, getRemainingSpend(bonus));
  return Math.round((countedSpend * bonus.bonusPoints * centsPerPoint) / bonus.spendTarget);
}

/** Parses a typed number of points or miles. A comma, point or space may separate thousands. */
export function parsePointsInput(text: string): Result<number> {
  const numberText = text.trim();
  if (numberText.includes("$")) {
    return createFailure(
      "invalid-input",
      "Enter points, not dollars. A $200 offer is 20,000 points.",
    );
  }
  if (/^[-−–]\s*\d/.test(numberText)) {
    return createFailure("invalid-input", "The bonus can’t be negative");
  }
  if (!GROUPED_INTEGER.test(numberText)) {
    return createFailure("invalid-input", "Enter a whole number, like 60,000");
  }
  const points = Number(numberText.replace(/\D/g, ""));
  if (points === 0) {
    return createFailure("invalid-input", "Enter a number above 0");
  }
  return points > LIMITS.points
    ? createFailure("invalid-input", `The most you can enter is ${formatCount(LIMITS.points)}`)
    : createSuccess(points);
}

/** Parses a typed cash bonus to points. One point of a cash currency is one cent. */
export function parseCashBonusInput(text: string): Result<number> {
  const cents = parseMoneyInput(text);
  if (!cents.ok) {
    return cents;
  }
  return cents.value > LIMITS.points
    ? createFailure("invalid-amount", `The most you can enter is ${formatMoney(LIMITS.points)}`)
    : (checkPositiveAmount(cents.value) ?? cents);
}
