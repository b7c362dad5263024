import { type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";

import { useToday } from "@/core/store/hooks";
import { formatShortDate } from "@/domain/dates";
import { formatMoney, formatMoneyInput, parseMoneyInput, type Cents } from "@/domain/money";
import { type FeeScope } from "@/domain/schemas/wallet";
import { TextButton } from "@/shared/components/button";
import { type Option } from "@/shared/components/option";
import { OptionList } from "@/shared/components/option-list";
import { Column } from "@/shared/components/stack";
import { FormTextField } from "@/shared/forms/form-text-field";

import { type CardForm } from "./use-card-form";
import { useRenewalDate } from "./use-renewal-date";

function listScopeOptions(regularFee: Cents, renewalLabel: string): Option<FeeScope>[] {
  return [
    {
      value: "year",
      label: "This fee year only",
      description: `Back to ${formatMoney(regularFee)} on ${renewalLabel}.`,
    },
    { value: "onward", label: "From this year on", description: "Your fee at every renewal." },
  ];
}

interface FeeFieldsProps {
  readonly form: CardForm;
  /** The fee that returns after a one-year change. A new custom card has none. */
  readonly regularFee?: Cents;
  readonly hint?: string;
}

/** The annual fee and, while it differs from `regularFee`, its scope and a way to restore that. */
export function FeeFields({ form, regularFee, hint }: FeeFieldsProps): ReactElement {
  const { control } = form;
  const renewalLabel = formatShortDate(useRenewalDate(form), useToday());
  const amount = parseMoneyInput(useWatch({ control, name: "fee.amount" }));
  const { field: scopeField } = useController({ control, name: "fee.scope" });
  const isChanged = regularFee !== undefined && amount.ok && amount.value !== regularFee;

  function setAmount(cents: Cents): void {
    form.setValue("fee.amount", formatMoneyInput(cents), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Column gap={10}>
      <FormTextField
        control={control}
        name="fee.amount"
        label="Annual fee"
        hint={hint}
        isMoney
        trailing={
          isChanged && (
            <Column maxWidth="55%">
              <TextButton
                label={`Restore ${formatMoney(regularFee)}`}
                onPress={() => setAmount(regularFee)}
              />
            </Column>
          )
        }
      />
      {isChanged && (
        <OptionList
          options={listScopeOptions(regularFee, renewalLabel)}
          value={scopeField.value}
          onChange={scopeField.onChange}
        />
      )}
    </Column>
  );
}
