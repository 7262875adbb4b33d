import { createEmitter } from '@/services/createEmitter';
import type { NetworkStatus } from '@/services/device/NetworkStatus';

export type FakeNetworkStatus = NetworkStatus & { setOnline(isOnline: boolean): void };

export function createFakeNetworkStatus(): FakeNetworkStatus {
  const changes = createEmitter();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline(value) {
      isOnline = value;
      changes.emit();
    },
  };
}
