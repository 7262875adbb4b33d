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
/** At 400 ft/min, altitude that reads this high at the start of a ground roll is over 2 s late. */
const MAX_ROLL_START_HEIGHT_FT = 15;
/** The time of a touch-and-go is its slowest point, which takes at least this long to reach. */
const MIN_DECELERATION_MS = 5_000;
/** Holds the threshold crossing and the touchdown, relative to the event. */
const ARRIVAL_WINDOW_MS = { from: -60_000, to: 10_000 };
/** An aircraft has stopped flying when it is this much slower than over the threshold. */
const MIN_SPEED_LOSS_KT = 12;
/** Above this speed, the loss can be that of a high and fast approach which is still in the air. */
const MAX_ROLL_START_SPEED_KT = 55;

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
  /** How much too high the track reads; `null` when its altitude lags or is not steady. */
  biasFt: number | null;
};

/** Returns the first point of a landing that the speed alone shows to be on the runway. */
function findRollStart(
  track: TrackPoint[],
  { kind, t }: FlightEvent,
  runway: SurveyedRunway
): TrackPoint | null {
  const points = sliceByTime(track, t + ARRIVAL_WINDOW_MS.from, t + ARRIVAL_WINDOW_MS.to);
  const crossingIndex = points.findLastIndex(
    (point) => getThresholdOffset(runway, point).distanceNm > 0
  );
  const crossingSpeedKt = points[crossingIndex]?.speedKt ?? 0;
  const maxSpeedKt = Math.min(MAX_ROLL_START_SPEED_KT, crossingSpeedKt - MIN_SPEED_LOSS_KT);
  const isRolling = (point: TrackPoint): boolean =>
    (point.speedKt !== null && point.speedKt < maxSpeedKt) ||
    (kind === 'touchAndGo' && point.t >= t - MIN_DECELERATION_MS);
  return points.slice(crossingIndex + 1).find(isRolling) ?? null;
}

/** Returns how much higher than the runway beneath it `point` reads. */
function getAltitudeErrorFt(point: TrackPoint, runway: SurveyedRunway): number | null {
  if (point.altMsl === null) return null;
  const riseFt = getRunwayRiseFt(runway, -getThresholdOffset(runway, point).distanceNm);
  return point.altMsl - runway.thresholdElevFt - riseFt;
}

/** Returns `null` when the event has no ground roll, or the track no altitude on it. */
export function measureGroundRoll(
  track: TrackPoint[],
  event: FlightEvent,
  runway: SurveyedRunway
): GroundRoll | null {
  const window = GROUND_ROLL_WINDOWS_MS[event.kind];
  if (!window) return null;
  const errorsFt = sliceByTime(track, event.t + window.from, event.t + window.to)
    .map((point) => getAltitudeErrorFt(point, runway))
    .filter((errorFt) => errorFt !== null);
  const biasFt = getMedian(errorsFt);
  if (biasFt === null) return null;

  const rollStart = event.kind === 'takeoff' ? null : findRollStart(track, event, runway);
  const startErrorFt = rollStart && getAltitudeErrorFt(rollStart, runway);
  const isLagging = startErrorFt !== null && startErrorFt - biasFt > MAX_ROLL_START_HEIGHT_FT;
  const isSteady = Math.max(...errorsFt) - Math.min(...errorsFt) <= MAX_ALTITUDE_SPREAD_FT;
  return { t: event.t, biasFt: isSteady && !isLagging ? biasFt : null };
}
