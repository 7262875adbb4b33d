import type { Unsubscribe } from '../createEmitter';

export type WatchPlatform = 'watchOs' | 'wearOs';

/** `unsupported`: the device cannot pair with a watch, as an iPad cannot. */
export type PairingStatus = 'ready' | 'appNotInstalled' | 'notPaired' | 'unsupported' | 'unknown';

/** `ack` lets the watch delete its recording, and `resend` asks for another attempt. */
export type ReplyKind = 'ack' | 'resend';

export type InboxFile = { name: string; sizeBytes: number };

/** The platform's watch messaging. It moves files and replies, and makes no decisions. */
export type WatchLink = {
  platform: WatchPlatform;
  getPairingStatus(): Promise<PairingStatus>;
  /** Signals a new file or pairing status. Files also arrive while nothing is subscribed. */
  onChange(listener: () => void): Unsubscribe;
  listFiles(): Promise<InboxFile[]>;
  readFile(name: string): Promise<string>;
  deleteFile(name: string): Promise<void>;
  /** Resolves when the platform has queued the reply. */
  sendReply(kind: ReplyKind, recordingId: string): Promise<void>;
};
