import { type ReactElement } from "react";

import { useServices } from "@/core/services/services";
import { useToday, useWalletState, useWalletStore } from "@/core/store/hooks";
import { serializeClaimsCsv } from "@/domain/claims-csv";
import { countDaysLeft, formatShortDate, type LocalDate } from "@/domain/dates";
import { createBackupRequest } from "@/shared/backup/backup-request";
import { useFileExport } from "@/shared/backup/use-file-export";
import { useRestoreBackup } from "@/shared/backup/use-restore-backup";
import { ListGroup, MenuRow } from "@/shared/components/list";
import { showToast } from "@/shared/feedback/toast-store";
import { CATEGORY_LABELS } from "@/shared/perks/perk-labels";

const MAX_RELATIVE_DAY_COUNT = 60;

function formatLastExport(lastBackupOn: LocalDate | undefined, today: LocalDate): string {
  if (!lastBackupOn) {
    return "Never exported";
  }
  const dayCount = countDaysLeft(lastBackupOn, today);
  if (dayCount <= 1) {
    return dayCount === 1 ? "Exported yesterday" : "Exported today";
  }
  return dayCount <= MAX_RELATIVE_DAY_COUNT
    ? `Exported ${dayCount} days ago`
    : `Exported ${formatShortDate(lastBackupOn, today)}`;
}

export function BackupSection(): ReactElement {
  const { clock } = useServices();
  const store = useWalletStore();
  const today = useToday();
  const lastBackupOn = useWalletState((state) => state.wallet.settings.lastBackupOn);
  const { restoreBackup, isRestoring } = useRestoreBackup();
  const { activeExport, exportFile, destinationDialog } = useFileExport();

  function exportClaims(): void {
    const { wallet } = store.getState();
    if (wallet.claimsByCardId.size === 0) {
      showToast({ kind: "error", message: "No claims to export yet. Claim a credit first." });
      return;
    }
    exportFile({
      kind: "claims",
      title: "Export claims",
      createFile: () => ({
        name: `earnback-claims-${today}.csv`,
        mimeType: "text/csv",
        text: serializeClaimsCsv(wallet, CATEGORY_LABELS),
      }),
    });
  }

  return (
    <>
      <ListGroup>
        <MenuRow
          icon="tray-arrow-up"
          label="Save a backup"
          value={activeExport === "backup" ? "Exporting…" : formatLastExport(lastBackupOn, today)}
          onPress={() => exportFile(createBackupRequest(store, clock))}
        />
        <MenuRow
          icon="tray-arrow-down"
          label="Restore from a backup"
          value={isRestoring ? "Loading…" : undefined}
          onPress={restoreBackup}
        />
        <MenuRow
          icon="table-arrow-right"
          label="Export claims for a spreadsheet"
          value={activeExport === "claims" ? "Exporting…" : undefined}
          onPress={exportClaims}
        />
      </ListGroup>
      {destinationDialog}
    </>
  );
}
