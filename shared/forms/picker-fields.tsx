import { useState, type ReactElement } from "react";

import { type DatePickerProps } from "@/core/services/date-picker";
import { useServices } from "@/core/services/services";
import { formatFullDate, type LocalDate } from "@/domain/dates";
import { Icon, type IconName } from "@/shared/components/icon";
import { type OptionListProps } from "@/shared/components/option-list";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { OptionSheet } from "@/shared/overlays/option-sheet";

import { FieldBox, FieldFrame, type FieldProps } from "./field-frame";

interface PickerButtonProps extends FieldProps {
  readonly valueLabel: string;
  readonly icon?: IconName;
  readonly onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerButton({
  valueLabel,
  icon,
  onPress,
  ...field
}: PickerButtonProps): ReactElement {
  return (
    <FieldFrame {...field}>
      <Touchable aria-label={`${field.label}, ${valueLabel}`} onPress={onPress}>
        <FieldBox
          paddingRight={10}
          paddingVertical={6}
          borderColor={field.error ? "$danger" : "$border"}
        >
          {icon && <Icon name={icon} />}
          <Text flexGrow={1} flexShrink={1}>
            {valueLabel}
          </Text>
          <Icon name="chevron-down" color="muted" />
        </FieldBox>
      </Touchable>
    </FieldFrame>
  );
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & OptionListProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? "Choose";
  return (
    <>
      <PickerButton {...field} valueLabel={valueLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface DateFieldProps
  extends FieldProps, Pick<DatePickerProps, "value" | "minimumDate" | "maximumDate"> {
  readonly onChange: (date: LocalDate) => void;
}

export function DateField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...field
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        {...field}
        icon="calendar-blank-outline"
        valueLabel={formatFullDate(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={field.label}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
