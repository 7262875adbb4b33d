import type { Clock } from '@/services/device/Clock';
import type { NetworkStatus } from '@/services/device/NetworkStatus';

/** What one fake may need from the others. */
export type FakeEnvironment = { clock: Clock; network: NetworkStatus };
