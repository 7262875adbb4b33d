import { replyWith, startWeatherServer } from '../../support/weatherServer';

// The React Native build of axios needs the phone's XMLHttpRequest.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

function replyWithJson(body: unknown) {
  return replyWith(200, JSON.stringify(body));
}

test('returns the newest METAR of the station, dated by its observation time', async () => {
  const { source } = await startWeatherServer(
    replyWithJson([
      { icaoId: 'EDDS', rawOb: 'older', obsTime: 1000 },
      { icaoId: 'EDDS', rawOb: 'newer', obsTime: 2000, reportTime: '2027-01-10T12:00:00.000Z' },
      { icaoId: 'EDNY', rawOb: 'other station', obsTime: 3000 },
    ])
  );

  expect(await source.get('EDDS', 'METAR')).toEqual({ raw: 'newer', issuedAt: 2_000_000 });
});

test('dates a TAF by its ISO issue time', async () => {
  const issueTime = '2027-01-10T11:00:00.000Z';
  const { source } = await startWeatherServer(
    replyWithJson([{ icaoId: 'EDDS', rawTAF: 'TAF EDDS', issueTime }])
  );

  expect(await source.get('EDDS', 'TAF')).toEqual({
    raw: 'TAF EDDS',
    issuedAt: Date.parse(issueTime),
  });
});

test.each([
  ['METAR', '/metar?ids=EDDS&format=json&hours=3'],
  ['TAF', '/taf?ids=EDDS&format=json'],
] as const)('requests a %s with documented parameters only', async (kind, expectedUrl) => {
  const { source, requests } = await startWeatherServer(replyWith(204));

  await source.get('EDDS', kind);

  expect(requests[0].url).toBe(expectedUrl);
});

test('names the app in the User-Agent', async () => {
  const { source, requests } = await startWeatherServer(replyWith(204));

  await source.get('EDDS', 'METAR');

  expect(requests[0].headers['user-agent']).toMatch(/^Flarepath/);
});

test.each([204, 400])('HTTP %d means no report', async (status) => {
  const { source } = await startWeatherServer(replyWith(status));

  expect(await source.get('EDST', 'METAR')).toBeNull();
});

test.each([429, 500, 503])('HTTP %d is a refusal', async (status) => {
  const { source } = await startWeatherServer(replyWith(status));

  await expect(source.get('EDDS', 'METAR')).rejects.toMatchObject({ code: 'refused' });
});

test('a Wi-Fi login page is an invalid response', async () => {
  const { source } = await startWeatherServer(replyWith(200, '<html>Hotel login</html>'));

  await expect(source.get('EDDS', 'METAR')).rejects.toMatchObject({ code: 'invalidResponse' });
});

test('a server that never answers gives a timeout', async () => {
  const { source } = await startWeatherServer(() => undefined, 50);

  await expect(source.get('EDDS', 'METAR')).rejects.toMatchObject({ code: 'timeout' });
});

test('a dropped connection is unreachable', async () => {
  const { source } = await startWeatherServer((request) => request.socket.destroy());

  await expect(source.get('EDDS', 'METAR')).rejects.toMatchObject({ code: 'unreachable' });
});
