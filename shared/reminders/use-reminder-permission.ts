import { useServices } from "@/core/services/services";
import { useDispatch } from "@/core/store/hooks";
import { updateSettings } from "@/domain/actions/settings";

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
