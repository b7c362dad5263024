import { type ReactElement } from "react";

import { type ColorName } from "@/config/design-tokens";
import { useToday } from "@/core/store/hooks";
import { formatShortDate, type LocalDate } from "@/domain/dates";
import { type Insights } from "@/domain/insights";
import { formatMoney, formatSignedMoney, type Cents } from "@/domain/money";
import { type CardSummary } from "@/domain/wallet-summary";

import { MetricRow, MetricTile } from "./metric-tile";

function describeFeeYears(cards: readonly CardSummary[], today: LocalDate): string {
  const start = cards[0]?.feeYear.start;
  return start && cards.every(({ feeYear }) => feeYear.start === start)
    ? `Since ${formatShortDate(start, today)}`
    : "Each card’s fee year";
}

function getNetColor(net: Cents): ColorName {
  if (net === 0) {
    return "text";
  }
  return net > 0 ? "success" : "danger";
}

export function InsightTotals({ insights }: { readonly insights: Insights }): ReactElement {
  const today = useToday();
  return (
    <MetricRow>
      <MetricTile
        label="Net after fees"
        value={formatSignedMoney(insights.net)}
        color={getNetColor(insights.net)}
        caption={describeFeeYears(insights.cards, today)}
      />
      <MetricTile
        label="Still unclaimed"
        value={formatMoney(insights.unclaimed)}
        caption="Available by Dec 31"
      />
    </MetricRow>
  );
}
