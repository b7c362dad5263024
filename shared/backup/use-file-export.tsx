import { useState, type ReactElement } from "react";

import { type OutgoingFile } from "@/core/services/backup-files";
import { useServices } from "@/core/services/services";
import { showToast } from "@/shared/feedback/toast-store";
import { useExclusiveTask } from "@/shared/tasks/use-exclusive-task";

import { DestinationDialog, type Destination } from "./destination-dialog";
import { showFailureDialog } from "./failure-dialog";

type ExportKind = "backup" | "claims" | "raw-data";

export interface ExportRequest {
  readonly kind: ExportKind;
  readonly title: string;
  readonly createFile: () => OutgoingFile | Promise<OutgoingFile>;
  /** Also called after a cancelled share sheet, which the system does not report. */
  readonly onExported?: () => void;
}

interface FileExport {
  /** The export whose file is being created or sent. */
  readonly activeExport: ExportKind | undefined;
  readonly exportFile: (request: ExportRequest) => void;
  /** The caller renders this. It is null unless the user is choosing a destination. */
  readonly destinationDialog: ReactElement | null;
}

export function useFileExport(): FileExport {
  const { backupFiles } = useServices();
  const { activeTask, runTask } = useExclusiveTask<ExportKind>();
  const [pendingRequest, setPendingRequest] = useState<ExportRequest | null>(null);

  function sendFile(request: ExportRequest, destination: Destination): void {
    setPendingRequest(null);
    runTask(request.kind, async () => {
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
  return { activeExport: activeTask, exportFile, destinationDialog };
}
