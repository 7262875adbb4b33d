import type { Airport, Runway } from '@/types/airport';
import type { LatLon } from '@/types/geo';

import { getAngleDifference } from '../angles';
import { getCourseOffset, getDistanceNm } from '../geodesy';
import { clamp } from '../math';
import { METERS_PER_NM } from '../units';
import { findMinimumBy } from './series';

/** Covers the remotest runway of a large airport, measured from its reference point. */
export const AIRFIELD_SEARCH_RADIUS_NM = 5;
/** Covers aprons, and the error of reference points that are given to a minute of arc. */
export const AIRFIELD_MARGIN_NM = 0.7;

const GROUND_ELEVATION_RADIUS_NM = 3;
const DEFAULT_RUNWAY_LENGTH_M = 600;
/** Runway numbers are rounded to 10°, and lag behind the declination by years. */
const MAX_RUNWAY_MISALIGNMENT_DEG = 30;
const CELL_SIZE_DEG = 0.05;
/** At least half the diagonal of a cell. */
const CELL_RADIUS_NM = 2.2;

export type AirfieldIndex = {
  /** Returns the airport whose runways are nearest, if they are within `marginNm`. */
  findAirport(position: LatLon, marginNm?: number): Airport | null;
  getGroundElevationFt(position: LatLon): number | null;
};

/** Returns `null` for a runway without surveyed coordinates. */
function getRunwayDistanceNm(runway: Runway, position: LatLon): number | null {
  const { thrLat, thrLon, trueHdg, lengthM } = runway;
  if (thrLat === null || thrLon === null || trueHdg === null) return null;
  const offset = getCourseOffset({ lat: thrLat, lon: thrLon }, trueHdg, position);
  const lengthNm = (lengthM ?? DEFAULT_RUNWAY_LENGTH_M) / METERS_PER_NM;
  const overrunNm = offset.alongTrackNm - clamp(offset.alongTrackNm, 0, lengthNm);
  return Math.hypot(overrunNm, offset.crossTrackNm);
}

/** Without surveyed runways, the airfield is a circle as wide as its longest runway is long. */
function getAirfieldDistanceNm(airport: Airport, position: LatLon): number {
  const referenceDistanceNm = getDistanceNm(airport, position);
  const runwayDistancesNm = airport.runways
    .map((runway) => getRunwayDistanceNm(runway, position))
    .filter((distanceNm) => distanceNm !== null);
  if (runwayDistancesNm.length > 0) return Math.min(referenceDistanceNm, ...runwayDistancesNm);

  const radiusNm = (airport.longestRunwayM ?? DEFAULT_RUNWAY_LENGTH_M) / METERS_PER_NM / 2;
  return Math.max(0, referenceDistanceNm - radiusNm);
}

function findAlignedRunways({ runways }: Airport, trackDeg: number): Runway[] {
  return runways.filter(
    ({ trueHdg }) =>
      trueHdg !== null &&
      Math.abs(getAngleDifference(trueHdg, trackDeg)) <= MAX_RUNWAY_MISALIGNMENT_DEG
  );
}

/** False only when the track is known to match none of the airport's known runway directions. */
export function canBeOnRunway(airport: Airport, trackDeg: number | null): boolean {
  if (trackDeg === null || airport.runways.every(({ trueHdg }) => trueHdg === null)) return true;
  return findAlignedRunways(airport, trackDeg).length > 0;
}

/** Returns `null` when no runway fits, or when several fit and coordinates cannot separate them. */
export function findRunwayEndIdent(
  airport: Airport,
  position: LatLon,
  trackDeg: number | null
): string | null {
  const runways = trackDeg === null ? [] : findAlignedRunways(airport, trackDeg);
  if (runways.length <= 1) return runways[0]?.endIdent ?? null;

  const surveyedRunways = runways.filter(({ thrLat }) => thrLat !== null);
  if (surveyedRunways.length === 0) return null;
  return findMinimumBy(surveyedRunways, (runway) => getRunwayDistanceNm(runway, position) ?? 0)
    .endIdent;
}

export function createAirfieldIndex(airports: Airport[]): AirfieldIndex {
  const airportsByCell = new Map<number, Airport[]>();

  function getNearbyAirports({ lat, lon }: LatLon): Airport[] {
    const row = Math.round(lat / CELL_SIZE_DEG);
    const column = Math.round(lon / CELL_SIZE_DEG);
    const cellKey = row * 10_000 + column;
    let nearbyAirports = airportsByCell.get(cellKey);
    if (!nearbyAirports) {
      const center = { lat: row * CELL_SIZE_DEG, lon: column * CELL_SIZE_DEG };
      nearbyAirports = airports.filter(
        (airport) => getDistanceNm(center, airport) <= AIRFIELD_SEARCH_RADIUS_NM + CELL_RADIUS_NM
      );
      airportsByCell.set(cellKey, nearbyAirports);
    }
    return nearbyAirports;
  }

  function findNearest(
    position: LatLon,
    maxDistanceNm: number,
    measureNm: (airport: Airport, position: LatLon) => number
  ): Airport | null {
    let nearest: Airport | null = null;
    let nearestDistanceNm = maxDistanceNm;
    for (const airport of getNearbyAirports(position)) {
      const distanceNm = measureNm(airport, position);
      if (distanceNm < nearestDistanceNm) {
        nearest = airport;
        nearestDistanceNm = distanceNm;
      }
    }
    return nearest;
  }

  return {
    findAirport: (position, marginNm = AIRFIELD_MARGIN_NM) =>
      findNearest(position, marginNm, getAirfieldDistanceNm),
    getGroundElevationFt: (position) =>
      findNearest(position, GROUND_ELEVATION_RADIUS_NM, getDistanceNm)?.elevFt ?? null,
  };
}
