import { Mutex } from 'async-mutex';

import { filterInSteps } from '@/aviation/steps';

import { createEmitter, type Unsubscribe } from '../createEmitter';
import {
  type BackupCopy,
  createBackupFileName,
  getFlightKey,
  listBackupCopies,
} from './backupFileNames';
import { writeFlightBackup } from './backupFormat';
import type { SqlDatabase } from '../database/SqlDatabase';
import type { BackupDirectory, BackupLocation } from '../files/FileStore';
import { getEditTime } from '../logbook/flightTimes';
import type { Logbook } from '../logbook/Logbook';
import { runSteps } from '../longTask';

/** One bad file must not hold up the other flights, but on a full disk every write fails. */
const MAX_FAILURES_PER_RUN = 5;

export type BackupStatus = {
  location: BackupLocation;
  /** Flights whose file is still to be written or removed. */
  pendingCount: number;
  hasFailed: boolean;
};

export type BackupWriter = {
  /** Brings the directory up to date. It never rejects: a failure sets `hasFailed`. */
  writePendingBackups(): Promise<void>;
  /** Lets the pilot pick another directory, and backs every flight up to it. */
  changeDirectory(): Promise<void>;
  /** Writes nothing until `work` has finished. */
  runPaused<Result>(work: () => Promise<Result>): Promise<Result>;
  getStatus(): BackupStatus;
  subscribe(listener: () => void): Unsubscribe;
};

type Dependencies = { database: SqlDatabase; logbook: Logbook; directory: BackupDirectory };
type PendingBackup = { sequence: number; flightId: string };

export function createBackupWriter({ database, logbook, directory }: Dependencies): BackupWriter {
  const mutex = new Mutex();
  const statusEvents = createEmitter();
  let status: BackupStatus = {
    location: directory.getLocation(),
    pendingCount: 0,
    hasFailed: false,
  };

  function updateStatus(changes: Partial<BackupStatus>): void {
    status = { ...status, ...changes };
    statusEvents.emit();
  }

  /** Deletes the old copies only after the new one is complete, so that a crash leaves one intact. */
  async function replaceCopies(flightId: string, copies: BackupCopy[]): Promise<void> {
    const flight = await logbook.getFlight(flightId);
    if (flight) {
      const points = await logbook.getTrack(flightId);
      const text = await runSteps(writeFlightBackup({ record: flight, points }));
      await directory.createFile(createBackupFileName(flight, copies), text);
    }
    for (const { file, editTime } of copies) {
      // A copy with later edits comes from an earlier installation, and can still be restored.
      if (!flight || editTime <= getEditTime(flight)) await file.delete();
    }
  }

  function selectQueue(): Promise<PendingBackup[]> {
    return database.getAll('SELECT sequence, flightId FROM pendingBackups ORDER BY sequence');
  }

  /** Covers a file that the pilot deleted, and a crash just after a change of directory. */
  async function queueFlightsWithoutCopy(copiesByKey: Map<string, BackupCopy[]>): Promise<void> {
    const flights = await database.getAll<{ id: string }>('SELECT id FROM flights');
    const allIds = flights.map(({ id }) => id);
    const ids = await runSteps(filterInSteps(allIds, (id) => !copiesByKey.has(getFlightKey(id))));
    await database.run(
      'INSERT OR IGNORE INTO pendingBackups (flightId) SELECT value FROM json_each(?)',
      [JSON.stringify(ids)]
    );
  }

  async function processQueue(): Promise<void> {
    const { length: pendingCount } = await selectQueue();
    if (pendingCount === 0) {
      if (status.hasFailed) updateStatus({ hasFailed: false });
      return;
    }
    updateStatus({ pendingCount });
    const copiesByKey = await listBackupCopies(directory);
    await queueFlightsWithoutCopy(copiesByKey);
    const queue = await selectQueue();
    updateStatus({ pendingCount: queue.length });

    let failureCount = 0;
    for (const { sequence, flightId } of queue) {
      try {
        await replaceCopies(flightId, copiesByKey.get(getFlightKey(flightId)) ?? []);
        // A change made during the write has a new sequence number, and stays pending.
        await database.run('DELETE FROM pendingBackups WHERE sequence = ?', [sequence]);
        updateStatus({ pendingCount: status.pendingCount - 1, hasFailed: failureCount > 0 });
      } catch {
        failureCount += 1;
        updateStatus({ hasFailed: true });
        if (failureCount === MAX_FAILURES_PER_RUN) return;
      }
    }
  }

  function writePendingBackups(): Promise<void> {
    return mutex.runExclusive(processQueue).catch(() => updateStatus({ hasFailed: true }));
  }

  return {
    writePendingBackups,
    async changeDirectory() {
      await mutex.runExclusive(async () => {
        if (!(await directory.chooseLocation())) return;
        updateStatus({ location: directory.getLocation() });
        await database.run(
          'INSERT OR REPLACE INTO pendingBackups (flightId) SELECT id FROM flights'
        );
      });
      await writePendingBackups();
    },
    runPaused: (work) => mutex.runExclusive(work),
    getStatus: () => status,
    subscribe: statusEvents.subscribe,
  };
}
