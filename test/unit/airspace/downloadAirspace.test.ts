// Retries and the whole command are tested against a local server in dataCommands.test.ts.
import { readdirSync } from 'node:fs';

import { DEFAULT_COUNTRY_CODES } from '@/scripts/data/airspace/countries';
import { downloadAirspace } from '@/scripts/data/airspace/downloadAirspace';
import { createOpenAipText } from '@/test/support/createOpenAipText';
import { createTemporaryDirectory } from '@/test/support/createTemporaryDirectory';

const NOT_FOUND = new Error('Downloading failed: HTTP 404');

/** Answers the first requests with `replies`, and the others with a valid file. */
async function runDownload(countries?: string, replies: (string | Error)[] = []) {
  const outputDirectory = createTemporaryDirectory();
  const messages: string[] = [];
  await downloadAirspace({
    outputDirectory,
    countries,
    baseUrl: 'http://127.0.0.1',
    requestIntervalMs: 0,
    log: (message) => messages.push(message),
    async download() {
      const reply = replies.shift() ?? createOpenAipText();
      if (reply instanceof Error) throw reply;
      return Buffer.from(reply);
    },
  });
  return { fileNames: readdirSync(outputDirectory), messages };
}

test('each country is saved as a file', async () => {
  expect((await runDownload('de, AT')).fileNames).toEqual(['at_asp.geojson', 'de_asp.geojson']);
});

test('progress is printed per country', async () => {
  expect((await runDownload('de,at')).messages).toEqual(['Airspace 1/2: de', 'Airspace 2/2: at']);
});

test('a server error fails the download', async () => {
  await expect(runDownload(undefined, [new Error('HTTP 500')])).rejects.toThrow('HTTP 500');
});

test('a requested country without a file fails the download', async () => {
  await expect(runDownload('xx,de', [NOT_FOUND])).rejects.toThrow('no airspace for: xx');
});

test('default countries with no file or an empty one are left out', async () => {
  const { fileNames } = await runDownload(undefined, [NOT_FOUND, createOpenAipText([])]);
  expect(fileNames).toHaveLength(DEFAULT_COUNTRY_CODES.length - 2);
});

test('an invalid country code is refused', async () => {
  await expect(runDownload('germany')).rejects.toThrow('two-letter ISO codes');
});
