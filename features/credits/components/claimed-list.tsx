import { useMemo, useState, type ReactElement } from "react";

import { listClaimMonths, type PerkClaim } from "@/domain/claim-months";
import { sumBy } from "@/domain/collections";
import { formatDate } from "@/domain/dates";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { SectionHeader } from "@/shared/components/list";
import { Column } from "@/shared/components/stack";
import { GroupedList } from "@/shared/layout/grouped-list";

import { ClaimRow } from "./claim-row";
import { type CreditListProps } from "./list-props";
import { SectionTotal } from "./section-total";

const PAGE_CLAIM_COUNT = 300;

export function ClaimedList({ perks, noResults, onViewChange }: CreditListProps): ReactElement {
  const [minClaimCount, setMinClaimCount] = useState(PAGE_CLAIM_COUNT);
  const { months, hasEarlierMonths } = useMemo(
    () => listClaimMonths(perks, minClaimCount),
    [perks, minClaimCount],
  );
  const showEarlierMonths = (): void =>
    setMinClaimCount(sumBy(months, ({ claims }) => claims.length) + PAGE_CLAIM_COUNT);
  return (
    <GroupedList
      sections={months.map(({ start, total, claims }) => ({ key: start, total, items: claims }))}
      getItemKey={({ claim }: PerkClaim) => claim.id}
      renderItem={(item) => <ClaimRow item={item} />}
      renderSectionHeader={({ key, total }) => (
        <SectionHeader title={formatDate(key, "MMMM yyyy")}>
          <SectionTotal amount={total} spokenSuffix="claimed" />
        </SectionHeader>
      )}
      footer={
        hasEarlierMonths && (
          <Column marginTop="$gutter">
            <Button variant="secondary" label="Show earlier months" onPress={showEarlierMonths} />
          </Column>
        )
      }
      empty={
        noResults ?? (
          <EmptyState
            icon="receipt-text-check-outline"
            title="Nothing claimed yet"
            description="Tap Claim when you use a credit, and it’s recorded here by month."
          >
            <Button
              variant="secondary"
              label="See credits to use"
              onPress={() => onViewChange("open")}
            />
          </EmptyState>
        )
      }
    />
  );
}
