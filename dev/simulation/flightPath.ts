import { getAngleDifference, toRadians } from '@/aviation/angles';
import { getBearingTrueDeg, getDistanceNm } from '@/aviation/geodesy';
import { interpolate } from '@/aviation/math';
import type { LatLon } from '@/types/geo';

export type PathPoint = LatLon & {
  altitudeFt: number;
  /** Airspeed in the air, and ground speed on the ground. */
  speedKt: number;
  /** From 0 on the ground to 1 at circuit height and above. */
  windFraction: number;
};

/** A turn of 5° a second has a radius of one NM per this many knots. */
const KT_PER_NM_OF_TURN_RADIUS = 314;
const TAXI_TURN_RADIUS_NM = 0.01;
const POINTS_PER_TURN = 16;

export function interpolatePath(from: PathPoint, to: PathPoint, fraction: number): PathPoint {
  return {
    lat: interpolate(from.lat, to.lat, fraction),
    lon: interpolate(from.lon, to.lon, fraction),
    altitudeFt: interpolate(from.altitudeFt, to.altitudeFt, fraction),
    // Under constant acceleration, the square of the speed is linear in distance.
    speedKt: Math.sqrt(interpolate(from.speedKt ** 2, to.speedKt ** 2, fraction)),
    windFraction: interpolate(from.windFraction, to.windFraction, fraction),
  };
}

/** Replaces a corner with a quadratic Bézier curve of about the aircraft's turn radius. */
function roundCorner(previous: PathPoint, corner: PathPoint, next: PathPoint): PathPoint[] {
  const turnDeg = Math.abs(
    getAngleDifference(getBearingTrueDeg(previous, corner), getBearingTrueDeg(corner, next))
  );
  if (turnDeg < 1) return [corner];

  const radiusNm =
    corner.windFraction > 0 ? corner.speedKt / KT_PER_NM_OF_TURN_RADIUS : TAXI_TURN_RADIUS_NM;
  const leadNm = radiusNm * Math.tan(toRadians(turnDeg / 2));
  const [entry, exit] = [previous, next].map((neighbor) =>
    interpolatePath(corner, neighbor, Math.min(0.48, leadNm / getDistanceNm(corner, neighbor)))
  );
  return Array.from({ length: POINTS_PER_TURN + 1 }, (_, index) => {
    const fraction = index / POINTS_PER_TURN;
    return interpolatePath(
      interpolatePath(entry, corner, fraction),
      interpolatePath(corner, exit, fraction),
      fraction
    );
  });
}

export function roundCorners(path: PathPoint[]): PathPoint[] {
  return path.flatMap((point, index) =>
    index === 0 || index === path.length - 1
      ? [point]
      : roundCorner(path[index - 1], point, path[index + 1])
  );
}
