import { type CameraAxis, moveVector, toCameraAxis } from './cameraAxis';
import { type Camera, tracePolygon, type WorldPoint } from './projection';
import { type Axis, getAxisPoint, getDistanceAheadFt } from './tangentPlane';

/** Further away, markings are smaller than a pixel. */
const MARKING_RANGE_FT = 16_000;
const END_MARKING_RANGE_FT = 11_000;
/** Limits the time of one frame at an airport with many runways. */
const MAX_MARKED_RUNWAY_COUNT = 2;
const THRESHOLD_STRIPES_PER_SIDE = 4;
const THRESHOLD_STRIPE_START_FT = 20;
const THRESHOLD_STRIPE_END_FT = 150;
const AIMING_POINT_FT = 1000;
const AIMING_POINT_LENGTH_FT = 150;
const MIN_LENGTH_FOR_AIMING_POINT_FT = 3000;
const CENTRELINE_START_FT = 260;
const CENTRELINE_MIN_PERIOD_FT = 200;
const CENTRELINE_MAX_DASH_COUNT = 20;
const CENTRELINE_HALF_WIDTH_FT = 2;

/** The axis starts at one landing threshold and points along the runway. */
export type RunwayShape = {
  axis: Axis;
  lengthFt: number;
  widthFt: number;
  isPaved: boolean;
};

export type RunwayPaths = { pavedRunways: string; unpavedRunways: string; markings: string };

function traceRectangle(
  camera: Camera,
  { origin, ahead, right }: CameraAxis,
  startFt: number,
  endFt: number,
  centerRightFt: number,
  halfWidthFt: number
): string {
  'worklet';
  const leftEdge = moveVector(origin, right, centerRightFt - halfWidthFt);
  const startLeft = moveVector(leftEdge, ahead, startFt);
  const endLeft = moveVector(leftEdge, ahead, endFt);
  const endRight = moveVector(endLeft, right, 2 * halfWidthFt);
  const startRight = moveVector(startLeft, right, 2 * halfWidthFt);
  return tracePolygon(camera, [startLeft, endLeft, endRight, startRight]);
}

/** Traces the threshold stripes and the aiming point of the end at the axis's origin. */
function traceEndMarkings(camera: Camera, axis: CameraAxis, runway: RunwayShape): string {
  'worklet';
  const { lengthFt, widthFt } = runway;
  const stripePeriodFt = widthFt / (2 * THRESHOLD_STRIPES_PER_SIDE + 2);
  let path = '';
  for (const side of [-1, 1]) {
    for (let number = 1; number <= THRESHOLD_STRIPES_PER_SIDE; number++) {
      path += traceRectangle(
        camera,
        axis,
        THRESHOLD_STRIPE_START_FT,
        THRESHOLD_STRIPE_END_FT,
        side * number * stripePeriodFt,
        stripePeriodFt / 4
      );
    }
    if (lengthFt >= MIN_LENGTH_FOR_AIMING_POINT_FT) {
      const endFt = AIMING_POINT_FT + AIMING_POINT_LENGTH_FT;
      path += traceRectangle(
        camera,
        axis,
        AIMING_POINT_FT,
        endFt,
        (side * widthFt) / 4,
        widthFt / 12
      );
    }
  }
  return path;
}

function getDistanceFt({ position }: Camera, { x, y, z }: WorldPoint): number {
  'worklet';
  return Math.hypot(x - position.x, y - position.y, z - position.z);
}

function traceMarkings(camera: Camera, runway: RunwayShape): string {
  'worklet';
  const { axis, lengthFt } = runway;
  const oppositeAxis = {
    origin: getAxisPoint(axis, lengthFt, 0, 0),
    sinBearing: -axis.sinBearing,
    cosBearing: -axis.cosBearing,
  };
  let path = '';
  for (const endAxis of [axis, oppositeAxis]) {
    if (getDistanceFt(camera, endAxis.origin) < END_MARKING_RANGE_FT) {
      path += traceEndMarkings(camera, toCameraAxis(camera, endAxis), runway);
    }
  }

  const centrelineFt = lengthFt - 2 * CENTRELINE_START_FT;
  const dashCount = Math.min(
    Math.floor(centrelineFt / CENTRELINE_MIN_PERIOD_FT),
    CENTRELINE_MAX_DASH_COUNT
  );
  const periodFt = centrelineFt / dashCount;
  const cameraAxis = toCameraAxis(camera, axis);
  for (let index = 0; index < dashCount; index++) {
    const startFt = CENTRELINE_START_FT + (index + 0.2) * periodFt;
    const endFt = startFt + 0.6 * periodFt;
    path += traceRectangle(camera, cameraAxis, startFt, endFt, 0, CENTRELINE_HALF_WIDTH_FT);
  }
  return path;
}

function getNearestDistanceFt(camera: Camera, { axis, lengthFt }: RunwayShape): number {
  'worklet';
  const abeamFt = Math.min(Math.max(getDistanceAheadFt(axis, camera.position), 0), lengthFt);
  return getDistanceFt(camera, getAxisPoint(axis, abeamFt, 0, 0));
}

/** The first visible runways in the list get markings. */
export function traceRunways(camera: Camera, runways: RunwayShape[]): RunwayPaths {
  'worklet';
  const paths = { pavedRunways: '', unpavedRunways: '', markings: '' };
  let markedCount = 0;
  for (const runway of runways) {
    const axis = toCameraAxis(camera, runway.axis);
    const surface = traceRectangle(camera, axis, 0, runway.lengthFt, 0, runway.widthFt / 2);
    if (surface === '') continue;
    if (!runway.isPaved) {
      paths.unpavedRunways += surface;
      continue;
    }
    paths.pavedRunways += surface;
    const isInRange = getNearestDistanceFt(camera, runway) < MARKING_RANGE_FT;
    if (isInRange && markedCount < MAX_MARKED_RUNWAY_COUNT) {
      paths.markings += traceMarkings(camera, runway);
      markedCount += 1;
    }
  }
  return paths;
}
