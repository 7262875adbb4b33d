import type { FileStore } from '@/services/files/FileStore';

export function createFakeFileStore(): FileStore {
  return { pickFiles: async () => [], shareFile: async () => undefined };
}
