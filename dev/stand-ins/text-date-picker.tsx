import { type DatePickerProps } from "@/core/services/date-picker";
import { isInWindow } from "@/domain/dates";
import { dateSchema } from "@/domain/schemas/primitives";
import { Button } from "@/shared/components/button";
import { TextField } from "@/shared/forms/text-field";
import { Dialog } from "@/shared/overlays/dialog";
import { useState, type ReactElement } from "react";

/** Stands in for the system date picker in the browser and in tests. */
export function TextDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [text, setText] = useState(value);
  const isValid =
    dateSchema.safeParse(text).success &&
    isInWindow(text, { start: minimumDate ?? text, end: maximumDate ?? text });
  return (
    <Dialog title={title} onClose={onCancel}>
      <TextField label="Date (YYYY-MM-DD)" value={text} onChangeText={setText} />
      <Button label="Done" isDisabled={!isValid} onPress={() => onConfirm(text)} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}
