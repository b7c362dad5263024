import { useShallow } from "zustand/react/shallow";

import { useWalletState } from "@/core/store/hooks";
import { getEarlierDate } from "@/domain/dates";
import { findPerkPeriod, type PerkPeriod } from "@/domain/perk-periods";

/**
 * Returns `period`, which comes from a deferred wallet, with the balance that it has in the store.
 * Only a change to that balance renders the caller again.
 */
export function useLivePeriod(period: PerkPeriod): PerkPeriod {
  const balance = useWalletState(
    useShallow(({ wallet, today }) => {
      const { claimed, remaining, remainingUseCount, isOpen } =
        findPerkPeriod(wallet, period.perk.key, getEarlierDate(today, period.end)) ?? period;
      return { claimed, remaining, remainingUseCount, isOpen };
    }),
  );
  return { ...period, ...balance };
}
