import { computeEteMin, computeLeg, type Leg } from '@/aviation/bearings';
import { MS_PER_MINUTE } from '@/constants/time';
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
  const eteMin = computeEteMin(leg.distanceNm, fix.speedKt);
  return { ...leg, eteMin, eta: eteMin === null ? null : fix.t + eteMin * MS_PER_MINUTE };
}
