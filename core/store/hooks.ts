import { createContext, use } from "react";
import { useStore } from "zustand";

import { type LocalDate } from "@/domain/dates";
import { isPremium } from "@/domain/free-tier";
import { type Wallet } from "@/domain/wallet";

import { type WalletState, type WalletStore } from "./wallet-store";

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

export function useWallet(): Wallet {
  return useWalletState((state) => state.wallet);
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
