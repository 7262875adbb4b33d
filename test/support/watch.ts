import { act } from '@testing-library/react-native';

import type { FakeTransfer } from '@/dev/fakes/createFakeWatchInbox';

import { flushPendingWork, type TestServices } from './renderApp';

export async function sendWatchFlight(services: TestServices, transfer?: FakeTransfer) {
  await act(async () => services.watch.sendFlight(transfer));
  await flushPendingWork();
}
