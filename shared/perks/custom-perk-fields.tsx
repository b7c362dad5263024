import { type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import { type HeldCard } from "@/domain/held-cards";
import {
  perkSchema,
  PURCHASE_CATEGORIES,
  type Period,
  type PurchaseCategory,
} from "@/domain/schemas/catalog";
import { type Option } from "@/shared/components/option";
import { SegmentedControl } from "@/shared/components/segmented-control";
import { FieldPair } from "@/shared/forms/field-pair";
import { FormTextField } from "@/shared/forms/form-text-field";
import { SelectField } from "@/shared/forms/picker-fields";

import {
  MULTI_YEAR_MONTH_COUNT,
  type CustomPerkFormInput,
  type CustomPerkFormOutput,
} from "./custom-perk-form";
import { formatFrequencyTitle } from "./perk-labels";
import { PURCHASE_CATEGORY_DETAILS } from "./purchase-categories";
import { ResetBasisField } from "./reset-basis-field";

const KIND_OPTIONS: Option<CustomPerkFormInput["kind"]>[] = [
  { value: "credit", label: "Credit" },
  { value: "award", label: "Award" },
];

const PERIOD_OPTIONS = perkSchema.shape.period.options.map((period): Option<Period> => ({
  value: period,
  label: formatFrequencyTitle({ period, periodMonths: MULTI_YEAR_MONTH_COUNT }),
}));

const CATEGORY_LABEL_OVERRIDES: Partial<Record<PurchaseCategory, string>> = {
  travel: "Any travel",
  other: "Other",
};

const CATEGORY_OPTIONS = PURCHASE_CATEGORIES.map((value): Option<PurchaseCategory> => {
  const { label, icon } = PURCHASE_CATEGORY_DETAILS[value];
  return { value, icon, label: CATEGORY_LABEL_OVERRIDES[value] ?? label };
});

interface ScheduleFieldsProps {
  readonly control: Control<CustomPerkFormInput, unknown, CustomPerkFormOutput>;
  readonly card: HeldCard;
}

function ScheduleFields({ control, card }: ScheduleFieldsProps): ReactElement {
  const { field: period } = useController({ control, name: "period" });
  const { field: category } = useController({ control, name: "purchaseCategory" });
  const { field: resetBasis } = useController({ control, name: "resetBasis" });
  const isResetByCard = card.resetsYearlyPerksOnAnniversary && period.value === "annual";
  return (
    <>
      <FieldPair
        first={
          <SelectField
            label="How often"
            options={PERIOD_OPTIONS}
            value={period.value}
            onChange={period.onChange}
          />
        }
        second={
          <SelectField
            label="Category"
            options={CATEGORY_OPTIONS}
            value={category.value}
            onChange={category.onChange}
          />
        }
      />
      {period.value !== "multiyear" && !isResetByCard && (
        <ResetBasisField
          card={card}
          period={period.value}
          value={resetBasis.value}
          onChange={resetBasis.onChange}
        />
      )}
    </>
  );
}

interface CustomPerkFieldsProps extends ScheduleFieldsProps {
  /** A saved perk keeps its kind, because its claims were recorded under it. */
  readonly isKindLocked: boolean;
}

export function CustomPerkFields({
  control,
  card,
  isKindLocked,
}: CustomPerkFieldsProps): ReactElement {
  const { field: kind } = useController({ control, name: "kind" });
  const isAward = kind.value === "award";
  return (
    <>
      {!isKindLocked && (
        <SegmentedControl options={KIND_OPTIONS} value={kind.value} onChange={kind.onChange} />
      )}
      {!isAward && (
        <FormTextField isMoney control={control} name="amount" label="Amount" placeholder="0" />
      )}
      {isAward && (
        <FormTextField
          control={control}
          name="useCount"
          label="How many"
          hint="You say what each one was worth when you use it."
          keyboardType="number-pad"
          selectTextOnFocus
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label="Name"
        placeholder={isAward ? "Free night" : "Hotel credit"}
      />
      <ScheduleFields control={control} card={card} />
      {!isAward && (
        <FormTextField
          control={control}
          name="stores"
          label="Stores (optional)"
          hint="Where it works, separated by commas."
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
    </>
  );
}
