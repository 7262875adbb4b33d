import type { Airport, Runway } from '@/types/airport';
import type { LatLon } from '@/types/geo';
import type { Approach } from '@/types/navigation';

import { getAngleDifference, normalizeBearing } from '../angles';
import { getDestination } from '../geodesy';
import { METERS_PER_NM } from '../units';
import { type Centreline, getCentrelinePoint } from './glidepath';

/** Drawn where the length is unknown. It is never shown as a number. */
export const NOMINAL_RUNWAY_LENGTH_M = 600;
const MAX_COURSE_MISMATCH_DEG = 45;

/** The three values that place a glidepath. */
export type ThresholdData = Pick<Approach, 'threshold' | 'thresholdElevFt' | 'courseTrueDeg'>;

export type ThresholdEstimate = {
  threshold: LatLon;
  thresholdElevFt: number | null;
  courseTrueDeg: number | null;
};

export type ConfirmedThreshold = ThresholdData & { runwayEnd: string };

export type RunwayEnd = { runway: Runway } & (
  | { source: 'surveyed' | 'confirmed'; data: ThresholdData }
  | { source: 'estimated'; data: ThresholdEstimate }
);

export type FlyableRunwayEnd = Extract<RunwayEnd, { data: ThresholdData }>;

export function getSurveyedPosition({ thrLat, thrLon }: Runway): LatLon | null {
  return thrLat === null || thrLon === null ? null : { lat: thrLat, lon: thrLon };
}

/** Returns `null` unless position, elevation and course are all surveyed. */
function getSurveyedThreshold(runway: Runway): ThresholdData | null {
  const threshold = getSurveyedPosition(runway);
  const { thrElevFt, trueHdg, isHeadingSurveyed } = runway;
  if (!threshold || thrElevFt === null || trueHdg === null || !isHeadingSurveyed) return null;
  return { threshold, thresholdElevFt: thrElevFt, courseTrueDeg: trueHdg };
}

/** Stands for an end that the pilot adds to an airport with no runway on file. */
function createUnlistedRunway(airportIdent: string, endIdent: string): Runway {
  return {
    airportIdent,
    endIdent,
    oppositeEndIdent: null,
    thrLat: null,
    thrLon: null,
    thrElevFt: null,
    trueHdg: null,
    isHeadingSurveyed: false,
    lengthM: null,
    widthM: null,
    displacedThresholdM: 0,
    surface: null,
  };
}

/**
 * Keeps each surveyed value. The others come from the opposite end if the pilot has confirmed it,
 * or else assume that the airport's reference point is the middle of the runway.
 */
function estimateThreshold(
  airport: Airport,
  runway: Runway,
  oppositeEnd?: ThresholdData
): ThresholdEstimate {
  const { lengthM, displacedThresholdM, trueHdg, isHeadingSurveyed } = runway;
  const courseTrueDeg =
    oppositeEnd && !isHeadingSurveyed ? normalizeBearing(oppositeEnd.courseTrueDeg + 180) : trueHdg;

  function estimatePosition(): LatLon {
    if (courseTrueDeg === null || lengthM === null) return { lat: airport.lat, lon: airport.lon };
    const oppositeRunway = airport.runways.find(
      ({ endIdent }) => endIdent === runway.oppositeEndIdent
    );
    const oppositeThresholdM = lengthM - (oppositeRunway?.displacedThresholdM ?? 0);
    const offsetM = displacedThresholdM - (oppositeEnd ? oppositeThresholdM : lengthM / 2);
    return getDestination(
      oppositeEnd?.threshold ?? airport,
      courseTrueDeg,
      offsetM / METERS_PER_NM
    );
  }

  return {
    threshold: getSurveyedPosition(runway) ?? estimatePosition(),
    thresholdElevFt: runway.thrElevFt ?? airport.elevFt,
    courseTrueDeg,
  };
}

/** The ident is empty until the pilot's course gives the runway its number. */
export function createNewRunwayEnd(airport: Airport): RunwayEnd {
  const runway = createUnlistedRunway(airport.ident, '');
  return { runway, source: 'estimated', data: estimateThreshold(airport, runway) };
}

/** Lists the ends on file, then those that the pilot added. A survey overrides a confirmation. */
export function listRunwayEnds(airport: Airport, confirmed: ConfirmedThreshold[]): RunwayEnd[] {
  const confirmedByEnd = new Map<string | null, ThresholdData>(
    confirmed.map((data) => [data.runwayEnd, data])
  );
  const addedRunways = confirmed
    .filter(({ runwayEnd }) => !airport.runways.some(({ endIdent }) => endIdent === runwayEnd))
    .map(({ runwayEnd, courseTrueDeg }) => ({
      ...createUnlistedRunway(airport.ident, runwayEnd),
      trueHdg: courseTrueDeg,
    }));

  return [...airport.runways, ...addedRunways].map((runway): RunwayEnd => {
    const surveyedData = getSurveyedThreshold(runway);
    if (surveyedData) return { runway, source: 'surveyed', data: surveyedData };
    const confirmedData = confirmedByEnd.get(runway.endIdent);
    if (confirmedData) return { runway, source: 'confirmed', data: confirmedData };
    const data = estimateThreshold(airport, runway, confirmedByEnd.get(runway.oppositeEndIdent));
    return { runway, source: 'estimated', data };
  });
}

/** Returns the runway number for a magnetic course, from `01` to `36`. */
export function getRunwayNumber(courseMagneticDeg: number): string {
  return String(Math.round(normalizeBearing(courseMagneticDeg) / 10) || 36).padStart(2, '0');
}

/** Catches the course of the opposite end, which would put the glidepath over the wrong side. */
export function isPlausibleCourse({ trueHdg }: Runway, courseTrueDeg: number): boolean {
  if (trueHdg === null) return true;
  return Math.abs(getAngleDifference(trueHdg, courseTrueDeg)) <= MAX_COURSE_MISMATCH_DEG;
}

/** Returns where the runway begins, before any displaced threshold, and where it ends. */
export function getRunwayExtent(runway: Runway, centreline: Centreline): [LatLon, LatLon] {
  const landingLengthM = getLandingLengthM(runway) ?? NOMINAL_RUNWAY_LENGTH_M;
  return [
    getCentrelinePoint(centreline, runway.displacedThresholdM / METERS_PER_NM),
    getCentrelinePoint(centreline, -landingLengthM / METERS_PER_NM),
  ];
}

/** Returns the length beyond the landing threshold. */
function getLandingLengthM({ lengthM, displacedThresholdM }: Runway): number | null {
  return lengthM === null ? null : lengthM - displacedThresholdM;
}

export function createApproach(
  { runway, data }: FlyableRunwayEnd,
  thresholdCrossingHeightFt: number
): Approach {
  return {
    airportIdent: runway.airportIdent,
    runwayEnd: runway.endIdent,
    threshold: data.threshold,
    thresholdElevFt: data.thresholdElevFt,
    courseTrueDeg: data.courseTrueDeg,
    thresholdCrossingHeightFt,
    runwayLengthM: getLandingLengthM(runway),
    runwayWidthM: runway.widthM,
  };
}
