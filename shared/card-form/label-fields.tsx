import { type ReactElement } from "react";

import { FieldPair } from "@/shared/forms/field-pair";
import { FormTextField } from "@/shared/forms/form-text-field";

import { type CardForm } from "./use-card-form";

/** The optional nickname and last digits, which distinguish two cards of one product. */
export function LabelFields({ form }: { readonly form: CardForm }): ReactElement {
  return (
    <FieldPair
      isFirstWider
      first={
        <FormTextField
          control={form.control}
          name="details.nickname"
          label="Nickname"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
        />
      }
      second={
        <FormTextField
          control={form.control}
          name="details.lastDigits"
          label="Last digits"
          placeholder="Optional"
          keyboardType="number-pad"
          autoComplete="off"
        />
      }
    />
  );
}
