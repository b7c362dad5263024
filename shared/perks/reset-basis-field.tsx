import { type ReactElement } from "react";

import { useToday } from "@/core/store/hooks";
import { addDays, formatShortDate } from "@/domain/dates";
import { getPeriodWindow, type Anniversary, type RecurringPeriod } from "@/domain/periods";
import { type ResetBasis } from "@/domain/schemas/catalog";
import { type Option } from "@/shared/components/option";
import { SegmentedControl } from "@/shared/components/segmented-control";
import { FieldFrame } from "@/shared/forms/field-frame";

const OPTIONS: Option<ResetBasis>[] = [
  { value: "calendar", label: "Calendar" },
  { value: "anniversary", label: "Card anniversary" },
];

interface ResetBasisFieldProps {
  readonly card: Anniversary;
  readonly period: RecurringPeriod;
  readonly value: ResetBasis;
  readonly onChange: (value: ResetBasis) => void;
}

/** Picks what a perk's periods follow, and shows the reset date that results. */
export function ResetBasisField({
  card,
  period,
  value,
  onChange,
}: ResetBasisFieldProps): ReactElement {
  const today = useToday();
  const { end } = getPeriodWindow({ period, resetBasis: value }, card, today);
  const hint =
    value === "anniversary" && !card.anniversaryMonth
      ? "Follows the calendar until you set this card’s anniversary."
      : `Next reset is ${formatShortDate(addDays(end, 1), today)}.`;
  return (
    <FieldFrame label="Resets with" hint={hint}>
      <SegmentedControl options={OPTIONS} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
