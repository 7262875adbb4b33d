import { finishStep, type TaskOptions } from '../longTask';
import type { PickedFile } from './FileStore';

/** Expo's `TextDecoder` is JavaScript, and takes a few milliseconds for this much. */
const CHUNK_BYTES = 64 * 1024;

/** Each call returns the next piece of the file's text, or `null` at its end. */
export type ChunkReader = () => Promise<string | null>;

/** Decodes UTF-8. Other bytes become U+FFFD, where the native `File.text` of iOS would throw. */
export function createChunkReader(file: PickedFile, options: TaskOptions = {}): ChunkReader {
  const decoder = new TextDecoder();
  let offset = 0;
  let isAtEnd = false;
  return async () => {
    if (isAtEnd) return null;
    await finishStep(options, offset / Math.max(1, offset, file.sizeBytes));
    const bytes = await file.readBytes(offset, CHUNK_BYTES);
    offset += bytes.length;
    isAtEnd = bytes.length === 0;
    return decoder.decode(bytes, { stream: !isAtEnd });
  };
}

export async function readText(file: PickedFile, options?: TaskOptions): Promise<string> {
  const readChunk = createChunkReader(file, options);
  const chunks: string[] = [];
  for (let chunk = await readChunk(); chunk !== null; chunk = await readChunk()) chunks.push(chunk);
  return chunks.join('');
}
