import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '@/providers/createStoreContext';
import type { PendingTransfer, WatchInbox } from '@/services/watch/WatchInbox';
import type { PairingStatus } from '@/services/watch/WatchLink';
import type { WatchReceipt, WatchReceiver } from '@/services/watch/WatchReceiver';

type WatchState = {
  /** `null` until the first answer. */
  pairingStatus: PairingStatus | null;
  pendingTransfers: PendingTransfer[];
  lastReceipt: WatchReceipt | null;
  hasCheckFailed: boolean;
  refresh(): Promise<void>;
  /** Also asks the watch again for the partial transfers. */
  retryTransfers(): Promise<void>;
  discardTransfer(recordingId: string): Promise<void>;
};

export function createWatchStore(inbox: WatchInbox, receiver: WatchReceiver): StoreApi<WatchState> {
  // Keeps an earlier check from overwriting the result of a later one.
  const checkMutex = new Mutex();

  return createStore<WatchState>((set, get) => {
    async function refreshPairingStatus(): Promise<void> {
      set({ pairingStatus: await inbox.getPairingStatus().catch(() => 'unknown' as const) });
    }

    async function checkInbox(): Promise<void> {
      try {
        const pendingTransfers = await receiver.checkInbox();
        const lastReceipt = await receiver.getLastReceipt();
        set({ pendingTransfers, lastReceipt, hasCheckFailed: false });
      } catch {
        set({ hasCheckFailed: true });
      }
    }

    return {
      pairingStatus: null,
      pendingTransfers: [],
      lastReceipt: null,
      hasCheckFailed: false,
      async refresh() {
        await Promise.all([refreshPairingStatus(), checkMutex.runExclusive(checkInbox)]);
      },
      retryTransfers() {
        receiver.resetResendRequests();
        return get().refresh();
      },
      async discardTransfer(recordingId) {
        await inbox.discard(recordingId);
        await get().refresh();
      },
    };
  });
}

export const { StoreProvider: WatchStoreProvider, useSelector: useWatch } =
  createStoreContext<WatchState>('Watch');
