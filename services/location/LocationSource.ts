import type { Fix, LocationAccess } from '@/types/position';

import type { Unsubscribe } from '../createEmitter';

/** The text of Android's notification while a recording runs. */
export type BackgroundNotification = { title: string; body: string };

export type LocationSource = {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Delivers about one fix a second while the app is in the foreground. */
  watchFixes(listener: (fix: Fix) => void): Unsubscribe;
  /** Delivers the handset's compass heading, or `null` while the compass is uncalibrated. */
  watchCompass(listener: (headingMagneticDeg: number | null) => void): Unsubscribe;
  /** Starts the task that delivers fixes to the recorder, in foreground and background. */
  startBackgroundUpdates(notification: BackgroundNotification): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
};
