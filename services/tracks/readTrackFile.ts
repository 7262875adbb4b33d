import type { TrackPoint } from '@/types/track';

import { readCsv } from './readCsv';
import { readGpx } from './readGpx';
import { TrackFileError } from './TrackFileError';

/** Receives a fraction from 0 to 1. The reader awaits it, so it may yield to the event loop. */
export type ProgressListener = (fraction: number) => void | Promise<void>;

/**
 * Reads GPX 1.0 or 1.1, a Garmin G1000 or G3X log, or plain CSV, and returns the points in the
 * order of the file. Throws `TrackFileError` for a file that it cannot read completely.
 */
export async function readTrackFile(
  text: string,
  onProgress?: ProgressListener
): Promise<TrackPoint[]> {
  const batches: TrackPoint[][] = [];
  const readBatches = /^\s*</.test(text) ? readGpx : readCsv;
  for (const { points, fraction } of readBatches(text)) {
    batches.push(points);
    await onProgress?.(fraction);
  }
  const points = batches.flat();
  if (points.length === 0) throw new TrackFileError('noPoints');
  return points;
}
