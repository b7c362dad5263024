import { useServices } from "@/core/services/services";
import { useWalletStore } from "@/core/store/hooks";
import { applyDeviceSettings } from "@/domain/actions/settings";
import { describeWalletContents } from "@/domain/backup";
import { getReadOnlyCardIds } from "@/domain/free-tier";
import { formatQuantity } from "@/domain/text";
import { type Wallet } from "@/domain/wallet";
import { showToast } from "@/shared/feedback/toast-store";

import { startRestore, type RestoreEffects } from "./restore-flow";
import { useExclusiveTask } from "./use-exclusive-task";

interface RestoreBackupOptions {
  /** Called once the backup is stored and shown. */
  readonly onRestored?: () => void;
}

function describeEffects(backup: Wallet, wallet: Wallet): RestoreEffects {
  const isDestructive = wallet.userCards.length > 0 || wallet.persons.length > 1;
  const readOnlyCount = getReadOnlyCardIds(applyDeviceSettings(backup, wallet.settings)).size;
  const notes = isDestructive
    ? [
        `On this phone now:\n${describeWalletContents(wallet)}`,
        "The backup replaces your wallet and settings. This can’t be undone.",
      ]
    : ["This phone has no cards yet, so only your settings are replaced."];
  if (readOnlyCount > 0) {
    notes.push(`On the free plan, ${formatQuantity(readOnlyCount, "card")} will be read-only.`);
  }
  return { notes, isDestructive };
}

/** Returns the handler that replaces the wallet with a backup that the user picks and confirms. */
export function useRestoreBackup({ onRestored }: RestoreBackupOptions = {}): () => void {
  const { backupFiles } = useServices();
  const store = useWalletStore();
  const runTask = useExclusiveTask();
  return () =>
    startRestore({
      backupFiles,
      runTask,
      describeEffects: (backup) => describeEffects(backup, store.getState().wallet),
      storeBackup: store.getState().replaceWallet,
      onRestored() {
        showToast({ kind: "success", message: "Backup restored" });
        onRestored?.();
      },
    });
}
