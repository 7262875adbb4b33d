import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type {
  FileStore,
  LargeSharedFile,
  PickedFile,
  SharedFile,
} from '@/services/files/FileStore';

import { createBackupDirectory } from './createBackupDirectory';

function convertToPickedFile({ name, uri }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  return {
    name,
    sizeBytes: file.size,
    async readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    release() {
      if (file.exists) file.delete();
    },
  };
}

async function writeSharedFile(
  directory: Directory,
  content: SharedFile | LargeSharedFile
): Promise<File> {
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, content.name);
    file.create();
    if ('text' in content) file.write(content.text);
    else await content.writeParts((text) => file.write(text, { append: true }));
    return file;
  } catch (error) {
    // The partial file may be what filled the disk.
    directory.delete();
    throw error;
  }
}

/** An export continues after its screen closes, so shares can overlap. Each has its own directory. */
function createFileSharer(): FileStore['shareFile'] {
  let startedShareCount = 0;
  let activeShareCount = 0;
  return async (content) => {
    const parentDirectory = new Directory(Paths.cache, 'shared');
    // The receiving app may read a file after the sheet has closed, so it stays until the next share.
    if (activeShareCount === 0 && parentDirectory.exists) parentDirectory.delete();
    startedShareCount++;
    activeShareCount++;
    try {
      const directory = new Directory(parentDirectory, String(startedShareCount));
      const file = await writeSharedFile(directory, content);
      await shareAsync(file.uri, { mimeType: content.mimeType });
    } finally {
      activeShareCount--;
    }
  };
}

export function createFileStore(): FileStore {
  return {
    async pickFiles({ allowsMultiple }) {
      // No type filter: providers report GPX, OpenAir and JSON Lines under varying MIME types.
      const result = await getDocumentAsync({
        multiple: allowsMultiple,
        copyToCacheDirectory: true,
      });
      return result.canceled ? [] : result.assets.map(convertToPickedFile);
    },
    shareFile: createFileSharer(),
    backupDirectory: createBackupDirectory(),
  };
}
