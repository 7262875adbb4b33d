import { once } from 'node:events';
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { create as createTarball } from 'tar';

import { getSha256 } from '@/scripts/data/getSha256';
import { NASR_FILE_NAME, NASR_TARBALL } from '@/scripts/data/sources';
import { openBundledConnection } from '@/scripts/sqlite/openBundledConnection';
import { createAviationRepository } from '@/services/aviation-data/AviationRepository';
import { createSourceDirectory } from '@/test/support/aviationSources';
import { createTemporaryDirectory } from '@/test/support/createTemporaryDirectory';
import { runScript } from '@/test/support/runScript';

const CONTROL_ZONE = {
  type: 'Feature',
  properties: {
    name: 'CTR ALPHA',
    type: 4,
    icaoClass: 3,
    lowerLimit: { value: 0, unit: 1, referenceDatum: 0 },
    upperLimit: { value: 4500, unit: 1, referenceDatum: 1 },
  },
  geometry: {
    type: 'Polygon',
    coordinates: [
      [
        [8, 47],
        [8.1, 47],
        [8.1, 47.1],
        [8, 47],
      ],
    ],
  },
};

const createOutputPath = () => path.join(createTemporaryDirectory(), 'aviation.db');

describe('data:build', () => {
  async function buildVersion(sourceDirectory: string, outputFile = createOutputPath()) {
    await runScript('scripts/data/build.ts', [
      '--source-directory',
      sourceDirectory,
      '--output-file',
      outputFile,
    ]);
    return JSON.parse(readFileSync(outputFile.replace(/db$/, 'json'), 'utf8')).version;
  }

  test('it writes a database, its manifest and nothing else', async () => {
    const outputFile = createOutputPath();
    const version = await buildVersion(createSourceDirectory(), outputFile);

    const info = await createAviationRepository(openBundledConnection(outputFile)).getInfo();
    expect(info).toEqual({ version, dataDate: '2026-01-22', airportCount: 1, navaidCount: 1 });
    expect(readdirSync(path.dirname(outputFile))).toEqual(['aviation.db', 'aviation.json']);
  });

  test('the version changes with the data, and only with the data', async () => {
    const version = await buildVersion(createSourceDirectory());
    expect(await buildVersion(createSourceDirectory())).toBe(version);
    const changedSources = createSourceDirectory({ frequencies: [{ frequency_mhz: 118.2 }] });
    expect(await buildVersion(changedSources)).not.toBe(version);
  });
});

describe('data:update', () => {
  function createServedDirectory() {
    const directory = createSourceDirectory();
    const entryFile = path.join(directory, NASR_TARBALL.entryPath);
    mkdirSync(path.dirname(entryFile), { recursive: true });
    copyFileSync(path.join(directory, NASR_FILE_NAME), entryFile);
    createTarball(
      { sync: true, gzip: true, cwd: directory, file: path.join(directory, 'nasr.tgz') },
      ['package']
    );
    const airspace = { type: 'FeatureCollection', features: [CONTROL_ZONE] };
    writeFileSync(path.join(directory, 'ch_asp.geojson'), JSON.stringify(airspace));
    return directory;
  }

  /** Serves `directory` on localhost, after answering the first requests with `failures`. */
  async function runUpdate({
    directory = createServedDirectory(),
    failures = [] as RequestListener[],
    sha256 = '',
  }) {
    const server = createServer((request, response) => {
      const filePath = path.join(directory, path.basename(request.url!));
      if (failures.length > 0) failures.shift()!(request, response);
      else if (existsSync(filePath)) response.end(readFileSync(filePath));
      else response.writeHead(404).end();
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    const outputFile = createOutputPath();
    writeFileSync(outputFile, 'old database');

    const result = await runScript('scripts/data/update.ts', [
      `--output-file=${outputFile}`,
      `--ourairports-url=${url}`,
      `--nasr-url=${url}/nasr.tgz`,
      `--nasr-sha256=${sha256 || getSha256(readFileSync(path.join(directory, 'nasr.tgz')))}`,
      `--airspace-url=${url}`,
      '--countries=ch',
    ]);
    server.close();
    return {
      ...result,
      outputFile,
      isReplaced: readFileSync(outputFile, 'utf8') !== 'old database',
    };
  }

  test('it builds airports and airspace from the downloads', async () => {
    const { outputFile } = await runUpdate({});
    const names = await openBundledConnection(outputFile).getAll(
      'SELECT name FROM airports UNION ALL SELECT name FROM airspaces'
    );
    expect(names).toEqual([{ name: 'Alpha Field' }, { name: 'CTR ALPHA' }]);
  });

  test.each<[string, RequestListener]>([
    ['a server error', (_, response) => response.writeHead(503).end()],
    ['a dropped connection', (request) => request.socket.destroy()],
  ])('it retries after %s', async (_, failure) => {
    expect(await runUpdate({ failures: [failure] })).toMatchObject({
      isReplaced: true,
      stdout: expect.stringContaining('attempt 1 failed'),
    });
  });

  test('a tarball with another hash leaves the old database', async () => {
    expect(await runUpdate({ sha256: NASR_TARBALL.sha256 })).toMatchObject({
      hasSucceeded: false,
      isReplaced: false,
      stderr: expect.stringContaining(`expected ${NASR_TARBALL.sha256}`),
    });
  });

  test('a missing source leaves the old database', async () => {
    const directory = createServedDirectory();
    rmSync(path.join(directory, 'runways.csv'));
    expect(await runUpdate({ directory })).toMatchObject({
      hasSucceeded: false,
      isReplaced: false,
      stderr: expect.stringContaining('runways.csv failed: HTTP 404'),
    });
  });
});
