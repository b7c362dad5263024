import { type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import { formatMoney } from "@/domain/money";
import { TextButton } from "@/shared/components/button";
import { Chip } from "@/shared/components/chip";
import { ListRow } from "@/shared/components/list";
import { Column, Row, Surface } from "@/shared/components/stack";
import { FormTextField } from "@/shared/forms/form-text-field";
import { PerkIcon } from "@/shared/perks/perk-icon";
import { formatPerkTerms } from "@/shared/perks/perk-labels";

import { type CatchUpPerk, type CatchUpValues, type PeriodOption } from "../model/catch-up-form";

const MONTH_LABEL_LENGTH = "Jan".length;

/** Adds the amount to a period that is not worth the perk's usual amount. */
function formatChipLabel({ label, period }: PeriodOption): string {
  const { amount, certificate } = period.perk.terms;
  return certificate || period.remaining === amount
    ? label
    : `${label} · ${formatMoney(period.remaining)}`;
}

interface PeriodPickerProps extends CatchUpPerk {
  readonly control: Control<CatchUpValues>;
  readonly index: number;
}

export function PeriodPicker({ control, index, perk, options }: PeriodPickerProps): ReactElement {
  const { terms } = perk;
  const { value: selectedKeys, onChange } = useController({
    control,
    name: `entries.${index}.selectedKeys`,
  }).field;
  const isAllSelected = selectedKeys.length === options.length;
  const bulkLabel = isAllSelected ? "Clear" : "Select all";
  return (
    <Surface>
      <ListRow
        leading={<PerkIcon terms={terms} />}
        title={terms.title}
        subtitle={formatPerkTerms(terms)}
        trailing={
          options.length > 1 && (
            <TextButton
              label={bulkLabel}
              accessibilityLabel={`${bulkLabel}, ${terms.title}`}
              onPress={() => onChange(isAllSelected ? [] : options.map(({ key }) => key))}
            />
          )
        }
      />
      <Column gap={8} marginTop={-4} paddingHorizontal={14} paddingBottom={12}>
        <Row marginHorizontal={-3} flexWrap="wrap">
          {options.map((option) => {
            const label = formatChipLabel(option);
            const isSelected = selectedKeys.includes(option.key);
            const otherKeys = selectedKeys.filter((key) => key !== option.key);
            return (
              <Column
                key={option.key}
                minWidth={label.length > MONTH_LABEL_LENGTH ? "50%" : "25%"}
                paddingHorizontal={3}
              >
                <Chip
                  role="checkbox"
                  label={label}
                  accessibilityLabel={`${label}, ${terms.title}`}
                  isSelected={isSelected}
                  onPress={() => onChange(isSelected ? otherKeys : [...otherKeys, option.key])}
                />
              </Column>
            );
          })}
        </Row>
        {terms.certificate && selectedKeys.length > 0 && (
          <FormTextField
            isMoney
            control={control}
            name={`entries.${index}.valueText`}
            label={`${terms.title} value`}
            hint="What one use was worth to you"
          />
        )}
      </Column>
    </Surface>
  );
}
