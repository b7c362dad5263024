import { type Clock } from "@/core/services/clock";
import { type WalletStore } from "@/core/store/wallet-store";
import { updateSettings } from "@/domain/actions/settings";
import { serializeBackup } from "@/domain/backup";

import { type ExportRequest } from "./use-file-export";

/** Describes a backup export. The file and, once exported, the wallet get today's `lastBackupOn`. */
export function createBackupRequest(store: WalletStore, clock: Clock): ExportRequest {
  const { wallet, today, dispatch } = store.getState();
  const settings = { ...wallet.settings, lastBackupOn: today };
  return {
    kind: "backup",
    title: "Save a backup",
    createFile: () => ({
      name: `earnback-backup-${today}.json`,
      mimeType: "application/json",
      text: serializeBackup({ ...wallet, settings }, clock.getNow().toISOString()),
    }),
    onExported: () => dispatch(updateSettings, { lastBackupOn: today }),
  };
}
