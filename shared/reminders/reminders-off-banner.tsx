import { type ReactElement } from "react";

import { useWalletState } from "@/core/store/hooks";
import { Banner } from "@/shared/components/banner";

import { useEnableReminders } from "./use-reminder-permission";

/** Renders nothing while notifications are allowed. */
export function RemindersOffBanner(): ReactElement | null {
  const enableReminders = useEnableReminders();
  const isGranted = useWalletState((state) => state.wallet.settings.notificationsGranted);
  return isGranted ? null : (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title="Reminders off, enable in Settings"
      onPress={enableReminders}
    />
  );
}
