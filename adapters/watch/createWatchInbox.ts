import { openWatchInbox, type WatchInbox } from '@/services/watch/WatchInbox';

import { createWatchLink } from './createWatchLink';

export function createWatchInbox(): WatchInbox {
  return openWatchInbox(createWatchLink());
}
