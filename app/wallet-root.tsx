import { useLayoutEffect, type ReactElement } from "react";

import { useServices } from "@/core/services/services";
import { startDeviceSync } from "@/core/store/device-sync";
import { useWalletState, useWalletStore } from "@/core/store/hooks";
import { startReminderWidgetSync } from "@/core/store/reminder-widget-sync";
import { PerkSheetHost } from "@/features/perk-sheet/components/perk-sheet-host";
import { ErrorBoundary } from "@/features/recovery/components/error-boundary";
import { type Toast } from "@/shared/feedback/toast-store";
import { ThemeProvider } from "@/shared/theme/theme-provider";

import { NavigationProvider } from "./navigation/navigation-provider";
import { StackNavigator } from "./navigation/stack-navigator";
import { OverlayProvider } from "./overlay-provider";

/** The app once its wallet has loaded. */
export function WalletRoot(): ReactElement {
  const services = useServices();
  const store = useWalletStore();
  const appearance = useWalletState((state) => state.wallet.settings.appearance);
  const hasSaveFailed = useWalletState((state) => state.hasSaveFailed);

  useLayoutEffect(() => startDeviceSync(store, services), [store, services]);
  useLayoutEffect(() => startReminderWidgetSync(store, services), [store, services]);

  const saveFailureToast: Toast = {
    kind: "error",
    message: "Your latest changes aren’t saved yet. Check your phone’s free space.",
    action: { label: "Retry", onPress: store.getState().flushChanges },
  };
  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary>
        <NavigationProvider>
          <OverlayProvider persistentToast={hasSaveFailed ? saveFailureToast : undefined}>
            <StackNavigator />
            <PerkSheetHost />
          </OverlayProvider>
        </NavigationProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
