import { createEmitter } from '@/services/createEmitter';
import type { LocationSource } from '@/services/location/LocationSource';
import type { Fix, LocationAccess } from '@/types/position';

export type FakeLocationSource = LocationSource & {
  setAccess(access: LocationAccess): void;
  /** Delivers to the foreground watchers, and to the background task while it runs. */
  emitFixes(fixes: Fix[]): Promise<void>;
  emitCompass(headingMagneticDeg: number | null): void;
  isUpdatingInBackground(): boolean;
};

export function createFakeLocationSource(
  initialAccess: LocationAccess,
  runBackgroundTask: (fixes: Fix[]) => Promise<void>
): FakeLocationSource {
  const fixEvents = createEmitter<Fix>();
  const compassEvents = createEmitter<number | null>();
  let access = initialAccess;
  let isUpdatingInBackground = false;

  return {
    getAccess: async () => access,
    async requestAccess() {
      if (access === 'undetermined') access = 'precise';
      return access;
    },
    watchFixes: fixEvents.subscribe,
    watchCompass: compassEvents.subscribe,
    async startBackgroundUpdates() {
      if (access !== 'precise') throw new Error(`Background updates refused: access is ${access}`);
      isUpdatingInBackground = true;
    },
    async stopBackgroundUpdates() {
      isUpdatingInBackground = false;
    },
    setAccess(value) {
      access = value;
    },
    async emitFixes(fixes) {
      if (access !== 'precise') return;
      fixes.forEach(fixEvents.emit);
      if (isUpdatingInBackground) await runBackgroundTask(fixes);
    },
    emitCompass: compassEvents.emit,
    isUpdatingInBackground: () => isUpdatingInBackground,
  };
}
