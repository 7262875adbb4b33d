import type { LatLon } from './geo';
import type { EpochMs } from './time';

/** One position report. Adapters convert altitude to MSL and absent values to `null`. */
export type Fix = LatLon & {
  t: EpochMs;
  altMslFt: number | null;
  speedKt: number | null;
  trackTrueDeg: number | null;
  horizontalAccuracyM: number | null;
  verticalAccuracyFt: number | null;
};

export type LocationAccess = 'undetermined' | 'denied' | 'disabled' | 'approximate' | 'precise';
