import { type LocalDate } from "@/domain/dates";

/** Props of a modal date picker, which is open for as long as it is mounted. */
export interface DatePickerProps {
  readonly title: string;
  readonly value: LocalDate;
  readonly minimumDate?: LocalDate;
  readonly maximumDate?: LocalDate;
  readonly onConfirm: (date: LocalDate) => void;
  readonly onCancel: () => void;
}
