import { MIN_TRACK_SPEED_KT } from '@/constants/limits';
import type { Navaid } from '@/types/airport';
import type { LatLon } from '@/types/geo';

import { toMagneticBearing } from './declination';
import { getBearingTrueDeg, getDistanceNm } from './geodesy';

const MIN_STATION_MISALIGNMENT_DEG = 1;

export type Leg = { distanceNm: number; courseMagneticDeg: number | null };

/** `declinationDeg` is the declination at `from`. */
export function computeLeg(from: LatLon, to: LatLon, declinationDeg: number | null): Leg {
  return {
    distanceNm: getDistanceNm(from, to),
    courseMagneticDeg: toMagneticBearing(getBearingTrueDeg(from, to), declinationDeg),
  };
}

/** Assumes the present ground speed. Returns `null` while the aircraft stands still. */
export function computeEteMin(distanceNm: number, speedKt: number | null): number | null {
  return speedKt === null || speedKt < MIN_TRACK_SPEED_KT ? null : (distanceNm / speedKt) * 60;
}

export type Radial = {
  radialMagneticDeg: number | null;
  /** What a VOR receiver reads; `null` unless the station is aligned 1° or more off the model. */
  receiverRadialDeg: number | null;
};

/** `declinationDeg` is the model's declination at the station. */
export function computeRadial(
  navaid: Navaid,
  position: LatLon,
  declinationDeg: number | null
): Radial {
  const bearingTrueDeg = getBearingTrueDeg(navaid, position);
  const isMisaligned =
    navaid.type === 'VOR' &&
    navaid.declination !== null &&
    declinationDeg !== null &&
    Math.abs(navaid.declination - declinationDeg) >= MIN_STATION_MISALIGNMENT_DEG;
  return {
    radialMagneticDeg: toMagneticBearing(bearingTrueDeg, declinationDeg),
    receiverRadialDeg: isMisaligned ? toMagneticBearing(bearingTrueDeg, navaid.declination) : null,
  };
}
