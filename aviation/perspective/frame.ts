import type { ScreenPoint } from '@/types/mapScene';

import { moveVector, toCameraAxis } from './cameraAxis';
import { type HighwayPaths, traceHighway } from './highway';
import type { Pose } from './pose';
import {
  type Camera,
  createCamera,
  type Lens,
  projectPoint,
  toCameraSpace,
  tracePolygon,
  traceSegment,
  type WorldPoint,
} from './projection';
import { type RunwayPaths, traceRunways } from './runways';
import { INFINITE_DISTANCE_FT, type Scenery } from './scenery';
import {
  type Axis,
  createAxis,
  getAxisPoint,
  RADIANS_PER_DEGREE,
  toWorldBearingRad,
  toWorldPoint,
} from './tangentPlane';

export const MAX_PITCH_DEG = 85;
export const PLACE_LABEL_SIZE = { width: 64, height: 30 };

/** Looking straight down, the camera is this far above the aircraft, so that the boxes show. */
const MAX_PULL_BACK_FT = 5500;
const OWNSHIP_SIZE_PER_PULL_BACK = 0.04;
const EYE_HEIGHT_FT = 8;
/** GPS may put an aircraft on the runway this far under it. */
const MAX_ALTITUDE_ERROR_FT = 100;
const GRID_HALF_LINE_COUNT = 10;
const FINE_CELLS_PER_CELL = 5;
const HEADING_TICK_PT = 8;
const HEADING_LABEL_WIDTH = 20;

export type FramePaths = HighwayPaths &
  RunwayPaths & {
    fineGrid: string;
    coarseGrid: string;
    labelTicks: string;
    flightPathMarker: string;
    ownship: string;
  };

/** SVG path data for each stroke style, and the position of each visible label by its id. */
export type Frame = { paths: FramePaths; labelPoints: Record<string, ScreenPoint | undefined> };

export type FrameOptions = { lens: Lens; pitchDeg: number; hasFlightPathMarker: boolean };

function traceGrid(camera: Camera, cellEastFt: number, cellNorthFt: number, z: number): string {
  'worklet';
  const centerX = Math.round(camera.position.x / cellEastFt) * cellEastFt;
  const centerY = Math.round(camera.position.y / cellNorthFt) * cellNorthFt;
  const halfWidth = cellEastFt * GRID_HALF_LINE_COUNT;
  const halfLength = cellNorthFt * GRID_HALF_LINE_COUNT;
  const southWest = { x: centerX - halfWidth, y: centerY - halfLength, z };
  const { origin, ahead: north, right: east } = toCameraAxis(camera, createAxis(southWest, 0));
  let path = '';
  for (let index = 0; index <= 2 * GRID_HALF_LINE_COUNT; index++) {
    const southEnd = moveVector(origin, east, index * cellEastFt);
    const westEnd = moveVector(origin, north, index * cellNorthFt);
    path += traceSegment(camera, southEnd, moveVector(southEnd, north, 2 * halfLength));
    path += traceSegment(camera, westEnd, moveVector(westEnd, east, 2 * halfWidth));
  }
  return path;
}

function traceFlightPathMarker(camera: Camera, aircraft: Axis, flightPathDeg: number): string {
  'worklet';
  const angleRad = flightPathDeg * RADIANS_PER_DEGREE;
  const aheadFt = INFINITE_DISTANCE_FT * Math.cos(angleRad);
  const aboveFt = INFINITE_DISTANCE_FT * Math.sin(angleRad);
  const point = projectPoint(camera, getAxisPoint(aircraft, aheadFt, 0, aboveFt));
  if (point === null) return '';
  const center = `M${point.x} ${point.y}`;
  const ring = `${center}m-10 0a10 10 0 1 0 20 0a10 10 0 1 0 -20 0`;
  return `${ring}h-14${center}m10 0h14${center}m0 -10v-9`;
}

function traceOwnship(camera: Camera, aircraft: Axis, sizeFt: number): string {
  'worklet';
  const corners = [
    getAxisPoint(aircraft, 1.2 * sizeFt, 0, 0),
    getAxisPoint(aircraft, -sizeFt, 0.9 * sizeFt, 0),
    getAxisPoint(aircraft, -0.5 * sizeFt, 0, 0),
    getAxisPoint(aircraft, -sizeFt, -0.9 * sizeFt, 0),
  ];
  return tracePolygon(
    camera,
    corners.map((corner) => toCameraSpace(camera, corner))
  );
}

/** Returns `null` for a label that a side of the view would cut. */
function projectLabel(camera: Camera, point: WorldPoint, width: number): ScreenPoint | null {
  'worklet';
  const screenPoint = projectPoint(camera, point);
  if (screenPoint === null) return null;
  const { x } = screenPoint;
  return x >= width / 2 && x <= camera.lens.width - width / 2 ? screenPoint : null;
}

function projectLabels(
  camera: Camera,
  scenery: Scenery
): { labelPoints: Frame['labelPoints']; labelTicks: string } {
  'worklet';
  const labelPoints: Frame['labelPoints'] = {};
  const placePoints: ScreenPoint[] = [];
  let labelTicks = '';
  for (const { id, point } of scenery.headingLabels) {
    const screenPoint = projectLabel(camera, point, HEADING_LABEL_WIDTH);
    if (screenPoint === null) continue;
    labelPoints[id] = screenPoint;
    labelTicks += `M${screenPoint.x} ${screenPoint.y}v${-HEADING_TICK_PT}`;
  }
  for (const { id, point } of scenery.placeLabels) {
    const screenPoint = projectLabel(camera, point, PLACE_LABEL_SIZE.width);
    if (screenPoint === null) continue;
    const overlapsAnother = placePoints.some(
      ({ x, y }) =>
        Math.abs(x - screenPoint.x) < PLACE_LABEL_SIZE.width &&
        Math.abs(y - screenPoint.y) < PLACE_LABEL_SIZE.height
    );
    if (overlapsAnother) continue;
    labelPoints[id] = screenPoint;
    placePoints.push(screenPoint);
  }
  return { labelPoints, labelTicks };
}

/** At the highest pitch the camera is in the cockpit. It pulls back as it tilts down. */
export function buildFrame(scenery: Scenery, pose: Pose, options: FrameOptions): Frame {
  'worklet';
  const { origin, groundElevFt, gridCellFt } = scenery;
  const { lens, pitchDeg, hasFlightPathMarker } = options;
  const altitudeFt =
    pose.altitudeFt > groundElevFt - MAX_ALTITUDE_ERROR_FT
      ? Math.max(pose.altitudeFt, groundElevFt + EYE_HEIGHT_FT)
      : pose.altitudeFt;
  const groundFt = Math.min(groundElevFt, altitudeFt - EYE_HEIGHT_FT);

  const headingRad = toWorldBearingRad(origin, pose, pose.headingTrueDeg);
  const aircraft = createAxis(toWorldPoint(origin, pose, altitudeFt), headingRad);
  const pitchRad = pitchDeg * RADIANS_PER_DEGREE;
  const pullBackFt = MAX_PULL_BACK_FT * (1 - pitchDeg / MAX_PITCH_DEG);
  const cameraPosition = getAxisPoint(
    aircraft,
    -pullBackFt * Math.sin(pitchRad),
    0,
    pullBackFt * Math.cos(pitchRad)
  );
  const camera = createCamera(cameraPosition, headingRad, pitchRad, lens);

  const { east, north } = gridCellFt;
  const { labelPoints, labelTicks } = projectLabels(camera, scenery);
  const paths: FramePaths = {
    ...traceHighway(camera, scenery.highway, aircraft.origin, groundFt),
    ...traceRunways(camera, scenery.runways),
    coarseGrid: traceGrid(camera, east, north, groundFt),
    fineGrid: traceGrid(camera, east / FINE_CELLS_PER_CELL, north / FINE_CELLS_PER_CELL, groundFt),
    labelTicks,
    flightPathMarker: hasFlightPathMarker
      ? traceFlightPathMarker(camera, aircraft, pose.flightPathDeg)
      : '',
    ownship: traceOwnship(camera, aircraft, pullBackFt * OWNSHIP_SIZE_PER_PULL_BACK),
  };
  return { paths, labelPoints };
}
