import { MAX_IMPORT_FILE_BYTES } from '@/constants/limits';

import { BackupError, type BackupErrorCode } from './BackupError';
import { listBackupCopies } from './backupFileNames';
import { ARCHIVE_FORMAT, readArchiveHeader, readFlightBackup } from './backupFormat';
import { createLineReader } from './createLineReader';
import type { BackupDirectory, PickedFile } from '../files/FileStore';
import { readText } from '../files/readText';
import type { Logbook, PutFlightResult } from '../logbook/Logbook';
import { limitToWholePercents, type ProgressListener, runSteps } from '../longTask';

export type ImportFailure = { fileName: string; code: BackupErrorCode };

/** The number of flights with each result, and the files that were refused in whole or in part. */
export type ImportReport = Record<PutFlightResult, number> & { failures: ImportFailure[] };

/** An archive names its format within this many bytes. */
const SIGNATURE_BYTES = 64;

function createEmptyReport(): ImportReport {
  return { added: 0, updated: 0, unchanged: 0, outdated: 0, failures: [] };
}

/** Resolves to the code of a bad file. Any other error, such as a full disk, ends the import. */
async function catchBackupError(work: Promise<void>): Promise<BackupErrorCode | null> {
  try {
    await work;
    return null;
  } catch (error) {
    if (error instanceof BackupError) return error.code;
    throw error;
  }
}

function throwUnreadable(error: unknown): never {
  throw new BackupError('unreadable', String(error));
}

async function importFlight(logbook: Logbook, text: string, report: ImportReport): Promise<void> {
  const { record, points } = await runSteps(readFlightBackup(text));
  report[await logbook.putFlight(record, points)] += 1;
}

async function importFlightFile(
  logbook: Logbook,
  reading: Promise<string>,
  report: ImportReport
): Promise<void> {
  await importFlight(logbook, await reading.catch(throwUnreadable), report);
}

/** Imports every intact flight, even from an archive that is damaged or cut short. */
async function importArchive(
  logbook: Logbook,
  file: PickedFile,
  report: ImportReport,
  onProgress: ProgressListener
): Promise<void> {
  const reader = createLineReader(file);
  const headerLine = (await reader.readLine()) ?? '';
  const { flightCount, deletedFlightIds } = await runSteps(readArchiveHeader(headerLine));
  await logbook.rememberDeletedIds(deletedFlightIds);
  let intactCount = 0;
  for (let line = await reader.readLine(); line !== null; line = await reader.readLine()) {
    if ((await catchBackupError(importFlight(logbook, line, report))) === null) intactCount += 1;
    onProgress(intactCount / Math.max(1, intactCount, flightCount));
  }
  if (intactCount < flightCount) {
    throw new BackupError('damaged', `Only ${intactCount} of ${flightCount} flights are intact`);
  }
}

async function importPickedFile(
  logbook: Logbook,
  file: PickedFile,
  report: ImportReport,
  onProgress: ProgressListener
): Promise<void> {
  const signature = await file.readBytes(0, SIGNATURE_BYTES).catch(throwUnreadable);
  if (new TextDecoder().decode(signature).includes(ARCHIVE_FORMAT)) {
    return importArchive(logbook, file, report, onProgress);
  }
  if (file.sizeBytes > MAX_IMPORT_FILE_BYTES) {
    throw new BackupError(
      'tooLarge',
      `sizeBytes ${file.sizeBytes} exceeds ${MAX_IMPORT_FILE_BYTES}`
    );
  }
  return importFlightFile(logbook, readText(file), report);
}

/** Imports flight backups and logbook archives, each flight in a transaction of its own. */
export function importBackupFiles(
  logbook: Logbook,
  files: PickedFile[],
  onProgress?: ProgressListener
): Promise<ImportReport> {
  const reportProgress = limitToWholePercents(onProgress);
  return logbook.runBatch(async () => {
    const report = createEmptyReport();
    try {
      for (const [index, file] of files.entries()) {
        const reportFileProgress: ProgressListener = (fraction) =>
          reportProgress((index + fraction) / files.length);
        const code = await catchBackupError(
          importPickedFile(logbook, file, report, reportFileProgress)
        );
        if (code !== null) report.failures.push({ fileName: file.name, code });
        reportFileProgress(1);
      }
    } finally {
      files.forEach((file) => file.release());
    }
    return report;
  });
}

/** Imports the newest intact copy of each flight in the backup directory. */
export function restoreFromBackupDirectory(
  logbook: Logbook,
  directory: BackupDirectory,
  onProgress?: ProgressListener
): Promise<ImportReport> {
  const reportProgress = limitToWholePercents(onProgress);
  return logbook.runBatch(async () => {
    const report = createEmptyReport();
    const copyGroups = [...(await listBackupCopies(directory)).values()];
    for (const [index, copies] of copyGroups.entries()) {
      for (const { file } of copies) {
        const code = await catchBackupError(importFlightFile(logbook, file.readText(), report));
        if (code === null) break;
        report.failures.push({ fileName: file.name, code });
      }
      reportProgress((index + 1) / copyGroups.length);
    }
    return report;
  });
}
