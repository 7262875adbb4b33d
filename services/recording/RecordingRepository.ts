import type { EpochMs } from '@/types/time';
import type { TrackPoint } from '@/types/track';

import { getFirstRow, type SqlDatabase, type SqlExecutor } from '../database/SqlDatabase';

/** The rows of a result become objects on the JavaScript thread, without a pause. */
const POINTS_PER_QUERY = 1000;

export type Recording = {
  id: string;
  startedAt: EpochMs;
  /** It was started by a detected takeoff, not by the pilot. */
  isAutomatic: boolean;
};

export type RecordingRepository = {
  create(recording: Recording, initialPoints: TrackPoint[]): Promise<void>;
  getActive(): Promise<Recording | null>;
  getLastPointTime(id: string): Promise<EpochMs | null>;
  /** Does nothing when no recording is active. */
  appendToActive(points: TrackPoint[]): Promise<void>;
  markStopped(id: string): Promise<void>;
  getStoppedIds(): Promise<string[]>;
  /** In their order of arrival. */
  getPoints(id: string): Promise<TrackPoint[]>;
  delete(id: string): Promise<void>;
};

/** One statement for the whole batch, since every call crosses to the native side. */
async function appendToActive(executor: SqlExecutor, points: TrackPoint[]): Promise<void> {
  await executor.run(
    `INSERT OR IGNORE INTO recordedPoints (recordingId, t, lat, lon, altMsl, speedKt, trackDeg)
     SELECT recordings.id, value ->> 't', value ->> 'lat', value ->> 'lon', value ->> 'altMsl',
       value ->> 'speedKt', value ->> 'trackDeg'
     FROM recordings, json_each(?) WHERE NOT isStopped ORDER BY key`,
    [JSON.stringify(points)]
  );
}

async function selectPoints(executor: SqlExecutor, recordingId: string): Promise<TrackPoint[]> {
  const points: TrackPoint[] = [];
  let lastRowId = 0;
  for (;;) {
    // The plus sign rules out the index on recordingId, with which each query would sort all rows.
    const rows = await executor.getAll<Omit<TrackPoint, 'groundElev'> & { rowId: number }>(
      `SELECT rowid AS rowId, t, lat, lon, altMsl, speedKt, trackDeg FROM recordedPoints
       WHERE +recordingId = ? AND rowid > ? ORDER BY rowid LIMIT ?`,
      [recordingId, lastRowId, POINTS_PER_QUERY]
    );
    for (const { rowId, t, lat, lon, altMsl, speedKt, trackDeg } of rows) {
      points.push({ t, lat, lon, altMsl, groundElev: null, speedKt, trackDeg });
      lastRowId = rowId;
    }
    if (rows.length < POINTS_PER_QUERY) return points;
  }
}

export function createRecordingRepository(database: SqlDatabase): RecordingRepository {
  return {
    create: ({ id, startedAt, isAutomatic }, initialPoints) =>
      database.runTransaction(async (transaction) => {
        await transaction.run('UPDATE recordings SET isStopped = 1');
        await transaction.run(
          'INSERT INTO recordings (id, startedAt, isAutomatic) VALUES (?, ?, ?)',
          [id, startedAt, Number(isAutomatic)]
        );
        await appendToActive(transaction, initialPoints);
      }),
    async getActive() {
      const row = await getFirstRow<{ id: string; startedAt: EpochMs; isAutomatic: number }>(
        database,
        'SELECT id, startedAt, isAutomatic FROM recordings WHERE NOT isStopped'
      );
      return row && { ...row, isAutomatic: row.isAutomatic === 1 };
    },
    async getLastPointTime(id) {
      const [{ lastPointTime }] = await database.getAll<{ lastPointTime: EpochMs | null }>(
        'SELECT MAX(t) AS lastPointTime FROM recordedPoints WHERE recordingId = ?',
        [id]
      );
      return lastPointTime;
    },
    appendToActive: (points) => appendToActive(database, points),
    async markStopped(id) {
      await database.run('UPDATE recordings SET isStopped = 1 WHERE id = ?', [id]);
    },
    async getStoppedIds() {
      const rows = await database.getAll<{ id: string }>(
        'SELECT id FROM recordings WHERE isStopped ORDER BY startedAt'
      );
      return rows.map(({ id }) => id);
    },
    getPoints: (id) => selectPoints(database, id),
    async delete(id) {
      await database.run('DELETE FROM recordings WHERE id = ?', [id]);
    },
  };
}
