import * as z from "zod";

import { addMonths, type LocalDate } from "@/domain/dates";
import { formatCount, formatMoneyInput, parseMoneyInput } from "@/domain/money";
import { dateSchema } from "@/domain/schemas/primitives";
import { type SignupBonus } from "@/domain/schemas/wallet";
import { parseCashBonusInput, parsePointsInput } from "@/domain/signup-bonuses";
import { createTextSchema, positiveMoneyTextSchema } from "@/shared/forms/field-schemas";

const USUAL_OFFER_MONTH_COUNT = 3;

type BonusTerms = Omit<SignupBonus, "userCardId">;
type BonusFormValues = Record<keyof BonusTerms, string>;

export function createBonusFormSchema(isCash: boolean): z.ZodType<BonusTerms, BonusFormValues> {
  return z.object({
    bonusPoints: createTextSchema(isCash ? parseCashBonusInput : parsePointsInput),
    spendTarget: positiveMoneyTextSchema,
    spentSoFar: createTextSchema((text) => parseMoneyInput(text.trim() || "0")),
    deadline: dateSchema,
  });
}

export function createBlankValues(today: LocalDate): BonusFormValues {
  const deadline = addMonths(today, USUAL_OFFER_MONTH_COUNT);
  return { bonusPoints: "", spendTarget: "", spentSoFar: "", deadline };
}

export function formatBonusValues(bonus: SignupBonus, isCash: boolean): BonusFormValues {
  return {
    bonusPoints: isCash ? formatMoneyInput(bonus.bonusPoints) : formatCount(bonus.bonusPoints),
    spendTarget: formatMoneyInput(bonus.spendTarget),
    spentSoFar: formatMoneyInput(bonus.spentSoFar),
    deadline: bonus.deadline,
  };
}
