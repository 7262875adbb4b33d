import { Mutex } from 'async-mutex';

import { correctWeekRollover, isAccurateFix, toTrackPoint } from '@/aviation/fixes';
import { MS_PER_MINUTE } from '@/constants/time';
import type { Flight } from '@/types/flight';
import type { Fix } from '@/types/position';
import type { TrackPoint } from '@/types/track';

import { createEmitter, type Unsubscribe } from '../createEmitter';
import { createRecordingRepository, type Recording } from './RecordingRepository';
import type { SqlDatabase } from '../database/SqlDatabase';
import type { Clock } from '../device/Clock';
import type { Logbook, NewTrack } from '../logbook/Logbook';

/** A recording that has had no fix for longer is saved at launch instead of resumed. */
export const MAX_RESUME_GAP_MS = 30 * MS_PER_MINUTE;

export type SaveResult = {
  flights: Flight[];
  /** Stopped recordings without a flight. Each waits for `keep` or `discard`. */
  idsWithoutFlight: string[];
};

export type Recorder = {
  start(id: string, initialPoints?: TrackPoint[]): Promise<Recording>;
  /** Never rejects: after a failed write the points wait in memory for the next call. */
  appendFixes(fixes: Fix[]): Promise<void>;
  stop(id: string): Promise<void>;
  /** Returns the recording that an earlier launch left running, if it is recent enough. */
  resume(): Promise<Recording | null>;
  /** Moves every stopped recording to the logbook. Safe to repeat after a failure at any step. */
  saveStopped(): Promise<SaveResult>;
  keep(id: string): Promise<void>;
  discard(id: string): Promise<void>;
  /** Reports after each batch whether it reached the database. */
  onWrite(listener: (hasSucceeded: boolean) => void): Unsubscribe;
};

type Dependencies = { database: SqlDatabase; logbook: Logbook; clock: Clock };

export function createRecorder({ database, logbook, clock }: Dependencies): Recorder {
  const repository = createRecordingRepository(database);
  const writes = createEmitter<boolean>();
  const writeMutex = new Mutex();
  let unwrittenPoints: TrackPoint[] = [];

  function writePoints(points: TrackPoint[]): Promise<void> {
    return writeMutex.runExclusive(async () => {
      unwrittenPoints = unwrittenPoints.concat(points);
      await repository.appendToActive(unwrittenPoints);
      unwrittenPoints = [];
    });
  }

  async function readTrack(id: string): Promise<NewTrack> {
    return { id, source: 'phone', points: await repository.getPoints(id) };
  }

  return {
    async start(id, initialPoints = []) {
      const recording = { id, startedAt: initialPoints[0]?.t ?? clock.now() };
      await repository.create(recording, initialPoints);
      return recording;
    },

    async appendFixes(fixes) {
      const points = fixes
        .filter(isAccurateFix)
        .map((fix) => toTrackPoint(correctWeekRollover(fix, clock.now())))
        .sort((first, second) => first.t - second.t);
      await writePoints(points).then(
        () => writes.emit(true),
        () => writes.emit(false)
      );
    },

    async stop(id) {
      await writePoints([]);
      await repository.markStopped(id);
    },

    async resume() {
      const recording = await repository.getActive();
      if (!recording) return null;
      const lastActivityAt =
        (await repository.getLastPointTime(recording.id)) ?? recording.startedAt;
      if (clock.now() - lastActivityAt <= MAX_RESUME_GAP_MS) return recording;
      await repository.markStopped(recording.id);
      return null;
    },

    async saveStopped() {
      const result: SaveResult = { flights: [], idsWithoutFlight: [] };
      for (const id of await repository.getStoppedIds()) {
        const track = await readTrack(id);
        const outcome = track.points.length > 0 ? await logbook.addTrack(track) : null;
        if (outcome?.status === 'added') result.flights.push(...outcome.flights);
        if (outcome?.status === 'noFlight') result.idsWithoutFlight.push(id);
        else await repository.delete(id);
      }
      return result;
    },

    async keep(id) {
      await logbook.addTrackWithoutFlight(await readTrack(id));
      await repository.delete(id);
    },
    discard: repository.delete,
    onWrite: writes.subscribe,
  };
}
