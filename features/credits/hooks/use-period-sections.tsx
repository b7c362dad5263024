import { useCallback, type ReactElement } from "react";

import { useToday } from "@/core/store/hooks";
import { groupBy } from "@/domain/collections";
import { type LocalDate } from "@/domain/dates";
import { type CardPerk } from "@/domain/held-cards";
import { isMultiYear, type PerkPeriod } from "@/domain/perk-periods";
import { type ListSection } from "@/shared/layout/grouped-list";
import { CreditRow } from "@/shared/perks/credit-row";
import { useVisiblePeriods } from "@/shared/perks/use-visible-periods";

import { describeCredit } from "../model/credit-text";

export interface PeriodSection extends ListSection<PerkPeriod> {
  /** Null for multi-year perks, which never expire. */
  readonly deadline: LocalDate | null;
}

interface PeriodSections {
  readonly sections: readonly PeriodSection[];
  readonly renderRow: (period: PerkPeriod) => ReactElement;
}

/** Groups by deadline, in order, the open or just claimed `periods` that belong to `perks`. */
export function usePeriodSections(
  periods: readonly PerkPeriod[],
  perks: readonly CardPerk[],
): PeriodSections {
  const heldPerks = new Set(perks.map(({ perk }) => perk));
  const { visiblePeriods, retainPeriod } = useVisiblePeriods(
    periods.filter(({ perk }) => heldPerks.has(perk)),
  );
  const periodsByDeadline = groupBy(visiblePeriods, ({ perk, end }) =>
    isMultiYear(perk) ? null : end,
  );
  const sections = [...periodsByDeadline].map(([deadline, items]) => ({
    key: deadline ?? "none",
    deadline,
    items,
  }));
  const today = useToday();
  const renderRow = useCallback(
    (period: PerkPeriod) => (
      <CreditRow period={period} detail={describeCredit(period, today)} onClaimed={retainPeriod} />
    ),
    [retainPeriod, today],
  );
  return { sections, renderRow };
}
