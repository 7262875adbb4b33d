import { KNOTS_PER_METER_PER_SECOND, METERS_PER_FOOT } from '@/aviation/units';
import { type FilePoint, FLIGHT_FILE_VERSION } from '@/services/watch/readFlightFile';
import type { Fix } from '@/types/position';

function toFilePoint(fix: Fix): FilePoint {
  return [
    fix.t,
    fix.lat,
    fix.lon,
    fix.altMslFt === null ? null : fix.altMslFt * METERS_PER_FOOT,
    fix.speedKt === null ? null : fix.speedKt / KNOTS_PER_METER_PER_SECOND,
    fix.trackTrueDeg,
    fix.horizontalAccuracyM,
  ];
}

/** Returns the file that a watch sends for `fixes`. `overrides` replaces envelope fields. */
export function writeWatchFile(id: string, fixes: Fix[], overrides: object = {}): string {
  return JSON.stringify({
    version: FLIGHT_FILE_VERSION,
    id,
    altitudeDatum: 'msl',
    pointCount: fixes.length,
    points: fixes.map(toFilePoint),
    ...overrides,
  });
}
