import type { Flight } from '@/types/flight';
import type { TrackPoint } from '@/types/track';

import { createThumbnail } from './createThumbnail';
import { updateCountedFlights } from './duplicateFlights';
import {
  convertRecordToColumns,
  convertRowToFlight,
  FLIGHT_COLUMNS,
  type FlightRow,
} from './flightRows';
import { getDepartureTime } from './flightTimes';
import type { SearchableRecord } from './searchText';
import { decodeTrack, encodeTrack } from './trackCodec';
import { createPlaceholders, getFirstRow, type SqlExecutor } from '../database/SqlDatabase';
import { runSteps, type TaskOptions } from '../longTask';

/** A track in the form in which it is stored. */
export type PreparedTrack = { pointCount: number; thumbnail: string | null; bytes: Uint8Array };

export async function prepareTrack(
  points: TrackPoint[],
  options?: TaskOptions
): Promise<PreparedTrack> {
  const bytes = await runSteps(encodeTrack(points), options);
  return { pointCount: points.length, thumbnail: createThumbnail(points), bytes };
}

export async function selectFlight(executor: SqlExecutor, id: string): Promise<Flight | null> {
  const row = await getFirstRow<FlightRow>(
    executor,
    `SELECT ${FLIGHT_COLUMNS} FROM flights WHERE id = ?`,
    [id]
  );
  return row && convertRowToFlight(row);
}

export async function selectTrack(executor: SqlExecutor, flightId: string): Promise<TrackPoint[]> {
  const row = await getFirstRow<{ points: Uint8Array }>(
    executor,
    'SELECT points FROM tracks WHERE flightId = ?',
    [flightId]
  );
  return row ? runSteps(decodeTrack(row.points)) : [];
}

export async function isFlightDeleted(executor: SqlExecutor, id: string): Promise<boolean> {
  return (await getFirstRow(executor, 'SELECT 1 FROM deletedFlights WHERE id = ?', [id])) !== null;
}

export async function selectDeletedIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAll<{ id: string }>('SELECT id FROM deletedFlights');
  return rows.map(({ id }) => id);
}

/** Skips the ids of flights that exist. */
export async function insertDeletedIds(executor: SqlExecutor, ids: string[]): Promise<void> {
  await executor.run(
    `INSERT OR IGNORE INTO deletedFlights (id)
     SELECT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM flights)`,
    [JSON.stringify(ids)]
  );
}

/** The row commits together with the change, so that no crash can leave a backup outdated. */
async function queueBackup(transaction: SqlExecutor, flightId: string): Promise<void> {
  await transaction.run('INSERT OR REPLACE INTO pendingBackups (flightId) VALUES (?)', [flightId]);
}

export async function insertFlight(
  transaction: SqlExecutor,
  record: SearchableRecord,
  { pointCount, thumbnail, bytes }: PreparedTrack
): Promise<void> {
  const columns = { ...convertRecordToColumns(record), pointCount, thumbnail };
  const names = Object.keys(columns);
  await transaction.run(
    `INSERT INTO flights (${names.join(', ')}) VALUES (${createPlaceholders(names)})`,
    Object.values(columns)
  );
  if (pointCount > 0) {
    await transaction.run('INSERT INTO tracks (flightId, points) VALUES (?, ?)', [
      record.id,
      bytes,
    ]);
  }
  await transaction.run('DELETE FROM deletedFlights WHERE id = ?', [record.id]);
  await updateCountedFlights(transaction, getDepartureTime(record));
  await queueBackup(transaction, record.id);
}

/** Replaces the record of `stored`, and keeps its track. */
export async function replaceFlight(
  transaction: SqlExecutor,
  stored: Flight,
  record: SearchableRecord
): Promise<void> {
  const columns = { ...convertRecordToColumns(record), isCounted: 1 };
  const assignments = Object.keys(columns).map((name) => `${name} = ?`);
  await transaction.run(`UPDATE flights SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(columns),
    stored.id,
  ]);
  await updateCountedFlights(transaction, stored.departedAt);
  await updateCountedFlights(transaction, getDepartureTime(record));
  await queueBackup(transaction, stored.id);
}

export async function removeFlight(transaction: SqlExecutor, stored: Flight): Promise<void> {
  await transaction.run('DELETE FROM flights WHERE id = ?', [stored.id]);
  await insertDeletedIds(transaction, [stored.id]);
  await updateCountedFlights(transaction, stored.departedAt);
  await queueBackup(transaction, stored.id);
}
