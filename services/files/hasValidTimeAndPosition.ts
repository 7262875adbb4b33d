import type { EpochMs } from '@/types/time';

function isInRange(value: unknown, minimum: number, maximum: number): boolean {
  return typeof value === 'number' && value >= minimum && value <= maximum;
}

/** Checks a track row of a backup or a watch file. Both begin with time, latitude and longitude. */
export function hasValidTimeAndPosition(
  row: unknown[],
  minTime: EpochMs,
  maxTime: EpochMs
): boolean {
  return (
    isInRange(row[0], minTime, maxTime) &&
    isInRange(row[1], -90, 90) &&
    isInRange(row[2], -180, 180)
  );
}
