import {
  type ReminderPermission,
  type ReminderScheduler,
} from "@/core/services/reminder-scheduler";

export const PERMISSION_OUTCOMES = ["granted", "denied"] as const;

export type PermissionOutcome = (typeof PERMISSION_OUTCOMES)[number];

export interface MemoryReminderScheduler extends ReminderScheduler {
  setPermission(outcome: PermissionOutcome): void;
}

export function createMemoryReminderScheduler(
  initialOutcome: PermissionOutcome = "granted",
): MemoryReminderScheduler {
  let outcome = initialOutcome;
  const getPermission = async (): Promise<ReminderPermission> => ({
    isGranted: outcome === "granted",
    canAskAgain: false,
  });
  return {
    getPermission,
    requestPermission: getPermission,
    setPermission(nextOutcome) {
      outcome = nextOutcome;
    },
  };
}
