import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { extract } from 'tar';

import { downloadAirspace } from './airspace/downloadAirspace';
import { buildDatabase } from './buildDatabase';
import { downloadFile } from './downloadFile';
import { getSha256 } from './getSha256';
import { NASR_FILE_NAME, type NASR_TARBALL, OURAIRPORTS_FILE_NAMES } from './sources';

export type UpdateOptions = {
  outputFile: string;
  ourAirportsUrl: string;
  nasrTarball: typeof NASR_TARBALL;
  airspaceUrl?: string;
  /** Comma-separated ISO codes of the countries whose airspace to include. */
  countries?: string;
};

async function downloadOurAirports(directory: string, options: UpdateOptions): Promise<void> {
  for (const fileName of Object.values(OURAIRPORTS_FILE_NAMES)) {
    const url = `${options.ourAirportsUrl.replace(/\/$/, '')}/${fileName}`;
    await writeFile(path.join(directory, fileName), await downloadFile(url));
  }
}

async function downloadNasr(directory: string, options: UpdateOptions): Promise<void> {
  const { url, sha256, entryPath } = options.nasrTarball;
  const bytes = await downloadFile(url);
  const actualSha256 = getSha256(bytes);
  if (actualSha256 !== sha256) {
    throw new Error(`${url} has SHA-256 ${actualSha256}, expected ${sha256}`);
  }
  const file = path.join(directory, 'nasr.tgz');
  await writeFile(file, bytes);
  await extract({ file, cwd: directory, strip: entryPath.split('/').length - 1 }, [entryPath]);
  if (!existsSync(path.join(directory, NASR_FILE_NAME))) {
    throw new Error(`${url} does not contain ${entryPath}`);
  }
}

/** Downloads every source, then builds. `outputFile` changes only if all of that succeeds. */
export async function updateDatabase(options: UpdateOptions): Promise<void> {
  const sourceDirectory = await mkdtemp(path.join(tmpdir(), 'flarepath-sources-'));
  try {
    await downloadOurAirports(sourceDirectory, options);
    await downloadNasr(sourceDirectory, options);
    await downloadAirspace({
      outputDirectory: path.join(sourceDirectory, 'airspace'),
      baseUrl: options.airspaceUrl,
      countries: options.countries,
    });
    await buildDatabase({ sourceDirectory, outputFile: options.outputFile });
  } finally {
    await rm(sourceDirectory, { recursive: true });
  }
}
