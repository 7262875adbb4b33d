import type { Approach } from '@/types/navigation';
import type { EpochMs } from '@/types/time';
import type { FlightEvent, FlightEventKind, TrackPoint } from '@/types/track';

import { getThresholdOffset } from '../approach/glidepath';
import { sliceByTime } from '../flight-analysis/samples';
import { getMedian } from '../flight-analysis/series';
import { clamp, interpolate } from '../math';
import { METERS_PER_NM } from '../units';

/** When the wheels are on the runway, relative to the event. Filtered altitude settles late. */
const GROUND_ROLL_WINDOWS_MS: Record<FlightEventKind, { from: number; to: number } | null> = {
  takeoff: { from: -25_000, to: -5_000 },
  touchAndGo: { from: -2_000, to: 6_000 },
  fullStop: { from: 8_000, to: 30_000 },
  goAround: null,
};

/** Altitude that moves more on the ground lags behind the aircraft, and no offset corrects that. */
const MAX_ALTITUDE_SPREAD_FT = 40;

/** `farEndElevFt` gives the runway its slope. */
export type SurveyedRunway = Approach & { farEndElevFt: number };

/** Returns the height of the runway above its threshold, `pastThresholdNm` along it. */
export function getRunwayRiseFt(runway: SurveyedRunway, pastThresholdNm: number): number {
  const { runwayLengthM, thresholdElevFt, farEndElevFt } = runway;
  if (!runwayLengthM) return 0;
  const fraction = clamp((pastThresholdNm * METERS_PER_NM) / runwayLengthM, 0, 1);
  return interpolate(0, farEndElevFt - thresholdElevFt, fraction);
}

export type GroundRoll = {
  t: EpochMs;
  /** How much too high the track reads; `null` when its altitude is not steady on the runway. */
  biasFt: number | null;
};

/** Returns `null` when the event has no ground roll, or the track no altitude on it. */
export function measureGroundRoll(
  track: TrackPoint[],
  event: FlightEvent,
  runway: SurveyedRunway
): GroundRoll | null {
  const window = GROUND_ROLL_WINDOWS_MS[event.kind];
  if (!window) return null;
  const errorsFt = sliceByTime(track, event.t + window.from, event.t + window.to).flatMap(
    (point) => {
      const riseFt = getRunwayRiseFt(runway, -getThresholdOffset(runway, point).distanceNm);
      return point.altMsl === null ? [] : [point.altMsl - runway.thresholdElevFt - riseFt];
    }
  );
  if (errorsFt.length === 0) return null;
  const spreadFt = Math.max(...errorsFt) - Math.min(...errorsFt);
  return { t: event.t, biasFt: spreadFt <= MAX_ALTITUDE_SPREAD_FT ? getMedian(errorsFt) : null };
}
