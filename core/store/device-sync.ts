import { type Entitlement } from "@/core/services/entitlements";
import { type Services } from "@/core/services/services";
import { setEntitlement, updateSettings } from "@/domain/actions/settings";
import { addDays, getZonedInstant } from "@/domain/dates";

import { subscribeToBackground, subscribeToForeground } from "./app-state";
import { type WalletStore } from "./wallet-store";

/**
 * Keeps the date, entitlement and notification permission of `store` current: now, on each
 * foreground and at local midnight. Returns the function that stops it.
 */
export function startDeviceSync(
  store: WalletStore,
  { clock, entitlements, reminderScheduler }: Services,
): () => void {
  const { dispatch, refreshToday, flushChanges, cancelSave } = store.getState();
  let midnightTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function storeEntitlement(entitlement: Entitlement): void {
    dispatch(setEntitlement, entitlement);
  }

  function readDeviceState(): void {
    refreshToday();
    entitlements.getEntitlement().then(storeEntitlement, () => {
      // Being offline is normal and never downgrades: the stored entitlement stands.
    });
    reminderScheduler.getPermission().then(
      ({ isGranted }) => dispatch(updateSettings, { notificationsGranted: isGranted }),
      (error: unknown) => console.warn("Failed to read the notification permission", error),
    );
    const midnight = getZonedInstant(addDays(store.getState().today, 1), 0, clock.getTimeZone());
    clearTimeout(midnightTimeoutId);
    midnightTimeoutId = setTimeout(
      readDeviceState,
      Math.max(1_000, Date.parse(midnight) - clock.getNow().getTime()),
    );
  }

  readDeviceState();
  const unsubscribers = [
    entitlements.subscribe(storeEntitlement),
    subscribeToForeground(readDeviceState),
    subscribeToBackground(flushChanges),
  ];
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(midnightTimeoutId);
    void flushChanges().then(cancelSave);
  };
}
