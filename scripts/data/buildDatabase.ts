import { mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { AVIATION_SCHEMA } from '@/services/aviation-data/schema';
import { AIRSPACE_SCHEMA } from '@/services/database/schema/airspace';
import { createSqlDatabase } from '@/services/database/SqlDatabase';

import { readAviationData } from './airports/readAviationData';
import { writeAviationData } from './airports/writeAviationData';
import { compileAirspace } from './airspace/compileAirspace';
import { getSha256 } from './getSha256';
import { NASR_FILE_NAME } from './sources';
import { openNodeConnection } from '../sqlite/openNodeConnection';

export type BuildOptions = { sourceDirectory: string; outputFile: string; altitudeUnit?: string };

const VERSION_HASH_LENGTH = 8;

/** Returns the version: the data date and a hash of the content. */
async function compileDatabase(filePath: string, options: BuildOptions): Promise<string> {
  const { sourceDirectory, altitudeUnit } = options;
  const data = readAviationData(sourceDirectory);
  console.log(`Read ${data.airports.length} airports and ${data.navaids.length} navaids`);
  if (!data.hasNasr) {
    console.log(`Without ${NASR_FILE_NAME}, many US runways lack their displaced thresholds`);
  }

  const database = createSqlDatabase(openNodeConnection(filePath));
  try {
    await database.execute(AVIATION_SCHEMA + AIRSPACE_SCHEMA);
    await database.runTransaction((transaction) => writeAviationData(transaction, data));
    await compileAirspace({ database, sourceDirectory, altitudeUnit });
    await database.execute('VACUUM');
    const contentHash = getSha256(readFileSync(filePath)).slice(0, VERSION_HASH_LENGTH);
    const version = `${data.dataDate}-${contentHash}`;
    await database.run('UPDATE dataInfo SET version = ?', [version]);
    return version;
  } finally {
    await database.close();
  }
}

/**
 * Writes `outputFile`, and beside it a JSON manifest from which the app learns the version without
 * copying the database. A failure leaves both as they were.
 */
export async function buildDatabase(options: BuildOptions): Promise<void> {
  const outputFile = path.resolve(options.outputFile);
  const { dir: outputDirectory, name, ext } = path.parse(outputFile);
  if (ext === '.json') throw new Error(`${outputFile} is the manifest's name; use a .db file`);
  mkdirSync(outputDirectory, { recursive: true });
  // A rename is atomic only within one file system.
  const buildDirectory = mkdtempSync(path.join(outputDirectory, '.build-'));
  try {
    const buildFile = path.join(buildDirectory, 'aviation.db');
    const version = await compileDatabase(buildFile, options);
    renameSync(buildFile, outputFile);
    writeFileSync(path.join(outputDirectory, `${name}.json`), `${JSON.stringify({ version })}\n`);
    console.log(`Wrote ${outputFile}, version ${version}`);
  } finally {
    rmSync(buildDirectory, { recursive: true });
  }
}
