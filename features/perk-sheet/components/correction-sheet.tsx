import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import * as z from "zod";

import { useDispatch } from "@/core/store/hooks";
import { correctPerk } from "@/domain/actions/perks";
import { getDefaultResetBasis, type CardPerk, type HeldPerk } from "@/domain/held-cards";
import { formatMoneyInput } from "@/domain/money";
import { resetBasisSchema } from "@/domain/schemas/catalog";
import { formatList } from "@/domain/text";
import { TextButton } from "@/shared/components/button";
import { reportResult } from "@/shared/feedback/toast-store";
import { moneyTextSchema, positiveMoneyTextSchema } from "@/shared/forms/field-schemas";
import { FormSheet } from "@/shared/forms/form-sheet";
import { FormTextField } from "@/shared/forms/form-text-field";
import { formatPerkTerms } from "@/shared/perks/perk-labels";
import { ResetBasisField } from "@/shared/perks/reset-basis-field";

import { listMonthAmounts } from "../model/month-amounts-text";

const creditSchema = z.object({ amount: positiveMoneyTextSchema, resetBasis: resetBasisSchema });

/** A certificate's amount is $0 and has no field. */
const certificateSchema = creditSchema.extend({ amount: moneyTextSchema });

export function hasCorrection({ state }: HeldPerk): boolean {
  return state.amountOverride !== undefined || state.resetBasisOverride !== undefined;
}

/** Corrects a catalogue perk's amount or reset basis for one held card. */
export function CorrectionSheet({
  card,
  perk,
  onClose,
}: CardPerk & { readonly onClose: () => void }): ReactElement {
  const dispatch = useDispatch();
  const { terms, defaultTerms } = perk;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(terms.certificate ? certificateSchema : creditSchema),
    defaultValues: { amount: formatMoneyInput(terms.amount), resetBasis: terms.resetBasis },
  });
  const { field: resetBasis } = useController({ control, name: "resetBasis" });

  function saveCorrection(correction: Partial<z.output<typeof creditSchema>>): void {
    if (reportResult(dispatch(correctPerk, { ...perk.key, ...correction }))) {
      onClose();
    }
  }

  // A value that the user did not correct is not stored, so that catalogue updates still reach it.
  const saveForm = handleSubmit((form) =>
    saveCorrection({
      amount: form.amount === defaultTerms.amount ? undefined : form.amount,
      resetBasis:
        form.resetBasis === getDefaultResetBasis(defaultTerms, card) ? undefined : form.resetBasis,
    }),
  );

  return (
    <FormSheet
      title="Edit credit"
      subtitle={`${terms.title} · ${card.label}`}
      submitLabel="Save"
      isDirty={formState.isDirty}
      onSubmit={saveForm}
      onClose={onClose}
    >
      {!terms.certificate && (
        <FormTextField
          isMoney
          control={control}
          name="amount"
          label="Amount"
          hint={`The default is ${formatList([formatPerkTerms(defaultTerms), ...listMonthAmounts(defaultTerms)])}.`}
        />
      )}
      {terms.period !== "multiyear" && (
        <ResetBasisField
          card={card}
          period={terms.period}
          value={resetBasis.value}
          onChange={resetBasis.onChange}
        />
      )}
      {hasCorrection(perk) && (
        <TextButton label="Restore the default" icon="restore" onPress={() => saveCorrection({})} />
      )}
    </FormSheet>
  );
}
