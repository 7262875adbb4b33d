import type { EpochMs } from '@/types/time';

import type { HealthKind, HealthReading } from './HealthReading';

export type HealthAccess =
  /** On iOS this means only that the pilot was asked: HealthKit presents a denial as no data. */
  | 'granted'
  /** Not yet asked, or denied. */
  | 'notGranted'
  /** Health Connect must be installed or updated. */
  | 'updateRequired'
  | 'unavailable';

/** Read-only access to the phone's health hub, whichever app wrote the readings. */
export type HealthSource = {
  getAccess(): Promise<HealthAccess>;
  /** Shows the system's prompt, unless the system has stopped offering it. */
  requestAccess(): Promise<void>;
  /** Opens the hub, where the pilot changes the access, or its store page if it needs an update. */
  openHub(): Promise<void>;
  /** Both ends are included. Call it only while the access is `granted`. */
  read(kind: HealthKind, from: EpochMs, to: EpochMs): Promise<HealthReading[]>;
};
