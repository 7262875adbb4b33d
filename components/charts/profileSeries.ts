import { getMaxDrawnStepMs } from '@/aviation/trackGaps';
import { convertFromBaseUnit } from '@/aviation/units';
import type { TrackPoint } from '@/types/track';
import type { Units } from '@/types/units';

import { type ChartPoint, reduceSeries } from './series';

/** Against time, in the pilot's units. */
export type ProfileSeries = { altitude: ChartPoint[]; speed: ChartPoint[] };

/** Each column yields up to two values. */
const COLUMN_WIDTH = 3;
/** GPS altitude dips below zero at a coastal airfield, which must not cost the axis an interval. */
const SEA_LEVEL_NOISE_FT = 150;

export function createProfileSeries(
  points: TrackPoint[],
  units: Pick<Units, keyof ProfileSeries>,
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
    altitude: createSeries('altitude', ({ altMsl }) =>
      altMsl !== null && altMsl > -SEA_LEVEL_NOISE_FT ? Math.max(0, altMsl) : altMsl
    ),
    speed: createSeries('speed', ({ speedKt }) => speedKt),
  };
}
