import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { type BackupFiles } from "@/core/services/backup-files";

export const deviceBackupFiles: BackupFiles = {
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
