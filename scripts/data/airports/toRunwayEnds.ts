import { getAngleDifference, normalizeBearing } from '@/aviation/angles';
import { getDeclinationDeg } from '@/aviation/declination';
import { METERS_PER_FOOT } from '@/aviation/units';
import type { Runway } from '@/types/airport';
import type { EpochMs } from '@/types/time';

import { classifySurface } from './classifySurface';
import { locateThresholds } from './locateThresholds';
import type { SourceAirport } from './readAirports';
import { roundTo } from './rounding';
import type { SourceRunway } from './SourceRunway';

const COMPASS_IDENTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
/** A course further than this from the runway number means swapped or mistyped data. */
const MAX_NUMBER_DEVIATION_DEG = 40;
const MAX_ELEVATION_DIFFERENCE_FT = 500;

/** Helipads, water lanes, balloon fields and NASR's `X` placeholders are not land runways. */
function isLandRunway({ ends, surface }: SourceRunway): boolean {
  const hasExcludedIdent = ends.some(({ ident }) => /^H|^B\d|\d[HX]$|^ALL$/.test(ident));
  return !hasExcludedIdent && !/^WAT/i.test(surface);
}

/** Returns the direction that `ident` names, such as 90° for `09L` or `E`. */
function getNamedDirectionDeg(ident: string): number | null {
  if (COMPASS_IDENTS.includes(ident)) return COMPASS_IDENTS.indexOf(ident) * 45;
  const runwayNumber = Number(/^\d\d(?!\d)/.exec(ident)?.[0]);
  return runwayNumber >= 1 && runwayNumber <= 36 ? runwayNumber * 10 : null;
}

/** Runway numbers are magnetic, except at high latitudes, so either reading is accepted. */
function agreesWithIdent(trueDeg: number, ident: string, declinationDeg: number): boolean {
  const namedDeg = getNamedDirectionDeg(ident);
  if (namedDeg === null) return true;
  return [namedDeg, namedDeg + declinationDeg].some(
    (expectedDeg) => Math.abs(getAngleDifference(expectedDeg, trueDeg)) <= MAX_NUMBER_DEVIATION_DEG
  );
}

function estimateHeadingDeg(ident: string, declinationDeg: number): number | null {
  const namedDeg = getNamedDirectionDeg(ident);
  if (namedDeg === null) return null;
  return Math.round(namedDeg + (ident.endsWith('T') ? 0 : declinationDeg));
}

function toMeters(lengthFt: number | null): number | null {
  return lengthFt !== null && lengthFt > 0 ? Math.round(lengthFt * METERS_PER_FOOT) : null;
}

function validateElevationFt(elevationFt: number | null, airport: SourceAirport): number | null {
  if (elevationFt === null) return null;
  const differenceFt = Math.abs(elevationFt - (airport.elevFt ?? elevationFt));
  return differenceFt <= MAX_ELEVATION_DIFFERENCE_FT ? roundTo(elevationFt, 1) : null;
}

function convertRunway(
  runway: SourceRunway,
  airport: SourceAirport,
  declinationDeg: number
): Runway[] {
  const thresholds = locateThresholds(runway, airport);
  return runway.ends.map((end, index) => {
    const isPlausible = (trueDeg: number | null): boolean =>
      trueDeg !== null && agreesWithIdent(trueDeg, end.ident, declinationDeg);
    const located = thresholds?.[index];
    const threshold = located && isPlausible(located.courseTrueDeg) ? located : null;
    const surveyedDeg =
      threshold?.courseTrueDeg ?? (isPlausible(end.headingTrueDeg) ? end.headingTrueDeg : null);
    const headingDeg = surveyedDeg ?? estimateHeadingDeg(end.ident, declinationDeg);
    const elevationFt = threshold?.elevationFt ?? end.displacedElevationFt ?? end.elevationFt;
    return {
      airportIdent: airport.ident,
      endIdent: end.ident,
      oppositeEndIdent: runway.ends[1 - index]?.ident ?? null,
      thrLat: threshold?.lat ?? null,
      thrLon: threshold?.lon ?? null,
      thrElevFt: validateElevationFt(elevationFt, airport),
      trueHdg: headingDeg === null ? null : roundTo(normalizeBearing(headingDeg), 2) % 360,
      isHeadingSurveyed: surveyedDeg !== null,
      lengthM: toMeters(runway.lengthFt),
      widthM: toMeters(runway.widthFt),
      displacedThresholdM: toMeters(end.displacementFt) ?? 0,
      surface: classifySurface(runway.surface),
    };
  });
}

/** Returns the ends of the airport's land runways, longest first, each end ident once. */
export function toRunwayEnds(
  runways: SourceRunway[],
  airport: SourceAirport,
  dataTime: EpochMs
): Runway[] {
  if (runways.length === 0) return [];
  const declinationDeg = getDeclinationDeg(airport, dataTime);
  if (declinationDeg === null) {
    throw new Error(`geomagnetism has no model for ${new Date(dataTime).toISOString()}`);
  }
  return runways
    .filter(isLandRunway)
    .sort((a, b) => (b.lengthFt ?? 0) - (a.lengthFt ?? 0))
    .flatMap((runway) => convertRunway(runway, airport, declinationDeg))
    .filter(
      (end, index, ends) => ends.findIndex((other) => other.endIdent === end.endIdent) === index
    );
}
