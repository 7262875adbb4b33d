import { MS_PER_HOUR, MS_PER_MINUTE } from '@/constants/time';
import { createFakeNetworkStatus } from '@/dev/fakes/createFakeNetworkStatus';
import { createFakeWeatherSource } from '@/dev/fakes/createFakeWeatherSource';
import { createReportStore } from '@/modules/weather/reportStore';
import { listCachedReports } from '@/services/weather/reportCache';
import { isMetarStale, isTafStale } from '@/services/weather/staleness';
import { WEATHER_TIMEOUT_MS } from '@/services/weather/WeatherSource';

import { openTestStorage, TEST_TIME } from '../../support/openTestStorage';

async function openStore() {
  const { userDatabase, clock } = await openTestStorage();
  const network = createFakeNetworkStatus();
  const weather = createFakeWeatherSource({ clock, network });
  const store = createReportStore({ weather, network, clock }, userDatabase);
  const refreshStation = async () => {
    await store.getState().refreshStation('EDDS');
    return store.getState().stations.EDDS!;
  };
  return { store, weather, userDatabase, refreshStation };
}

afterEach(() => jest.useRealTimers());

test('an older reply replaces neither the shown nor the cached report', async () => {
  const { weather, userDatabase, refreshStation } = await openStore();
  const { METAR: newer } = await refreshStation();
  weather.setBehavior('stale');

  expect((await refreshStation()).METAR).toEqual(newer);
  expect(await listCachedReports(userDatabase, 'EDDS')).toContainEqual(newer);
});

test('a correction with the same time replaces the report', async () => {
  const { weather, refreshStation } = await openStore();
  const { issuedAt } = (await refreshStation()).METAR!;
  weather.setReport('EDDS', 'METAR', { raw: 'corrected', issuedAt });

  expect((await refreshStation()).METAR?.raw).toBe('corrected');
});

test('a refusal keeps the report', async () => {
  const { weather, refreshStation } = await openStore();
  const { METAR } = await refreshStation();
  weather.setBehavior('refused');

  expect(await refreshStation()).toMatchObject({ METAR, status: 'failed' });
});

test('a timeout keeps the report', async () => {
  const { weather, refreshStation } = await openStore();
  const { METAR } = await refreshStation();
  weather.setBehavior('timeout');
  jest.useFakeTimers();

  const refresh = refreshStation();
  await jest.advanceTimersByTimeAsync(WEATHER_TIMEOUT_MS);

  expect(await refresh).toMatchObject({ METAR, status: 'failed' });
});

test('a report is shown although it cannot be cached', async () => {
  const { userDatabase, refreshStation } = await openStore();
  jest.spyOn(userDatabase, 'run').mockRejectedValue(new Error('database or disk is full'));

  expect((await refreshStation()).METAR?.raw).toContain('EDDS');
});

test('a station that was just updated is not requested again', async () => {
  const { store, weather, refreshStation } = await openStore();
  await refreshStation();
  const get = jest.spyOn(weather, 'get');

  store.getState().refreshStationIfDue('EDDS');

  expect(get).not.toHaveBeenCalled();
});

describe('staleness', () => {
  const report = {
    ident: 'EDDS',
    kind: 'METAR',
    raw: '',
    issuedAt: TEST_TIME,
    fetchedAt: TEST_TIME + 4 * MS_PER_HOUR,
  } as const;

  test.each([
    [90, false],
    [91, true],
  ])('a METAR observed %d minutes ago is stale: %s', (ageMin, expected) => {
    expect(isMetarStale(report, report.issuedAt + ageMin * MS_PER_MINUTE)).toBe(expected);
  });

  test.each([
    [90, false],
    [91, true],
  ])('a TAF fetched %d minutes ago is stale: %s', (ageMin, expected) => {
    expect(isTafStale(report, Infinity, report.fetchedAt + ageMin * MS_PER_MINUTE)).toBe(expected);
  });

  test.each([
    [10, false],
    [31, true],
  ])('a METAR dated %d minutes ahead of the device clock is stale: %s', (aheadMin, expected) => {
    expect(isMetarStale(report, report.issuedAt - aheadMin * MS_PER_MINUTE)).toBe(expected);
  });

  test('a TAF is stale after the device clock has jumped back', () => {
    expect(isTafStale(report, Infinity, report.fetchedAt - MS_PER_HOUR)).toBe(true);
  });

  test('a TAF is stale once its validity has ended', () => {
    expect(isTafStale(report, report.fetchedAt, report.fetchedAt)).toBe(true);
  });
});
