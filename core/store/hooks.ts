import { NavigationContext } from "@react-navigation/native";
import { createContext, use, useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { type LocalDate } from "@/domain/dates";
import { isPremium } from "@/domain/free-tier";
import { type Wallet } from "@/domain/wallet";

import { type WalletState, type WalletStore } from "./wallet-store";

const UNFOCUSED_UPDATE_DELAY_MS = 40;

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

/** A screen that is not focused follows a change later, so that it never delays the tap. */
export function useWallet(): Wallet {
  const store = useWalletStore();
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = store.subscribe(() => {
        clearTimeout(timeoutId);
        if (navigation?.isFocused() === false) {
          timeoutId = setTimeout(onChange, UNFOCUSED_UPDATE_DELAY_MS);
        } else {
          onChange();
        }
      });
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => store.getState().wallet);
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
