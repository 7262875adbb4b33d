import moment from 'moment';

import { forEachInSteps } from '@/aviation/steps';
import type { Flight } from '@/types/flight';
import type { EpochMs } from '@/types/time';

import type { BackupDirectory, BackupFile } from '../files/FileStore';
import { getEditTime } from '../logbook/flightTimes';
import { runSteps } from '../longTask';

/** `<date>_<flight key>_<edit time>-<copy number>.json` */
const FILE_NAME_PATTERN = /^\d{4}-\d\d-\d\d_([^_]+)_(\d+)-(\d+)\.json$/;
/** Keeps the name under the 255 characters that file systems allow. */
const MAX_KEY_LENGTH = 200;

export type BackupCopy = { file: BackupFile; editTime: EpochMs; copyNumber: number };

/** The flight's id, in characters that every file system accepts. */
export function getFlightKey(flightId: string): string {
  return flightId
    .replace(/[^A-Za-z0-9-]/g, (character) => `~${character.charCodeAt(0).toString(16)}~`)
    .slice(-MAX_KEY_LENGTH);
}

/** Returns a name that none of `existingCopies` has. */
export function createBackupFileName(flight: Flight, existingCopies: BackupCopy[]): string {
  const date = moment.utc(flight.departedAt).format('YYYY-MM-DD');
  const copyNumber = 1 + Math.max(0, ...existingCopies.map((copy) => copy.copyNumber));
  return `${date}_${getFlightKey(flight.id)}_${getEditTime(flight)}-${copyNumber}.json`;
}

/** Returns the copies by flight key, newest first. The directory's other files are left out. */
export async function listBackupCopies(
  directory: BackupDirectory
): Promise<Map<string, BackupCopy[]>> {
  const copiesByKey = new Map<string, BackupCopy[]>();
  function addCopy(file: BackupFile): void {
    const [, key, editTime, copyNumber] = FILE_NAME_PATTERN.exec(file.name) ?? [];
    if (key === undefined) return;
    const copies = copiesByKey.get(key) ?? [];
    copies.push({ file, editTime: Number(editTime), copyNumber: Number(copyNumber) });
    copies.sort(
      (first, second) => second.editTime - first.editTime || second.copyNumber - first.copyNumber
    );
    copiesByKey.set(key, copies);
  }
  await runSteps(forEachInSteps(await directory.listFiles(), addCopy));
  return copiesByKey;
}
