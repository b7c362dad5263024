import { useCallback, useEffect, useState } from "react";

import { type Services } from "@/core/services/services";
import { createWalletRepository } from "@/core/storage/wallet-repository";
import { createActionContext } from "@/core/store/action-context";
import { createWalletStore, type WalletStore } from "@/core/store/wallet-store";
import { createRestoredWallet } from "@/domain/backup";
import { createSuccess, mapResult, type Result } from "@/domain/result";
import { createWallet, type Wallet } from "@/domain/wallet";
import { type RecoveryActions } from "@/features/recovery/hooks/use-recovery-screen";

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

  useEffect(() => {
    services.backupFiles
      .deleteSharedCopy()
      .catch((error: unknown) => console.warn("Failed to delete the last export's copy", error));
  }, [services]);

  async function overwriteWallet(backup?: Wallet): Promise<void> {
    const context = createActionContext(services);
    const emptyWallet = createWallet(context);
    const wallet = backup
      ? createRestoredWallet(backup, { ...emptyWallet.settings, hasOnboarded: true }, context.today)
      : emptyWallet;
    await repository.saveWallet(wallet);
    setStoreResult(createSuccess(createWalletStore(wallet, repository, services)));
  }

  return { storeResult, loadWallet, overwriteWallet, readRawData: repository.readRawData };
}
