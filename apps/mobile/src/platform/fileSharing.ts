export interface SharedFile {
  /** Appends `text` as UTF-8. */
  appendText: (text: string) => void;
  /** Opens the system's share sheet, and resolves when it closes. */
  share: () => Promise<void>;
}

export type SharedFileType = 'json' | 'csv';

export interface FileSharing {
  /** Creates an empty temporary file, replacing one of the same name. */
  createFile(baseName: string, type: SharedFileType): SharedFile;
  /** Deletes every file that `createFile` has made. */
  deleteFiles(): void;
}
