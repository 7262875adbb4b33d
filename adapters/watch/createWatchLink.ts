import { requireNativeModule } from 'expo';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PairingStatus, ReplyKind, WatchLink } from '@/services/watch/WatchLink';

/** Implemented in native/watch-link. */
type WatchLinkModule = {
  /** Creates the directory if it is missing. */
  getInboxUri(): string;
  getPairingStatus(): Promise<PairingStatus>;
  sendReply(kind: ReplyKind, recordingId: string): Promise<void>;
  addListener(eventName: 'onChange', listener: () => void): { remove(): void };
};

export function createWatchLink(): WatchLink {
  const nativeModule = requireNativeModule<WatchLinkModule>('WatchLink');

  function getInboxFile(name: string): File {
    return new File(nativeModule.getInboxUri(), name);
  }

  return {
    platform: Platform.OS === 'ios' ? 'watchOs' : 'wearOs',
    getPairingStatus: () => nativeModule.getPairingStatus(),
    onChange(listener) {
      const subscription = nativeModule.addListener('onChange', listener);
      return () => subscription.remove();
    },
    listFiles: async () =>
      new Directory(nativeModule.getInboxUri())
        .list()
        .filter((entry) => entry instanceof File)
        .map(({ name, size }) => ({ name, sizeBytes: size })),
    readFile: async (name) => getInboxFile(name).text(),
    deleteFile: async (name) => getInboxFile(name).delete(),
    sendReply: (kind, recordingId) => nativeModule.sendReply(kind, recordingId),
  };
}
