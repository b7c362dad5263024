import { type BackupFiles, type OutgoingFile, type PickedFile } from "@/core/services/backup-files";
import { getDocumentAsync } from "expo-document-picker";

async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file
    ? { byteCount: file.size, readText: () => file.text(), deleteCopy: () => undefined }
    : null;
}

async function downloadFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
}

/** Stands in for the share sheet with a download. An Android user agent also gets `saveFile`. */
export const browserBackupFiles: BackupFiles = {
  pickFile,
  shareFile: downloadFile,
  saveFile: /Android/.test(navigator.userAgent)
    ? (file) => downloadFile(file).then(() => true)
    : undefined,
  deleteSharedCopy: async () => undefined,
};
