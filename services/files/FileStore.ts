export type PickedFile = {
  name: string;
  sizeBytes: number;
  /** Reads up to `length` bytes. `readText` decodes them. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the temporary copy that the picker made. */
  release(): void;
};

export type SharedFile = { name: string; mimeType: string; text: string };

/** A file to share that may not fit in memory. `writeParts` appends its text piece by piece. */
export type LargeSharedFile = Omit<SharedFile, 'text'> & {
  writeParts(appendText: (text: string) => void): Promise<void>;
};

export type BackupFile = { name: string; readText(): Promise<string>; delete(): Promise<void> };

export type BackupLocation =
  /** iOS: the app's directory in Files. It cannot be changed. */
  | { kind: 'filesApp' }
  /** Android, until the pilot chooses a directory: private to the app, and deleted with it. */
  | { kind: 'private' }
  | { kind: 'chosen'; name: string };

/** The choice of directory is stored outside the user database, so that it survives its loss. */
export type BackupDirectory = {
  getLocation(): BackupLocation;
  /** Opens the system's directory picker. Resolves to false when the user cancels. */
  chooseLocation(): Promise<boolean>;
  listFiles(): Promise<BackupFile[]>;
  /** `name` must not exist. The write is not atomic: a crash can leave a partial file. */
  createFile(name: string, text: string): Promise<void>;
};

export type FileStore = {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  shareFile(file: SharedFile | LargeSharedFile): Promise<void>;
  backupDirectory: BackupDirectory;
};
