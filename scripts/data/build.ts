import { parseArgs } from 'node:util';

import { buildDatabase } from './buildDatabase';
import { BUNDLED_DATABASE_PATH } from './paths';
import { writeGeoidGrid } from './writeGeoidGrid';
import { runCommand } from '../runCommand';

const USAGE =
  'Usage: npm run data:build -- --source-directory DIRECTORY [--output-file FILE] [--altitude-unit ft|m]';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      'source-directory': { type: 'string' },
      'output-file': { type: 'string', default: BUNDLED_DATABASE_PATH },
      'altitude-unit': { type: 'string' },
    },
  });
  if (!values['source-directory']) throw new Error(USAGE);
  await buildDatabase({
    sourceDirectory: values['source-directory'],
    outputFile: values['output-file'],
    altitudeUnit: values['altitude-unit'],
  });
  if (values['output-file'] === BUNDLED_DATABASE_PATH) writeGeoidGrid();
});
