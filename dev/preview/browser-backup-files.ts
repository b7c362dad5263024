import { type BackupFiles } from "@/core/services/backup-files";

/** Stands in for the share sheet with a download. */
export const browserBackupFiles: BackupFiles = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
