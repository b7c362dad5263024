export interface ReminderPermission {
  readonly isGranted: boolean;
  /** False once only the system settings can grant the permission. */
  readonly canAskAgain: boolean;
}

export interface ReminderScheduler {
  getPermission(): Promise<ReminderPermission>;
  /** Shows the system prompt if it can still be shown. */
  requestPermission(): Promise<ReminderPermission>;
}
