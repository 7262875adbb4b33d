import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStore, PickedFile } from '@/services/files/FileStore';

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

/** The receiving app may read a shared file after the sheet has closed, so it stays until the next. */
function createSharedFile(name: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, name);
  file.create();
  return file;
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
    async shareFile(content) {
      const file = createSharedFile(content.name);
      if ('text' in content) file.write(content.text);
      else await content.writeParts((text) => file.write(text, { append: true }));
      await shareAsync(file.uri, { mimeType: content.mimeType });
    },
    backupDirectory: createBackupDirectory(),
  };
}
