import { MAX_IMPORT_FILE_BYTES } from '@/constants/limits';

import { BackupError } from './BackupError';
import type { PickedFile } from '../files/FileStore';
import { createChunkReader } from '../files/readText';

export type LineReader = {
  /** Returns the next line that is not blank, or `null` at the end of the file. */
  readLine(): Promise<string | null>;
};

/** Holds one line of `file` in memory, plus one chunk. */
export function createLineReader(file: PickedFile): LineReader {
  const readChunk = createChunkReader(file);
  let lines: string[] = [];
  let partialLine = '';
  let isAtEnd = false;

  async function readMoreLines(): Promise<void> {
    const chunk = await readChunk().catch((error: unknown) => {
      throw new BackupError('unreadable', String(error));
    });
    isAtEnd = chunk === null;
    const segments = (chunk ?? '\n').split('\n');
    segments[0] = partialLine + segments[0];
    partialLine = segments.pop() ?? '';
    lines = segments.filter((line) => line.trim() !== '');
    if (partialLine.length > MAX_IMPORT_FILE_BYTES) {
      throw new BackupError('damaged', `A line exceeds ${MAX_IMPORT_FILE_BYTES} characters`);
    }
  }

  return {
    async readLine() {
      while (lines.length === 0 && !isAtEnd) await readMoreLines();
      return lines.shift() ?? null;
    },
  };
}
