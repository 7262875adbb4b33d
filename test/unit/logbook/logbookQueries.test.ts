import fc from 'fast-check';

import { MS_PER_DAY, MS_PER_HOUR } from '@/constants/time';
import { createThumbnail } from '@/services/logbook/createThumbnail';
import {
  getAllFlights,
  getEntryPage,
  getLatestFuelType,
  getLogbookTotals,
  getRecentAircraft,
  PAGE_SIZE,
} from '@/services/logbook/logbookQueries';
import type { FlightRecord } from '@/types/flight';

import { assertProperty } from '../../support/assertProperty';
import { createTestFlight } from '../../support/createTestFlight';
import { openTestStorage, TEST_TIME } from '../../support/openTestStorage';

const createFlightDaysAgo = (dayCount: number, overrides: Partial<FlightRecord> = {}) =>
  createTestFlight({
    id: `day-${dayCount}`,
    blockOff: TEST_TIME - dayCount * MS_PER_DAY,
    ...overrides,
  });

async function openDatabaseWith(...records: FlightRecord[]) {
  const { logbook, userDatabase } = await openTestStorage();
  for (const record of records) await logbook.putFlight(record, []);
  return userDatabase;
}

describe('getEntryPage', () => {
  test('returns the newest flight first', async () => {
    const database = await openDatabaseWith(...[5, 1, 3].map((days) => createFlightDaysAgo(days)));

    const entries = await getEntryPage(database, '', null);

    expect(entries.map(({ id }) => id)).toEqual(['day-1', 'day-3', 'day-5']);
  });

  test('continues after the cursor among flights that depart at the same time', async () => {
    const records = Array.from({ length: PAGE_SIZE + 2 }, (_, index) =>
      createTestFlight({ id: `flight-${index}` })
    );
    const database = await openDatabaseWith(...records);

    const firstPage = await getEntryPage(database, '', null);
    const secondPage = await getEntryPage(database, '', firstPage.at(-1)!);

    expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(
      records.map(({ id }) => id).sort()
    );
  });

  test('gives each entry the flight time of its UTC month', async () => {
    const database = await openDatabaseWith(
      createFlightDaysAgo(1),
      createFlightDaysAgo(2),
      createTestFlight({ blockOff: Date.parse('2026-12-31T23:59Z') })
    );

    expect(await getEntryPage(database, '', null)).toMatchObject([
      { month: '2027-01', monthFlightMin: 104 },
      { month: '2027-01', monthFlightMin: 104 },
      { month: '2026-12', monthFlightMin: 52 },
    ]);
  });

  test.each([
    'lszh',
    'Zürich',
    'zurich c172',
    'deflp',
    'D-EF',
    'BÖIG',
    'boig',
    'c172 lszh',
    '2026-12',
    '100%',
  ])('finds a flight by "%s"', async (query) => {
    const database = await openDatabaseWith(
      createFlightDaysAgo(1),
      createFlightDaysAgo(20, {
        toIdent: 'LSZH',
        registration: 'D-EFLP',
        aircraftType: 'C172',
        notes: 'Böig, 100% fun',
      })
    );

    expect(await getEntryPage(database, query, null)).toMatchObject([{ id: 'day-20' }]);
  });

  test('finds a flight by the name of an airport that an edit added', async () => {
    const { logbook, userDatabase } = await openTestStorage();
    await logbook.putFlight(createTestFlight({ id: 'a' }), []);

    await logbook.updateFlight('a', { toIdent: 'EDFM' });

    expect(await getEntryPage(userDatabase, 'mannheim', null)).toMatchObject([{ id: 'a' }]);
  });
});

describe('getLogbookTotals', () => {
  test('returns zeros for an empty logbook', async () => {
    expect(await getLogbookTotals(await openDatabaseWith(), TEST_TIME)).toEqual({
      entryCount: 0,
      flightMin: 0,
      landings: 0,
      recentLandings: 0,
    });
  });

  test('counts as recent only the landings of the last 90 days', async () => {
    const database = await openDatabaseWith(
      createFlightDaysAgo(90, { landings: 3 }),
      createFlightDaysAgo(91)
    );

    expect(await getLogbookTotals(database, TEST_TIME)).toMatchObject({
      landings: 4,
      recentLandings: 3,
    });
  });

  test('equals the sum over the counted flights after any sequence of changes', async () => {
    const changeArbitrary = fc.record({
      kind: fc.constantFrom('put', 'move', 'choose', 'delete'),
      id: fc.constantFrom('a', 'b', 'c'),
      hoursAgo: fc.constantFrom(2, 2.25, 5, 900),
    });
    await assertProperty(
      fc.asyncProperty(fc.array(changeArbitrary, { minLength: 6 }), async (changes) => {
        const { logbook, userDatabase } = await openTestStorage();
        for (const { kind, id, hoursAgo } of changes) {
          const record = createTestFlight({
            id,
            blockOff: TEST_TIME - hoursAgo * MS_PER_HOUR,
            landings: Math.ceil(hoursAgo),
          });
          if (!(await logbook.getFlight(id))) await logbook.putFlight(record, []);
          if (kind === 'move') await logbook.updateFlight(id, record);
          if (kind === 'choose') await logbook.chooseFlight(id);
          if (kind === 'delete') await logbook.deleteFlight(id);
        }

        const flights = await getAllFlights(userDatabase);
        expect(await getLogbookTotals(userDatabase, TEST_TIME)).toMatchObject({
          entryCount: flights.length,
          landings: flights.reduce(
            (sum, flight) => sum + (flight.isCounted ? flight.landings : 0),
            0
          ),
        });
      }),
      20
    );
  });
});

test('getRecentAircraft returns each aircraft once, as last flown', async () => {
  const database = await openDatabaseWith(
    createFlightDaysAgo(1, { registration: 'D-EFLP', aircraftType: 'C172', role: 'pic' }),
    createFlightDaysAgo(2, { registration: 'D-EKRM' }),
    createFlightDaysAgo(3, { registration: 'D-EFLP', role: 'dual' })
  );

  expect(await getRecentAircraft(database, 5)).toEqual([
    { registration: 'D-EFLP', aircraftType: 'C172', role: 'pic' },
    { registration: 'D-EKRM', aircraftType: null, role: null },
  ]);
});

test('getLatestFuelType prefers the fuel of the same aircraft', async () => {
  const database = await openDatabaseWith(
    createFlightDaysAgo(1, {
      registration: 'D-EFLP',
      fuel: { amount: 1, unit: 'L', type: '100LL' },
    }),
    createFlightDaysAgo(2, {
      registration: 'D-EKRM',
      fuel: { amount: 1, unit: 'L', type: 'Jet A-1' },
    })
  );

  expect(await getLatestFuelType(database, 'D-EKRM')).toBe('Jet A-1');
});

describe('createThumbnail', () => {
  test('draws an eastbound track across 180° from left to right', () => {
    expect(
      createThumbnail([
        { lat: 0, lon: 179.9 },
        { lat: 0, lon: -179.9 },
      ])
    ).toBe('0,50 100,50');
  });

  test('returns null for a track that does not move', () => {
    expect(
      createThumbnail([
        { lat: 48, lon: 9 },
        { lat: 48, lon: 9 },
      ])
    ).toBeNull();
  });
});
