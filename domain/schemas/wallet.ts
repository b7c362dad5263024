import * as z from "zod";

import { LIMITS } from "../limits";
import { catalogCardSchema, perkSchema, PURCHASE_CATEGORIES, resetBasisSchema } from "./catalog";
import {
  centsPerPointSchema,
  dateSchema,
  idSchema,
  instantSchema,
  lastDigitsSchema,
  moneySchema,
  nameSchema,
  pointsSchema,
  reminderDaysSchema,
} from "./primitives";

export const SCHEMA_VERSION = 1;

const personSchema = z.object({
  id: idSchema,
  name: nameSchema,
  isPrimary: z.boolean(),
  createdAt: instantSchema,
});

const feeChangeSchema = z.object({
  changedOn: dateSchema,
  amount: moneySchema,
  /** `year` applies to the fee year that contains `changedOn`; `onward` also to later ones. */
  scope: z.enum(["year", "onward"]),
});

export const nicknameSchema = z
  .string()
  .trim()
  .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters`);

export const userCardSchema = z.object({
  id: idSchema,
  catalogCardId: idSchema,
  ownerId: idSchema,
  nickname: nicknameSchema.optional(),
  /** The fee before any of `feeChanges`. */
  annualFee: moneySchema,
  anniversaryMonth: z.int().min(1).max(12).nullable(),
  /** The first day the holder had this product, if known. A product change sets it. */
  openedAt: dateSchema.optional(),
  createdAt: instantSchema,
  /** Local date of `createdAt`, fixed so that it does not move with the time zone. */
  addedOn: dateSchema.optional(),
  anniversaryDay: z.int().min(1).max(31).nullish(),
  /** Moves the card's calendar-year credits to the anniversary. */
  resetsYearlyPerksOnAnniversary: z.boolean().optional(),
  lastDigits: lastDigitsSchema.optional(),
  /** In the order they were made; a later change overrides an earlier one. */
  feeChanges: z.array(feeChangeSchema).optional(),
  closedOn: dateSchema.optional(),
  /** Spans in which the card was closed before being reopened. */
  closedSpans: z.array(z.object({ closedOn: dateSchema, reopenedOn: dateSchema })).optional(),
  customPerks: z.array(perkSchema).optional(),
  /** The holder's picks for the card's `selectableRate`. */
  rateSelection: z
    .object({ categories: z.array(z.enum(PURCHASE_CATEGORIES)), selectedOn: dateSchema })
    .optional(),
  isCatchUpDone: z.boolean().optional(),
  /** The last date on which covering the fee was celebrated. */
  celebratedOn: dateSchema.optional(),
});

/** What set the dates and the value of a perk's periods until the day before `replacedOn`. */
const pastTermsSchema = z.object({
  replacedOn: dateSchema,
  amount: perkSchema.shape.amount,
  monthAmounts: perkSchema.shape.monthAmounts,
  certificate: perkSchema.shape.certificate,
  period: perkSchema.shape.period,
  resetBasis: perkSchema.shape.resetBasis,
  startsOn: perkSchema.shape.startsOn,
  endsOn: perkSchema.shape.endsOn,
  anniversaryMonth: userCardSchema.shape.anniversaryMonth.optional(),
  anniversaryDay: userCardSchema.shape.anniversaryDay,
});

export const perkStateSchema = z.object({
  userCardId: idSchema,
  perkId: idSchema,
  enrolled: z.boolean(),
  reminderOffsetDays: reminderDaysSchema.nullable(),
  trackingMode: z.enum(["manual", "auto", "ignored"]).optional(),
  /** Present while the user ignores the perk. */
  ignoredOn: dateSchema.optional(),
  /** Spans in which the perk was ignored before being tracked again. */
  ignoredSpans: z.array(z.object({ ignoredOn: dateSchema, resumedOn: dateSchema })).optional(),
  autoClaim: z
    .object({
      /** Absent means the whole of each period. */
      amount: moneySchema.optional(),
      /** The first date that automatic claiming has not yet handled. */
      nextOn: dateSchema,
    })
    .optional(),
  amountOverride: moneySchema.optional(),
  resetBasisOverride: resetBasisSchema.optional(),
  /** The date on which the card gained the perk. Periods that ended before it are not missed. */
  termsChangedOn: dateSchema.optional(),
  /** Oldest first. */
  pastTerms: z.array(pastTermsSchema).optional(),
});

export const claimSchema = z.object({
  id: idSchema,
  userCardId: z.string(),
  perkId: z.string(),
  amount: moneySchema,
  claimedAt: instantSchema,
  periodStart: dateSchema,
  undone: z.boolean(),
  /** Local date of use. Every sum goes by this date. */
  claimedOn: dateSchema.optional(),
  isAutomatic: z.boolean().optional(),
});

/** Compiled, because claims are nearly all of what a launch or an import validates. */
export const claimListSchema = z.compile(z.array(claimSchema));

export const signupBonusSchema = z.object({
  userCardId: idSchema,
  spendTarget: moneySchema,
  spentSoFar: moneySchema,
  deadline: dateSchema,
  bonusPoints: pointsSchema,
});

export const pointValuationSchema = z.object({
  currency: nameSchema,
  centsPerPoint: centsPerPointSchema,
});

export const settingsSchema = z.object({
  defaultReminderDays: reminderDaysSchema,
  /** `YYYY-MM` in which the recap was last due. Empty or null if it never was. */
  lastRecapMonth: z
    .string()
    .regex(/^(\d{4}-\d{2})?$/)
    .nullable(),
  entitlement: z.enum(["free", "premium"]),
  notificationsGranted: z.boolean(),
  appearance: z.enum(["system", "light", "dark"]).optional(),
  hasOnboarded: z.boolean().optional(),
  lastBackupOn: dateSchema.optional(),
});

/** The JSON form of a wallet, shared by storage and backups. */
export const walletDocumentSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  persons: z.array(personSchema),
  userCards: z.array(userCardSchema),
  perkStates: z.array(perkStateSchema),
  claims: claimListSchema,
  signupBonuses: z.array(signupBonusSchema),
  pointValuations: z.array(pointValuationSchema),
  settings: settingsSchema,
  cardSnapshots: z.array(catalogCardSchema).optional(),
});

export type WalletDocument = z.output<typeof walletDocumentSchema>;
export type Person = z.output<typeof personSchema>;
export type UserCard = z.output<typeof userCardSchema> & { addedOn: string };
export type FeeScope = z.output<typeof feeChangeSchema>["scope"];
export type PastTerms = z.output<typeof pastTermsSchema>;
export type PerkState = z.output<typeof perkStateSchema>;
export type TrackingMode = NonNullable<PerkState["trackingMode"]>;
export type Claim = z.output<typeof claimSchema> & { claimedOn: string };
export type SignupBonus = z.output<typeof signupBonusSchema>;
export type PointValuation = z.output<typeof pointValuationSchema>;
export type Settings = z.output<typeof settingsSchema>;
