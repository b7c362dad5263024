export interface OutgoingFile {
  readonly name: string;
  readonly mimeType: "application/json" | "text/csv";
  readonly text: string;
}

export interface BackupFiles {
  /** Opens the share sheet. Resolves alike whether the user shares or cancels. */
  shareFile(file: OutgoingFile): Promise<void>;
}
