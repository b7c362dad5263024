import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";

import { useDispatch, useToday, useWallet } from "@/core/store/hooks";
import { removeBonus, saveBonus } from "@/domain/actions/signup-bonuses";
import { type HeldCard } from "@/domain/held-cards";
import { type SignupBonus } from "@/domain/schemas/wallet";
import { findBonus } from "@/domain/signup-bonuses";
import { TextButton } from "@/shared/components/button";
import { useCardCurrency } from "@/shared/earn-rates/use-card-currency";
import { reportResult, showToast } from "@/shared/feedback/toast-store";
import { FieldPair } from "@/shared/forms/field-pair";
import { FormSheet } from "@/shared/forms/form-sheet";
import { FormTextField } from "@/shared/forms/form-text-field";
import { DateField } from "@/shared/forms/picker-fields";

import { createBlankValues, createBonusFormSchema, formatBonusValues } from "./bonus-form";

interface RemoveBonusButtonProps {
  readonly bonus: SignupBonus;
  readonly onRemoved: () => void;
}

function RemoveBonusButton({ bonus, onRemoved }: RemoveBonusButtonProps): ReactElement {
  const dispatch = useDispatch();
  function removeWithUndo(): void {
    if (reportResult(dispatch(removeBonus, bonus))) {
      onRemoved();
      showToast({
        kind: "success",
        message: "Bonus removed",
        action: { label: "Undo", onPress: () => reportResult(dispatch(saveBonus, bonus)) },
      });
    }
  }
  return (
    <TextButton
      icon="trash-can-outline"
      label="Remove bonus"
      color="danger"
      onPress={removeWithUndo}
    />
  );
}

interface BonusSheetProps {
  readonly card: HeldCard;
  readonly onClose: () => void;
}

/** Adds a sign-up bonus to `card`, or edits or removes the one that it has. */
export function BonusSheet({ card, onClose }: BonusSheetProps): ReactElement {
  const dispatch = useDispatch();
  const today = useToday();
  const bonus = findBonus(useWallet(), card.id);
  const { unit } = useCardCurrency(card);
  const isCash = unit === "cash";
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createBonusFormSchema(isCash)),
    defaultValues: bonus ? formatBonusValues(bonus, isCash) : createBlankValues(today),
  });
  const submitForm = handleSubmit((terms) => {
    if (reportResult(dispatch(saveBonus, { ...terms, userCardId: card.id }), "Bonus saved")) {
      onClose();
    }
  });
  return (
    <FormSheet
      title="Sign-up bonus"
      subtitle={card.label}
      submitLabel="Save bonus"
      isDirty={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FieldPair
        first={<FormTextField control={control} name="spendTarget" label="Spend target" isMoney />}
        second={
          <FormTextField
            control={control}
            name="spentSoFar"
            label="Spent so far"
            placeholder="0"
            isMoney
          />
        }
      />
      <FormTextField
        control={control}
        name="bonusPoints"
        label={`Bonus ${unit}`}
        hint={unit === "points" ? "A $200 offer is 20,000 points" : undefined}
        isMoney={isCash}
        keyboardType={isCash ? "decimal-pad" : "number-pad"}
      />
      <Controller
        control={control}
        name="deadline"
        render={({ field, fieldState }) => (
          <DateField
            label="Deadline"
            value={field.value}
            error={fieldState.error && "Check the year of this date"}
            onChange={field.onChange}
          />
        )}
      />
      {bonus && <RemoveBonusButton bonus={bonus} onRemoved={onClose} />}
    </FormSheet>
  );
}
