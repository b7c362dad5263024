import { useState } from "react";

import { useWallet } from "@/core/store/hooks";
import { findPerkPeriod, type PerkPeriod } from "@/domain/perk-periods";

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;

interface MissedRows {
  readonly rows: readonly PerkPeriod[];
  /** The number of rows that `showNextPage` adds. */
  readonly nextPageRowCount: number;
  readonly showNextPage: () => void;
}

/**
 * Keeps the rows and order that `missedPeriods` had on mount and re-reads their balances, so that
 * logging a credit neither removes nor moves a row.
 */
export function useMissedRows(missedPeriods: readonly PerkPeriod[]): MissedRows {
  const wallet = useWallet("deferred");
  const [initialPeriods] = useState(missedPeriods);
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const rows = initialPeriods
    .slice(0, rowLimit)
    .flatMap(({ perk, end }) => findPerkPeriod(wallet, perk.key, end) ?? []);
  return {
    rows,
    nextPageRowCount: initialPeriods.slice(rowLimit, rowLimit + PAGE_ROW_COUNT).length,
    showNextPage: () => setRowLimit(rowLimit + PAGE_ROW_COUNT),
  };
}
