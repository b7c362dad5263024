import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";

import { useDispatch, useWallet } from "@/core/store/hooks";
import { addPerson, parsePersonName, renamePerson } from "@/domain/actions/persons";
import { type Person } from "@/domain/schemas/wallet";
import { showToast } from "@/shared/feedback/toast-store";
import { createTextSchema } from "@/shared/forms/field-schemas";
import { FormSheet } from "@/shared/forms/form-sheet";
import { FormTextField } from "@/shared/forms/form-text-field";

interface NameSheetProps {
  /** The person to rename. Without one, the sheet adds a person. */
  readonly person?: Person;
  readonly onClose: () => void;
}

export function NameSheet({ person, onClose }: NameSheetProps): ReactElement {
  const wallet = useWallet();
  const dispatch = useDispatch();
  const schema = z.object({
    name: createTextSchema((text) => parsePersonName(wallet, text, person?.id)),
  });
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: person?.name ?? "" },
  });

  const saveName = handleSubmit(({ name }) => {
    const result = person
      ? dispatch(renamePerson, { personId: person.id, name })
      : dispatch(addPerson, { name });
    if (result.ok) {
      onClose();
      showToast({ kind: "success", message: person ? "Name saved" : `Added ${name}` });
    } else {
      setError("name", { message: result.error.message });
    }
  });

  return (
    <FormSheet
      title={person ? "Rename" : "Add a person"}
      submitLabel={person ? "Save" : "Add to household"}
      isDirty={formState.isDirty}
      onSubmit={saveName}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="A first name is enough."
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        onSubmitEditing={() => saveName()}
      />
    </FormSheet>
  );
}
