import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createEmitter } from '@/services/createEmitter';
import type { NetworkStatus } from '@/services/device/NetworkStatus';

/** Counts as online until the system says otherwise. */
export function createNetworkStatus(): NetworkStatus {
  const changes = createEmitter();
  let isOnline = true;

  function applyState({ isConnected, isInternetReachable }: NetworkState): void {
    const wasOnline = isOnline;
    isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== wasOnline) changes.emit();
  }

  addNetworkStateListener(applyState);
  void getNetworkStateAsync().then(applyState);
  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
