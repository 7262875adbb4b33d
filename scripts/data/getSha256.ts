import { createHash } from 'node:crypto';

export function getSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}
