import type { FileStore, PickedFile } from '@/services/files/FileStore';

import {
  createFakeBackupDirectory,
  type FakeBackupDirectory,
  type TextFiles,
} from './createFakeBackupDirectory';
import { readSharedText } from './readSharedText';

export type BrowserFileStore = FileStore & { backupDirectory: FakeBackupDirectory };

const CACHE_NAME = 'flarepath-backups';

/** Cache storage survives a reload, and has room for tracks, unlike `localStorage`. */
function createCachedTextFiles(): TextFiles {
  const openCache = (): Promise<Cache> => caches.open(CACHE_NAME);
  return {
    async listNames() {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
    async read(name) {
      const response = await (await openCache()).match(`/${name}`);
      if (!response) throw new Error(`File ${name} does not exist`);
      return response.text();
    },
    write: async (name, text) => (await openCache()).put(`/${name}`, new Response(text)),
    delete: async (name) => void (await (await openCache()).delete(`/${name}`)),
    clear: async () => void (await caches.delete(CACHE_NAME)),
  };
}

function convertToPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    release: () => undefined,
  };
}

/** Picks through a file input, and shares as a download. */
export function createBrowserFileStore(): BrowserFileStore {
  return {
    pickFiles: ({ allowsMultiple }) =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.multiple = allowsMultiple;
        input.onchange = () => resolve(Array.from(input.files ?? [], convertToPickedFile));
        input.oncancel = () => resolve([]);
        input.click();
      }),
    async shareFile(file) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        new Blob([await readSharedText(file)], { type: file.mimeType })
      );
      link.download = file.name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    backupDirectory: createFakeBackupDirectory(createCachedTextFiles()),
  };
}
