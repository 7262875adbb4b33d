import type { WeatherReport } from './WeatherSource';
import type { SqlDatabase } from '../database/SqlDatabase';

export function listCachedReports(database: SqlDatabase, ident: string): Promise<WeatherReport[]> {
  return database.getAll<WeatherReport>('SELECT * FROM weatherReports WHERE ident = ?', [ident]);
}

/** Keeps the stored report if it is newer. A correction has the same time, and replaces it. */
export async function cacheReport(database: SqlDatabase, report: WeatherReport): Promise<void> {
  await database.run(
    `INSERT INTO weatherReports (ident, kind, raw, issuedAt, fetchedAt) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (ident, kind) DO UPDATE
       SET raw = excluded.raw, issuedAt = excluded.issuedAt, fetchedAt = excluded.fetchedAt
       WHERE excluded.issuedAt >= issuedAt`,
    [report.ident, report.kind, report.raw, report.issuedAt, report.fetchedAt]
  );
}
