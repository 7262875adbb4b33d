import { MAX_IMPORT_FILE_BYTES } from '@/constants/limits';
import type { PickedFile } from '@/services/files/FileStore';
import type { AddTrackResult, Logbook } from '@/services/logbook/Logbook';
import { getTrackId } from '@/services/tracks/getTrackId';
import { type ProgressListener, readTrackFile } from '@/services/tracks/readTrackFile';
import { TrackFileError } from '@/services/tracks/TrackFileError';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';
import type { TrackPoint } from '@/types/track';

/** The part of one file's progress that reading takes. Analysing and saving take the rest. */
const READING_SHARE = 0.7;

export type FileOutcome =
  | AddTrackResult
  | { status: 'invalid'; error: TrackFileError }
  | { status: 'tooLarge' | 'unreadable' | 'saveFailed' | 'cancelled' };

export type FileResult = { fileName: string; outcome: FileOutcome };

export type ImportProgress = {
  fileName: string;
  fileIndex: number;
  fileCount: number;
  fraction: number;
};

type Options = { onProgress(progress: ImportProgress): void; signal: AbortSignal };

async function importTrackFile(
  file: PickedFile,
  logbook: Logbook,
  reportProgress: ProgressListener,
  signal: AbortSignal
): Promise<FileOutcome> {
  if (file.sizeBytes > MAX_IMPORT_FILE_BYTES) return { status: 'tooLarge' };

  let points: TrackPoint[];
  try {
    await reportProgress(0);
    points = await readTrackFile(await file.readText(), (fraction) =>
      reportProgress(fraction * READING_SHARE)
    );
  } catch (error) {
    if (signal.aborted) return { status: 'cancelled' };
    return error instanceof TrackFileError
      ? { status: 'invalid', error }
      : { status: 'unreadable' };
  }

  try {
    return await logbook.addTrack({ id: getTrackId(points), source: 'import', points });
  } catch {
    return { status: 'saveFailed' };
  }
}

/** Imports each file completely or not at all. A file that fails does not stop the others. */
export async function importTrackFiles(
  files: PickedFile[],
  logbook: Logbook,
  { onProgress, signal }: Options
): Promise<FileResult[]> {
  const results: FileResult[] = [];
  for (const [fileIndex, file] of files.entries()) {
    const reportProgress = async (fileFraction: number): Promise<void> => {
      const fraction = (fileIndex + fileFraction) / files.length;
      onProgress({ fileName: file.name, fileIndex, fileCount: files.length, fraction });
      await yieldToEventLoop();
      if (signal.aborted) throw new Error('The import was cancelled.');
    };
    const outcome = await importTrackFile(file, logbook, reportProgress, signal);
    results.push({ fileName: file.name, outcome });
    file.release();
  }
  return results;
}
