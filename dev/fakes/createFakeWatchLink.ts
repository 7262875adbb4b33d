import { createEmitter } from '@/services/createEmitter';
import type { Clock } from '@/services/device/Clock';
import type { PairingStatus, ReplyKind, WatchLink } from '@/services/watch/WatchLink';

export type FakeWatchLink = WatchLink & {
  replies: { kind: ReplyKind; recordingId: string }[];
  /** Puts a file in the inbox, as the native module does. */
  receiveFile(recordingId: string, text: string, sizeBytes?: number): void;
  setPairingStatus(status: PairingStatus): void;
};

export function createFakeWatchLink(clock: Clock): FakeWatchLink {
  const changeEvents = createEmitter();
  const files = new Map<string, { text: string; sizeBytes: number }>();
  const replies: FakeWatchLink['replies'] = [];
  let pairingStatus: PairingStatus = 'ready';
  let lastReceivedAt = 0;

  return {
    platform: 'watchOs',
    getPairingStatus: async () => pairingStatus,
    onChange: changeEvents.subscribe,
    listFiles: async () => [...files].map(([name, { sizeBytes }]) => ({ name, sizeBytes })),
    async readFile(name) {
      const file = files.get(name);
      if (!file) throw new Error(`File ${name} is not in the inbox`);
      return file.text;
    },
    deleteFile: async (name) => void files.delete(name),
    sendReply: async (kind, recordingId) => void replies.push({ kind, recordingId }),
    replies,
    receiveFile(recordingId, text, sizeBytes = text.length) {
      // The fake clock may stand still, and each attempt needs its own name.
      lastReceivedAt = Math.max(Math.round(clock.now()), lastReceivedAt + 1);
      files.set(`${recordingId}-${lastReceivedAt}.json`, { text, sizeBytes });
      changeEvents.emit();
    },
    setPairingStatus(status) {
      pairingStatus = status;
      changeEvents.emit();
    },
  };
}
