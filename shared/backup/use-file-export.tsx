import { useState, type ReactElement } from "react";

import { type OutgoingFile } from "@/core/services/backup-files";
import { useServices } from "@/core/services/services";
import { showToast } from "@/shared/feedback/toast-store";

import { DestinationDialog, type Destination } from "./destination-dialog";
import { showFailureDialog } from "./failure-dialog";
import { useExclusiveTask } from "./use-exclusive-task";

export interface ExportRequest {
  readonly title: string;
  readonly createFile: () => OutgoingFile | Promise<OutgoingFile>;
  /** Also called after a cancelled share sheet, which the system does not report. */
  readonly onExported?: () => void;
}

interface FileExport {
  readonly exportFile: (request: ExportRequest) => void;
  /** The caller renders this. It is null unless the user is choosing a destination. */
  readonly destinationDialog: ReactElement | null;
}

export function useFileExport(): FileExport {
  const { backupFiles } = useServices();
  const runTask = useExclusiveTask();
  const [pendingRequest, setPendingRequest] = useState<ExportRequest | null>(null);

  function sendFile(request: ExportRequest, destination: Destination): void {
    setPendingRequest(null);
    runTask(async () => {
      try {
        const file = await request.createFile();
        if (destination === "share-sheet") {
          await backupFiles.shareFile(file);
          request.onExported?.();
        } else if (await backupFiles.saveFile?.(file)) {
          showToast({ kind: "success", message: "Exported to the folder you picked" });
          request.onExported?.();
        }
      } catch (error) {
        console.warn(`Failed to export a file to destination=${destination}`, error);
        showFailureDialog({
          title: "Nothing was exported",
          message: "The file couldn’t be created. Check your phone’s free space.",
          onRetry: () => exportFile(request),
        });
      }
    });
  }

  function exportFile(request: ExportRequest): void {
    if (backupFiles.saveFile) {
      setPendingRequest(request);
    } else {
      sendFile(request, "share-sheet");
    }
  }

  const destinationDialog = pendingRequest && (
    <DestinationDialog
      title={pendingRequest.title}
      onSelect={(destination) => sendFile(pendingRequest, destination)}
      onClose={() => setPendingRequest(null)}
    />
  );
  return { exportFile, destinationDialog };
}
