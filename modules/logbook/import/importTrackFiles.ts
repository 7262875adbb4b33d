import { MAX_IMPORT_FILE_BYTES } from '@/constants/limits';
import type { PickedFile } from '@/services/files/FileStore';
import { readText } from '@/services/files/readText';
import type { AddTrackResult, Logbook } from '@/services/logbook/Logbook';
import {
  getStageOptions,
  limitToWholePercents,
  runSteps,
  type TaskOptions,
} from '@/services/longTask';
import { getTrackId } from '@/services/tracks/getTrackId';
import { readTrackFile } from '@/services/tracks/readTrackFile';
import { TrackFileError } from '@/services/tracks/TrackFileError';
import type { TrackPoint } from '@/types/track';

/** One file's progress after each stage. Analysing and saving take the rest. */
const PROGRESS = { decoded: 0.1, read: 0.4 };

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
  options: TaskOptions
): Promise<FileOutcome> {
  if (file.sizeBytes > MAX_IMPORT_FILE_BYTES) return { status: 'tooLarge' };

  let points: TrackPoint[];
  try {
    const text = await readText(file, getStageOptions(options, 0, PROGRESS.decoded));
    points = await readTrackFile(text, getStageOptions(options, PROGRESS.decoded, PROGRESS.read));
  } catch (error) {
    if (options.signal?.aborted) return { status: 'cancelled' };
    return error instanceof TrackFileError
      ? { status: 'invalid', error }
      : { status: 'unreadable' };
  }

  try {
    const id = await runSteps(getTrackId(points));
    const savingOptions = getStageOptions(options, PROGRESS.read, 1);
    return await logbook.addTrack({ id, source: 'import', points }, savingOptions);
  } catch {
    return { status: options.signal?.aborted ? 'cancelled' : 'saveFailed' };
  }
}

/** Imports each file completely or not at all. A file that fails does not stop the others. */
export function importTrackFiles(
  files: PickedFile[],
  logbook: Logbook,
  { onProgress, signal }: Options
): Promise<FileResult[]> {
  const fileCount = files.length;
  return logbook.runBatch(async () => {
    const results: FileResult[] = [];
    for (const [fileIndex, file] of files.entries()) {
      const reportProgress = limitToWholePercents((fraction) =>
        onProgress({ fileName: file.name, fileIndex, fileCount, fraction })
      );
      const options = getStageOptions(
        { onProgress: reportProgress, signal },
        fileIndex / fileCount,
        (fileIndex + 1) / fileCount
      );
      results.push({ fileName: file.name, outcome: await importTrackFile(file, logbook, options) });
      file.release();
    }
    return results;
  });
}
