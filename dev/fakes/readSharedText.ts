import type { LargeSharedFile, SharedFile } from '@/services/files/FileStore';

export async function readSharedText(file: SharedFile | LargeSharedFile): Promise<string> {
  if ('text' in file) return file.text;
  const parts: string[] = [];
  await file.writeParts((text) => void parts.push(text));
  return parts.join('');
}
