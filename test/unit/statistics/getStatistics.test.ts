import { MS_PER_DAY } from '@/constants/time';
import { getRecentPeriodStart } from '@/services/logbook/countedFlights';
import { getLogbookTotals } from '@/services/logbook/logbookQueries';
import { getStatistics } from '@/services/statistics/getStatistics';
import type { Period } from '@/services/statistics/periods';
import type { FlightRecord } from '@/types/flight';

import { createTestFlight, createTestPoints } from '../../support/createTestFlight';
import { openTestStorage, TEST_TIME } from '../../support/openTestStorage';

/** By default, the flights are on consecutive days before `TEST_TIME`. */
async function openLogbook(flights: Partial<FlightRecord>[]) {
  const storage = await openTestStorage();
  for (const [index, overrides] of flights.entries()) {
    const blockOff = TEST_TIME - (index + 1) * MS_PER_DAY;
    await storage.logbook.putFlight(
      createTestFlight({ id: `${index}`, blockOff, ...overrides }),
      []
    );
  }
  return storage;
}

async function computeStatistics(flights: Partial<FlightRecord>[], period: Period = 'all') {
  return getStatistics(await openLogbook(flights), period, TEST_TIME);
}

const onDate = (date: string) => ({ blockOff: Date.parse(date) });

describe('totals', () => {
  it('sums the flights', async () => {
    const { totals } = await computeStatistics([{}, { takeoffs: 3, landings: 3, patternCount: 2 }]);
    expect(totals).toMatchObject({
      flightCount: 2,
      distanceNm: 142,
      blockMin: 132,
      flightMin: 104,
      takeoffs: 4,
      landings: 4,
      patternCount: 2,
    });
  });

  it('has no distance when no flight has one', async () => {
    expect((await computeStatistics([{ distanceNm: null }])).totals.distanceNm).toBeNull();
  });

  it('counts the flights that a sum leaves out', async () => {
    const withoutBlockTime = { blockMin: null, distanceNm: null };
    const { totals } = await computeStatistics([{}, withoutBlockTime, { distanceNm: null }]);
    expect(totals).toMatchObject({ withoutBlockTimeCount: 1, withoutDistanceCount: 2 });
  });

  it('counts a landing in unknown daylight as neither day nor night', async () => {
    const { recentMovements } = await computeStatistics([{ nightMin: null }]);
    expect(recentMovements).toMatchObject({
      dayLandings: 0,
      nightLandings: 0,
      withoutDaylightCount: 1,
    });
  });

  it('counts a flight that was recorded twice once', async () => {
    const { totals } = await computeStatistics([onDate('2027-01-05'), onDate('2027-01-05')]);
    expect(totals).toMatchObject({ flightCount: 1, flightMin: 52 });
  });

  it('does not count a recording without a takeoff as a flight', async () => {
    const storage = await openLogbook([]);
    await storage.logbook.addTrackWithoutFlight({
      id: 'taxi',
      source: 'phone',
      points: createTestPoints(10),
    });
    expect((await getStatistics(storage, 'all', TEST_TIME)).totals.flightCount).toBe(0);
  });

  it("agrees with the logbook's totals at the start of the recent period", async () => {
    const start = getRecentPeriodStart(TEST_TIME);
    const storage = await openLogbook([{}, { blockOff: start }, { blockOff: start - MS_PER_DAY }]);
    const { totals, recentMovements } = await getStatistics(storage, 'all', TEST_TIME);
    expect(await getLogbookTotals(storage.userDatabase, TEST_TIME)).toMatchObject({
      flightMin: totals.flightMin,
      landings: totals.landings,
      recentLandings: recentMovements.dayLandings,
    });
  });

  it.each([
    ['year', 1],
    ['recent', 2],
    ['all', 3],
  ] as const)('for the period %s counts %i flights', async (period, expectedCount) => {
    const flights = ['2027-01-01', '2026-10-12', '2026-10-11'].map(onDate);
    expect((await computeStatistics(flights, period)).totals.flightCount).toBe(expectedCount);
  });

  it('covers 90 days in the recent totals of any period', async () => {
    const flights = [{ ...onDate('2026-12-20'), nightLandings: 1 }];
    expect((await computeStatistics(flights, 'year')).recentMovements.nightLandings).toBe(1);
  });

  it('sums the time in each speed band', async () => {
    const flights = [{ speedBandSeconds: [0, 10, 20] }, { speedBandSeconds: [5, 0, 1] }];
    const { totals } = await computeStatistics(flights);
    expect(totals.speedBandSeconds.slice(0, 4)).toEqual([5, 10, 21, 0]);
  });
});

it('names the flight of each extreme, and leaves out unknown ones', async () => {
  const { extremes } = await computeStatistics([
    { maxAltMsl: 4000, minSpeedKt: 48 },
    { maxAltMsl: 6500, minSpeedKt: 55 },
    {},
  ]);
  expect(extremes).toMatchObject([
    { name: 'maxAltMsl', value: 6500, flightId: '1' },
    { name: 'minSpeedKt', value: 48, flightId: '0' },
  ]);
});

it('ranks airports by flights, counting a local flight once', async () => {
  const { airports } = await computeStatistics([
    { fromIdent: 'EDDS', toIdent: 'EDDS' },
    { fromIdent: 'MY-STRIP', toIdent: 'EDDS' },
    { fromIdent: null, toIdent: 'EDDS' },
  ]);
  expect(airports).toEqual([
    { ident: 'EDDS', name: expect.stringContaining('Stuttgart'), flightCount: 3 },
    { ident: 'MY-STRIP', name: null, flightCount: 1 },
  ]);
});

it('sums fuel by type and unit', async () => {
  const { fuelSums } = await computeStatistics([
    { fuel: { amount: 30, unit: 'L', type: '100LL' } },
    { fuel: { amount: 12, unit: 'L', type: '100LL' } },
    { fuel: { amount: 20, unit: 'kg', type: '100LL' } },
    {},
  ]);
  expect(fuelSums).toEqual([
    { amount: 42, unit: 'L', type: '100LL' },
    { amount: 20, unit: 'kg', type: '100LL' },
  ]);
});

describe('flight time series', () => {
  it('includes the months without flights', async () => {
    const { months } = await computeStatistics([{}, onDate('2026-11-03')], 'recent');
    expect(months.map(({ flightMin }) => flightMin)).toEqual([0, 52, 0, 52]);
  });

  it('leaves out the days of the first month that precede the period', async () => {
    const { months } = await computeStatistics(['2026-10-05', '2026-10-20'].map(onDate), 'recent');
    expect(months[0]).toEqual({ startsAt: Date.UTC(2026, 9), flightMin: 52 });
  });

  it('has no years while the last twelve months hold every flight', async () => {
    expect((await computeStatistics([onDate('2026-02-01')])).years).toEqual([]);
  });

  it('has every year since an older flight', async () => {
    expect((await computeStatistics([{}, onDate('2025-06-01')])).years).toEqual([
      { startsAt: Date.UTC(2025, 0), flightMin: 52 },
      { startsAt: Date.UTC(2026, 0), flightMin: 0 },
      { startsAt: Date.UTC(2027, 0), flightMin: 52 },
    ]);
  });
});
