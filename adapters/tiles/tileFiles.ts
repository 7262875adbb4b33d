import { Directory, File } from 'expo-file-system';

import { yieldToEventLoop } from '@/services/yieldToEventLoop';

/** Error pages are small. Reading only small files keeps a scan of the whole cache short. */
const MAX_ERROR_BODY_BYTES = 8192;

/** The first two bytes of a PNG and of a JPEG file. */
const IMAGE_SIGNATURES = ['137,80', '255,216'];

export type TileFile = { file: File; sizeBytes: number; modifiedAt: number };

/** expo-file-system's calls are synchronous, so the scan yields before each directory. */
export async function listTileFiles(directory: Directory): Promise<TileFile[]> {
  await yieldToEventLoop();
  if (!directory.exists) return [];
  const groups: TileFile[][] = [];
  for (const entry of directory.list()) {
    groups.push(
      entry instanceof File
        ? [{ file: entry, sizeBytes: entry.size, modifiedAt: entry.lastModified ?? 0 }]
        : await listTileFiles(entry)
    );
  }
  return groups.flat();
}

/** On iOS, react-native-maps stores the body of an HTTP error as if it were a tile. */
export function isErrorBody({ file, sizeBytes }: TileFile): boolean {
  if (sizeBytes > MAX_ERROR_BODY_BYTES) return false;
  return !IMAGE_SIGNATURES.includes(file.bytesSync().slice(0, 2).join());
}
