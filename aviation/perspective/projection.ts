// Functions marked 'worklet' run on the UI thread. They call only other worklets, and each is
// declared above its callers, because the worklet transform removes hoisting.
import type { ScreenPoint } from '@/types/mapScene';

const NEAR_PLANE_FT = 5;
/** Shapes are cut this far outside the view, so that the stroke along a cut stays invisible. */
const CLIP_MARGIN_PT = 8;

/** In feet: `x` is east, `y` is north and `z` is the altitude. */
export type WorldPoint = { x: number; y: number; z: number };

/** In points. The view axis meets the screen at the centre. */
export type Lens = {
  width: number;
  height: number;
  centerX: number;
  centerY: number;
  focalLength: number;
};

export type CameraVector = { right: number; up: number; depth: number };

/** A point is visible when its dot product with the vector is at least `offset`. */
type ClipPlane = CameraVector & { offset: number };

/** The limits of a visible point's `right` and `up`, per unit of its depth. */
type ViewEdges = { left: number; right: number; top: number; bottom: number };

export type Camera = {
  position: WorldPoint;
  lens: Lens;
  sinHeading: number;
  cosHeading: number;
  sinPitch: number;
  cosPitch: number;
  edges: ViewEdges;
  /** Near, left, right, top and bottom, in the order of an outcode's bits. */
  clipPlanes: ClipPlane[];
};

/** A `pitchRad` of 0 looks straight down, and π/2 at the horizon. */
export function createCamera(
  position: WorldPoint,
  headingRad: number,
  pitchRad: number,
  lens: Lens
): Camera {
  'worklet';
  const { width, height, centerX, centerY, focalLength } = lens;
  const edges = {
    left: -(centerX + CLIP_MARGIN_PT) / focalLength,
    right: (width - centerX + CLIP_MARGIN_PT) / focalLength,
    top: (centerY + CLIP_MARGIN_PT) / focalLength,
    bottom: -(height - centerY + CLIP_MARGIN_PT) / focalLength,
  };
  return {
    position,
    lens,
    sinHeading: Math.sin(headingRad),
    cosHeading: Math.cos(headingRad),
    sinPitch: Math.sin(pitchRad),
    cosPitch: Math.cos(pitchRad),
    edges,
    clipPlanes: [
      { right: 0, up: 0, depth: 1, offset: NEAR_PLANE_FT },
      { right: 1, up: 0, depth: -edges.left, offset: 0 },
      { right: -1, up: 0, depth: edges.right, offset: 0 },
      { right: 0, up: -1, depth: edges.top, offset: 0 },
      { right: 0, up: 1, depth: -edges.bottom, offset: 0 },
    ],
  };
}

/** The result is far above the view when the camera looks down. */
export function getHorizonY({ centerY, focalLength }: Lens, pitchRad: number): number {
  'worklet';
  return centerY - focalLength * Math.tan(Math.PI / 2 - pitchRad);
}

export function toCameraSpace(camera: Camera, point: WorldPoint): CameraVector {
  'worklet';
  const { position, sinHeading, cosHeading, sinPitch, cosPitch } = camera;
  const east = point.x - position.x;
  const north = point.y - position.y;
  const above = point.z - position.z;
  const ahead = east * sinHeading + north * cosHeading;
  return {
    right: east * cosHeading - north * sinHeading,
    up: ahead * cosPitch + above * sinPitch,
    depth: ahead * sinPitch - above * cosPitch,
  };
}

/** Negative outside the plane. */
function getPlaneDistance(plane: ClipPlane, { right, up, depth }: CameraVector): number {
  'worklet';
  return plane.right * right + plane.up * up + plane.depth * depth - plane.offset;
}

/**
 * Returns a bit for each of `clipPlanes` that the point lies outside. Most shapes are wholly
 * inside or outside, and this spares them the clipping.
 */
function getOutcode({ edges }: Camera, { right, up, depth }: CameraVector): number {
  'worklet';
  let outcode = 0;
  if (depth < NEAR_PLANE_FT) outcode |= 1 << 0;
  if (right < edges.left * depth) outcode |= 1 << 1;
  if (right > edges.right * depth) outcode |= 1 << 2;
  if (up > edges.top * depth) outcode |= 1 << 3;
  if (up < edges.bottom * depth) outcode |= 1 << 4;
  return outcode;
}

function interpolateVector(from: CameraVector, to: CameraVector, fraction: number): CameraVector {
  'worklet';
  return {
    right: from.right + (to.right - from.right) * fraction,
    up: from.up + (to.up - from.up) * fraction,
    depth: from.depth + (to.depth - from.depth) * fraction,
  };
}

/** Rounds to a tenth of a point, which keeps path data short. */
function toScreen(lens: Lens, { right, up, depth }: CameraVector): ScreenPoint {
  'worklet';
  const scale = lens.focalLength / depth;
  return {
    x: Math.round((lens.centerX + right * scale) * 10) / 10,
    y: Math.round((lens.centerY - up * scale) * 10) / 10,
  };
}

/** Returns `null` for a point outside the view. */
export function projectPoint(camera: Camera, point: WorldPoint): ScreenPoint | null {
  'worklet';
  const vector = toCameraSpace(camera, point);
  return getOutcode(camera, vector) === 0 ? toScreen(camera.lens, vector) : null;
}

/** Returns the visible part as SVG path data, or an empty string. */
export function traceSegment(camera: Camera, from: CameraVector, to: CameraVector): string {
  'worklet';
  let start = from;
  let end = to;
  const startOutcode = getOutcode(camera, start);
  const endOutcode = getOutcode(camera, end);
  if ((startOutcode & endOutcode) !== 0) return '';
  const outsideAny = startOutcode | endOutcode;
  for (let index = 0; outsideAny !== 0 && index < camera.clipPlanes.length; index++) {
    if ((outsideAny & (1 << index)) === 0) continue;
    const startDistance = getPlaneDistance(camera.clipPlanes[index], start);
    const endDistance = getPlaneDistance(camera.clipPlanes[index], end);
    if (startDistance >= 0 && endDistance >= 0) continue;
    if (startDistance < 0 && endDistance < 0) return '';
    const crossing = interpolateVector(start, end, startDistance / (startDistance - endDistance));
    if (startDistance < 0) start = crossing;
    else end = crossing;
  }
  const first = toScreen(camera.lens, start);
  const last = toScreen(camera.lens, end);
  return `M${first.x} ${first.y}L${last.x} ${last.y}`;
}

/** One step of the Sutherland–Hodgman algorithm. */
function clipPolygon(vertices: CameraVector[], plane: ClipPlane): CameraVector[] {
  'worklet';
  const clipped: CameraVector[] = [];
  let previous = vertices[vertices.length - 1];
  let previousDistance = getPlaneDistance(plane, previous);
  for (let index = 0; index < vertices.length; index++) {
    const vertex = vertices[index];
    const distance = getPlaneDistance(plane, vertex);
    if (distance < 0 !== previousDistance < 0) {
      const fraction = previousDistance / (previousDistance - distance);
      clipped.push(interpolateVector(previous, vertex, fraction));
    }
    if (distance >= 0) clipped.push(vertex);
    previous = vertex;
    previousDistance = distance;
  }
  return clipped;
}

/** Returns the visible part as closed SVG path data, or an empty string. */
export function tracePolygon(camera: Camera, corners: CameraVector[]): string {
  'worklet';
  let outsideAll = ~0;
  let outsideAny = 0;
  for (let index = 0; index < corners.length; index++) {
    const outcode = getOutcode(camera, corners[index]);
    outsideAll &= outcode;
    outsideAny |= outcode;
  }
  if (outsideAll !== 0) return '';
  let vertices = corners;
  for (let index = 0; outsideAny !== 0 && index < camera.clipPlanes.length; index++) {
    if ((outsideAny & (1 << index)) === 0) continue;
    vertices = clipPolygon(vertices, camera.clipPlanes[index]);
    if (vertices.length === 0) return '';
  }
  let path = '';
  for (let index = 0; index < vertices.length; index++) {
    const { x, y } = toScreen(camera.lens, vertices[index]);
    path += `${index === 0 ? 'M' : 'L'}${x} ${y}`;
  }
  return `${path}Z`;
}
