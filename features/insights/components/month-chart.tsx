import { type ReactElement } from "react";

import { type ColorName } from "@/config/design-tokens";
import { useToday } from "@/core/store/hooks";
import { formatDate, formatMonthName, isInWindow } from "@/domain/dates";
import { type CapturedMonth } from "@/domain/insights";
import { formatMoney } from "@/domain/money";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";

import { ChartBar } from "./chart-bar";
import { formatBarLabel, getBarShape } from "../model/chart-geometry";

function getBarColor(month: CapturedMonth, isHighlighted: boolean): ColorName {
  if (isHighlighted) {
    return "primary";
  }
  return month.captured > 0 ? "chartBar" : "border";
}

interface MonthChartProps {
  readonly months: readonly CapturedMonth[];
  /** Highlighted in place of the current month. */
  readonly selectedMonth: CapturedMonth | undefined;
  readonly onSelect: (month: CapturedMonth) => void;
}

export function MonthChart({ months, selectedMonth, onSelect }: MonthChartProps): ReactElement {
  const today = useToday();
  const maxCaptured = Math.max(...months.map(({ captured }) => captured));
  return (
    <Row marginHorizontal={-8} marginTop={-6}>
      {months.map((month) => {
        const isHighlighted = isInWindow(selectedMonth?.start ?? today, month);
        return (
          <Touchable
            key={month.start}
            aria-label={`${formatMonthName(month.start)}: ${formatMoney(month.captured)} captured`}
            accessibilityHint="Shows the credits claimed in this month"
            haptic="selection"
            style={{ flex: 1, gap: 6, paddingTop: 22 }}
            onPress={() => onSelect(month)}
          >
            <ChartBar
              shape={getBarShape(month.captured, maxCaptured)}
              color={getBarColor(month, isHighlighted)}
            >
              <Text
                variant="moneySmall"
                fontSize={11}
                maxFontSizeMultiplier={1.15}
                color={month.captured > 0 ? "text" : "muted"}
              >
                {formatBarLabel(month.captured)}
              </Text>
            </ChartBar>
            <Text variant="footnote" textAlign="center" maxFontSizeMultiplier={1.5}>
              {formatDate(month.start, "MMM")}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
