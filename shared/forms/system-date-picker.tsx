import DateTimePicker from "@react-native-community/datetimepicker";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";

import { type DatePickerProps } from "@/core/services/date-picker";
import { toLocalDate } from "@/domain/dates";
import { Button } from "@/shared/components/button";
import { Dialog } from "@/shared/overlays/dialog";
import { useColor } from "@/shared/theme/use-color";

/** Android's own date dialog, or the iOS calendar inside the app's dialog. */
export function SystemDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(() => parseISO(value));
  const accentColor = useColor("primary");
  const pickerProps = {
    value: selectedDate,
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_event, date) => onConfirm(toLocalDate(date))}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Dialog title={title} onClose={onCancel}>
      <DateTimePicker
        {...pickerProps}
        display="inline"
        accentColor={accentColor}
        style={{ alignSelf: "center" }}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Button label="Done" onPress={() => onConfirm(toLocalDate(selectedDate))} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}
