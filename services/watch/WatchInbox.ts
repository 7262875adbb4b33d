export type WatchInbox = Record<string, never>;
