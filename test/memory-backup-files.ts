export function createMemoryBackupFiles() {
  const sharedFiles = [];
  return { sharedFiles, shareFile: async (file) => void sharedFiles.push(file) };
}
