import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { AirspaceFileError } from '@/services/airspace/AirspaceFile';
import { writeAirspaceSource } from '@/services/airspace/writeAirspaceSource';
import type { SqlDatabase } from '@/services/database/SqlDatabase';

import { readAirspaceText } from './readAirspaceText';

const AIRSPACE_EXTENSIONS = ['.geojson', '.txt', '.air', '.openair'];

type Options = {
  database: SqlDatabase;
  sourceDirectory: string;
  altitudeUnit?: string;
  log?(message: string): void;
};

async function listAirspaceFiles(sourceDirectory: string): Promise<string[]> {
  const relativePaths = await readdir(sourceDirectory, { recursive: true });
  return relativePaths
    .filter((filePath) => AIRSPACE_EXTENSIONS.includes(path.extname(filePath).toLowerCase()))
    .sort()
    .map((filePath) => path.join(sourceDirectory, filePath));
}

/** A directory of sources may well hold a LICENSE.txt. */
function isUnrelatedTextFile(filePath: string, error: unknown): boolean {
  const hasUnknownFormat = error instanceof AirspaceFileError && error.code === 'unknownFormat';
  return hasUnknownFormat && path.extname(filePath).toLowerCase() === '.txt';
}

/** Writes every airspace file in `sourceDirectory` and its subdirectories to `database`. */
export async function compileAirspace({
  database,
  sourceDirectory,
  altitudeUnit,
  log = console.log,
}: Options): Promise<{ sourceCount: number; airspaceCount: number }> {
  const totals = { sourceCount: 0, airspaceCount: 0 };
  for (const filePath of await listAirspaceFiles(sourceDirectory)) {
    const name = path.basename(filePath);
    try {
      const file = await readAirspaceText(await readFile(filePath, 'utf8'), altitudeUnit);
      const addedAt = (await stat(filePath)).mtime.getTime();
      await database.runTransaction((transaction) =>
        writeAirspaceSource(transaction, { name, addedAt, file })
      );
      log(`${name}: ${file.airspaces.length} airspaces, ${file.skippedRecords.length} skipped`);
      totals.sourceCount += 1;
      totals.airspaceCount += file.airspaces.length;
    } catch (error) {
      if (!isUnrelatedTextFile(filePath, error)) {
        throw new Error(`${filePath}: ${(error as Error).message}`, { cause: error });
      }
      log(`${name}: ignored, since it has no OpenAIR record`);
    }
  }
  return totals;
}
