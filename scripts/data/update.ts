import { parseArgs } from 'node:util';

import { BUNDLED_DATABASE_PATH } from './paths';
import { NASR_TARBALL, OURAIRPORTS_URL } from './sources';
import { updateDatabase } from './updateDatabase';
import { runCommand } from '../runCommand';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      'output-file': { type: 'string', default: BUNDLED_DATABASE_PATH },
      'ourairports-url': { type: 'string', default: OURAIRPORTS_URL },
      'nasr-url': { type: 'string', default: NASR_TARBALL.url },
      'nasr-sha256': { type: 'string', default: NASR_TARBALL.sha256 },
      'airspace-url': { type: 'string' },
      countries: { type: 'string' },
    },
  });
  await updateDatabase({
    outputFile: values['output-file'],
    ourAirportsUrl: values['ourairports-url'],
    nasrTarball: { ...NASR_TARBALL, url: values['nasr-url'], sha256: values['nasr-sha256'] },
    airspaceUrl: values['airspace-url'],
    countries: values.countries,
  });
});
