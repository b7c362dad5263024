import { useMemo, type ReactElement } from "react";

import { useToday, useWallet } from "@/core/store/hooks";
import { listCurrentPeriods, listMultiYearPeriods } from "@/domain/credit-lists";
import { countDaysLeft, formatShortDate } from "@/domain/dates";
import { getResetDate, sumRemaining, type PerkPeriod } from "@/domain/perk-periods";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { SectionHeader } from "@/shared/components/list";
import { GroupedList } from "@/shared/layout/grouped-list";
import { DeadlineBadge } from "@/shared/perks/deadline-badge";
import { getPeriodKey } from "@/shared/perks/perk-labels";

import { NoTrackedCredits } from "./empty-states";
import { type CreditListProps } from "./list-props";
import { SectionTotal } from "./section-total";
import { usePeriodSections, type PeriodSection } from "../hooks/use-period-sections";

const MAX_COUNTDOWN_DAY_COUNT = 31;

function DeadlineHeader({ section }: { readonly section: PeriodSection }): ReactElement {
  const today = useToday();
  const { deadline, items } = section;
  if (!deadline) {
    return <SectionHeader title="No deadline" />;
  }
  const hasCountdown = countDaysLeft(today, deadline) <= MAX_COUNTDOWN_DAY_COUNT;
  return (
    <SectionHeader
      title={`Ends ${formatShortDate(deadline, today)}`}
      badge={hasCountdown && <DeadlineBadge deadline={deadline} />}
    >
      <SectionTotal amount={sumRemaining(items)} spokenSuffix="to use" />
    </SectionHeader>
  );
}

interface AllClaimedProps {
  readonly periods: readonly PerkPeriod[];
  readonly onShowClaims: () => void;
}

function AllClaimed({ periods, onShowClaims }: AllClaimedProps): ReactElement {
  const today = useToday();
  const resetDate = periods.map(getResetDate).find(Boolean);
  return (
    <EmptyState
      icon="check-circle-outline"
      tone="success"
      title="All claimed"
      description={
        resetDate
          ? `New credits arrive ${formatShortDate(resetDate, today)}.`
          : "You’ve used every credit on your cards."
      }
    >
      <Button variant="secondary" label="See what you claimed" onPress={onShowClaims} />
    </EmptyState>
  );
}

export function OpenList({ perks, noResults, onViewChange }: CreditListProps): ReactElement {
  const wallet = useWallet("deferred");
  const today = useToday();
  const periods = useMemo(
    () => [...listCurrentPeriods(wallet, today), ...listMultiYearPeriods(wallet, today)],
    [wallet, today],
  );
  const { sections, renderRow } = usePeriodSections(periods, perks);
  const emptyState =
    periods.length > 0 ? (
      <AllClaimed periods={periods} onShowClaims={() => onViewChange("claimed")} />
    ) : (
      <NoTrackedCredits />
    );
  return (
    <GroupedList
      sections={sections}
      getItemKey={getPeriodKey}
      renderItem={renderRow}
      renderSectionHeader={(section) => <DeadlineHeader section={section} />}
      empty={noResults ?? emptyState}
    />
  );
}
