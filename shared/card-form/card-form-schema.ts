import * as z from "zod";

import { type CardDetails } from "@/domain/actions/cards";
import { parseEarnRateInput, type ProductTerms } from "@/domain/custom-card";
import { type FeeEntry } from "@/domain/fee-entry";
import { formatMoneyInput, type Cents } from "@/domain/money";
import { FACE_COLORS } from "@/domain/schemas/catalog";
import { lastDigitsSchema, nameSchema } from "@/domain/schemas/primitives";
import { nicknameSchema, userCardSchema } from "@/domain/schemas/wallet";
import { createTextSchema, moneyTextSchema } from "@/shared/forms/field-schemas";

const DAY_MESSAGE = "Enter a day from 1 to 31";

/** A typed day of the month to a number, or null when empty. */
export const dayTextSchema = z
  .string()
  .trim()
  .regex(/^\d*$/, DAY_MESSAGE)
  .transform((text) => (text === "" ? null : Number(text)))
  .refine((day) => userCardSchema.shape.anniversaryDay.safeParse(day).success, DAY_MESSAGE);

export const cardFormSchema = z.object({
  /** Shown and saved only for a custom card. */
  terms: z.object({
    name: nameSchema,
    issuer: z.string().trim().min(1, "Enter the bank").pipe(nameSchema),
    faceColor: z.enum(FACE_COLORS),
    baseRate: createTextSchema(parseEarnRateInput),
    rewardCurrency: nameSchema,
  }),
  details: z.object({
    ownerId: userCardSchema.shape.ownerId,
    anniversaryMonth: userCardSchema.shape.anniversaryMonth,
    anniversaryDay: dayTextSchema,
    resetsYearlyPerksOnAnniversary: z.boolean(),
    nickname: nicknameSchema.transform((text) => text || undefined),
    lastDigits: z
      .string()
      .transform((text) => text.replace(/[\s-]/g, "") || undefined)
      .pipe(lastDigitsSchema.optional()),
  }),
  fee: z.object({ amount: moneyTextSchema, scope: z.enum(["year", "onward"]) }),
  /** Shown and saved only in a product change. */
  replacedCardFee: moneyTextSchema,
});

/** The fields as typed. */
export type CardFormInput = z.input<typeof cardFormSchema>;

/** The fields as parsed. */
export interface CardFormValues {
  readonly terms: ProductTerms;
  readonly details: CardDetails;
  readonly fee: FeeEntry;
  readonly replacedCardFee?: Cents;
}

export function formatCardFormInput({
  terms,
  details,
  fee,
  replacedCardFee = 0,
}: CardFormValues): CardFormInput {
  const anniversaryDay = details.anniversaryMonth && details.anniversaryDay;
  return {
    terms: { ...terms, baseRate: String(terms.baseRate) },
    details: {
      ownerId: details.ownerId,
      anniversaryMonth: details.anniversaryMonth,
      anniversaryDay: String(anniversaryDay ?? ""),
      resetsYearlyPerksOnAnniversary: details.resetsYearlyPerksOnAnniversary ?? false,
      nickname: details.nickname ?? "",
      lastDigits: details.lastDigits ?? "",
    },
    fee: { ...fee, amount: formatMoneyInput(fee.amount) },
    replacedCardFee: formatMoneyInput(replacedCardFee),
  };
}
