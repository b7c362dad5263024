import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { type CreditsView } from "@/core/navigation/routes";
import { useToday } from "@/core/store/hooks";
import { formatMonthName, formatShortDate, type LocalDate } from "@/domain/dates";
import { type HeldCard } from "@/domain/held-cards";
import { type CaptureHistory } from "@/domain/insights";
import { formatMoney } from "@/domain/money";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { Surface } from "@/shared/components/stack";
import { Span, Text } from "@/shared/components/text";

import { CategoryBreakdown } from "./category-breakdown";
import { InsightPanel } from "./insight-panel";
import { MonthChart } from "./month-chart";
import { MonthSheet } from "./month-sheet";

function describeChart({ start, end, captured, months }: CaptureHistory): string {
  const bestMonth = months.reduce((best, month) =>
    month.captured >= best.captured ? month : best,
  );
  return [
    `${formatMoney(captured)} captured from ${formatMonthName(start)} to ${formatMonthName(end)}.`,
    `Best month: ${formatMonthName(bestMonth.start)}, ${formatMoney(bestMonth.captured)}.`,
  ].join(" ");
}

interface HistoryPanelsProps {
  readonly history: CaptureHistory;
  /** The cards that `history` was calculated from. */
  readonly cards: readonly HeldCard[];
}

/** Six months of captured value, by month and by category. */
export function HistoryPanels({ history, cards }: HistoryPanelsProps): ReactElement {
  const navigation = useNavigation();
  const startDate = formatShortDate(history.start, useToday());
  const [selectedStart, setSelectedStart] = useState<LocalDate>();
  const selectedMonth = history.months.find(({ start }) => start === selectedStart);
  const closeSheet = (): void => setSelectedStart(undefined);
  const openCredits = (view: CreditsView): void => {
    closeSheet();
    navigation.navigate("Tabs", { screen: "Credits", params: { view } });
  };

  if (history.captured === 0) {
    return (
      <Surface paddingHorizontal="$gutter">
        <EmptyState
          icon="chart-bar"
          title="Your chart starts with a claim"
          description={`Nothing captured since ${startDate}. Claim a credit to see it by month and category.`}
        >
          <Button label="See credits to use" onPress={() => openCredits("open")} />
        </EmptyState>
      </Surface>
    );
  }
  return (
    <>
      <InsightPanel
        title="Captured"
        trailing={
          <View
            accessible
            role="summary"
            aria-label={describeChart(history)}
            style={{ flexShrink: 1 }}
          >
            <Text variant="caption">
              <Span font="mono">{formatMoney(history.captured)}</Span> since {startDate}
            </Text>
          </View>
        }
      >
        <MonthChart
          months={history.months}
          selectedMonth={selectedMonth}
          onSelect={({ start }) => setSelectedStart(start)}
        />
      </InsightPanel>
      <InsightPanel
        title="Where it comes from"
        trailing={<Text variant="caption">Since {startDate}</Text>}
      >
        <CategoryBreakdown shares={history.categories} />
      </InsightPanel>
      {selectedMonth && (
        <MonthSheet
          month={selectedMonth}
          cards={cards}
          onOpenCredits={openCredits}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
