import type { TrackPoint } from '@/types/track';

/** What a reader yields: the next points, and the part of the file read so far, from 0 to 1. */
export type PointBatch = { points: TrackPoint[]; fraction: number };

/** One batch takes a few tens of milliseconds on a phone. */
export const BATCH_SIZE = 1_000;
