export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180). */
export function normalizeSignedAngle(degrees: number): number {
  return normalizeBearing(degrees + 180) - 180;
}

/** Returns the shortest turn from `fromDeg` to `toDeg`, positive to the right. */
export function getAngleDifference(fromDeg: number, toDeg: number): number {
  return normalizeSignedAngle(toDeg - fromDeg);
}
