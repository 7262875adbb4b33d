import { readFileSync } from 'node:fs';

import { getCorpusPath } from '../support/corpus';
import { replyWith, startWeatherServer } from '../support/weatherServer';

// The React Native build of axios needs the phone's XMLHttpRequest.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

test.each([
  ['aviationweather-metar.json', 'METAR', 'EGLL', '2026-10-24T06:20:00Z'],
  ['aviationweather-metar-mountain.json', 'METAR', 'K0CO', '2026-10-24T06:55:00Z'],
  ['aviationweather-taf.json', 'TAF', 'KAPA', '2026-10-24T06:38:00Z'],
] as const)('reads the saved reply %s', async (fileName, kind, ident, expectedTime) => {
  const body = readFileSync(getCorpusPath('weather', fileName), 'utf8');
  const { source } = await startWeatherServer(replyWith(200, body));

  expect(await source.get(ident, kind)).toEqual({
    raw: expect.stringContaining(`${kind} ${ident} `),
    issuedAt: Date.parse(expectedTime),
  });
});
