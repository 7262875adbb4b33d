import type { EpochMs } from '@/types/time';

import type { AirspaceFile } from './AirspaceFile';
import { toColumns } from './airspaceRows';
import type { SqlExecutor } from '../database/SqlDatabase';
import type { ProgressListener } from '../longTask';

/** Keeps a statement under 999 parameters, the limit of older SQLite builds. */
const ROWS_PER_INSERT = 50;

export type NewAirspaceSource = { name: string; addedAt: EpochMs; file: AirspaceFile };

/** Inserts a source and its airspaces. The caller supplies the transaction. */
export async function writeAirspaceSource(
  transaction: SqlExecutor,
  { name, addedAt, file }: NewAirspaceSource,
  onProgress?: ProgressListener
): Promise<void> {
  const { airspaces, credit, publishedAt } = file;
  const [{ id: sourceId }] = await transaction.getAll<{ id: number }>(
    `INSERT INTO airspaceSources (name, credit, publishedAt, addedAt, airspaceCount)
     VALUES (?, ?, ?, ?, ?) RETURNING id`,
    [name, credit, publishedAt, addedAt, airspaces.length]
  );
  for (let offset = 0; offset < airspaces.length; offset += ROWS_PER_INSERT) {
    const rows = airspaces
      .slice(offset, offset + ROWS_PER_INSERT)
      .map((airspace) => toColumns(airspace, sourceId));
    const columnNames = Object.keys(rows[0]);
    const placeholders = `(${columnNames.map(() => '?').join()})`;
    await transaction.run(
      `INSERT INTO airspaces (${columnNames.join()}) VALUES ${rows.map(() => placeholders).join()}`,
      rows.flatMap((row) => Object.values(row))
    );
    onProgress?.((offset + rows.length) / airspaces.length);
  }
}
