import { useServices } from "@/core/services/services";
import { useWalletStore } from "@/core/store/hooks";
import { applyDeviceSettings } from "@/domain/actions/settings";
import { getReadOnlyCardIds } from "@/domain/free-tier";
import { formatQuantity } from "@/domain/text";
import { type Wallet } from "@/domain/wallet";
import { showToast } from "@/shared/feedback/toast-store";
import { useExclusiveTask } from "@/shared/tasks/use-exclusive-task";

import { startRestore, type RestoreEffects } from "./restore-flow";

interface BackupRestore {
  /** Replaces the wallet with a backup that the user picks and confirms. */
  readonly restoreBackup: () => void;
  /** True while the file is picked, validated or stored. */
  readonly isRestoring: boolean;
}

function describeEffects(backup: Wallet, wallet: Wallet): RestoreEffects {
  const isDestructive = wallet.userCards.length > 0 || wallet.persons.length > 1;
  const readOnlyCount = getReadOnlyCardIds(applyDeviceSettings(backup, wallet.settings)).size;
  const notes = isDestructive
    ? ["The backup replaces your wallet and settings. This can’t be undone."]
    : ["This phone has no cards yet, so only your settings are replaced."];
  if (readOnlyCount > 0) {
    notes.push(`On the free plan, ${formatQuantity(readOnlyCount, "card")} will be read-only.`);
  }
  return { replacedWallet: isDestructive ? wallet : undefined, notes, isDestructive };
}

/** Calls `onRestored` once the backup is stored and shown. */
export function useRestoreBackup(onRestored?: () => void): BackupRestore {
  const { backupFiles } = useServices();
  const store = useWalletStore();
  const { activeTask, runTask } = useExclusiveTask<"restore">();

  function restoreBackup(): void {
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

  return { restoreBackup, isRestoring: activeTask === "restore" };
}
