import { type ReactElement } from "react";

import { useServices } from "@/core/services/services";
import { useWalletStore } from "@/core/store/hooks";
import { createBackupRequest } from "@/shared/backup/backup-request";
import { useFileExport } from "@/shared/backup/use-file-export";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { ToastHost } from "@/shared/feedback/toast-host";
import { Screen, ScreenScroll } from "@/shared/layout/screen";
import { ConfirmationHost } from "@/shared/overlays/confirmation";

/**
 * Replaces the navigator and its overlays, so it has its own hosts. It offers a backup because a
 * crash that repeats would keep Settings out of reach.
 */
export function CrashScreen({ onReset }: { readonly onReset: () => void }): ReactElement {
  const { clock } = useServices();
  const store = useWalletStore();
  const { activeExport, exportFile, destinationDialog } = useFileExport();
  return (
    <Screen>
      <ScreenScroll contentContainerStyle={{ justifyContent: "center" }}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          description="This screen couldn’t be shown. Your cards and claims are still on this phone."
        >
          <Button label="Back to Wallet" onPress={onReset} />
          <Button
            label="Save a backup"
            variant="secondary"
            isLoading={activeExport === "backup"}
            onPress={() => exportFile(createBackupRequest(store, clock))}
          />
        </EmptyState>
      </ScreenScroll>
      {destinationDialog}
      <ToastHost />
      <ConfirmationHost />
    </Screen>
  );
}
