import { getMaxDrawnStepMs } from '@/aviation/trackGaps';
import { convertFromBaseUnit } from '@/aviation/units';
import type { TrackPoint } from '@/types/track';
import type { Units } from '@/types/units';

import { type ChartPoint, reduceSeries } from './series';

/** Against time, in the pilot's units. */
export type ProfileSeries = { altitude: ChartPoint[]; speed: ChartPoint[] };

/** Each column yields up to two values. */
const COLUMN_WIDTH = 3;

export function createProfileSeries(
  points: TrackPoint[],
  units: Units,
  width: number
): ProfileSeries {
  const options = {
    getX: ({ t }: TrackPoint) => t,
    columnCount: width / COLUMN_WIDTH,
    maxStep: getMaxDrawnStepMs(points),
  };
  const createSeries = (
    dimension: keyof ProfileSeries,
    getY: (point: TrackPoint) => number | null
  ): ChartPoint[] =>
    reduceSeries(points, { ...options, getY }).map(({ x, y }) => ({
      x,
      y: y === null ? null : convertFromBaseUnit(dimension, y, units[dimension]),
    }));
  return {
    altitude: createSeries('altitude', ({ altMsl }) => altMsl),
    speed: createSeries('speed', ({ speedKt }) => speedKt),
  };
}
