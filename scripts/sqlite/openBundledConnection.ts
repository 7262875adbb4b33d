import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { SqlConnection } from '@/services/database/SqlDatabase';

import { openNodeConnection } from './openNodeConnection';
import { BUNDLED_DATABASE_PATH } from '../data/paths';

/**
 * Opens an aviation database read-only, from any number of processes at once. It needs no closing.
 *
 * The driver locks a file, even for reading, with a directory beside it. So the file is opened
 * through a temporary link, which is removed together with the lock once the driver holds both.
 */
export function openBundledConnection(filePath = BUNDLED_DATABASE_PATH): SqlConnection {
  const directory = mkdtempSync(path.join(tmpdir(), 'flarepath-'));
  try {
    const linkPath = path.join(directory, 'aviation.db');
    symlinkSync(path.resolve(filePath), linkPath);
    return openNodeConnection(linkPath, { readOnly: true });
  } finally {
    rmSync(directory, { recursive: true });
  }
}
