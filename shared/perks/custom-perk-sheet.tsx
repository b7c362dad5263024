import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";

import { useServices } from "@/core/services/services";
import { useDispatch } from "@/core/store/hooks";
import { deleteCustomPerk, saveCustomPerk } from "@/domain/actions/custom-perks";
import { type HeldCard, type HeldPerk } from "@/domain/held-cards";
import { formatQuantity } from "@/domain/text";
import { TextButton } from "@/shared/components/button";
import { reportResult } from "@/shared/feedback/toast-store";
import { FormSheet } from "@/shared/forms/form-sheet";
import { requestConfirmation } from "@/shared/overlays/confirmation";

import { CustomPerkFields } from "./custom-perk-fields";
import {
  customPerkFormSchema,
  EMPTY_CUSTOM_PERK_FORM,
  toCustomPerk,
  toCustomPerkForm,
  type CustomPerkFormInput,
  type CustomPerkFormOutput,
} from "./custom-perk-form";

interface DeletePerkButtonProps {
  readonly perk: HeldPerk;
  readonly onDeleted: () => void;
}

function DeletePerkButton({ perk, onDeleted }: DeletePerkButtonProps): ReactElement {
  const dispatch = useDispatch();
  const { title } = perk.terms;
  const claimCount = perk.activeClaims.length;

  function confirmDeletion(): void {
    requestConfirmation({
      title: `Delete ${title}?`,
      message:
        claimCount > 0
          ? `This also removes its ${formatQuantity(claimCount, "claim")} from your totals and can’t be undone.`
          : "This can’t be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
      onConfirm: () => {
        if (reportResult(dispatch(deleteCustomPerk, perk.key), `Deleted ${title}`)) {
          onDeleted();
        }
      },
    });
  }

  return (
    <TextButton
      label="Delete this credit"
      icon="trash-can-outline"
      color="danger"
      onPress={confirmDeletion}
    />
  );
}

interface CustomPerkSheetProps {
  readonly card: HeldCard;
  /** The custom perk to edit. Without it the sheet adds one. */
  readonly perk?: HeldPerk;
  readonly onClose: () => void;
}

/** Adds or edits a credit or award of the user's own. */
export function CustomPerkSheet({ card, perk, onClose }: CustomPerkSheetProps): ReactElement {
  const { createId } = useServices();
  const dispatch = useDispatch();
  // The id is fixed for the life of the sheet, so that a repeated save adds one perk.
  const [baseTerms] = useState(() => perk?.defaultTerms ?? { id: createId() });
  const { control, formState, handleSubmit } = useForm<
    CustomPerkFormInput,
    unknown,
    CustomPerkFormOutput
  >({
    resolver: zodResolver(customPerkFormSchema),
    defaultValues: perk ? toCustomPerkForm(perk.defaultTerms) : EMPTY_CUSTOM_PERK_FORM,
  });

  const savePerk = handleSubmit((form) => {
    const result = dispatch(saveCustomPerk, {
      userCardId: card.id,
      perk: toCustomPerk(form, baseTerms),
    });
    if (reportResult(result, `${perk ? "Saved" : "Added"} ${form.title}`)) {
      onClose();
    }
  });

  return (
    <FormSheet
      title={perk ? "Edit credit" : "Add a credit"}
      subtitle={card.label}
      submitLabel={perk ? "Save" : "Add credit"}
      isDirty={formState.isDirty}
      onSubmit={savePerk}
      onClose={onClose}
    >
      <CustomPerkFields control={control} card={card} isKindLocked={perk !== undefined} />
      {perk && <DeletePerkButton perk={perk} onDeleted={onClose} />}
    </FormSheet>
  );
}
