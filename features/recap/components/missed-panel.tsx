import { type ReactElement } from "react";

import { type PerkPeriod } from "@/domain/perk-periods";
import { TextButton } from "@/shared/components/button";
import { Column, Row } from "@/shared/components/stack";
import { ClaimButton } from "@/shared/perks/claim-button";
import { describeMissedAmount } from "@/shared/perks/missed-text";
import { getPeriodKey } from "@/shared/perks/perk-labels";

import { EmptyPanel, RecapPanel, RecapRow } from "./recap-panel";
import { useMissedRows } from "../hooks/use-missed-rows";

function formatSubtitle(period: PerkPeriod): string {
  return [period.card.label, describeMissedAmount(period)].filter(Boolean).join(" · ");
}

function MissedRow({ period }: { readonly period: PerkPeriod }): ReactElement {
  return (
    <RecapRow title={period.perk.terms.title} subtitle={formatSubtitle(period)}>
      <Column minHeight="$target" justifyContent="center">
        <ClaimButton period={period} />
      </Column>
    </RecapRow>
  );
}

interface MissedPanelProps {
  readonly monthName: string;
  readonly periods: readonly PerkPeriod[];
  readonly onSeeAll: () => void;
}

export function MissedPanel({ monthName, periods, onSeeAll }: MissedPanelProps): ReactElement {
  const { rows, nextPageRowCount, showNextPage } = useMissedRows(periods);
  if (rows.length === 0) {
    return (
      <EmptyPanel
        icon="check-circle-outline"
        title="Nothing missed"
        description={`No credit expired unused in ${monthName}.`}
      />
    );
  }
  const isAllLogged = periods.length === 0;
  return (
    <RecapPanel
      title="Missed"
      caption={isAllLogged ? "All logged" : "Used one? Log it."}
      periods={periods}
      totalColor={isAllLogged ? "success" : "warning"}
    >
      {rows.map((period) => (
        <MissedRow key={getPeriodKey(period)} period={period} />
      ))}
      <Row columnGap={12} marginBottom={2} flexWrap="wrap" justifyContent="space-between">
        {nextPageRowCount > 0 && (
          <TextButton label={`Show ${nextPageRowCount} more`} onPress={showNextPage} />
        )}
        <TextButton label="See all missed" onPress={onSeeAll} />
      </Row>
    </RecapPanel>
  );
}
