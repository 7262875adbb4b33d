import { Mutex } from 'async-mutex';

import { correctWeekRollover, isAccurateFix, toTrackPoint } from '@/aviation/fixes';
import { getDistanceNm } from '@/aviation/geodesy';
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

/** A recording that started by itself also ends by itself, after this long in one spot. */
export const AUTOMATIC_STOP_DELAY_MS = 30 * MS_PER_MINUTE;
const PARKING_RADIUS_NM = 0.1;
/** Without this limit, a clock that jumps forward in flight would look like a long stay. */
const MAX_PARKED_SPEED_KT = 20;

export type SaveResult = {
  flights: Flight[];
  /** Stopped recordings without a flight. Each waits for `keep` or `discard`. */
  idsWithoutFlight: string[];
};

export type Recorder = {
  /** With `takeoffPoints`, the taxi and takeoff seen so far, the recording is an automatic one. */
  start(id: string, takeoffPoints?: TrackPoint[]): Promise<Recording>;
  isActive(): Promise<boolean>;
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
  onAutomaticStop(listener: () => void): Unsubscribe;
};

type Dependencies = { database: SqlDatabase; logbook: Logbook; clock: Clock };

export function createRecorder({ database, logbook, clock }: Dependencies): Recorder {
  const repository = createRecordingRepository(database);
  const writes = createEmitter<boolean>();
  const writeMutex = new Mutex();
  // A stopped recording is read in several queries, and must not be deleted between two of them.
  const saveMutex = new Mutex();
  const automaticStops = createEmitter();
  let unwrittenPoints: TrackPoint[] = [];
  /** The first point of the present stay within `PARKING_RADIUS_NM`. */
  let arrivalPoint: TrackPoint | null = null;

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

  async function stopIfParked(latestPoint: TrackPoint): Promise<void> {
    const isMoving = (latestPoint.speedKt ?? 0) > MAX_PARKED_SPEED_KT;
    if (!arrivalPoint || isMoving || getDistanceNm(arrivalPoint, latestPoint) > PARKING_RADIUS_NM) {
      arrivalPoint = latestPoint;
    }
    if (latestPoint.t - arrivalPoint.t < AUTOMATIC_STOP_DELAY_MS) return;
    const recording = await repository.getActive();
    if (!recording?.isAutomatic) return;
    await repository.markStopped(recording.id);
    automaticStops.emit();
  }

  async function saveRecording(id: string, result: SaveResult): Promise<void> {
    const track = await readTrack(id);
    const outcome = track.points.length > 0 ? await logbook.addTrack(track) : null;
    if (outcome?.status === 'added') result.flights.push(...outcome.flights);
    if (outcome?.status === 'noFlight') result.idsWithoutFlight.push(id);
    else await repository.delete(id);
  }

  async function saveStoppedRecordings(): Promise<SaveResult> {
    const result: SaveResult = { flights: [], idsWithoutFlight: [] };
    const errors: unknown[] = [];
    // A recording that cannot be saved must not hold up the later ones.
    for (const id of await repository.getStoppedIds()) {
      await saveRecording(id, result).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
    return result;
  }

  async function keepRecording(id: string): Promise<void> {
    await logbook.addTrackWithoutFlight(await readTrack(id));
    await repository.delete(id);
  }

  return {
    async start(id, takeoffPoints = []) {
      const startedAt = takeoffPoints[0]?.t ?? clock.now();
      const recording = { id, startedAt, isAutomatic: takeoffPoints.length > 0 };
      await repository.create(recording, takeoffPoints);
      arrivalPoint = null;
      return recording;
    },

    isActive: async () => (await repository.getActive()) !== null,

    async appendFixes(fixes) {
      const points = fixes
        .filter(isAccurateFix)
        .map((fix) => toTrackPoint(correctWeekRollover(fix, clock.now())))
        .sort((first, second) => first.t - second.t);
      if (points.length === 0) return;
      try {
        await writePoints(points);
        await stopIfParked(points[points.length - 1]);
        writes.emit(true);
      } catch {
        writes.emit(false);
      }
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

    saveStopped: () => saveMutex.runExclusive(saveStoppedRecordings),
    keep: (id) => saveMutex.runExclusive(() => keepRecording(id)),
    discard: (id) => saveMutex.runExclusive(() => repository.delete(id)),
    onWrite: writes.subscribe,
    onAutomaticStop: automaticStops.subscribe,
  };
}
