import { type ReactElement } from "react";
import { useController } from "react-hook-form";

import { useToday } from "@/core/store/hooks";
import { type AnniversaryPerks } from "@/domain/anniversary-perks";
import { formatMonthName, formatMonthNumber, formatShortDate } from "@/domain/dates";
import { type CatalogPerk } from "@/domain/schemas/catalog";
import { formatList } from "@/domain/text";
import { type Option } from "@/shared/components/option";
import { Column, Surface } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Toggle } from "@/shared/components/toggle";
import { FieldPair } from "@/shared/forms/field-pair";
import { FormTextField } from "@/shared/forms/form-text-field";
import { SelectField } from "@/shared/forms/picker-fields";

import { type CardForm } from "./use-card-form";
import { useRenewalDate } from "./use-renewal-date";

const MAX_TITLE_COUNT = 6;

const MONTH_OPTIONS: readonly Option<number | null>[] = [
  { value: null, label: "Not set" },
  ...Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: formatMonthNumber(index + 1),
  })),
];

/** Formats "Travel credit resets" or "Travel credit and Free night reset". */
function formatResetClause(perks: readonly CatalogPerk[]): string {
  const titles = perks.map(({ title }) => title);
  return `${formatList(titles, MAX_TITLE_COUNT)} ${perks.length === 1 ? "resets" : "reset"}`;
}

function describeUnsetAnniversary(perks: readonly CatalogPerk[]): string {
  const perkSentence = perks.length > 0 ? ` ${formatResetClause(perks)} then.` : "";
  return `When the card renews.${perkSentence} Skip it to use the calendar year.`;
}

function describeAnniversary(perks: readonly CatalogPerk[], renewalLabel: string): string {
  const perkSentence = perks.length > 0 ? ` ${formatResetClause(perks)} with it.` : "";
  return `Next renewal is ${renewalLabel}.${perkSentence}`;
}

interface AnniversaryFieldsProps {
  readonly form: CardForm;
  readonly perks: AnniversaryPerks;
}

export function AnniversaryFields({ form, perks }: AnniversaryFieldsProps): ReactElement {
  const { control } = form;
  const today = useToday();
  const renewalDate = useRenewalDate(form);
  const { field: monthField } = useController({ control, name: "details.anniversaryMonth" });
  const { field: resetField } = useController({
    control,
    name: "details.resetsYearlyPerksOnAnniversary",
  });
  const hasMonth = monthField.value !== null;
  const resetPerks = resetField.value ? [...perks.following, ...perks.movable] : perks.following;

  function selectMonth(month: number | null): void {
    monthField.onChange(month);
    if (month === null) {
      resetField.onChange(false);
      form.setValue("details.anniversaryDay", "", { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <Column gap={6}>
      <FieldPair
        isFirstWider
        first={
          <SelectField
            label="Anniversary month"
            options={MONTH_OPTIONS}
            value={monthField.value}
            onChange={selectMonth}
          />
        }
        second={
          hasMonth && (
            <FormTextField
              control={control}
              name="details.anniversaryDay"
              label="Day"
              placeholder="Optional"
              keyboardType="number-pad"
            />
          )
        }
      />
      <Text variant="caption">
        {hasMonth
          ? describeAnniversary(resetPerks, formatShortDate(renewalDate, today))
          : describeUnsetAnniversary(resetPerks)}
      </Text>
      {hasMonth && perks.movable.length > 0 && (
        <Surface marginTop={6} paddingHorizontal={14} paddingTop={6} paddingBottom={12}>
          <Toggle
            label={`Reset all yearly credits in ${formatMonthName(renewalDate)}`}
            value={resetField.value}
            onChange={resetField.onChange}
          />
          <Text variant="caption">When off, {formatResetClause(perks.movable)} on January 1.</Text>
        </Surface>
      )}
    </Column>
  );
}
