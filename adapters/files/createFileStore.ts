import type { FileStore } from '@/services/files/FileStore';

export function createFileStore(): FileStore {
  return {
    pickFiles: async () => [],
    shareFile: async () => undefined,
    backupDirectory: {
      getLocation: () => ({ kind: 'private' }),
      chooseLocation: async () => false,
      listFiles: async () => [],
      createFile: async () => undefined,
    },
  };
}
