import type { Axis } from '@/components/charts/axes';

const MAX_PERCENT = 100;
const INTERVAL_COUNT = 3;
/** On a finer axis, a watch's noise of 2% would look like a steep fall. */
const MIN_STEP_PERCENT = 4;

/** Returns an axis for blood oxygen, which ends at 100% and includes `minPercent`. */
export function createSaturationAxis(
  minPercent: number,
  formatTick: (value: number) => string
): Axis {
  const step = Math.max(MIN_STEP_PERCENT, Math.ceil((MAX_PERCENT - minPercent) / INTERVAL_COUNT));
  const start = MAX_PERCENT - INTERVAL_COUNT * step;
  const ticks = Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => {
    const value = start + index * step;
    return { value, label: formatTick(value) };
  });
  return { domain: [start, MAX_PERCENT], ticks };
}
