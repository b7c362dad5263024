/** Records exported files. The picker is cancelled until `selectFile` is called. */
export function createMemoryBackupFiles() {
  const sharedFiles = [];
  let selectedFile = null;
  return {
    sharedFiles,
    /** Makes the picker return a file with `text`, and returns that file. */
    selectFile(text, overrides = {}) {
      selectedFile = {
        byteCount: new TextEncoder().encode(text).length,
        readText: jest.fn(async () => text),
        deleteCopy: jest.fn(),
        ...overrides,
      };
      return selectedFile;
    },
    pickFile: jest.fn(async () => selectedFile),
    shareFile: jest.fn(async (file) => void sharedFiles.push(file)),
    deleteSharedCopy: jest.fn(async () => undefined),
  };
}
