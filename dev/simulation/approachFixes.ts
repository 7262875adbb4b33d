import { getCentrelinePoint, getTargetHeightFt } from '@/aviation/approach/glidepath';
import { getDestination } from '@/aviation/geodesy';
import { MS_PER_HOUR, MS_PER_SECOND } from '@/constants/time';
import type { Approach } from '@/types/navigation';
import type { Fix } from '@/types/position';

/** As the bundled database has it. */
export const STUTTGART_25: Approach = {
  airportIdent: 'EDDS',
  runwayEnd: '25',
  threshold: { lat: 48.694, lon: 9.2438 },
  thresholdElevFt: 1181,
  courseTrueDeg: 253.95,
  thresholdCrossingHeightFt: 50,
  runwayLengthM: 3345,
  runwayWidthM: 45,
};

/** A position relative to the glidepath. The other fields replace those of the fix. */
export type FinalPosition = Partial<Fix> & {
  distanceNm: number;
  abovePathFt?: number;
  rightNm?: number;
};

const DEFAULT_SPEED_KT = 90;

export function createFinalFix(approach: Approach, position: FinalPosition): Fix {
  const { distanceNm, abovePathFt = 0, rightNm = 0, ...overrides } = position;
  const { thresholdElevFt, thresholdCrossingHeightFt, courseTrueDeg } = approach;
  const heightFt = getTargetHeightFt(distanceNm, thresholdCrossingHeightFt) + abovePathFt;
  return {
    t: 0,
    ...getDestination(getCentrelinePoint(approach, distanceNm), courseTrueDeg + 90, rightNm),
    altMslFt: thresholdElevFt + Math.max(heightFt, 0),
    speedKt: DEFAULT_SPEED_KT,
    trackTrueDeg: courseTrueDeg,
    horizontalAccuracyM: 5,
    verticalAccuracyFt: 15,
    ...overrides,
  };
}

/** Returns one fix a second from `start` to `endDistanceNm`, parallel to the glidepath. */
export function generateFinal(
  approach: Approach,
  start: FinalPosition,
  endDistanceNm: number
): Fix[] {
  const stepNm = ((start.speedKt ?? DEFAULT_SPEED_KT) * MS_PER_SECOND) / MS_PER_HOUR;
  const stepCount = Math.round((start.distanceNm - endDistanceNm) / stepNm);
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    createFinalFix(approach, {
      ...start,
      distanceNm: start.distanceNm - index * stepNm,
      t: (start.t ?? 0) + index * MS_PER_SECOND,
    })
  );
}
