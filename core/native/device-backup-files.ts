import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { type BackupFiles, type OutgoingFile, type PickedFile } from "@/core/services/backup-files";

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

async function pickFile(): Promise<PickedFile | null> {
  // Some Android providers label a .json file as binary, and a type filter would disable it.
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
  if (!assets?.[0]) {
    return null;
  }
  const copy = new File(assets[0].uri);
  return { byteCount: copy.size, readText: () => copy.text(), deleteCopy: () => copy.delete() };
}

async function deleteSharedCopy(): Promise<void> {
  const directory = getShareDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

/** The copy outlives the call, because the receiving app may read it after the sheet closes. */
async function shareFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
  await deleteSharedCopy();
  const copy = new File(getShareDirectory(), name);
  copy.create({ intermediates: true });
  copy.write(text);
  await shareAsync(copy.uri, { mimeType });
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "ERR_PICKER_CANCELLED") {
      return null;
    }
    throw error;
  }
}

async function saveFile({ name, mimeType, text }: OutgoingFile): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) {
    return false;
  }
  const file = directory.createFile(name, mimeType);
  try {
    file.write(text);
  } catch (error) {
    // A partial file would look like a complete backup.
    file.delete();
    throw error;
  }
  return true;
}

export const deviceBackupFiles: BackupFiles = {
  pickFile,
  shareFile,
  saveFile: Platform.OS === "android" ? saveFile : undefined,
  deleteSharedCopy,
};
