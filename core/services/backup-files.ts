export interface OutgoingFile {
  readonly name: string;
  readonly mimeType: "application/json" | "text/csv";
  readonly text: string;
}

/** The app's temporary copy of a file that the user picked. */
export interface PickedFile {
  readonly byteCount: number;
  readText(): Promise<string>;
  /** Leaves the user's original in place. */
  deleteCopy(): void;
}

export interface BackupFiles {
  /** Opens the file picker. Resolves with null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet. Resolves alike whether the user shares or cancels. */
  shareFile(file: OutgoingFile): Promise<void>;
  /**
   * Writes `file` to a directory that the user picks, and resolves with false if they cancel.
   * Absent where the share sheet itself can save to local storage.
   */
  readonly saveFile?: (file: OutgoingFile) => Promise<boolean>;
  /** Deletes the copy that the last `shareFile` call left for the receiving app. */
  deleteSharedCopy(): Promise<void>;
}
