import { type ReactElement } from "react";

import { useToday } from "@/core/store/hooks";
import { formatFullDate, formatMonthDay, formatShortDate, type LocalDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { getResetDate, isMultiYear, type PerkPeriod } from "@/domain/perk-periods";
import { Badge } from "@/shared/components/badge";
import { ProgressBar } from "@/shared/components/progress-bar";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { DeadlineBadge } from "@/shared/perks/deadline-badge";

interface PeriodProps {
  readonly period: PerkPeriod;
}

function PeriodBadge({ period }: PeriodProps): ReactElement | null {
  const today = useToday();
  if (period.end < today) {
    return <Badge tone="neutral" icon="history" label="Past period" />;
  }
  if (!period.isOpen) {
    return null;
  }
  return isMultiYear(period.perk) ? (
    <Badge tone="success" label="Available" />
  ) : (
    <DeadlineBadge deadline={period.end} />
  );
}

function formatPeriodDates({ start, end }: PerkPeriod, today: LocalDate): string {
  return start.slice(0, 4) === end.slice(0, 4)
    ? `${formatMonthDay(start)} – ${formatShortDate(end, today)}`
    : `${formatFullDate(start)} – ${formatFullDate(end)}`;
}

function PeriodDates({ period }: PeriodProps): ReactElement {
  const today = useToday();
  const resetDate = getResetDate(period);
  if (isMultiYear(period.perk) && period.claimed === 0) {
    return <Text variant="caption">It stays available until you use it.</Text>;
  }
  return (
    <Row columnGap={12} flexWrap="wrap" justifyContent="space-between">
      <Text variant="caption" flexShrink={1}>
        {isMultiYear(period.perk)
          ? `Used ${formatShortDate(period.start, today)}`
          : formatPeriodDates(period, today)}
      </Text>
      {period.end >= today && (
        <Text variant="caption" flexShrink={1}>
          {resetDate
            ? `${isMultiYear(period.perk) ? "Back on" : "Resets"} ${formatShortDate(resetDate, today)}`
            : "Doesn’t renew"}
        </Text>
      )}
    </Row>
  );
}

/** What is left of one period, in dollars or in uses, with its deadline and reset date. */
export function PeriodBalance({ period }: PeriodProps): ReactElement {
  const { certificate } = period.perk.terms;
  const total = certificate?.useCount ?? period.amount;
  const remaining = certificate ? period.remainingUseCount : period.remaining;
  return (
    <Column gap={8}>
      <Row columnGap={12} rowGap={4} flexWrap="wrap" justifyContent="space-between">
        <Text variant="moneyMedium" fontSize={22} lineHeight={26} flexShrink={1}>
          {certificate ? remaining : formatMoney(remaining)}
          <Text variant="caption" lineHeight={26} letterSpacing={0} maxFontSizeMultiplier={1.3}>
            {certificate ? ` of ${total} left to use` : ` left of ${formatMoney(total)}`}
          </Text>
        </Text>
        <PeriodBadge period={period} />
      </Row>
      <ProgressBar
        value={total - remaining}
        max={total}
        color={period.isOpen ? "primary" : "success"}
      />
      <PeriodDates period={period} />
    </Column>
  );
}
