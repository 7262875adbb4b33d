import type { Unsubscribe } from '../createEmitter';

export type NetworkStatus = {
  isOnline(): boolean;
  subscribe(listener: () => void): Unsubscribe;
};
