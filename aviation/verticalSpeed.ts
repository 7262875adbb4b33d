import { MS_PER_MINUTE } from '@/constants/time';
import type { EpochMs } from '@/types/time';

export type AltitudeSample = { t: EpochMs; altitudeFt: number };

/** Long enough to average GPS altitude noise of 10 ft down to about 80 ft/min. */
export const VERTICAL_SPEED_WINDOW_MS = 8_000;
const MIN_SAMPLE_SPAN_MS = 3_000;

/** Returns the least-squares slope of samples in time order; `null` when they span too little. */
export function estimateVerticalSpeedFpm(samples: AltitudeSample[]): number | null {
  if (samples.length < 2) return null;
  const firstTime = samples[0].t;
  if (samples[samples.length - 1].t - firstTime < MIN_SAMPLE_SPAN_MS) return null;

  const meanElapsedMs = samples.reduce((sum, { t }) => sum + t - firstTime, 0) / samples.length;
  let covariance = 0;
  let variance = 0;
  for (const { t, altitudeFt } of samples) {
    const deviationMs = t - firstTime - meanElapsedMs;
    covariance += deviationMs * (altitudeFt - samples[0].altitudeFt);
    variance += deviationMs * deviationMs;
  }
  return (covariance / variance) * MS_PER_MINUTE;
}
