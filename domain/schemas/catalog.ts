import * as z from "zod";

import { LIMITS } from "../limits";
import {
  centsPerPointSchema,
  dateSchema,
  idSchema,
  moneySchema,
  nameSchema,
  pointsSchema,
} from "./primitives";

export const PERK_CATEGORIES = ["dining", "travel", "rideshare", "streaming", "other"] as const;

export const PURCHASE_CATEGORIES = [
  "dining",
  "groceries",
  "flights",
  "gas",
  "hotels",
  "rideshare",
  "online-shopping",
  "streaming",
  "transit",
  "car-rental",
  "travel",
  "entertainment",
  "drugstores",
  "other",
] as const;

export const FACE_COLORS = [
  "gold",
  "platinum",
  "navy",
  "blue",
  "teal",
  "plum",
  "red",
  "green",
  "black",
] as const;

export const resetBasisSchema = z.enum(["calendar", "anniversary"]);

const multiplierSchema = z.number().min(0).max(LIMITS.earnRate);
const noteSchema = z.string().max(300);

export const perkSchema = z
  .object({
    id: idSchema,
    title: nameSchema,
    category: z.enum(PERK_CATEGORIES),
    /** Value per period. 0 for a certificate, whose value the user enters. */
    amount: moneySchema,
    period: z.enum(["monthly", "quarterly", "semiannual", "annual", "multiyear"]),
    resetBasis: resetBasisSchema,
    requiresEnrollment: z.boolean(),
    /** Empty means any merchant in `purchaseCategories`. */
    merchantHints: z.array(nameSchema),
    /** Absent means `[category]`; empty means that no category matches. */
    purchaseCategories: z.array(z.enum(PURCHASE_CATEGORIES)).optional(),
    howToUse: noteSchema.optional(),
    /** Cycle length of a `multiyear` perk. */
    periodMonths: z.int().min(1).max(120).optional(),
    /** Replaces `amount` in the periods that start in the keyed months, "1" to "12". */
    monthAmounts: z.record(z.string().regex(/^([1-9]|1[0-2])$/), moneySchema).optional(),
    startsOn: dateSchema.optional(),
    endsOn: dateSchema.optional(),
    maxPerUse: moneySchema.optional(),
    minimumPurchase: moneySchema.optional(),
    /** Card spend that unlocks the perk. Such a perk is ignored until the user tracks it. */
    spendRequirement: moneySchema.optional(),
    /** Names the accounts that get the perk. Such a perk is ignored until the user tracks it. */
    eligibility: nameSchema.optional(),
    /** Present on free nights, companion fares and anniversary points. */
    certificate: z
      .object({ useCount: z.int().min(1).max(99), points: pointsSchema.optional() })
      .optional(),
    /** Set in a snapshot when the catalogue drops the perk. Its claims stay. */
    isRetired: z.boolean().optional(),
  })
  .refine((perk) => perk.period !== "multiyear" || perk.periodMonths !== undefined, {
    path: ["periodMonths"],
    message: "A multiyear perk requires periodMonths",
  });

const earnRateSchema = z.object({
  /** A purchase category. `other` is the base rate. */
  category: nameSchema,
  multiplier: multiplierSchema,
  /** When present, the rate applies only at these merchants or portals. */
  merchants: z.array(nameSchema).optional(),
  startsOn: dateSchema.optional(),
  endsOn: dateSchema.optional(),
  /** A condition or cap, shown beside the rate. */
  note: noteSchema.optional(),
});

export const catalogCardSchema = z.object({
  id: idSchema,
  issuer: nameSchema,
  /** Product name as shown under its issuer: "Gold Card". */
  name: nameSchema,
  defaultFee: moneySchema,
  rewardCurrency: nameSchema,
  earnRates: z.array(earnRateSchema),
  perks: z.array(perkSchema),
  catalogVersion: z.number().min(0),
  /** Name that is recognisable without the issuer beside it: "Amex Gold". */
  shortName: nameSchema.optional(),
  /** Additional search terms: "CSR". */
  aliases: z.array(nameSchema).optional(),
  faceColor: z.enum(FACE_COLORS).optional(),
  /** An announced fee that replaces `defaultFee` from `startsOn`. */
  upcomingFee: z.object({ amount: moneySchema, startsOn: dateSchema }).optional(),
  /** A rate whose categories the holder picks or the issuer rotates. */
  selectableRate: z
    .object({
      kind: z.enum(["chosen", "rotating"]),
      multiplier: multiplierSchema,
      categories: z.array(z.enum(PURCHASE_CATEGORIES)),
      maxSelectionCount: z.int().min(1),
      note: noteSchema.optional(),
    })
    .optional(),
  /** Lounge access, status and the like: listed, never claimed. */
  ongoingBenefits: z.array(noteSchema).optional(),
  /** Set on a snapshot that the user created. */
  isCustom: z.boolean().optional(),
});

export const rewardCurrencySchema = z.object({
  currency: nameSchema,
  name: nameSchema,
  unit: z.enum(["cash", "points", "miles"]),
  centsPerPoint: centsPerPointSchema,
});

export type CatalogCard = z.output<typeof catalogCardSchema>;
export type CatalogPerk = z.output<typeof perkSchema>;
export type EarnRate = z.output<typeof earnRateSchema>;
export type RewardCurrency = z.output<typeof rewardCurrencySchema>;
export type ResetBasis = z.output<typeof resetBasisSchema>;
export type Period = CatalogPerk["period"];
export type PerkCategory = (typeof PERK_CATEGORIES)[number];
export type PurchaseCategory = (typeof PURCHASE_CATEGORIES)[number];
export type FaceColor = (typeof FACE_COLORS)[number];
