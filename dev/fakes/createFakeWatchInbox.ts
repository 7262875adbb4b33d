import type { WatchInbox } from '@/services/watch/WatchInbox';

import type { FakeEnvironment } from './FakeEnvironment';

export function createFakeWatchInbox(_environment: FakeEnvironment): WatchInbox {
  return {};
}
