import * as z from "zod";

import { formatMoneyInput } from "@/domain/money";
import {
  perkSchema,
  PURCHASE_CATEGORIES,
  resetBasisSchema,
  type CatalogPerk,
  type PerkCategory,
  type PurchaseCategory,
} from "@/domain/schemas/catalog";
import { nameSchema } from "@/domain/schemas/primitives";
import { positiveMoneyTextSchema } from "@/shared/forms/field-schemas";

/** The cycle of a Global Entry credit, which is the one multi-year schedule that the form offers. */
export const MULTI_YEAR_MONTH_COUNT = 48;

const MAX_STORE_COUNT = 20;
const TRAVEL_CATEGORIES: PurchaseCategory[] = ["travel", "flights", "hotels", "car-rental"];

const storesSchema = z
  .string()
  .transform((text) => text.split(/[,;\n]/).filter((name) => name.trim() !== ""))
  .refine((names) => names.length <= MAX_STORE_COUNT, `List at most ${MAX_STORE_COUNT} stores`)
  .refine(
    (names) => names.every((name) => nameSchema.safeParse(name).success),
    `Use at most ${nameSchema.maxLength} characters for each store`,
  );

const commonFields = {
  title: nameSchema,
  period: perkSchema.shape.period,
  resetBasis: resetBasisSchema,
  purchaseCategory: z.enum(PURCHASE_CATEGORIES),
};

/** Each kind keeps the text of the other kind's fields without validating it. */
export const customPerkFormSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("credit"),
    amount: positiveMoneyTextSchema,
    useCount: z.string(),
    ...commonFields,
    stores: storesSchema,
  }),
  z.object({
    kind: z.literal("award"),
    amount: z.string(),
    useCount: z
      .string()
      .trim()
      .regex(/^0*[1-9]\d?$/, "Enter a whole number from 1 to 99")
      .transform(Number),
    ...commonFields,
    stores: z.string(),
  }),
]);

export type CustomPerkFormInput = z.input<typeof customPerkFormSchema>;
export type CustomPerkFormOutput = z.output<typeof customPerkFormSchema>;

export const EMPTY_CUSTOM_PERK_FORM: CustomPerkFormInput = {
  kind: "credit",
  amount: "",
  useCount: "1",
  title: "",
  period: "annual",
  resetBasis: "calendar",
  purchaseCategory: "other",
  stores: "",
};

export function toCustomPerkForm(terms: CatalogPerk): CustomPerkFormInput {
  return {
    kind: terms.certificate ? "award" : "credit",
    amount: formatMoneyInput(terms.amount),
    useCount: String(terms.certificate?.useCount ?? 1),
    title: terms.title,
    period: terms.period,
    resetBasis: terms.resetBasis,
    purchaseCategory: terms.purchaseCategories?.[0] ?? terms.category,
    stores: terms.merchantHints.join(", "),
  };
}

function getPerkCategory(purchaseCategory: PurchaseCategory): PerkCategory {
  return TRAVEL_CATEGORIES.includes(purchaseCategory)
    ? "travel"
    : perkSchema.shape.category.catch("other").parse(purchaseCategory);
}

/** Builds a perk from `form`. Fields that the form does not show keep their value in `base`. */
export function toCustomPerk(
  form: CustomPerkFormOutput,
  base: Pick<CatalogPerk, "id"> & Partial<CatalogPerk>,
): CatalogPerk {
  const { title, period, resetBasis, purchaseCategory } = form;
  const value =
    form.kind === "award"
      ? { amount: 0, certificate: { ...base.certificate, useCount: form.useCount } }
      : { amount: form.amount, merchantHints: form.stores.map((name) => name.trim()) };
  return {
    requiresEnrollment: false,
    merchantHints: [],
    ...base,
    ...value,
    title,
    period,
    periodMonths:
      period === "multiyear" ? (base.periodMonths ?? MULTI_YEAR_MONTH_COUNT) : undefined,
    resetBasis,
    category: getPerkCategory(purchaseCategory),
    purchaseCategories: purchaseCategory === "travel" ? TRAVEL_CATEGORIES : [purchaseCategory],
  };
}
