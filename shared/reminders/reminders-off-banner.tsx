import { openSettings } from "expo-linking";
import { type ReactElement } from "react";

import { useServices } from "@/core/services/services";
import { useWalletState } from "@/core/store/hooks";
import { Banner } from "@/shared/components/banner";
import { showToast } from "@/shared/feedback/toast-store";

import { useRequestReminderPermission } from "./use-reminder-permission";

/** Renders nothing while notifications are allowed. */
export function RemindersOffBanner(): ReactElement | null {
  const { reminderScheduler } = useServices();
  const requestPermission = useRequestReminderPermission();
  const isGranted = useWalletState((state) => state.wallet.settings.notificationsGranted);

  async function enableReminders(): Promise<void> {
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
  }

  return isGranted ? null : (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title="Reminders off, enable in Settings"
      onPress={enableReminders}
    />
  );
}
