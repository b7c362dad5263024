import { useEffect, useLayoutEffect, useState } from "react";
import { AppState, Linking } from "react-native";

import { useNotificationOpenStore } from "@/core/navigation/notification-open-store";
import { useServices } from "@/core/services/services";
import { WIDGET_URL } from "@/core/services/widget-publisher";
import { useWalletStore } from "@/core/store/hooks";
import { type TapTarget } from "@/domain/reminder-notifications";

import { openTapTarget } from "./open-tap-target";

function setOpenedFromNotification(isOpenedFromNotification: boolean): void {
  useNotificationOpenStore.setState({ isOpenedFromNotification });
}

/** Opens the target of each tap on a notification or widget. Call it above the navigator. */
export function useTapNavigation(): void {
  const { reminderScheduler } = useServices();
  const store = useWalletStore();
  const [tap, setTap] = useState<{ readonly target: TapTarget }>();

  // A layout effect, so that on a cold start the flag is set before the first screen's effects.
  useLayoutEffect(() => {
    const unsubscribeFromTaps = reminderScheduler.subscribeToTaps((target) => {
      setOpenedFromNotification(true);
      setTap({ target });
    });
    const appStateSubscription = AppState.addEventListener("change", (state) => {
      // Not on "inactive", which iOS also reports for Control Center and system prompts.
      if (state === "background") {
        setOpenedFromNotification(false);
      }
    });
    return () => {
      unsubscribeFromTaps();
      appStateSubscription.remove();
      setOpenedFromNotification(false);
    };
  }, [reminderScheduler]);

  // The launch URL needs no handling, because a cold start opens the Wallet.
  useEffect(() => {
    const subscription = Linking.addEventListener("url", ({ url }) => {
      if (url === WIDGET_URL) {
        setTap({ target: { kind: "wallet" } });
      }
    });
    return () => subscription.remove();
  }, []);

  // Runs after the navigator's own effects, so the navigator is ready on a cold start too.
  useEffect(() => {
    if (tap) {
      openTapTarget(store.getState().wallet, tap.target);
    }
  }, [store, tap]);
}
