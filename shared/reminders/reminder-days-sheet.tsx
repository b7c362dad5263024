import { type ReactElement } from "react";

import { LIMITS } from "@/domain/limits";
import { OptionList } from "@/shared/components/option-list";
import { Row, Surface } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { Sheet } from "@/shared/overlays/sheet";

import { formatLeadTime } from "./reminder-labels";

/** The most 44-point targets that fit across a 320-point screen. */
const COLUMN_COUNT = 6;

const DAY_COUNT_ROWS = Array.from({ length: LIMITS.reminderDays / COLUMN_COUNT }, (_row, row) =>
  Array.from({ length: COLUMN_COUNT }, (_cell, column) => row * COLUMN_COUNT + column + 1),
);

interface DayCellProps {
  readonly dayCount: number;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

function DayCell({ dayCount, isSelected, onPress }: DayCellProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={formatLeadTime(dayCount)}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={{ flex: 1, minHeight: 48, alignItems: "center" }}
    >
      <Row
        width={42}
        height={42}
        justifyContent="center"
        borderRadius="$pill"
        backgroundColor={isSelected ? "$primary" : "$surface"}
      >
        <Text
          variant={isSelected ? "label" : "body"}
          color={isSelected ? "onPrimary" : "text"}
          maxFontSizeMultiplier={1.6}
        >
          {dayCount}
        </Text>
      </Row>
    </Touchable>
  );
}

interface ReminderDaysSheetProps {
  /** Null selects the default. */
  readonly value: number | null;
  /** Adds the option of following this default, which `onChange` reports as null. */
  readonly defaultDays?: number;
  readonly onChange: (dayCount: number | null) => void;
  readonly onClose: () => void;
}

/** Picks a reminder offset of 1 to 30 days. Picking one calls `onClose`, then `onChange`. */
export function ReminderDaysSheet({
  value,
  defaultDays,
  onChange,
  onClose,
}: ReminderDaysSheetProps): ReactElement {
  function selectDayCount(dayCount: number | null): void {
    onClose();
    onChange(dayCount);
  }

  return (
    <Sheet title="Remind me" subtitle="Days before a credit expires" onClose={onClose}>
      {defaultDays !== undefined && (
        <OptionList
          options={[
            { value: null, label: "Use my default", description: formatLeadTime(defaultDays) },
          ]}
          value={value}
          onChange={selectDayCount}
        />
      )}
      <Surface padding={6}>
        {DAY_COUNT_ROWS.map((dayCounts) => (
          <Row key={dayCounts[0]}>
            {dayCounts.map((dayCount) => (
              <DayCell
                key={dayCount}
                dayCount={dayCount}
                isSelected={dayCount === value}
                onPress={() => selectDayCount(dayCount)}
              />
            ))}
          </Row>
        ))}
      </Surface>
    </Sheet>
  );
}
