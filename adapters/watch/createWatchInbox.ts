import type { WatchInbox } from '@/services/watch/WatchInbox';

export function createWatchInbox(): WatchInbox {
  return {};
}
