// Runs before a build for a phone: downloads airspace if the bundled database has none.
import { spawnSync } from 'node:child_process';

import { hasAirspace } from './airspace/hasAirspace';
import { BUNDLED_DATABASE_PATH } from './paths';
import { runCommand } from '../runCommand';

runCommand(async () => {
  if (await hasAirspace(BUNDLED_DATABASE_PATH)) return;
  console.log('The bundled database has no airspace. Running data:update first.');
  const { status } = spawnSync('npm run data:update', { shell: true, stdio: 'inherit' });
  if (status !== 0) {
    throw new Error(
      'data:update failed. For a debug build without airspace, run `npx expo run:ios` or ' +
        '`npx expo run:android`.'
    );
  }
});
