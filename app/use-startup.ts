import { useCallback, useEffect, useState } from "react";

import { type Services } from "@/core/services/services";
import { createWalletRepository } from "@/core/storage/wallet-repository";
import { createActionContext } from "@/core/store/action-context";
import { createWalletStore, type WalletStore } from "@/core/store/wallet-store";
import { applyDeviceSettings } from "@/domain/actions/settings";
import { createSuccess, mapResult, type Result } from "@/domain/result";
import { createWallet, type Wallet } from "@/domain/wallet";
import { type RecoveryActions } from "@/features/recovery/screens/recovery-screen";

interface Startup extends RecoveryActions {
  /** Undefined until the first load ends. A failure has no store, so nothing can write. */
  readonly storeResult: Result<WalletStore> | undefined;
}

export function useStartup(services: Services): Startup {
  const [repository] = useState(() => createWalletRepository(services));
  const [storeResult, setStoreResult] = useState<Result<WalletStore>>();

  const loadWallet = useCallback(
    () =>
      repository.loadWallet().then((result) => {
        const emptyWallet = createWallet(createActionContext(services));
        setStoreResult(
          mapResult(result, (wallet) =>
            createWalletStore(wallet ?? emptyWallet, repository, services),
          ),
        );
        return result.ok;
      }),
    [repository, services],
  );

  useEffect(() => {
    void loadWallet();
  }, [loadWallet]);

  async function overwriteWallet(backup?: Wallet): Promise<void> {
    const emptyWallet = createWallet(createActionContext(services));
    const wallet = backup
      ? applyDeviceSettings(backup, { ...emptyWallet.settings, hasOnboarded: true })
      : emptyWallet;
    await repository.saveWallet(wallet);
    setStoreResult(createSuccess(createWalletStore(wallet, repository, services)));
  }

  return { storeResult, loadWallet, overwriteWallet, readRawData: repository.readRawData };
}
