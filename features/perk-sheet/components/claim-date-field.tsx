import { useState, type ReactElement } from "react";

import { useServices } from "@/core/services/services";
import { useToday } from "@/core/store/hooks";
import { getClaimDateRange, getLastPeriodEnd } from "@/domain/claim-dates";
import { addDays, formatShortDate, isInWindow, type LocalDate } from "@/domain/dates";
import { type CardPerk } from "@/domain/held-cards";
import { type Option } from "@/shared/components/option";
import { PickerButton } from "@/shared/forms/picker-fields";
import { OptionSheet } from "@/shared/overlays/option-sheet";

const TITLE = "When did you use it?";

function listPresetDates(cardPerk: CardPerk, today: LocalDate): Option<LocalDate>[] {
  const yesterday = addDays(today, -1);
  const lastPeriodEnd = getLastPeriodEnd(cardPerk, today);
  const presets = [
    { value: today, label: "Today" },
    { value: yesterday, label: "Yesterday" },
  ];
  if (lastPeriodEnd && lastPeriodEnd !== yesterday) {
    presets.push({ value: lastPeriodEnd, label: "End of last period" });
  }
  return presets
    .filter(({ value }) => isInWindow(value, getClaimDateRange(cardPerk.perk.terms, today)))
    .map((preset) => ({ ...preset, description: formatShortDate(preset.value, today) }));
}

interface ClaimDateFieldProps {
  readonly cardPerk: CardPerk;
  readonly value: LocalDate;
  readonly onChange: (date: LocalDate) => void;
}

export function ClaimDateField({ cardPerk, value, onChange }: ClaimDateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const today = useToday();
  const [picker, setPicker] = useState<"presets" | "calendar">();
  const closePicker = (): void => setPicker(undefined);
  const range = getClaimDateRange(cardPerk.perk.terms, today);
  const presets = listPresetDates(cardPerk, today);
  return (
    <>
      <PickerButton
        isLabelHidden
        label="Claim date"
        icon="calendar-blank-outline"
        valueLabel={value === today ? "Today" : formatShortDate(value, today)}
        onPress={() => setPicker("presets")}
      />
      {picker === "presets" && (
        <OptionSheet<LocalDate | null>
          title={TITLE}
          options={[...presets, { value: null, label: "Another date" }]}
          value={presets.some((preset) => preset.value === value) ? value : null}
          onChange={(date) => (date ? onChange(date) : setPicker("calendar"))}
          onClose={closePicker}
        />
      )}
      {picker === "calendar" && (
        <DatePicker
          title={TITLE}
          value={value}
          minimumDate={range.start}
          maximumDate={range.end}
          onCancel={closePicker}
          onConfirm={(date) => {
            closePicker();
            onChange(date);
          }}
        />
      )}
    </>
  );
}
