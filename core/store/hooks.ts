import { NavigationContext } from "@react-navigation/native";
import { createContext, startTransition, use, useEffect, useState } from "react";
import { useStore } from "zustand";

import { type LocalDate } from "@/domain/dates";
import { isPremium } from "@/domain/free-tier";
import { type Wallet } from "@/domain/wallet";

import { type WalletState, type WalletStore } from "./wallet-store";

/** Long enough for the focused screen to have drawn a change in full. */
const UNFOCUSED_UPDATE_DELAY_MS = 300;

export const WalletStoreContext = createContext<WalletStore | null>(null);

/** Returns the store itself, for handlers that read the latest state without subscribing. */
export function useWalletStore(): WalletStore {
  const store = use(WalletStoreContext);
  if (!store) {
    throw new Error("useWalletStore requires a WalletStoreContext provider");
  }
  return store;
}

export function useWalletState<T>(selector: (state: WalletState) => T): T {
  return useStore(useWalletStore(), selector);
}

/**
 * An `urgent` caller follows a change in the frame that answers the tap, and a `deferred` one in a
 * transition after it. On a screen that is not focused, either follows later or on focus.
 */
export function useWallet(priority: "urgent" | "deferred" = "urgent"): Wallet {
  const store = useWalletStore();
  const navigation = use(NavigationContext);
  const [wallet, setWallet] = useState(store.getState().wallet);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const readWallet = (): void => setWallet(store.getState().wallet);
    // The store can change between the first render and this effect.
    readWallet();
    const unsubscribeFromFocus = navigation?.addListener("focus", readWallet);
    const unsubscribeFromStore = store.subscribe((state, previousState) => {
      if (state.wallet === previousState.wallet) {
        return;
      }
      clearTimeout(timeoutId);
      if (navigation?.isFocused() === false) {
        timeoutId = setTimeout(() => startTransition(readWallet), UNFOCUSED_UPDATE_DELAY_MS);
      } else if (priority === "deferred") {
        startTransition(readWallet);
      } else {
        readWallet();
      }
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribeFromFocus?.();
      unsubscribeFromStore();
    };
  }, [store, navigation, priority]);

  return wallet;
}

export function useToday(): LocalDate {
  return useWalletState((state) => state.today);
}

export function useIsPremium(): boolean {
  return useWalletState((state) => isPremium(state.wallet));
}

export function useDispatch(): WalletState["dispatch"] {
  return useWalletState((state) => state.dispatch);
}
