import { MAX_HORIZONTAL_ACCURACY_M } from '@/constants/limits';
import { MS_PER_DAY } from '@/constants/time';
import type { Fix } from '@/types/position';
import type { EpochMs } from '@/types/time';
import type { TrackPoint } from '@/types/track';

/** GPS broadcasts its week number in 10 bits. */
const GPS_ROLLOVER_MS = 1024 * 7 * MS_PER_DAY;

/** Redates a live fix from a receiver that has missed a week number rollover. */
export function correctWeekRollover(fix: Fix, deviceTime: EpochMs): Fix {
  const rolloverCount = Math.round((deviceTime - fix.t) / GPS_ROLLOVER_MS);
  return rolloverCount > 0 ? { ...fix, t: fix.t + rolloverCount * GPS_ROLLOVER_MS } : fix;
}

export function isAccurateFix({ horizontalAccuracyM }: Fix): boolean {
  return horizontalAccuracyM === null || horizontalAccuracyM <= MAX_HORIZONTAL_ACCURACY_M;
}

export function toTrackPoint({ t, lat, lon, altMslFt, speedKt, trackTrueDeg }: Fix): TrackPoint {
  return { t, lat, lon, altMsl: altMslFt, groundElev: null, speedKt, trackDeg: trackTrueDeg };
}
