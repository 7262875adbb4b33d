import type { FileStore } from '@/services/files/FileStore';

export function createFileStore(): FileStore {
  return { pickFiles: async () => [], shareFile: async () => undefined };
}
