import type { TrackPoint } from '@/types/track';

import { readCsv } from './readCsv';
import { readGpx } from './readGpx';
import { TrackFileError } from './TrackFileError';
import { runSteps, type TaskOptions } from '../longTask';

/**
 * Reads GPX 1.0 or 1.1, a Garmin G1000 or G3X log, or plain CSV, and returns the points in the
 * order of the file. Throws `TrackFileError` for a file that it cannot read completely.
 */
export async function readTrackFile(text: string, options?: TaskOptions): Promise<TrackPoint[]> {
  const readPoints = /^\s*</.test(text) ? readGpx : readCsv;
  const points = await runSteps(readPoints(text), options);
  if (points.length === 0) throw new TrackFileError('noPoints');
  return points;
}
