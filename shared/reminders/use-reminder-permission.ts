import { openSettings } from "expo-linking";

import { useServices } from "@/core/services/services";
import { useDispatch } from "@/core/store/hooks";
import { updateSettings } from "@/domain/actions/settings";
import { showToast } from "@/shared/feedback/toast-store";

/** Returns the function that shows the system's permission prompt and stores the answer. */
export function useRequestReminderPermission(): () => Promise<void> {
  const { reminderScheduler } = useServices();
  const dispatch = useDispatch();
  return async () => {
    try {
      const { isGranted } = await reminderScheduler.requestPermission();
      dispatch(updateSettings, { notificationsGranted: isGranted });
    } catch (error) {
      console.warn("Failed to request the notification permission", error);
    }
  };
}

/** Returns the function that shows the prompt while it can be shown, or else the system settings. */
export function useEnableReminders(): () => Promise<void> {
  const { reminderScheduler } = useServices();
  const requestPermission = useRequestReminderPermission();
  return async () => {
    try {
      // iOS lists no notification setting for an app that has never shown the prompt.
      const { canAskAgain } = await reminderScheduler.getPermission();
      await (canAskAgain ? requestPermission() : openSettings());
    } catch {
      showToast({
        kind: "error",
        message: "Open your phone’s Settings and allow notifications for Earnback.",
      });
    }
  };
}
