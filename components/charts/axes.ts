import { scaleUtc } from 'd3-scale';

import { MS_PER_MINUTE } from '@/constants/time';
import type { Formatter } from '@/services/formatting/Formatter';
import type { EpochMs } from '@/types/time';

export type Tick = { value: number; label: string };

export type Axis = {
  domain: [number, number];
  ticks: Tick[];
  /** Shown above a vertical axis, and at the end of the horizontal one. */
  unit?: string;
  /** The colour of the unit, which relates the axis to its series. */
  color?: string;
};

const STEP_MANTISSAS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const TIME_TICK_COUNT = 5;
const MINUTES_PER_HOUR = 60;
/** Up to this duration, ticks are at quarter hours. */
const MAX_SHORT_DURATION_MIN = 135;

type ValueAxisOptions = Pick<Axis, 'unit' | 'color'> & {
  /** In the displayed unit. Include 0 to start the axis there. */
  values: number[];
  formatTick(value: number): string;
  /** Two axes with the same count share their grid lines. */
  intervalCount?: number;
  /** Every tick is a multiple of this. */
  resolution?: number;
};

function findStep(min: number, max: number, intervalCount: number, resolution: number): number {
  for (let magnitude = 1; ; magnitude *= 10) {
    const step = STEP_MANTISSAS.map((mantissa) => mantissa * magnitude)
      .filter(Number.isInteger)
      .map((multiple) => multiple * resolution)
      .find((candidate) => (Math.floor(min / candidate) + intervalCount) * candidate >= max);
    if (step !== undefined) return step;
  }
}

/** Returns the tightest axis of round ticks that contains `values`. `intervalCount` is at least 2. */
export function createValueAxis(options: ValueAxisOptions): Axis {
  const { formatTick, intervalCount = 3, resolution = 1, unit, color } = options;
  // `findStep` would never end for NaN.
  const values = options.values.filter(Number.isFinite);
  const min = values.reduce((a, b) => Math.min(a, b), values[0] ?? 0);
  const max = values.reduce((a, b) => Math.max(a, b), min);
  const step = findStep(min, max, intervalCount, resolution);
  const ticks = Array.from({ length: intervalCount + 1 }, (_, index) => {
    const value = (Math.floor(min / step) + index) * step;
    return { value, label: formatTick(value) };
  });
  return { domain: [ticks[0].value, ticks[intervalCount].value], ticks, unit, color };
}

/** Returns an axis in minutes from 0, labelled in hours. */
export function createDurationAxis(maxDurationMin: number, formatter: Formatter): Axis {
  const values = [0, maxDurationMin];
  return maxDurationMin <= MAX_SHORT_DURATION_MIN
    ? createValueAxis({ values, resolution: 15, formatTick: formatter.formatHoursMinutes })
    : createValueAxis({
        values,
        resolution: MINUTES_PER_HOUR,
        formatTick: (durationMin) => formatter.formatNumber(durationMin / MINUTES_PER_HOUR),
      });
}

export function createTimeAxis(from: EpochMs, to: EpochMs, { formatTime }: Formatter): Axis {
  const ticks = scaleUtc([from, to], [0, 1])
    .ticks(TIME_TICK_COUNT)
    .map((date) => date.getTime())
    .filter((time) => time % MS_PER_MINUTE === 0)
    .map((time) => ({ value: time, label: formatTime(time).value }));
  return { domain: [from, to], ticks, unit: formatTime(from).unit };
}
