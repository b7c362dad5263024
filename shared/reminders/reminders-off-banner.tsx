import { openSettings } from "expo-linking";
import { type ReactElement } from "react";

import { useWalletState } from "@/core/store/hooks";
import { Banner } from "@/shared/components/banner";
import { showToast } from "@/shared/feedback/toast-store";

function openSystemSettings(): void {
  openSettings().catch(() =>
    showToast({
      kind: "error",
      message: "Open your phone’s Settings and allow notifications for Earnback.",
    }),
  );
}

/** Renders nothing while notifications are allowed. */
export function RemindersOffBanner(): ReactElement | null {
  const isGranted = useWalletState((state) => state.wallet.settings.notificationsGranted);
  return isGranted ? null : (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title="Reminders off, enable in Settings"
      onPress={openSystemSettings}
    />
  );
}
