import { normalizeBearing, toRadians } from '@/aviation/angles';
import { getBearingTrueDeg, getDestination, getDistanceNm } from '@/aviation/geodesy';
import { METERS_PER_NM } from '@/aviation/units';
import { MS_PER_SECOND } from '@/constants/time';
import type { Fix } from '@/types/position';
import type { EpochMs } from '@/types/time';
import { randomLcg, randomNormal } from 'd3-random';

import { interpolatePath, type PathPoint, roundCorners } from './flightPath';

export type Wind = { fromTrueDeg: number; speedKt: number };

export type FlightConditions = { startTime: EpochMs; wind: Wind; seed: number };

type AircraftState = PathPoint & { groundSpeedKt: number; trackTrueDeg: number };

const PARKED_SECONDS = 20;
const MIN_ROLLING_SPEED_KT = 2;
/** GPS errors drift: each second keeps this share of the previous second's error. */
const ERROR_PERSISTENCE = 0.92;

function getGroundSpeedKt(point: PathPoint, trackTrueDeg: number, wind: Wind): number {
  const headwindKt = wind.speedKt * Math.cos(toRadians(wind.fromTrueDeg - trackTrueDeg));
  return Math.max(MIN_ROLLING_SPEED_KT, point.speedKt - headwindKt * point.windFraction);
}

function sampleEachSecond(path: PathPoint[], wind: Wind): AircraftState[] {
  const states: AircraftState[] = [];
  let progressNm = 0;
  for (let index = 1; index < path.length; index++) {
    const lengthNm = getDistanceNm(path[index - 1], path[index]);
    const trackTrueDeg = getBearingTrueDeg(path[index - 1], path[index]);
    while (progressNm < lengthNm) {
      const point = interpolatePath(path[index - 1], path[index], progressNm / lengthNm);
      const groundSpeedKt = getGroundSpeedKt(point, trackTrueDeg, wind);
      states.push({ ...point, groundSpeedKt, trackTrueDeg });
      progressNm += groundSpeedKt / 3600;
    }
    progressNm -= lengthNm;
  }
  return states;
}

function repeatParked(state: AircraftState): AircraftState[] {
  if (state.windFraction > 0) return [];
  return Array.from({ length: PARKED_SECONDS }, () => ({ ...state, groundSpeedKt: 0 }));
}

function createDriftingError(standardDeviation: number, source: () => number): () => number {
  const getStep = randomNormal.source(source)(
    0,
    standardDeviation * Math.sqrt(1 - ERROR_PERSISTENCE ** 2)
  );
  let error = 0;
  return () => (error = error * ERROR_PERSISTENCE + getStep());
}

/** Returns the fixes, one a second and with GPS noise, of an aircraft that follows `path`. */
export function flyPath(path: PathPoint[], { startTime, wind, seed }: FlightConditions): Fix[] {
  const source = randomLcg(seed);
  const getNorthErrorNm = createDriftingError(2 / METERS_PER_NM, source);
  const getEastErrorNm = createDriftingError(2 / METERS_PER_NM, source);
  const getAltitudeErrorFt = createDriftingError(6, source);
  const getSpeedErrorKt = createDriftingError(0.7, source);
  const getTrackErrorDeg = createDriftingError(0.5, source);

  const states = sampleEachSecond(roundCorners(path), wind);
  const allStates = repeatParked(states[0]).concat(states, repeatParked(states[states.length - 1]));
  return allStates.map((state, index) => {
    const isMoving = state.groundSpeedKt > 0;
    return {
      t: startTime + index * MS_PER_SECOND,
      ...getDestination(getDestination(state, 0, getNorthErrorNm()), 90, getEastErrorNm()),
      altMslFt: state.altitudeFt + getAltitudeErrorFt(),
      speedKt: isMoving ? Math.abs(state.groundSpeedKt + getSpeedErrorKt()) : 0,
      trackTrueDeg: isMoving ? normalizeBearing(state.trackTrueDeg + getTrackErrorDeg()) : null,
      horizontalAccuracyM: 5,
      verticalAccuracyFt: 15,
    };
  });
}
