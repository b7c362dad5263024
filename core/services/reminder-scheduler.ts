import { type ReminderNotification, type TapTarget } from "@/domain/reminder-notifications";

export interface ReminderPermission {
  readonly isGranted: boolean;
  /** False once only the system settings can grant the permission. */
  readonly canAskAgain: boolean;
}

export type TapListener = (target: TapTarget) => void;

export interface ReminderScheduler {
  getPermission(): Promise<ReminderPermission>;
  /** Shows the system prompt if it can still be shown. */
  requestPermission(): Promise<ReminderPermission>;
  /** Makes `notifications` the only pending ones. Calls must not overlap. */
  replaceNotifications(notifications: readonly ReminderNotification[]): Promise<void>;
  /**
   * Reports each notification tap once: the one that launched the app, before returning.
   * Returns the function that unsubscribes `listener`.
   */
  subscribeToTaps(listener: TapListener): () => void;
}
