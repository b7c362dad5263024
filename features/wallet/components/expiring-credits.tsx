import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";

import { useToday } from "@/core/store/hooks";
import { formatShortDate } from "@/domain/dates";
import { getResetDate, type PerkPeriod } from "@/domain/perk-periods";
import { Banner } from "@/shared/components/banner";
import { TextButton } from "@/shared/components/button";
import { ListGroup, SectionHeader } from "@/shared/components/list";
import { Column } from "@/shared/components/stack";
import { CreditRow } from "@/shared/perks/credit-row";
import { DeadlineBadge } from "@/shared/perks/deadline-badge";
import { getPeriodKey } from "@/shared/perks/perk-labels";
import { useVisiblePeriods } from "@/shared/perks/use-visible-periods";

const MIN_ROW_COUNT = 2;

function AllClaimedBanner({ periods }: { readonly periods: readonly PerkPeriod[] }): ReactElement {
  const today = useToday();
  const resetDate = periods.map(getResetDate).find(Boolean);
  return (
    <Column marginTop="$gutter">
      <Banner
        tone="success"
        icon="check-circle-outline"
        title="All claimed"
        description={resetDate && `New credits arrive ${formatShortDate(resetDate, today)}.`}
      />
    </Column>
  );
}

/** The credits that can be claimed and expire first. Once all are claimed, the next is added. */
export function ExpiringCredits({
  periods,
}: {
  readonly periods: readonly PerkPeriod[];
}): ReactElement | null {
  const navigation = useNavigation();
  const { visiblePeriods, retainPeriod } = useVisiblePeriods(
    periods.filter(({ card }) => card.isEditable),
  );
  const openCount = periods.filter(({ isOpen }) => isOpen).length;
  const claimedRowCount = visiblePeriods.filter(({ isOpen }) => !isOpen).length;
  const today = useToday();
  const nextDeadline = visiblePeriods[0]?.end;
  if (!nextDeadline) {
    return periods.length > 0 && openCount === 0 ? <AllClaimedBanner periods={periods} /> : null;
  }
  return (
    <>
      <SectionHeader title="Expiring next" badge={<DeadlineBadge deadline={nextDeadline} />}>
        <TextButton
          label={openCount > MIN_ROW_COUNT ? `See all ${openCount}` : "See all"}
          onPress={() =>
            navigation.navigate("Tabs", { screen: "Credits", params: { view: "open" } })
          }
        />
      </SectionHeader>
      <ListGroup>
        {visiblePeriods.slice(0, Math.max(MIN_ROW_COUNT, claimedRowCount + 1)).map((period) => (
          <CreditRow
            key={getPeriodKey(period)}
            period={period}
            detail={
              period.end === nextDeadline ? undefined : `ends ${formatShortDate(period.end, today)}`
            }
            onClaimed={retainPeriod}
          />
        ))}
      </ListGroup>
    </>
  );
}
