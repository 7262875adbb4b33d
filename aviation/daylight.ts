import { getPosition } from 'suncalc';

import type { LatLon } from '@/types/geo';
import type { EpochMs } from '@/types/time';

const CIVIL_TWILIGHT_SUN_ALTITUDE_DEG = -6;
/** suncalc adds this refraction below the horizon, but twilight is defined without refraction. */
const SUNCALC_REFRACTION_DEG = 0.484;

/** Night runs from the end of evening civil twilight to the start of morning civil twilight. */
export function isNight({ lat, lon }: LatLon, time: EpochMs): boolean {
  const { altitude } = getPosition(new Date(time), lat, lon);
  return altitude - SUNCALC_REFRACTION_DEG < CIVIL_TWILIGHT_SUN_ALTITUDE_DEG;
}
