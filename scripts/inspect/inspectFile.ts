// Prints as JSON what the app's own readers get from a file.
import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_FILE_MB } from '@/constants/limits';

import { runCommand } from '../runCommand';
import { inspectAirspace } from './inspectAirspace';
import type { Inspector } from './Inspector';
import { inspectTrack } from './inspectTrack';
import { inspectWeather } from './inspectWeather';

const USAGE = 'Usage: npm run file:inspect -- track|airspace|weather FILE [--altitude-unit ft|m]';

const INSPECTORS = new Map<string, Inspector>([
  ['track', inspectTrack],
  ['airspace', inspectAirspace],
  ['weather', inspectWeather],
]);

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'altitude-unit': { type: 'string' } },
  });
  const [fileKind, filePath] = positionals;
  const inspect = INSPECTORS.get(fileKind);
  if (!inspect || positionals.length !== 2) throw new Error(USAGE);

  const { size } = await stat(filePath);
  if (size > MAX_IMPORT_FILE_BYTES) {
    throw new Error(`${filePath} has ${size} bytes; the limit is ${MAX_IMPORT_FILE_MB} MB.`);
  }
  const text = await readFile(filePath, 'utf8');
  const result = await inspect(text, { altitudeUnit: values['altitude-unit'] });
  console.log(JSON.stringify(result, null, 2));
});
