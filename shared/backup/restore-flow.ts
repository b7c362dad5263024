import { CATALOG } from "@/catalog/catalog";
import { type BackupFiles } from "@/core/services/backup-files";
import { ValueTooLargeError } from "@/core/storage/json-values";
import { checkBackupSize, describeWalletContents, parseBackup } from "@/domain/backup";
import { formatFullDate } from "@/domain/dates";
import { createFailure, type Result } from "@/domain/result";
import { type Wallet } from "@/domain/wallet";
import { requestConfirmation } from "@/shared/overlays/confirmation";
import { type TaskRunner } from "@/shared/tasks/use-exclusive-task";

import { DISMISSAL_DURATION_MS, showFailureDialog } from "./failure-dialog";

export interface RestoreEffects {
  /** The wallet whose contents are shown beside the backup's, if it is readable and has any. */
  readonly replacedWallet?: Wallet;
  /** Sentences for the confirmation, shown after the contents. */
  readonly notes: readonly string[];
  readonly isDestructive: boolean;
}

interface RestoreOptions {
  readonly backupFiles: BackupFiles;
  readonly runTask: TaskRunner<"restore">;
  readonly describeEffects: (backup: Wallet) => RestoreEffects;
  /** Rejects unless `backup` has replaced the stored wallet. */
  readonly storeBackup: (backup: Wallet) => Promise<void>;
  readonly onRestored?: () => void;
}

/** Resolves with null if the user cancels the picker. */
async function pickBackup(backupFiles: BackupFiles): Promise<Result<Wallet> | null> {
  const file = await backupFiles.pickFile();
  if (!file) {
    return null;
  }
  try {
    return checkBackupSize(file.byteCount) ?? parseBackup(await file.readText(), CATALOG);
  } finally {
    file.deleteCopy();
  }
}

function finishRestore(backup: Wallet, options: RestoreOptions): void {
  options.runTask("restore", () =>
    options.storeBackup(backup).then(options.onRestored, (error: unknown) => {
      console.warn("Failed to store the backup", error);
      const cause =
        error instanceof ValueTooLargeError
          ? "This backup is too large for Earnback to store."
          : "The backup couldn’t be stored. Check your phone’s free space.";
      showFailureDialog({
        title: "Backup not restored",
        message: `${cause}\n\nNothing on this phone has changed.`,
        onRetry: () => finishRestore(backup, options),
      });
    }),
  );
}

function confirmRestore(backup: Wallet, options: RestoreOptions): void {
  const { replacedWallet, notes, isDestructive } = options.describeEffects(backup);
  const { lastBackupOn } = backup.settings;
  const origin = lastBackupOn ? ` from ${formatFullDate(lastBackupOn)}` : "";
  const details = [{ label: `In the backup${origin}`, value: describeWalletContents(backup) }];
  if (replacedWallet) {
    details.push({ label: "On this phone now", value: describeWalletContents(replacedWallet) });
  }
  requestConfirmation({
    title: "Restore this backup?",
    details,
    message: notes.join(" "),
    confirmLabel: isDestructive ? "Replace my wallet" : "Restore",
    isDestructive,
    onConfirm: () => finishRestore(backup, options),
  });
}

/** Picks a file, validates it, asks for confirmation and stores it. */
export function startRestore(options: RestoreOptions): void {
  options.runTask("restore", async () => {
    const result = await pickBackup(options.backupFiles).catch((error: unknown) => {
      console.warn("Failed to read the picked file", error);
      return createFailure(
        "storage-failed",
        "This file couldn’t be read. Check that it’s an Earnback backup and fully downloaded.",
      );
    });
    if (result?.ok) {
      await new Promise((resolve) => setTimeout(resolve, DISMISSAL_DURATION_MS));
      confirmRestore(result.value, options);
    } else if (result) {
      showFailureDialog({
        title: "Can’t restore this file",
        message: `${result.error.message}\n\nNothing on this phone has changed.`,
        retryLabel: "Choose another file",
        onRetry: () => startRestore(options),
      });
    }
  });
}
