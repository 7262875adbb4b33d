// Reads the source maps of `expo export --source-maps`, and fails if a phone bundle holds tooling.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '../runCommand';

const TOOLING_SOURCE = /^\/?(dev|test|scripts)\//;

function readBundleSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources
    );
}

runCommand(async () => {
  for (const platform of ['ios', 'android']) {
    const sources = readBundleSources(platform);
    assert(sources.includes('/app/AppRoot.tsx'), `The ${platform} source map lacks AppRoot.tsx`);
    assert.deepEqual(
      sources.filter((source) => TOOLING_SOURCE.test(source)),
      []
    );
    console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or scripts/`);
  }
});
