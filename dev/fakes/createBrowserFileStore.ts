import type { FileStore } from '@/services/files/FileStore';

export function createBrowserFileStore(): FileStore {
  return { pickFiles: async () => [], shareFile: async () => undefined };
}
