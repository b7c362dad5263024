import { useFocusEffect } from "@react-navigation/native";
import { startTransition, useCallback, useState } from "react";

import { type PerkPeriod } from "@/domain/perk-periods";

import { getPeriodKey } from "./perk-labels";

const NO_KEYS: ReadonlySet<string> = new Set();

interface VisiblePeriods {
  readonly visiblePeriods: PerkPeriod[];
  /** Pass as a row's `onClaimed`. */
  readonly retainPeriod: (period: PerkPeriod) => void;
}

/**
 * Filters `periods` to the open ones and those claimed since the screen gained focus, so that a
 * claimed row shows its check mark in place and no other row moves under the user's finger.
 */
export function useVisiblePeriods(periods: readonly PerkPeriod[]): VisiblePeriods {
  const [retainedKeys, setRetainedKeys] = useState(NO_KEYS);
  useFocusEffect(useCallback(() => () => setRetainedKeys(NO_KEYS), []));
  const retainPeriod = useCallback(
    (period: PerkPeriod) =>
      // In the transition that delivers the claim to the list.
      startTransition(() => setRetainedKeys((keys) => new Set(keys).add(getPeriodKey(period)))),
    [],
  );
  return {
    visiblePeriods: periods.filter(
      (period) => period.isOpen || retainedKeys.has(getPeriodKey(period)),
    ),
    retainPeriod,
  };
}
