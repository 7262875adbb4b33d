import { MS_PER_HOUR, MS_PER_MINUTE } from '@/constants/time';
import type { LatLon } from '@/types/geo';
import type { Fix } from '@/types/position';

import { getAngleDifference, toDegrees } from '../angles';
import { getDestination } from '../geodesy';
import { FEET_PER_NM } from '../units';

/** A little longer than the interval between fixes, so that a late fix does not stop the motion. */
export const PREDICTION_MS = 1200;

/** Only numbers, so that two poses can be interpolated field by field. */
export type Pose = LatLon & { altitudeFt: number; headingTrueDeg: number; flightPathDeg: number };

export type Motion = {
  fix: Fix;
  altitudeFt: number;
  headingTrueDeg: number;
  verticalSpeedFpm: number;
};

/** Returns the pose `elapsedMs` after the fix, at constant velocity. */
export function predictPose(motion: Motion, elapsedMs: number): Pose {
  const { fix, altitudeFt, headingTrueDeg, verticalSpeedFpm } = motion;
  const speedKt = fix.trackTrueDeg === null ? 0 : (fix.speedKt ?? 0);
  const groundSpeedFpm = (speedKt * FEET_PER_NM * MS_PER_MINUTE) / MS_PER_HOUR;
  return {
    ...getDestination(fix, headingTrueDeg, (speedKt * elapsedMs) / MS_PER_HOUR),
    altitudeFt: altitudeFt + (verticalSpeedFpm * elapsedMs) / MS_PER_MINUTE,
    headingTrueDeg,
    flightPathDeg: toDegrees(Math.atan2(verticalSpeedFpm, groundSpeedFpm)),
  };
}

/** Shifts the angles of `pose` by whole turns, so that interpolation takes the short way. */
export function unwrapPose(pose: Pose, previous: Pose): Pose {
  return {
    ...pose,
    lon: previous.lon + getAngleDifference(previous.lon, pose.lon),
    headingTrueDeg:
      previous.headingTrueDeg + getAngleDifference(previous.headingTrueDeg, pose.headingTrueDeg),
  };
}
