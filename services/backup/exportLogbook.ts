import moment from 'moment';

import type { EpochMs } from '@/types/time';

import { writeArchiveHeader, writeFlightBackup } from './backupFormat';
import type { SqlDatabase } from '../database/SqlDatabase';
import type { LargeSharedFile, SharedFile } from '../files/FileStore';
import { selectDeletedIds, selectTrack } from '../logbook/flightTables';
import { getAllFlights } from '../logbook/logbookQueries';
import { writeLogbookCsv } from '../logbook/writeLogbookCsv';
import { limitToWholePercents, type ProgressListener, runSteps } from '../longTask';

function createFileName(now: EpochMs, extension: string): string {
  return `flarepath-logbook-${moment.utc(now).format('YYYY-MM-DD')}.${extension}`;
}

/** The whole logbook as JSON Lines, so that export and import hold one track at a time. */
export function createArchiveFile(
  database: SqlDatabase,
  now: EpochMs,
  onProgress?: ProgressListener
): LargeSharedFile {
  return {
    name: createFileName(now, 'jsonl'),
    mimeType: 'application/x-ndjson',
    async writeParts(appendText) {
      const reportProgress = limitToWholePercents(onProgress);
      const flights = await getAllFlights(database);
      const deletedFlightIds = await selectDeletedIds(database);
      appendText(`${writeArchiveHeader({ flightCount: flights.length, deletedFlightIds })}\n`);
      for (const [index, record] of flights.entries()) {
        const points = await selectTrack(database, record.id);
        // The header has counted the flight, and an import never adds a track to a stored one.
        if (points.length < record.pointCount) {
          throw new Error(`Flight ${record.id} was deleted during the export`);
        }
        appendText(`${await runSteps(writeFlightBackup({ record, points }))}\n`);
        reportProgress((index + 1) / flights.length);
      }
    },
  };
}

export async function createCsvFile(
  database: SqlDatabase,
  now: EpochMs,
  onProgress?: ProgressListener
): Promise<SharedFile> {
  const steps = writeLogbookCsv(await getAllFlights(database));
  const text = await runSteps(steps, { onProgress: limitToWholePercents(onProgress) });
  return { name: createFileName(now, 'csv'), mimeType: 'text/csv', text };
}
