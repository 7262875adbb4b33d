// Noise-free tracks from a list of phases, for cases that the flight simulation does not fly.
import { normalizeBearing } from '@/aviation/angles';
import { getDestination } from '@/aviation/geodesy';
import { interpolate } from '@/aviation/math';
import type { Airport, Runway } from '@/types/airport';
import type { LatLon } from '@/types/geo';
import type { TrackPoint } from '@/types/track';

export const FIELD_POSITION = { lat: 47, lon: 8 };
export const FIELD_ELEVATION_FT = 1000;
export const TRACK_START = Date.parse('2026-06-01T10:00:00Z');

/** Speed and height change linearly to the given values; an absent one stays as it is. */
export type Phase = { seconds: number; speedKt?: number; heightFt?: number; turnDeg?: number };

export function createRunway(overrides: Partial<Runway>): Runway {
  return {
    airportIdent: 'HOME',
    endIdent: '09',
    oppositeEndIdent: null,
    thrLat: null,
    thrLon: null,
    thrElevFt: null,
    trueHdg: 90,
    isHeadingSurveyed: false,
    lengthM: 1200,
    widthM: null,
    displacedThresholdM: 0,
    surface: null,
    ...overrides,
  };
}

export function createAirfield(overrides: Partial<Airport> = {}): Airport {
  return {
    ...FIELD_POSITION,
    ident: 'HOME',
    name: 'Home',
    municipality: null,
    countryCode: 'CH',
    icaoCode: null,
    size: 'small',
    elevFt: FIELD_ELEVATION_FT,
    longestRunwayM: 1200,
    mainRunwayTrueDeg: 90,
    hasTower: false,
    freqs: [],
    runways: [createRunway({}), createRunway({ endIdent: '27', trueHdg: 270 })],
    ...overrides,
  };
}

/** Starts at rest, facing east, and returns one point a second. */
export function buildTrack(
  phases: Phase[],
  { origin = FIELD_POSITION as LatLon, startTime = TRACK_START } = {}
): TrackPoint[] {
  const points: TrackPoint[] = [];
  let position = origin;
  let state = { speedKt: 0, heightFt: 0, trackDeg: 90 };
  for (const {
    seconds,
    speedKt = state.speedKt,
    heightFt = state.heightFt,
    turnDeg = 0,
  } of phases) {
    const start = state;
    for (let second = 1; second <= seconds; second++) {
      state = {
        speedKt: interpolate(start.speedKt, speedKt, second / seconds),
        heightFt: interpolate(start.heightFt, heightFt, second / seconds),
        trackDeg: normalizeBearing(start.trackDeg + (turnDeg * second) / seconds),
      };
      position = getDestination(position, state.trackDeg, state.speedKt / 3600);
      points.push({
        ...position,
        t: startTime + points.length * 1000,
        altMsl: FIELD_ELEVATION_FT + state.heightFt,
        groundElev: null,
        speedKt: state.speedKt,
        trackDeg: state.trackDeg,
      });
    }
  }
  return points;
}

export function getDurationSeconds(phases: Phase[]) {
  return phases.reduce((sum, { seconds }) => sum + seconds, 0);
}

export const park = (seconds: number): Phase[] => [{ seconds, speedKt: 0 }];

/** One minute, ending where it began. */
export const TAXI: Phase[] = [
  { seconds: 1, speedKt: 10 },
  { seconds: 58, turnDeg: 360 },
  { seconds: 1, speedKt: 0 },
];
export const TAKEOFF_ROLL: Phase[] = [{ seconds: 20, speedKt: 60 }];
export const CLIMB: Phase[] = [{ seconds: 60, speedKt: 70, heightFt: 700 }];
export const FINAL: Phase[] = [{ seconds: 60, speedKt: 60, heightFt: 20 }];
/** From liftoff round to 20 ft above the same runway. */
export const CIRCUIT: Phase[] = [
  ...CLIMB,
  { seconds: 50, heightFt: 1000, turnDeg: -180 },
  { seconds: 130 },
  { seconds: 50, heightFt: 600, turnDeg: -180 },
  ...FINAL,
];
export const TOUCH_AND_GO: Phase[] = [
  { seconds: 4, speedKt: 55, heightFt: 0 },
  { seconds: 8, speedKt: 40 },
  { seconds: 10, speedKt: 60 },
];
export const FULL_STOP: Phase[] = [
  { seconds: 4, speedKt: 55, heightFt: 0 },
  { seconds: 20, speedKt: 0 },
  ...park(10),
];
export const DEPARTURE: Phase[] = [...park(30), ...TAXI, ...park(30), ...TAKEOFF_ROLL];
export const ARRIVAL: Phase[] = [...FULL_STOP, ...TAXI, ...park(30)];
export const ONE_CIRCUIT: Phase[] = [...DEPARTURE, ...CIRCUIT, ...ARRIVAL];
