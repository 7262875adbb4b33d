import { toMagneticBearing } from '@/aviation/declination';

import type { PositionState } from './positionStore';

export type GpsStatus =
  'valid' | 'searching' | 'lost' | 'undetermined' | 'denied' | 'disabled' | 'approximate';

export function selectGpsStatus({ access, fix, lastFix }: PositionState): GpsStatus {
  if (fix) return 'valid';
  if (access !== null && access !== 'precise') return access;
  return lastFix ? 'lost' : 'searching';
}

/** A heading from GPS is the track, so it leaves out wind drift. */
export function selectHeadingSource({ fix }: PositionState): 'gps' | 'compass' | null {
  if (!fix) return null;
  return fix.trackTrueDeg === null ? 'compass' : 'gps';
}

export function selectHeadingMagneticDeg(state: PositionState): number | null {
  if (selectHeadingSource(state) === 'compass') return state.compassHeadingMagneticDeg;
  return toMagneticBearing(state.fix?.trackTrueDeg ?? null, state.declinationDeg);
}
