import { createStore, type StoreApi } from 'zustand';

import { getDeclinationDeg } from '@/aviation/declination';
import { correctWeekRollover, isAccurateFix } from '@/aviation/fixes';
import {
  type AltitudeSample,
  estimateVerticalSpeedFpm,
  VERTICAL_SPEED_WINDOW_MS,
} from '@/aviation/verticalSpeed';
import { FIX_TIMEOUT_MS, GUIDANCE_FIX_TIMEOUT_MS, MIN_TRACK_SPEED_KT } from '@/constants/limits';
import { createStoreContext } from '@/providers/createStoreContext';
import type { Services } from '@/services/Services';
import type { Fix, LocationAccess } from '@/types/position';
import type { EpochMs } from '@/types/time';

export type PositionState = {
  /** `null` until the system has answered. */
  access: LocationAccess | null;
  /** The current fix, or `null` once it has expired. Its track is `null` below 5 kt. */
  fix: Fix | null;
  /** The same fix with the shorter timeout of approach guidance. */
  guidanceFix: Fix | null;
  /** The latest accepted fix, however old. For showing where the aircraft was, never for values. */
  lastFix: Fix | null;
  /** At the position of `lastFix`. */
  declinationDeg: number | null;
  verticalSpeedFpm: number | null;
  compassHeadingMagneticDeg: number | null;
  refreshAccess(): Promise<void>;
  requestAccess(): Promise<void>;
  receiveFix(fix: Fix): void;
  receiveCompassHeading(headingMagneticDeg: number | null): void;
  expireFix(): void;
};

type Timer = ReturnType<typeof setTimeout>;

function removeNoisyTrack(fix: Fix): Fix {
  const isSlow = fix.speedKt !== null && fix.speedKt < MIN_TRACK_SPEED_KT;
  return isSlow ? { ...fix, trackTrueDeg: null } : fix;
}

export function createPositionStore({
  location,
  clock,
}: Pick<Services, 'location' | 'clock'>): StoreApi<PositionState> {
  let previousFixTime: EpochMs | null = null;
  let altitudeSamples: AltitudeSample[] = [];
  let expiryTimers: Timer[] = [];

  /**
   * The system may begin with a cached position. A fix is live if it is recent by the device's
   * clock or, since that clock may be wrong, if it closely follows the fix before it.
   */
  function isLive({ t }: Fix): boolean {
    const isRecent = clock.now() - t < GUIDANCE_FIX_TIMEOUT_MS;
    return isRecent || (previousFixTime !== null && Math.abs(t - previousFixTime) < FIX_TIMEOUT_MS);
  }

  /** A repeated or overtaken fix. A larger step back is a change of the clock. */
  function isSuperseded({ t }: Fix): boolean {
    return previousFixTime !== null && t <= previousFixTime && previousFixTime - t < FIX_TIMEOUT_MS;
  }

  function addAltitudeSample({ t, altMslFt }: Fix): void {
    const recentSamples = altitudeSamples.filter(
      (sample) => sample.t < t && t - sample.t <= VERTICAL_SPEED_WINDOW_MS
    );
    altitudeSamples = altMslFt === null ? [] : [...recentSamples, { t, altitudeFt: altMslFt }];
  }

  return createStore<PositionState>()((set, get) => ({
    access: null,
    fix: null,
    guidanceFix: null,
    lastFix: null,
    declinationDeg: null,
    verticalSpeedFpm: null,
    compassHeadingMagneticDeg: null,

    refreshAccess: async () => set({ access: await location.getAccess() }),
    requestAccess: async () => set({ access: await location.requestAccess() }),

    receiveFix(rawFix) {
      const fix = removeNoisyTrack(correctWeekRollover(rawFix, clock.now()));
      if (isSuperseded(fix)) return;
      const isUsable = isLive(fix) && isAccurateFix(fix);
      previousFixTime = fix.t;
      if (!isUsable) return get().expireFix();

      addAltitudeSample(fix);
      expiryTimers.forEach(clearTimeout);
      expiryTimers = [
        setTimeout(() => set({ guidanceFix: null }), GUIDANCE_FIX_TIMEOUT_MS),
        setTimeout(get().expireFix, FIX_TIMEOUT_MS),
      ];
      set({
        fix,
        guidanceFix: fix,
        lastFix: fix,
        declinationDeg: getDeclinationDeg(fix, fix.t),
        verticalSpeedFpm: estimateVerticalSpeedFpm(altitudeSamples),
      });
    },

    receiveCompassHeading(headingMagneticDeg) {
      const roundedHeading = headingMagneticDeg === null ? null : Math.round(headingMagneticDeg);
      if (roundedHeading !== get().compassHeadingMagneticDeg) {
        set({ compassHeadingMagneticDeg: roundedHeading });
      }
    },

    expireFix() {
      expiryTimers.forEach(clearTimeout);
      set({ fix: null, guidanceFix: null, verticalSpeedFpm: null });
    },
  }));
}

export const {
  StoreProvider: PositionStoreProvider,
  useSelector: usePosition,
  useStoreApi: usePositionStore,
} = createStoreContext<PositionState>('Position');
