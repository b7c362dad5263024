import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";

import { useDiscardGuard } from "@/shared/forms/discard-guard";

import {
  cardFormSchema,
  formatCardFormInput,
  type CardFormInput,
  type CardFormValues,
} from "./card-form-schema";

export type CardForm = UseFormReturn<CardFormInput, unknown, CardFormValues>;

interface CardFormOptions {
  readonly initialValues: CardFormValues;
  /** Stores valid `values` and returns whether that succeeded. */
  readonly saveValues: (values: CardFormValues) => boolean;
  /** Called once, after the save that succeeds. */
  readonly leaveScreen: () => void;
}

export interface CardFormModel {
  readonly form: CardForm;
  readonly submitForm: () => void;
}

/** The state of a screen that adds or edits a card. It asks before unsaved input is discarded. */
export function useCardForm({
  initialValues,
  saveValues,
  leaveScreen,
}: CardFormOptions): CardFormModel {
  const form = useForm<CardFormInput, unknown, CardFormValues>({
    resolver: zodResolver(cardFormSchema),
    defaultValues: formatCardFormInput(initialValues),
  });
  const releaseDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const isSavedRef = useRef(false);

  function saveOnce(values: CardFormValues): void {
    if (!isSavedRef.current && saveValues(values)) {
      isSavedRef.current = true;
      releaseDiscardGuard();
      leaveScreen();
    }
  }

  function submitForm(): void {
    void form.handleSubmit((values) => {
      // The keyboard would cover the toast that reports the result.
      Keyboard.dismiss();
      saveOnce(values);
    })();
  }

  return { form, submitForm };
}
