import type { Approach } from '@/types/navigation';
import type { Fix } from '@/types/position';

import { getDistanceNm } from '../geodesy';
import {
  FULL_SCALE_DOTS,
  getLateralDeviationDots,
  getRequiredVerticalSpeedFpm,
  getTargetHeightFt,
  getThresholdOffset,
  getTrackErrorDeg,
  getVerticalDeviationDots,
  getVerticalDotFt,
  isOnFinal,
  type ThresholdOffset,
} from './glidepath';

/** The low-path alert and the "glideslope" callout apply below this height. */
export const ALERT_CEILING_FT = 1000;
export const HEIGHT_DISPLAY_STEP = 10;

const LOW_PATH_ALERT_START_FT = 150;
const LOW_PATH_ALERT_CLEAR_FT = 100;
const ALWAYS_USABLE_VERTICAL_ACCURACY_FT = 30;
/** Includes a base leg. Further from the course, as on downwind, the needle would read reversed. */
const MAX_LATERAL_NEEDLE_TRACK_ERROR_DEG = 110;
const RUNWAY_AREA_LENGTH_NM = 3;
const RUNWAY_AREA_HALF_WIDTH_NM = 0.25;

export type GuidanceStatus =
  'onFinal' | 'notOnFinal' | 'pastThreshold' | 'noAltitude' | 'inaccurateAltitude' | 'noGps';

export type Guidance = {
  status: GuidanceStatus;
  offset: ThresholdOffset | null;
  /** Along the course on final, direct elsewhere, and `null` past the threshold. */
  distanceToThresholdNm: number | null;
  /** Above the threshold. */
  heightFt: number | null;
  /** Positive above the path. */
  pathErrorFt: number | null;
  /** Where to fly: positive is right. */
  lateralNeedleDots: number | null;
  /** Where to fly: positive is up. */
  verticalNeedleDots: number | null;
  isLowPathAlert: boolean;
  groundSpeedKt: number | null;
  requiredVerticalSpeedFpm: number | null;
};

export const NO_GPS_GUIDANCE: Guidance = {
  status: 'noGps',
  offset: null,
  distanceToThresholdNm: null,
  heightFt: null,
  pathErrorFt: null,
  lateralNeedleDots: null,
  verticalNeedleDots: null,
  isLowPathAlert: false,
  groundSpeedKt: null,
  requiredVerticalSpeedFpm: null,
};

function isInRunwayArea({ distanceNm, crossTrackNm }: ThresholdOffset): boolean {
  return (
    distanceNm <= 0 &&
    distanceNm >= -RUNWAY_AREA_LENGTH_NM &&
    Math.abs(crossTrackNm) <= RUNWAY_AREA_HALF_WIDTH_NM
  );
}

function getStatus(
  fix: Fix,
  offset: ThresholdOffset,
  trackErrorDeg: number | null
): GuidanceStatus {
  if (isInRunwayArea(offset)) return 'pastThreshold';
  if (!isOnFinal(offset, trackErrorDeg)) return 'notOnFinal';
  if (fix.altMslFt === null) return 'noAltitude';
  const accuracyLimitFt = Math.max(
    getVerticalDotFt(offset.distanceNm),
    ALWAYS_USABLE_VERTICAL_ACCURACY_FT
  );
  const isInaccurate = fix.verticalAccuracyFt !== null && fix.verticalAccuracyFt > accuracyLimitFt;
  return isInaccurate ? 'inaccurateAltitude' : 'onFinal';
}

function getDistanceToThresholdNm(
  approach: Approach,
  fix: Fix,
  offset: ThresholdOffset,
  status: GuidanceStatus
): number | null {
  if (status === 'pastThreshold') return null;
  return status === 'notOnFinal' ? getDistanceNm(fix, approach.threshold) : offset.distanceNm;
}

/** Compares the rounded value, so that the alert agrees with the number on the screen. */
function isLowOnPath(heightFt: number, pathErrorFt: number, wasLowPathAlert: boolean): boolean {
  if (heightFt >= ALERT_CEILING_FT) return false;
  const belowPathFt = Math.round(-pathErrorFt / HEIGHT_DISPLAY_STEP) * HEIGHT_DISPLAY_STEP;
  return wasLowPathAlert
    ? belowPathFt > LOW_PATH_ALERT_CLEAR_FT
    : belowPathFt >= LOW_PATH_ALERT_START_FT;
}

/** `wasLowPathAlert` is the previous result's alert, which clears later than it starts. */
export function computeGuidance(
  approach: Approach,
  fix: Fix | null,
  wasLowPathAlert: boolean
): Guidance {
  if (!fix) return NO_GPS_GUIDANCE;

  const offset = getThresholdOffset(approach, fix);
  const trackErrorDeg = getTrackErrorDeg(approach, fix.trackTrueDeg);
  const status = getStatus(fix, offset, trackErrorDeg);
  const heightFt = fix.altMslFt === null ? null : fix.altMslFt - approach.thresholdElevFt;
  const hasLateralNeedle =
    offset.distanceNm > 0 &&
    trackErrorDeg !== null &&
    trackErrorDeg <= MAX_LATERAL_NEEDLE_TRACK_ERROR_DEG;

  const lateralGuidance: Guidance = {
    status,
    offset,
    distanceToThresholdNm: getDistanceToThresholdNm(approach, fix, offset, status),
    heightFt,
    pathErrorFt: null,
    lateralNeedleDots: hasLateralNeedle ? -getLateralDeviationDots(offset) : null,
    verticalNeedleDots: null,
    isLowPathAlert: false,
    groundSpeedKt: fix.speedKt,
    requiredVerticalSpeedFpm:
      fix.speedKt === null ? null : getRequiredVerticalSpeedFpm(fix.speedKt),
  };
  if (status !== 'onFinal' || heightFt === null) return lateralGuidance;

  const pathErrorFt =
    heightFt - getTargetHeightFt(offset.distanceNm, approach.thresholdCrossingHeightFt);
  const isLowPathAlert = isLowOnPath(heightFt, pathErrorFt, wasLowPathAlert);
  const verticalNeedleDots = isLowPathAlert
    ? FULL_SCALE_DOTS
    : -getVerticalDeviationDots(pathErrorFt, offset.distanceNm);
  return { ...lateralGuidance, pathErrorFt, verticalNeedleDots, isLowPathAlert };
}
