import type { Airport, Runway } from '@/types/airport';
import type { LatLon } from '@/types/geo';
import type { Approach } from '@/types/navigation';

import { normalizeBearing } from '../angles';
import { getDestination } from '../geodesy';
import { METERS_PER_NM } from '../units';

/** The three values that place a glidepath. */
export type ThresholdData = Pick<Approach, 'threshold' | 'thresholdElevFt' | 'courseTrueDeg'>;

export type ThresholdEstimate = {
  threshold: LatLon;
  thresholdElevFt: number | null;
  courseTrueDeg: number | null;
};

export type ConfirmedThreshold = ThresholdData & { runwayEnd: string };

/** `runway` is `null` for an end that the pilot added to an airport with none on file. */
export type RunwayEnd = { ident: string; runway: Runway | null } & (
  | { source: 'surveyed' | 'confirmed'; data: ThresholdData }
  | { source: 'estimated'; data: ThresholdEstimate }
);

export type FlyableRunwayEnd = Extract<RunwayEnd, { data: ThresholdData }>;

export function getSurveyedPosition({ thrLat, thrLon }: Runway): LatLon | null {
  return thrLat === null || thrLon === null ? null : { lat: thrLat, lon: thrLon };
}

/** Returns `null` unless position, elevation and course are all surveyed. */
export function getSurveyedThreshold(runway: Runway): ThresholdData | null {
  const threshold = getSurveyedPosition(runway);
  const { thrElevFt, trueHdg, isHeadingSurveyed } = runway;
  if (!threshold || thrElevFt === null || trueHdg === null || !isHeadingSurveyed) return null;
  return { threshold, thresholdElevFt: thrElevFt, courseTrueDeg: trueHdg };
}

/** Assumes that the airport's reference point is the middle of the runway. */
function estimatePosition(airport: Airport, runway: Runway | null): LatLon {
  if (runway === null || runway.trueHdg === null || runway.lengthM === null) {
    return { lat: airport.lat, lon: airport.lon };
  }
  const offsetM = runway.displacedThresholdM - runway.lengthM / 2;
  return getDestination(airport, runway.trueHdg, offsetM / METERS_PER_NM);
}

/** Keeps each surveyed value, and estimates the others from the airport. */
export function estimateThreshold(airport: Airport, runway: Runway | null): ThresholdEstimate {
  return {
    threshold: (runway && getSurveyedPosition(runway)) ?? estimatePosition(airport, runway),
    thresholdElevFt: runway?.thrElevFt ?? airport.elevFt,
    courseTrueDeg: runway?.trueHdg ?? null,
  };
}

/** Lists the ends on file, then those that the pilot added. A survey overrides a confirmation. */
export function listRunwayEnds(airport: Airport, confirmed: ConfirmedThreshold[]): RunwayEnd[] {
  const endsOnFile = airport.runways.map((runway): RunwayEnd => {
    const ident = runway.endIdent;
    const surveyedData = getSurveyedThreshold(runway);
    if (surveyedData) return { ident, runway, source: 'surveyed', data: surveyedData };
    const confirmedData = confirmed.find(({ runwayEnd }) => runwayEnd === ident);
    if (confirmedData) return { ident, runway, source: 'confirmed', data: confirmedData };
    return { ident, runway, source: 'estimated', data: estimateThreshold(airport, runway) };
  });
  const addedEnds = confirmed
    .filter(({ runwayEnd }) => !endsOnFile.some(({ ident }) => ident === runwayEnd))
    .map((data): RunwayEnd => ({ ident: data.runwayEnd, runway: null, source: 'confirmed', data }));
  return [...endsOnFile, ...addedEnds];
}

/** Returns the runway number for a magnetic course, from `01` to `36`. */
export function getRunwayNumber(courseMagneticDeg: number): string {
  return String(Math.round(normalizeBearing(courseMagneticDeg) / 10) || 36).padStart(2, '0');
}

/** Returns the length beyond the landing threshold. */
export function getLandingLengthM(runway: Runway | null): number | null {
  if (runway === null || runway.lengthM === null) return null;
  return runway.lengthM - runway.displacedThresholdM;
}

export function createApproach(
  airportIdent: string,
  { ident, runway, data }: FlyableRunwayEnd,
  thresholdCrossingHeightFt: number
): Approach {
  return {
    airportIdent,
    runwayEnd: ident,
    threshold: data.threshold,
    thresholdElevFt: data.thresholdElevFt,
    courseTrueDeg: data.courseTrueDeg,
    thresholdCrossingHeightFt,
    runwayLengthM: getLandingLengthM(runway),
    runwayWidthM: runway?.widthM ?? null,
  };
}
