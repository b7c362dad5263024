import { shallow } from "zustand/shallow";
import { createStore, type StoreApi } from "zustand/vanilla";

import { CATALOG } from "@/catalog/catalog";
import { type Services } from "@/core/services/services";
import { type WalletRepository } from "@/core/storage/wallet-repository";
import { refreshWallet } from "@/domain/actions/refresh-wallet";
import { applyDeviceSettings } from "@/domain/actions/settings";
import { createRestoredWallet } from "@/domain/backup";
import { type LocalDate } from "@/domain/dates";
import { type Result } from "@/domain/result";
import { type Wallet, type WalletAction } from "@/domain/wallet";

import { createActionContext } from "./action-context";
import { createSerialTask } from "./serial-task";

/** Long enough for the change to be drawn before the save takes the JavaScript thread. */
const SAVE_DELAY_MS = 50;
const SAVE_RETRY_DELAY_MS = 5_000;

export interface WalletState {
  readonly wallet: Wallet;
  readonly today: LocalDate;
  readonly hasSaveFailed: boolean;
  /** Applies `action`. On success the change is visible at once and saved in the background. */
  readonly dispatch: <Input>(action: WalletAction<Input>, input: NoInfer<Input>) => Result<Wallet>;
  /** Stores an imported wallet and then shows it. On rejection the current wallet stays. */
  readonly replaceWallet: (wallet: Wallet) => Promise<void>;
  /** Re-reads the date and applies whatever fell due. */
  readonly refreshToday: () => void;
  /** Saves any unsaved change without the usual delay. */
  readonly flushChanges: () => Promise<void>;
  /** Cancels the waiting save or retry. */
  readonly cancelSave: () => void;
}

export type WalletStore = StoreApi<WalletState>;

export function createWalletStore(
  storedWallet: Wallet,
  repository: WalletRepository,
  services: Pick<Services, "clock" | "createId">,
): WalletStore {
  /** Undefined after a failed save, which may or may not have reached storage. */
  let savedWallet: Wallet | undefined = storedWallet;

  async function saveWallet(wallet: Wallet): Promise<void> {
    savedWallet = undefined;
    await repository.saveWallet(wallet);
    savedWallet = wallet;
  }

  return createStore<WalletState>((set, get) => {
    const saveTask = createSerialTask(async () => {
      const { wallet } = get();
      try {
        if (wallet !== savedWallet) {
          await saveWallet(wallet);
          set({ hasSaveFailed: false });
        }
      } catch (error) {
        console.warn("Failed to save the wallet", error);
        set({ hasSaveFailed: true });
        saveTask.schedule(SAVE_RETRY_DELAY_MS);
      }
    });

    function commitWallet(wallet: Wallet, today: LocalDate): void {
      if (wallet !== get().wallet) {
        saveTask.schedule(SAVE_DELAY_MS);
      }
      set({ wallet, today });
    }

    return {
      wallet: storedWallet,
      today: createActionContext(services).today,
      hasSaveFailed: false,
      dispatch(action, input) {
        const context = createActionContext(services);
        const result = action(get().wallet, input, context);
        if (result.ok) {
          commitWallet(result.value, context.today);
        }
        return result;
      },
      replaceWallet: (importedWallet) =>
        saveTask.runExclusive(async () => {
          const context = createActionContext(services);
          const restored = createRestoredWallet(
            importedWallet,
            get().wallet.settings,
            context.today,
          );
          const wallet = refreshWallet(restored, CATALOG, context);
          await saveWallet(wallet);
          // The entitlement or the permission can change while the save is running.
          const latest = applyDeviceSettings(wallet, get().wallet.settings);
          commitWallet(shallow(latest.settings, wallet.settings) ? wallet : latest, context.today);
          set({ hasSaveFailed: false });
        }),
      refreshToday() {
        const context = createActionContext(services);
        commitWallet(refreshWallet(get().wallet, CATALOG, context), context.today);
      },
      flushChanges: saveTask.runNow,
      cancelSave: saveTask.cancel,
    };
  });
}
