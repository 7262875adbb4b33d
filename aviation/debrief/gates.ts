import { getTargetHeightFt } from '../approach/glidepath';
import { interpolate } from '../math';
import { estimateVerticalSpeedFpm, VERTICAL_SPEED_WINDOW_MS } from '../verticalSpeed';
import type { TracePoint } from './traceApproach';

const GATE_HEIGHTS_FT = [500, 200];

/** `heightFt` is above the threshold, corrected for the altitude bias. */
export type ApproachPoint = TracePoint & { heightFt: number | null };

export type GateReading = {
  distanceToGoNm: number;
  distanceNm: number;
  crossTrackNm: number;
  heightFt: number | null;
  /** Positive above the glidepath. */
  pathErrorFt: number | null;
  speedKt: number | null;
  /** Positive in a descent. */
  sinkRateFpm: number | null;
};

export type Gate = {
  /** `null` for the threshold. */
  heightFt: number | null;
  /** `null` when the track does not descend through the gate before the threshold. */
  reading: GateReading | null;
};

function interpolateKnown(from: number | null, to: number | null, fraction: number): number | null {
  return from === null || to === null ? null : interpolate(from, to, fraction);
}

/** Uses both ends of the step even where they lie outside the averaging window. */
function measureSinkRateFpm(
  points: ApproachPoint[],
  index: number,
  fraction: number
): number | null {
  const time = interpolate(points[index].t, points[index + 1].t, fraction);
  const startTime = Math.min(points[index].t, time - VERTICAL_SPEED_WINDOW_MS / 2);
  const endTime = Math.max(points[index + 1].t, time + VERTICAL_SPEED_WINDOW_MS / 2);
  const verticalSpeedFpm = estimateVerticalSpeedFpm(
    points.flatMap(({ t, heightFt }) =>
      heightFt !== null && t >= startTime && t <= endTime ? [{ t, altitudeFt: heightFt }] : []
    )
  );
  return verticalSpeedFpm === null ? null : -verticalSpeedFpm;
}

/** Reads the approach where `getExcess` last falls through zero before the threshold. */
function readGate(
  points: ApproachPoint[],
  crossingHeightFt: number,
  getExcess: (point: ApproachPoint) => number | null
): GateReading | null {
  for (let index = points.length - 2; index >= 0; index--) {
    const [from, to] = [points[index], points[index + 1]];
    const [before, after] = [getExcess(from), getExcess(to)];
    if (from.distanceToGoNm <= 0 || before === null || after === null) continue;
    if (before <= 0 || after > 0) continue;
    const fraction = before / (before - after);
    const distanceToGoNm = interpolate(from.distanceToGoNm, to.distanceToGoNm, fraction);
    const heightFt = interpolateKnown(from.heightFt, to.heightFt, fraction);
    return {
      distanceToGoNm,
      distanceNm: interpolate(from.distanceNm, to.distanceNm, fraction),
      crossTrackNm: interpolate(from.crossTrackNm, to.crossTrackNm, fraction),
      heightFt,
      pathErrorFt:
        heightFt === null ? null : heightFt - getTargetHeightFt(distanceToGoNm, crossingHeightFt),
      speedKt: interpolateKnown(from.speedKt, to.speedKt, fraction),
      sinkRateFpm: measureSinkRateFpm(points, index, fraction),
    };
  }
  return null;
}

/** Returns the gates at 500 ft, at 200 ft and over the threshold. */
export function readGates(points: ApproachPoint[], crossingHeightFt: number): Gate[] {
  const heightGates = GATE_HEIGHTS_FT.map((gateFt) => ({
    heightFt: gateFt,
    reading: readGate(points, crossingHeightFt, ({ heightFt }) =>
      heightFt === null ? null : heightFt - gateFt
    ),
  }));
  const reading = readGate(points, crossingHeightFt, ({ distanceToGoNm }) => distanceToGoNm);
  return [...heightGates, { heightFt: null, reading }];
}
