import type { LocationObject, LocationObjectCoords } from 'expo-location';
import { Platform } from 'react-native';

import { toMslAltitudeFt } from '@/aviation/geoid';
import { KNOTS_PER_METER_PER_SECOND, METERS_PER_FOOT } from '@/aviation/units';
import type { Fix } from '@/types/position';

export type FixOrigin = 'foregroundWatch' | 'backgroundTask';

/** iOS marks an absent value with a negative number. */
function getNonNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

/** iOS marks an absent altitude through its accuracy, and Android reports it as exactly 0. */
function hasAltitude({ altitude, altitudeAccuracy }: LocationObjectCoords): boolean {
  return Platform.OS === 'ios' ? (altitudeAccuracy ?? 0) > 0 : altitude !== 0;
}

/** In Expo SDK 57 only the iOS foreground watch reports MSL. The rest is ellipsoid height. */
function getAltitudeMslFt(coords: LocationObjectCoords, origin: FixOrigin): number | null {
  if (coords.altitude === null || !hasAltitude(coords)) return null;
  return Platform.OS === 'ios' && origin === 'foregroundWatch'
    ? coords.altitude / METERS_PER_FOOT
    : toMslAltitudeFt(coords.altitude, { lat: coords.latitude, lon: coords.longitude });
}

export function toFix({ coords, timestamp }: LocationObject, origin: FixOrigin): Fix {
  const speedMetersPerSecond = getNonNegative(coords.speed);
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    altMslFt: getAltitudeMslFt(coords, origin),
    speedKt: speedMetersPerSecond && speedMetersPerSecond * KNOTS_PER_METER_PER_SECOND,
    // Android reports an absent track as 0, which is north only while there is a speed.
    trackTrueDeg: speedMetersPerSecond ? getNonNegative(coords.heading) : null,
    // An invalid position has a negative accuracy on iOS.
    horizontalAccuracyM:
      coords.accuracy === null ? null : (getNonNegative(coords.accuracy) ?? Infinity),
    verticalAccuracyFt:
      coords.altitudeAccuracy && coords.altitudeAccuracy > 0
        ? coords.altitudeAccuracy / METERS_PER_FOOT
        : null,
  };
}
