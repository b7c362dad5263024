import {
  type ReminderPermission,
  type ReminderScheduler,
  type TapListener,
} from "@/core/services/reminder-scheduler";
import { type ReminderNotification, type TapTarget } from "@/domain/reminder-notifications";

/** `undetermined` has not been prompted for yet, and the prompt grants it. */
export const PERMISSION_OUTCOMES = ["granted", "denied", "undetermined"] as const;

type PermissionOutcome = (typeof PERMISSION_OUTCOMES)[number];

interface MemoryReminderScheduler extends ReminderScheduler {
  setPermission(outcome: PermissionOutcome): void;
  getPendingNotifications(): readonly ReminderNotification[];
  /** Reports a tap now or, if the app is not running, at its next launch. */
  tapNotification(target: TapTarget): void;
}

export function createMemoryReminderScheduler(
  initialOutcome: PermissionOutcome = "granted",
): MemoryReminderScheduler {
  let outcome = initialOutcome;
  let pendingNotifications: readonly ReminderNotification[] = [];
  let tapListener: TapListener | undefined;
  const unreportedTaps: TapTarget[] = [];

  const getPermission = async (): Promise<ReminderPermission> => ({
    isGranted: outcome === "granted",
    canAskAgain: outcome === "undetermined",
  });

  function reportTaps(): void {
    if (tapListener) {
      unreportedTaps.splice(0).forEach(tapListener);
    }
  }

  return {
    getPermission,
    requestPermission() {
      outcome = outcome === "undetermined" ? "granted" : outcome;
      return getPermission();
    },
    async replaceNotifications(notifications) {
      pendingNotifications = notifications;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      reportTaps();
      return () => {
        tapListener = undefined;
      };
    },
    setPermission(nextOutcome) {
      outcome = nextOutcome;
    },
    getPendingNotifications: () => pendingNotifications,
    tapNotification(target) {
      unreportedTaps.push(target);
      reportTaps();
    },
  };
}
