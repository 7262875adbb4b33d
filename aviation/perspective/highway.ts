import { moveVector, toCameraAxis } from './cameraAxis';
import {
  type Camera,
  toCameraSpace,
  tracePolygon,
  traceSegment,
  type WorldPoint,
} from './projection';
import {
  type Axis,
  createAxis,
  getAxisPoint,
  getDistanceAheadFt,
  getDistanceRightFt,
} from './tangentPlane';

const BOXES_AHEAD_COUNT = 7;
/** Beside the highway the nearest boxes are out of view, so the row extends further ahead. */
const EXTRA_LENGTH_PER_OFFSET = 5;
const MAX_BOXES_AHEAD_COUNT = 40;
/** These come into view when the camera pulls back, and on the way to final. */
const BOXES_BEHIND_COUNT = 8;
const BOX_ASPECT_RATIO = 1.8;
/** Depths in box spacings at which the stroke becomes thinner. */
const NEAR_BOX_MAX_DEPTH = 2.5;
const MIDDLE_BOX_MAX_DEPTH = 5;
const DASH_PERIOD_FT = 600;
const DASHES_AHEAD_COUNT = 24;
const DASHES_BEHIND_COUNT = 12;

/** A row of boxes that ends at `end`. */
export type Highway = {
  end: WorldPoint;
  /** `null` leads from the aircraft's present position, as the Direct-To course does. */
  bearingRad: number | null;
  /** Height lost per unit of distance. */
  slope: number;
  lengthFt: number;
  spacingFt: number;
  /** A box's half height is its distance from `end` times `taper`, within the two limits. */
  taper: number;
  minHalfHeightFt: number;
  maxHalfHeightFt: number;
};

export type HighwayPaths = {
  nearBoxes: string;
  middleBoxes: string;
  farBoxes: string;
  groundTrack: string;
};

function getBoxCorners(highway: Highway, axis: Axis, distanceFt: number): WorldPoint[] {
  'worklet';
  const { slope, taper, minHalfHeightFt, maxHalfHeightFt } = highway;
  const halfHeightFt = Math.min(Math.max(distanceFt * taper, minHalfHeightFt), maxHalfHeightFt);
  const halfWidthFt = halfHeightFt * BOX_ASPECT_RATIO;
  const centerFt = distanceFt * slope;
  return [
    getAxisPoint(axis, -distanceFt, -halfWidthFt, centerFt + halfHeightFt),
    getAxisPoint(axis, -distanceFt, halfWidthFt, centerFt + halfHeightFt),
    getAxisPoint(axis, -distanceFt, halfWidthFt, centerFt - halfHeightFt),
    getAxisPoint(axis, -distanceFt, -halfWidthFt, centerFt - halfHeightFt),
  ];
}

function traceGroundTrack(
  camera: Camera,
  axis: Axis,
  remainingFt: number,
  groundElevFt: number
): string {
  'worklet';
  const groundAxis = { ...axis, origin: { ...axis.origin, z: groundElevFt } };
  const { origin, ahead } = toCameraAxis(camera, groundAxis);
  const abeamIndex = Math.floor(Math.max(remainingFt, 0) / DASH_PERIOD_FT);
  const firstIndex = Math.max(abeamIndex - DASHES_AHEAD_COUNT, 0);
  let path = '';
  for (let index = firstIndex; index <= abeamIndex + DASHES_BEHIND_COUNT; index++) {
    path += traceSegment(
      camera,
      moveVector(origin, ahead, -(index + 0.4) * DASH_PERIOD_FT),
      moveVector(origin, ahead, -(index + 1) * DASH_PERIOD_FT)
    );
  }
  return path;
}

/** Boxes stand at fixed distances from the end, so that the aircraft flies through them. */
export function traceHighway(
  camera: Camera,
  highway: Highway | null,
  aircraft: WorldPoint,
  groundElevFt: number
): HighwayPaths {
  'worklet';
  const paths = { nearBoxes: '', middleBoxes: '', farBoxes: '', groundTrack: '' };
  if (highway === null) return paths;

  const { end, bearingRad, spacingFt, lengthFt } = highway;
  const axis = createAxis(end, bearingRad ?? Math.atan2(end.x - aircraft.x, end.y - aircraft.y));
  const remainingFt = Math.min(-getDistanceAheadFt(axis, aircraft), lengthFt);
  const abeamIndex = Math.floor(Math.max(remainingFt, 0) / spacingFt);
  const extraCount =
    (Math.abs(getDistanceRightFt(axis, aircraft)) * EXTRA_LENGTH_PER_OFFSET) / spacingFt;
  const aheadCount = Math.min(BOXES_AHEAD_COUNT + Math.floor(extraCount), MAX_BOXES_AHEAD_COUNT);
  const firstIndex = Math.max(abeamIndex - aheadCount + 1, 0);
  const lastIndex = Math.min(abeamIndex + BOXES_BEHIND_COUNT, lengthFt / spacingFt);

  for (let index = firstIndex; index <= lastIndex; index++) {
    const corners = getBoxCorners(highway, axis, index * spacingFt).map((corner) =>
      toCameraSpace(camera, corner)
    );
    const box = tracePolygon(camera, corners);
    const depthInSpacings = corners[0].depth / spacingFt;
    if (depthInSpacings < NEAR_BOX_MAX_DEPTH) paths.nearBoxes += box;
    else if (depthInSpacings < MIDDLE_BOX_MAX_DEPTH) paths.middleBoxes += box;
    else paths.farBoxes += box;
  }
  paths.groundTrack = traceGroundTrack(camera, axis, remainingFt, groundElevFt);
  return paths;
}
