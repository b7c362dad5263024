import { useState, useSyncExternalStore } from "react";

import { navigationRef } from "@/core/navigation/navigation-ref";
import { type PerkSheetRequest } from "@/core/navigation/perk-sheet-store";

function subscribeToNavigation(listener: () => void): () => void {
  return navigationRef.addListener("state", listener);
}

/** Reads the root stack, which `navigate` updates at once. A nested tab follows a render later. */
function getStackRouteKey(): string | undefined {
  return navigationRef.isReady() ? navigationRef.getRootState()?.routes.at(-1)?.key : undefined;
}

/** Returns whether the route that was current when `request` was made is current now. */
export function useIsOriginRouteCurrent(request: PerkSheetRequest | null): boolean {
  const routeKey = useSyncExternalStore(subscribeToNavigation, getStackRouteKey);
  const [origin, setOrigin] = useState<{ request: PerkSheetRequest; routeKey: string }>();
  if (request && routeKey !== undefined && origin?.request !== request) {
    setOrigin({ request, routeKey });
  }
  return origin !== undefined && origin.routeKey === routeKey;
}
