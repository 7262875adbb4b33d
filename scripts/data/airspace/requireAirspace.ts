// Fails a release build whose database has no airspace. See plugins/withRequiredAirspace.js.
import { hasAirspace } from './hasAirspace';
import { runCommand } from '../../runCommand';
import { BUNDLED_DATABASE_PATH } from '../paths';

runCommand(async () => {
  const databasePath = process.argv[2] ?? BUNDLED_DATABASE_PATH;
  if (!(await hasAirspace(databasePath))) {
    // Xcode lists a line that starts with "error:" as the cause of the failure.
    throw new Error(`error: ${databasePath} has no airspace. Run \`npm run data:update\` first.`);
  }
});
