// Synthetic flights of a light aeroplane, with taxi, turns, wind and GPS noise.
import { toRadians } from '@/aviation/angles';
import { getCourseOffset, getDestination } from '@/aviation/geodesy';
import { FEET_PER_NM } from '@/aviation/units';
import type { LatLon } from '@/types/geo';
import type { Fix } from '@/types/position';
import type { EpochMs } from '@/types/time';

import type { PathPoint } from './flightPath';
import { flyPath, type Wind } from './flyPath';
import { RUNWAYS, type SimulatedRunway } from './runways';

const CIRCUIT_HEIGHT_FT = 1000;
const GLIDEPATH_FT_PER_NM = FEET_PER_NM * Math.tan(toRadians(3));

/** `[alongNm, rightNm, heightFt, speedKt]`, relative to the threshold and the runway's course. */
type RunwayOffset = [number, number, number, number];

const TAXI_OUT: RunwayOffset[] = [
  [0.35, 0.09, 0, 0],
  [0.33, 0.06, 0, 10],
  [0.01, 0.06, 0, 12],
  [0.01, 0, 0, 5],
  [0.03, 0, 0, 8],
];
const TAKEOFF: RunwayOffset[] = [
  [0.2, 0, 0, 55],
  [0.45, 0, 90, 72],
  [1.3, 0, 600, 76],
];
const SHORT_FINAL: RunwayOffset[] = [
  [0, 0, 50, 64],
  [0.11, 0, 6, 58],
  [0.16, 0, 0, 52],
];
const TOUCH_AND_GO: RunwayOffset[] = [
  [0.28, 0, 0, 42],
  [0.42, 0, 0, 55],
  [0.65, 0, 90, 72],
  [1.5, 0, 600, 76],
];
const ROLL_OUT_AND_TAXI_IN: RunwayOffset[] = [
  [0.36, 0, 0, 14],
  [0.42, 0, 0, 8],
  [0.42, 0.06, 0, 10],
  [0.22, 0.06, 0, 10],
  [0.2, 0.09, 0, 0],
];

function toPath(runway: SimulatedRunway, offsets: RunwayOffset[]): PathPoint[] {
  const { threshold, courseTrueDeg, elevationFt } = runway;
  return offsets.map(([alongNm, rightNm, heightFt, speedKt]) => ({
    ...getDestination(
      getDestination(threshold, courseTrueDeg, alongNm),
      courseTrueDeg + 90,
      rightNm
    ),
    altitudeFt: elevationFt + heightFt,
    speedKt,
    windFraction: Math.min(1, heightFt / CIRCUIT_HEIGHT_FT),
  }));
}

function getGlidepathOffset(distanceNm: number, speedKt: number): RunwayOffset {
  return [-distanceNm, 0, 50 + distanceNm * GLIDEPATH_FT_PER_NM, speedKt];
}

/** A left-hand circuit. No two are flown alike, so `index` varies its size and final height. */
function getCircuitOffsets(index: number): RunwayOffset[] {
  const variation = Math.sin(index * 2.4);
  const widthNm = 1 + 0.1 * variation;
  const finalNm = 1.5 + 0.2 * Math.cos(index * 1.7);
  return [
    [1.9 + 0.1 * variation, 0, 800, 80],
    [1.9 + 0.1 * variation, -widthNm, CIRCUIT_HEIGHT_FT, 90],
    [0, -widthNm, CIRCUIT_HEIGHT_FT, 88],
    [-finalNm, -widthNm, 800, 76],
    [-finalNm, 0.02 * variation, 50 + finalNm * GLIDEPATH_FT_PER_NM + 70 * variation, 70],
    getGlidepathOffset(0.4, 66),
    ...SHORT_FINAL,
  ];
}

type CommonOptions = { startTime: EpochMs; wind?: Wind; seed?: number };

type CircuitOptions = CommonOptions & {
  runway?: SimulatedRunway;
  touchAndGoCount?: number;
  /** When false, the track ends in the climb after the last touch-and-go. */
  endsWithFullStop?: boolean;
};

export function generateCircuitFlight({
  startTime,
  runway = RUNWAYS.schwaebischHall28,
  touchAndGoCount = 3,
  endsWithFullStop = true,
  wind = { fromTrueDeg: runway.courseTrueDeg - 20, speedKt: 10 },
  seed = 1,
}: CircuitOptions): Fix[] {
  const offsets = [...TAXI_OUT, ...TAKEOFF];
  for (let index = 0; index < touchAndGoCount; index++) {
    offsets.push(...getCircuitOffsets(index + seed), ...TOUCH_AND_GO);
  }
  if (endsWithFullStop) {
    offsets.push(...getCircuitOffsets(touchAndGoCount + seed), ...ROLL_OUT_AND_TAXI_IN);
  }
  return flyPath(toPath(runway, offsets), { startTime, wind, seed });
}

type CrossCountryOptions = CommonOptions & {
  from?: SimulatedRunway;
  to?: SimulatedRunway;
  via?: LatLon[];
  cruiseAltitudeFt?: number;
  cruiseSpeedKt?: number;
};

/** Returns the side of the runway, 1 for right and -1 for left, that `position` lies on. */
function getSide(runway: SimulatedRunway, position: LatLon): number {
  return getCourseOffset(runway.threshold, runway.courseTrueDeg, position).crossTrackNm < 0
    ? -1
    : 1;
}

/** Ends with a straight 3° final from 6 NM. By default it flies from Mannheim to Stuttgart. */
export function generateCrossCountryFlight({
  startTime,
  from = RUNWAYS.mannheim09,
  to = RUNWAYS.stuttgart25,
  via = [],
  cruiseAltitudeFt = 4000,
  cruiseSpeedKt = 104,
  wind = { fromTrueDeg: 270, speedKt: 12 },
  seed = 1,
}: CrossCountryOptions): Fix[] {
  const departureSide = getSide(from, via[0] ?? to.threshold);
  const arrivalSide = getSide(to, via[via.length - 1] ?? from.threshold);
  const departure = toPath(from, [
    ...TAXI_OUT,
    ...TAKEOFF,
    [2.5, 0, 1200, 80],
    [3.5, 5 * departureSide, cruiseAltitudeFt - from.elevationFt, cruiseSpeedKt],
  ]);
  const cruise = via.map((position) => ({
    ...position,
    altitudeFt: cruiseAltitudeFt,
    speedKt: cruiseSpeedKt,
    windFraction: 1,
  }));
  const arrival = toPath(to, [
    [-8, 4 * arrivalSide, cruiseAltitudeFt - to.elevationFt, cruiseSpeedKt],
    getGlidepathOffset(6.5, 98),
    getGlidepathOffset(1.5, 85),
    getGlidepathOffset(0.4, 66),
    ...SHORT_FINAL,
    ...ROLL_OUT_AND_TAXI_IN,
  ]);
  return flyPath([...departure, ...cruise, ...arrival], { startTime, wind, seed });
}
