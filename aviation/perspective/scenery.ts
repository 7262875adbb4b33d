import type { Airport, Runway, RunwaySurface } from '@/types/airport';
import type { LatLon } from '@/types/geo';
import type { Approach, NavTarget } from '@/types/navigation';

import { toRadians } from '../angles';
import { FINAL_LENGTH_NM, GLIDEPATH_SLOPE, VERTICAL_DOT_SLOPE } from '../approach/glidepath';
import { getSurveyedPosition, NOMINAL_RUNWAY_LENGTH_M } from '../approach/runwayEnds';
import { getDistanceNm, NM_PER_DEGREE } from '../geodesy';
import { FEET_PER_NM, METERS_PER_FOOT } from '../units';
import type { Highway } from './highway';
import type { WorldPoint } from './projection';
import type { RunwayShape } from './runways';
import { createAxis, getAxisPoint, toWorldBearingRad, toWorldPoint } from './tangentPlane';

/** The scenery is rebuilt around the nearest multiple of this latitude and longitude. */
const ORIGIN_STEP_DEG = 0.1;
const GRID_CELLS_PER_ORIGIN_STEP = 4;
const AIRPORT_RANGE_NM = 20;
const HEADING_STEP_DEG = 10;
/** So far away that the aircraft's position does not change the direction. */
export const INFINITE_DISTANCE_FT = 1e9;
const NOMINAL_RUNWAY_WIDTH_M = 25;
const UNPAVED_SURFACES: (RunwaySurface | null)[] = ['grass', 'gravel', 'dirt'];

export type Route =
  | { kind: 'none' }
  | { kind: 'direct'; target: NavTarget; altitudeFt: number }
  | { kind: 'approach'; approach: Approach; hasTunnel: boolean };

export type SceneLabel = { id: string; text: string; point: WorldPoint };

/** What stays still while the aircraft moves. */
export type Scenery = {
  origin: LatLon;
  groundElevFt: number;
  gridCellFt: { east: number; north: number };
  runways: RunwayShape[];
  highway: Highway | null;
  headingLabels: SceneLabel[];
  /** Most important first. */
  placeLabels: SceneLabel[];
};

export function roundToOriginStep(degrees: number): number {
  return Math.round(degrees / ORIGIN_STEP_DEG) * ORIGIN_STEP_DEG;
}

/** A whole number of cells fits between two origins, so the grid continues when it changes. */
function getGridCellFt(origin: LatLon): Scenery['gridCellFt'] {
  const stepFt = ORIGIN_STEP_DEG * NM_PER_DEGREE * FEET_PER_NM;
  const cosLat = Math.cos(toRadians(origin.lat));
  const eastCellCount = Math.max(Math.round(GRID_CELLS_PER_ORIGIN_STEP * cosLat), 1);
  return {
    east: (stepFt * cosLat) / eastCellCount,
    north: stepFt / GRID_CELLS_PER_ORIGIN_STEP,
  };
}

function createHighway(origin: LatLon, route: Route): Highway | null {
  if (route.kind === 'direct') {
    return {
      end: toWorldPoint(origin, route.target, route.altitudeFt),
      bearingRad: null,
      slope: 0,
      lengthFt: INFINITE_DISTANCE_FT,
      spacingFt: 1500,
      taper: 0,
      minHalfHeightFt: 250,
      maxHalfHeightFt: 250,
    };
  }
  if (route.kind === 'none' || !route.hasTunnel) return null;
  const { threshold, thresholdElevFt, thresholdCrossingHeightFt, courseTrueDeg } = route.approach;
  return {
    end: toWorldPoint(origin, threshold, thresholdElevFt + thresholdCrossingHeightFt),
    bearingRad: toWorldBearingRad(origin, threshold, courseTrueDeg),
    slope: GLIDEPATH_SLOPE,
    lengthFt: FINAL_LENGTH_NM * FEET_PER_NM,
    spacingFt: 700,
    // One dot, up to a height that leaves the low-path alert outside the box.
    taper: VERTICAL_DOT_SLOPE,
    minHalfHeightFt: 35,
    maxHalfHeightFt: 100,
  };
}

type RunwayPlacement = Omit<Approach, 'airportIdent' | 'runwayEnd' | 'thresholdCrossingHeightFt'>;

function createRunwayShape(
  origin: LatLon,
  { threshold, thresholdElevFt, courseTrueDeg, runwayLengthM, runwayWidthM }: RunwayPlacement,
  surface: RunwaySurface | null
): RunwayShape {
  return {
    axis: createAxis(
      toWorldPoint(origin, threshold, thresholdElevFt),
      toWorldBearingRad(origin, threshold, courseTrueDeg)
    ),
    lengthFt: (runwayLengthM ?? NOMINAL_RUNWAY_LENGTH_M) / METERS_PER_FOOT,
    widthFt: (runwayWidthM ?? NOMINAL_RUNWAY_WIDTH_M) / METERS_PER_FOOT,
    isPaved: !UNPAVED_SURFACES.includes(surface),
  };
}

/** Returns `null` for a runway whose position would be a guess. */
function placeRunway(airport: Airport, runway: Runway): RunwayPlacement | null {
  const { trueHdg, isHeadingSurveyed, lengthM, widthM, displacedThresholdM } = runway;
  const threshold = getSurveyedPosition(runway);
  const thresholdElevFt = runway.thrElevFt ?? airport.elevFt;
  if (!threshold || !isHeadingSurveyed) return null;
  if (trueHdg === null || lengthM === null || thresholdElevFt === null) return null;
  const oppositeEnd = airport.runways.find(({ endIdent }) => endIdent === runway.oppositeEndIdent);
  return {
    threshold,
    thresholdElevFt,
    courseTrueDeg: trueHdg,
    runwayLengthM: lengthM - displacedThresholdM - (oppositeEnd?.displacedThresholdM ?? 0),
    runwayWidthM: widthM,
  };
}

/** Returns one shape for each pair of ends. The approach's runway comes first. */
function createRunwayShapes(
  origin: LatLon,
  airports: Airport[],
  approach: Approach | null
): RunwayShape[] {
  const shapes: RunwayShape[] = [];
  const drawnEnds = new Set<string>();
  if (approach) {
    const approachRunway = airports
      .find(({ ident }) => ident === approach.airportIdent)
      ?.runways.find(({ endIdent }) => endIdent === approach.runwayEnd);
    shapes.push(createRunwayShape(origin, approach, approachRunway?.surface ?? null));
    drawnEnds.add(`${approach.airportIdent} ${approach.runwayEnd}`);
  }
  for (const airport of airports) {
    for (const runway of airport.runways) {
      const key = `${airport.ident} ${runway.endIdent}`;
      const oppositeKey = `${airport.ident} ${runway.oppositeEndIdent}`;
      const placement = placeRunway(airport, runway);
      if (!placement || drawnEnds.has(key) || drawnEnds.has(oppositeKey)) continue;
      shapes.push(createRunwayShape(origin, placement, runway.surface));
      drawnEnds.add(key);
    }
  }
  return shapes;
}

function createHeadingLabels(declinationDeg: number | null): SceneLabel[] {
  if (declinationDeg === null) return [];
  return Array.from({ length: 360 / HEADING_STEP_DEG }, (_, index) => {
    const text = String(index + 1).padStart(2, '0');
    const trueDeg = (index + 1) * HEADING_STEP_DEG + declinationDeg;
    const axis = createAxis({ x: 0, y: 0, z: 0 }, toRadians(trueDeg));
    return { id: `heading-${text}`, text, point: getAxisPoint(axis, INFINITE_DISTANCE_FT, 0, 0) };
  });
}

/** The approach's airport has no label, which would cover the runway that the pilot aims at. */
function createPlaceLabels(
  origin: LatLon,
  airports: Airport[],
  route: Route,
  groundElevFt: number
): SceneLabel[] {
  const target = route.kind === 'direct' ? route.target : null;
  const excludedIdent = route.kind === 'approach' ? route.approach.airportIdent : target?.ident;
  const places = [target, ...airports.filter(({ ident }) => ident !== excludedIdent)];
  return places.flatMap((place) => {
    if (!place?.ident) return [];
    const point = toWorldPoint(origin, place, place.elevFt ?? groundElevFt);
    return [{ id: `place-${place.ident}`, text: place.ident, point }];
  });
}

/** With no terrain data, the ground is level at the elevation of the runway or nearest airport. */
export function createScenery(
  origin: LatLon,
  route: Route,
  nearestAirports: Airport[],
  declinationDeg: number | null
): Scenery {
  const approach = route.kind === 'approach' ? route.approach : null;
  const airports = nearestAirports.filter(
    (airport) => getDistanceNm(origin, airport) <= AIRPORT_RANGE_NM
  );
  const groundElevFt =
    approach?.thresholdElevFt ?? airports.find(({ elevFt }) => elevFt !== null)?.elevFt ?? 0;
  return {
    origin,
    groundElevFt,
    gridCellFt: getGridCellFt(origin),
    runways: createRunwayShapes(origin, airports, approach),
    highway: createHighway(origin, route),
    headingLabels: createHeadingLabels(declinationDeg),
    placeLabels: createPlaceLabels(origin, airports, route, groundElevFt),
  };
}
