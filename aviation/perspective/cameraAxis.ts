import { type Camera, type CameraVector, toCameraSpace } from './projection';
import { type Axis, getAxisPoint } from './tangentPlane';

/**
 * An axis in camera space, with its horizontal unit vectors. Stepping along them costs about a
 * third of transforming each point, which matters for rows of markings and lines.
 */
export type CameraAxis = { origin: CameraVector; ahead: CameraVector; right: CameraVector };

/** Returns `start + direction * distanceFt`. */
export function moveVector(
  start: CameraVector,
  direction: CameraVector,
  distanceFt: number
): CameraVector {
  'worklet';
  return {
    right: start.right + direction.right * distanceFt,
    up: start.up + direction.up * distanceFt,
    depth: start.depth + direction.depth * distanceFt,
  };
}

export function toCameraAxis(camera: Camera, axis: Axis): CameraAxis {
  'worklet';
  const axisAtCamera = { ...axis, origin: camera.position };
  return {
    origin: toCameraSpace(camera, axis.origin),
    ahead: toCameraSpace(camera, getAxisPoint(axisAtCamera, 1, 0, 0)),
    right: toCameraSpace(camera, getAxisPoint(axisAtCamera, 0, 1, 0)),
  };
}
