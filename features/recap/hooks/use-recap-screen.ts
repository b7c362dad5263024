import { useLayoutEffect, useMemo } from "react";

import { useDispatch, useToday, useWallet } from "@/core/store/hooks";
import { markRecapSeen } from "@/domain/actions/recap";
import { calculateRecap, type Recap } from "@/domain/recap";

/** Returns the current recap and marks it as seen, however it was opened. */
export function useRecapScreen(): Recap {
  const wallet = useWallet("deferred");
  const today = useToday();
  const dispatch = useDispatch();
  // A passive effect could run after `useRecapAutoOpen` has postponed the recap, and undo that.
  useLayoutEffect(() => {
    dispatch(markRecapSeen, { seenOn: today });
  }, [dispatch, today]);
  return useMemo(() => calculateRecap(wallet, today), [wallet, today]);
}
