import * as z from "zod";

import { LIMITS } from "../limits";
import { convertToCents, convertToDollars } from "../money";

/** JSON holds dollars and memory holds integer cents. */
export const moneySchema = z.codec(
  z
    .number()
    .min(0)
    .max(convertToDollars(LIMITS.amountCents))
    .refine(
      (dollars) => Math.abs(dollars * 100 - convertToCents(dollars)) < 1e-6,
      "Expected at most two decimal places",
    ),
  z.number(),
  { decode: convertToCents, encode: convertToDollars },
);

/** Printable ASCII without JSON escapes, short enough that a full wallet fits in a backup. */
export const idSchema = z.string().regex(/^[ !#-[\]-~]{1,80}$/);

export const nameSchema = z
  .string()
  .trim()
  .min(1, "Enter a name")
  .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters`);

export const lastDigitsSchema = z.string().regex(/^\d{4,5}$/, "Enter the last 4 or 5 digits");

const SUPPORTED_CENTURIES = /^(19|20)/;

export const dateSchema = z.iso.date().regex(SUPPORTED_CENTURIES);

export const instantSchema = z.iso
  .datetime({ offset: true, local: true })
  .regex(SUPPORTED_CENTURIES);

export const reminderDaysSchema = z.int().min(1).max(LIMITS.reminderDays);

export const pointsSchema = z.int().min(0).max(LIMITS.points);

export const centsPerPointSchema = z.number().min(0).max(LIMITS.centsPerPoint);
