export type PickedFile = {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
  /** Deletes the temporary copy that the picker made. */
  release(): void;
};

export type SharedFile = { name: string; mimeType: string; text: string };

export type FileStore = {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  shareFile(file: SharedFile): Promise<void>;
};
