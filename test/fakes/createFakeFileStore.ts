import { createFakeBackupDirectory } from '@/dev/fakes/createFakeBackupDirectory';
import { readSharedText } from '@/dev/fakes/readSharedText';
import type { FileStore, PickedFile, SharedFile } from '@/services/files/FileStore';

/** `sizeBytes` stands in for a file that is larger than its text. */
type FileContent = { name: string; text: string; sizeBytes?: number };

export function createPickedFile(
  { name, text, sizeBytes }: FileContent,
  release = () => {}
): PickedFile {
  const bytes = Buffer.from(text);
  return {
    name,
    sizeBytes: sizeBytes ?? bytes.length,
    readBytes: async (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length)),
    release,
  };
}

export function createFakeFileStore() {
  const queuedSelections: FileContent[][] = [];
  const sharedFiles: SharedFile[] = [];
  const releasedFileNames: string[] = [];
  const backupFiles = new Map<string, string>();

  const fileStore = {
    pickFiles: async (_options) =>
      (queuedSelections.shift() ?? []).map((content) =>
        createPickedFile(content, () => void releasedFileNames.push(content.name))
      ),
    async shareFile(file) {
      sharedFiles.push({
        name: file.name,
        mimeType: file.mimeType,
        text: await readSharedText(file),
      });
    },
    backupDirectory: createFakeBackupDirectory({
      listNames: async () => [...backupFiles.keys()],
      read: async (name) => backupFiles.get(name)!,
      write: async (name, text) => void backupFiles.set(name, text),
      delete: async (name) => void backupFiles.delete(name),
      clear: async () => backupFiles.clear(),
    }),
  } satisfies FileStore;

  return {
    ...fileStore,
    /** Sets what the next `pickFiles` call returns. Without it, the user cancels. */
    queuePickedFiles: (contents: FileContent[]) => void queuedSelections.push(contents),
    sharedFiles,
    releasedFileNames,
    /** The backup directory's text by file name. */
    backupFiles,
  };
}
