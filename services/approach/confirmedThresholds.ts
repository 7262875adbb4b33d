import type { ConfirmedThreshold } from '@/aviation/approach/runwayEnds';
import type { LatLon } from '@/types/geo';

import type { SqlDatabase } from '../database/SqlDatabase';

type Row = Omit<ConfirmedThreshold, 'threshold'> & LatLon;

export async function listConfirmedThresholds(
  database: SqlDatabase,
  airportIdent: string
): Promise<ConfirmedThreshold[]> {
  const rows = await database.getAll<Row>(
    `SELECT runwayEnd, lat, lon, thresholdElevFt, courseTrueDeg
     FROM confirmedThresholds WHERE airportIdent = ? ORDER BY runwayEnd`,
    [airportIdent]
  );
  return rows.map(({ lat, lon, ...values }) => ({ ...values, threshold: { lat, lon } }));
}

export async function saveConfirmedThreshold(
  database: SqlDatabase,
  airportIdent: string,
  { runwayEnd, threshold, thresholdElevFt, courseTrueDeg }: ConfirmedThreshold
): Promise<void> {
  await database.run(
    `INSERT OR REPLACE INTO confirmedThresholds
       (airportIdent, runwayEnd, lat, lon, thresholdElevFt, courseTrueDeg)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [airportIdent, runwayEnd, threshold.lat, threshold.lon, thresholdElevFt, courseTrueDeg]
  );
}

export async function deleteConfirmedThreshold(
  database: SqlDatabase,
  airportIdent: string,
  runwayEnd: string
): Promise<void> {
  await database.run('DELETE FROM confirmedThresholds WHERE airportIdent = ? AND runwayEnd = ?', [
    airportIdent,
    runwayEnd,
  ]);
}
