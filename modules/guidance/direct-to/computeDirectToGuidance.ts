import { computeLeg, type Leg } from '@/aviation/bearings';
import { MIN_TRACK_SPEED_KT } from '@/constants/limits';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/constants/time';
import type { LatLon } from '@/types/geo';
import type { Fix } from '@/types/position';
import type { EpochMs } from '@/types/time';

export type DirectToGuidance = Leg & { eteMin: number | null; eta: EpochMs | null };

/** The times assume the present ground speed, and are `null` while the aircraft stands still. */
export function computeDirectToGuidance(
  fix: Fix,
  target: LatLon,
  declinationDeg: number | null
): DirectToGuidance {
  const leg = computeLeg(fix, target, declinationDeg);
  if (fix.speedKt === null || fix.speedKt < MIN_TRACK_SPEED_KT) {
    return { ...leg, eteMin: null, eta: null };
  }
  const eteMs = (leg.distanceNm / fix.speedKt) * MS_PER_HOUR;
  return { ...leg, eteMin: eteMs / MS_PER_MINUTE, eta: fix.t + eteMs };
}
