import { useEffect, useEffectEvent, useRef } from "react";
import { Keyboard } from "react-native";

import { navigationRef } from "@/core/navigation/navigation-ref";
import { useNotificationOpenStore } from "@/core/navigation/notification-open-store";
import { type StackParamList, type TabParamList } from "@/core/navigation/routes";
import { subscribeToBackground, subscribeToForeground } from "@/core/store/app-state";
import { useWalletStore } from "@/core/store/hooks";
import { updateSettings } from "@/domain/actions/settings";
import { isRecapDue } from "@/domain/recap";
import { type Settings } from "@/domain/schemas/wallet";
import { openDialogFlag } from "@/shared/overlays/dialog";
import { useIsSheetOpen } from "@/shared/overlays/open-sheets";

/** The OS reports a notification tap shortly after the foreground event that the tap caused. */
const OPEN_DELAY_MS = 400;

/** A recap that a notification tap closes sooner than this was not read, and becomes due again. */
const MIN_VIEW_DURATION_MS = 2_000;

/** The screens without a form or a purchase in progress. */
const INTERRUPTIBLE_ROUTES: readonly (keyof StackParamList | keyof TabParamList)[] = [
  "Wallet",
  "Credits",
  "Insights",
  "Settings",
  "CardDetail",
];

interface AutoOpen {
  readonly timestamp: number;
  readonly previousRecapMonth: Settings["lastRecapMonth"];
}

function isScreenInterruptible(): boolean {
  const routeName = navigationRef.getCurrentRoute()?.name;
  return (
    INTERRUPTIBLE_ROUTES.some((name) => name === routeName) &&
    !Keyboard.isVisible() &&
    !openDialogFlag.isHeld() &&
    !useNotificationOpenStore.getState().isOpenedFromNotification
  );
}

/** Opens a due recap on launch and on foreground. If the user is busy, it waits for the next one. */
export function useRecapAutoOpen(): void {
  const store = useWalletStore();
  const isSheetOpen = useIsSheetOpen();
  const autoOpenRef = useRef<AutoOpen>(undefined);

  const openDueRecap = useEffectEvent(() => {
    const { wallet, today } = store.getState();
    if (isRecapDue(wallet, today) && !isSheetOpen && isScreenInterruptible()) {
      autoOpenRef.current = {
        timestamp: Date.now(),
        previousRecapMonth: wallet.settings.lastRecapMonth,
      };
      navigationRef.navigate("Recap");
    }
  });

  const postponeUnreadRecap = useEffectEvent(() => {
    const autoOpen = autoOpenRef.current;
    if (autoOpen && Date.now() - autoOpen.timestamp < MIN_VIEW_DURATION_MS) {
      store.getState().dispatch(updateSettings, { lastRecapMonth: autoOpen.previousRecapMonth });
    }
  });

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const cancelOpen = (): void => clearTimeout(timeoutId);
    const scheduleOpen = (): void => {
      cancelOpen();
      timeoutId = setTimeout(() => openDueRecap(), OPEN_DELAY_MS);
    };

    scheduleOpen();
    const unsubscribers = [
      subscribeToForeground(scheduleOpen),
      subscribeToBackground(cancelOpen),
      useNotificationOpenStore.subscribe(({ isOpenedFromNotification }) => {
        if (isOpenedFromNotification) {
          postponeUnreadRecap();
        }
      }),
    ];
    return () => {
      cancelOpen();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, []);
}
