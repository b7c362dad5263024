import { type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import { type HeldCard } from "@/domain/held-cards";
import { PURCHASE_CATEGORIES, type Period, type PurchaseCategory } from "@/domain/schemas/catalog";
import { type Option } from "@/shared/components/option";
import { SegmentedControl } from "@/shared/components/segmented-control";
import { Column, Row } from "@/shared/components/stack";
import { FormTextField } from "@/shared/forms/form-text-field";
import { SelectField } from "@/shared/forms/picker-fields";
import { useWidthClass } from "@/shared/layout/width-class";

import {
  MULTI_YEAR_MONTH_COUNT,
  type CustomPerkFormInput,
  type CustomPerkFormOutput,
} from "./custom-perk-form";
import { PURCHASE_CATEGORY_DETAILS } from "./purchase-categories";
import { ResetBasisField } from "./reset-basis-field";

const KIND_OPTIONS: Option<CustomPerkFormInput["kind"]>[] = [
  { value: "credit", label: "Credit" },
  { value: "award", label: "Free night or award" },
];

const PERIOD_OPTIONS: Option<Period>[] = [
  { value: "monthly", label: "Monthly" },
  { value: "quarterly", label: "Quarterly" },
  { value: "semiannual", label: "Twice a year" },
  { value: "annual", label: "Yearly" },
  { value: "multiyear", label: `Every ${MULTI_YEAR_MONTH_COUNT / 12} years` },
];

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
  const minWidth = useWidthClass() === "stacked" ? "100%" : 0;
  const isResetByCard = card.resetsYearlyPerksOnAnniversary && period.value === "annual";
  return (
    <>
      <Row gap={12} flexWrap="wrap" alignItems="flex-start">
        <Column flex={1} minWidth={minWidth}>
          <SelectField
            label="How often"
            options={PERIOD_OPTIONS}
            value={period.value}
            onChange={period.onChange}
          />
        </Column>
        <Column flex={1} minWidth={minWidth}>
          <SelectField
            label="Category"
            options={CATEGORY_OPTIONS}
            value={category.value}
            onChange={category.onChange}
          />
        </Column>
      </Row>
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
