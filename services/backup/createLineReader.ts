import { MAX_IMPORT_FILE_BYTES } from '@/constants/limits';

import { BackupError } from './BackupError';
import type { PickedFile } from '../files/FileStore';

const CHUNK_BYTES = 128 * 1024;

export type LineReader = {
  /** Returns the next line that is not blank, or `null` at the end of the file. */
  readLine(): Promise<string | null>;
};

/** Holds one line of `file` in memory, plus one chunk. */
export function createLineReader(file: PickedFile): LineReader {
  const decoder = new TextDecoder();
  let offset = 0;
  let lines: string[] = [];
  let partialLine = '';
  let isAtEnd = false;

  async function readChunk(): Promise<void> {
    const bytes = await file.readBytes(offset, CHUNK_BYTES).catch((error: unknown) => {
      throw new BackupError('unreadable', String(error));
    });
    offset += bytes.length;
    isAtEnd = bytes.length === 0;
    const segments = (isAtEnd ? '\n' : decoder.decode(bytes, { stream: true })).split('\n');
    segments[0] = partialLine + segments[0];
    partialLine = segments.pop() ?? '';
    lines = segments.filter((line) => line.trim() !== '');
    if (partialLine.length > MAX_IMPORT_FILE_BYTES) {
      throw new BackupError('damaged', `A line exceeds ${MAX_IMPORT_FILE_BYTES} characters`);
    }
  }

  return {
    async readLine() {
      while (lines.length === 0 && !isAtEnd) await readChunk();
      return lines.shift() ?? null;
    },
  };
}
