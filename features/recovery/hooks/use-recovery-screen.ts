import { useState, type ReactElement } from "react";

import { useServices } from "@/core/services/services";
import { createActionContext } from "@/core/store/action-context";
import { type Wallet } from "@/domain/wallet";
import { showFailureDialog } from "@/shared/backup/failure-dialog";
import { startRestore } from "@/shared/backup/restore-flow";
import { useFileExport } from "@/shared/backup/use-file-export";
import { requestConfirmation } from "@/shared/overlays/confirmation";
import { useExclusiveTask } from "@/shared/tasks/use-exclusive-task";

export interface RecoveryActions {
  /** Loads the stored wallet again and resolves with whether it opened. */
  readonly loadWallet: () => Promise<boolean>;
  /** Replaces the stored data with `backup`, or with an empty wallet. Rejects if the save fails. */
  readonly overwriteWallet: (backup?: Wallet) => Promise<void>;
  readonly readRawData: () => Promise<Record<string, string | null>>;
}

type RecoveryTask = "retry" | "restore" | "reset";

interface RecoveryScreenModel {
  readonly activeTask: RecoveryTask | undefined;
  readonly isExporting: boolean;
  readonly hasRetryFailed: boolean;
  readonly destinationDialog: ReactElement | null;
  readonly retryLoad: () => void;
  readonly exportRawData: () => void;
  readonly restoreBackup: () => void;
  readonly confirmReset: () => void;
}

export function useRecoveryScreen({
  loadWallet,
  overwriteWallet,
  readRawData,
}: RecoveryActions): RecoveryScreenModel {
  const services = useServices();
  const { activeExport, exportFile, destinationDialog } = useFileExport();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  // One runner for every load and overwrite, because they must not overlap.
  const { activeTask, runTask } = useExclusiveTask<RecoveryTask>();

  function retryLoad(): void {
    runTask("retry", async () => {
      setHasRetryFailed(false);
      const isLoaded = await loadWallet();
      setHasRetryFailed(!isLoaded);
    });
  }

  function exportRawData(): void {
    exportFile({
      kind: "raw-data",
      title: "Save the raw data",
      createFile: async () => ({
        name: `earnback-raw-data-${createActionContext(services).today}.json`,
        mimeType: "application/json",
        text: JSON.stringify(await readRawData()),
      }),
    });
  }

  function restoreBackup(): void {
    startRestore({
      backupFiles: services.backupFiles,
      runTask,
      describeEffects: () => ({
        notes: ["It replaces the wallet that didn’t open. This can’t be undone."],
        isDestructive: true,
      }),
      storeBackup: overwriteWallet,
    });
  }

  function resetWallet(): void {
    runTask("reset", () =>
      overwriteWallet().catch((error: unknown) => {
        console.warn("Failed to store an empty wallet", error);
        showFailureDialog({
          title: "Couldn’t start over",
          message: "A new wallet couldn’t be stored. Check your phone’s free space.",
          onRetry: resetWallet,
        });
      }),
    );
  }

  function confirmReset(): void {
    requestConfirmation({
      title: "Erase this wallet?",
      message:
        "Every card and claim on this phone is deleted for good. To keep a copy, save the raw data first.",
      confirmLabel: "Erase and start over",
      isDestructive: true,
      onConfirm: resetWallet,
    });
  }

  return {
    activeTask,
    isExporting: activeExport === "raw-data",
    hasRetryFailed,
    destinationDialog,
    retryLoad,
    exportRawData,
    restoreBackup,
    confirmReset,
  };
}
