import { type Services } from "@/core/services/services";
import { listNotifications } from "@/domain/reminder-notifications";
import { createWidgetSnapshot } from "@/domain/widget-snapshot";

import { createActionContext } from "./action-context";
import { subscribeToBackground, subscribeToForeground } from "./app-state";
import { createSerialTask } from "./serial-task";
import { type WalletStore } from "./wallet-store";

/** Outlasts the feedback of a tap, and merges a burst of taps into one rebuild. */
const REBUILD_DELAY_MS = 600;

/** A value that is derived from the wallet and stored by the OS. */
interface Output<T> {
  readonly buildValue: () => T;
  readonly writeValue: (value: T) => Promise<void>;
  readonly failureMessage: string;
}

/** Returns the function that rebuilds `output` and writes it, if it changed or `isForced`. */
function createUpdater<T>(output: Output<T>): (isForced: boolean) => Promise<void> {
  let writtenJson: string | undefined;
  return async (isForced) => {
    try {
      const value = output.buildValue();
      const json = JSON.stringify(value);
      if (isForced || json !== writtenJson) {
        await output.writeValue(value);
        writtenJson = json;
      }
    } catch (error) {
      writtenJson = undefined;
      console.warn(output.failureMessage, error);
    }
  };
}

/**
 * Rebuilds the pending notifications and the widget snapshot on launch, on foreground and after
 * each change of the wallet or date in `store`. Returns the function that stops it.
 */
export function startReminderWidgetSync(store: WalletStore, services: Services): () => void {
  const { clock, reminderScheduler, widgetPublisher } = services;
  const updateReminders = createUpdater({
    buildValue: () =>
      listNotifications(store.getState().wallet, {
        now: clock.getNow(),
        timeZone: clock.getTimeZone(),
      }),
    writeValue: (notifications) => reminderScheduler.replaceNotifications(notifications),
    failureMessage: "Failed to schedule the reminders",
  });
  const updateWidgets = createUpdater({
    buildValue: () => createWidgetSnapshot(store.getState().wallet, createActionContext(services)),
    writeValue: (snapshot) => widgetPublisher.publishSnapshot(snapshot),
    failureMessage: "Failed to publish the widget snapshot",
  });

  // While the app is not active, the OS can clear its alarms or change the time zone.
  let isSystemStateUnknown = true;
  const rebuildTask = createSerialTask(async () => {
    const isForced = isSystemStateUnknown;
    isSystemStateUnknown = false;
    await Promise.all([updateReminders(isForced), updateWidgets(isForced)]);
  });

  rebuildTask.schedule(REBUILD_DELAY_MS);
  const unsubscribers = [
    store.subscribe((state, previousState) => {
      if (state.wallet !== previousState.wallet || state.today !== previousState.today) {
        rebuildTask.schedule(REBUILD_DELAY_MS);
      }
    }),
    subscribeToForeground(() => {
      isSystemStateUnknown = true;
      rebuildTask.schedule(REBUILD_DELAY_MS);
    }),
    subscribeToBackground(rebuildTask.runNow),
  ];
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    rebuildTask.cancel();
  };
}
