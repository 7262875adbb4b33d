import { toTrackPoint } from '@/aviation/fixes';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/constants/time';
import { generateCircuitFlight } from '@/dev/simulation/generateFlight';
import { getLogbookTotals } from '@/services/logbook/logbookQueries';
import type { FlightSource } from '@/types/flight';

import { createTestFlight } from '../../support/createTestFlight';
import { openTestStorage, TEST_TIME } from '../../support/openTestStorage';

const createCircuitPoints = (startTime: number, touchAndGoCount = 0) =>
  generateCircuitFlight({ startTime, touchAndGoCount }).map(toTrackPoint);

const POINTS = createCircuitPoints(TEST_TIME - MS_PER_DAY);
const TWO_FLIGHT_POINTS = [
  ...POINTS,
  ...createCircuitPoints(POINTS.at(-1)!.t + 30 * MS_PER_MINUTE),
];
const TAXI_POINTS = POINTS.slice(0, 60);

async function openLogbook() {
  const storage = await openTestStorage();
  const addTrack = (source: FlightSource, points = POINTS, id = 'track') =>
    storage.logbook.addTrack({ id, source, points });
  return { ...storage, addTrack };
}

test('derives the ids of later flights from the id of the track', async () => {
  const { addTrack } = await openLogbook();

  expect(await addTrack('watch', TWO_FLIGHT_POINTS)).toMatchObject({
    flights: [{ id: 'track' }, { id: 'track-2' }],
  });
});

test('stores a block time that is the sum of flight and taxi time', async () => {
  const { addTrack, logbook } = await openLogbook();
  await addTrack('phone');

  const { blockMin, flightMin, taxiMin } = (await logbook.getFlight('track'))!;

  expect([blockMin, flightMin, taxiMin].every(Number.isInteger)).toBe(true);
  expect(blockMin).toBe(flightMin! + taxiMin!);
});

test('keeps the corrections of the pilot when the track arrives again', async () => {
  const { addTrack, logbook } = await openLogbook();
  await addTrack('watch');
  await logbook.updateFlight('track', { landings: 4 });

  expect(await addTrack('watch')).toEqual({ status: 'duplicate' });
  expect(await logbook.getFlight('track')).toMatchObject({ landings: 4 });
});

test('adds a track once when it arrives twice at the same moment', async () => {
  const { addTrack } = await openLogbook();

  const results = await Promise.all([addTrack('watch'), addTrack('watch')]);

  expect(results.map(({ status }) => status).sort()).toEqual(['added', 'duplicate']);
});

test('keeps a flight deleted when the watch sends it again', async () => {
  const { addTrack, logbook } = await openLogbook();
  await addTrack('watch');
  await logbook.deleteFlight('track');

  expect(await addTrack('watch')).toEqual({ status: 'duplicate' });
});

test('brings back only the deleted flight when its track is imported again', async () => {
  const { addTrack, logbook } = await openLogbook();
  await addTrack('import', TWO_FLIGHT_POINTS);
  await logbook.deleteFlight('track-2');

  expect(await addTrack('import', TWO_FLIGHT_POINTS)).toMatchObject({
    flights: [{ id: 'track-2' }],
  });
});

test('counts a flight once that both watch and phone recorded', async () => {
  const { addTrack, userDatabase } = await openLogbook();

  await addTrack('watch', POINTS, 'from-watch');
  await addTrack('phone', POINTS.slice(20), 'from-phone');

  expect(await getLogbookTotals(userDatabase, TEST_TIME)).toMatchObject({
    entryCount: 2,
    landings: 1,
  });
});

test.each([
  ['watch', 'D-EFLP'],
  ['import', null],
] as const)(
  'gives a flight from %s the registration %s after a flight in D-EFLP',
  async (source, registration) => {
    const { addTrack, logbook } = await openLogbook();
    await logbook.putFlight(createTestFlight({ registration: 'D-EFLP' }), []);

    expect(await addTrack(source)).toMatchObject({ flights: [{ registration }] });
  }
);

test('logs two touch-and-goes and a full stop after civil twilight as night landings', async () => {
  const { addTrack } = await openLogbook();

  const result = await addTrack('watch', createCircuitPoints(Date.parse('2027-01-09T18:30Z'), 2));

  expect(result).toMatchObject({
    flights: [{ landings: 3, nightLandings: 3, fullStops: 1, nightFullStops: 1, nightTakeoffs: 3 }],
  });
});

test('reports a track without a flight', async () => {
  const { addTrack } = await openLogbook();

  expect(await addTrack('phone', TAXI_POINTS)).toEqual({ status: 'noFlight' });
});

test('keeps a track without a flight as an entry without landings', async () => {
  const { logbook } = await openLogbook();

  const result = await logbook.addTrackWithoutFlight({
    id: 'taxi',
    source: 'phone',
    points: TAXI_POINTS,
  });

  expect(result).toMatchObject({ flights: [{ landings: 0, flightMin: null, pointCount: 60 }] });
});

test('recognises a kept track without a flight as a duplicate', async () => {
  const { addTrack, logbook } = await openLogbook();
  await logbook.addTrackWithoutFlight({ id: 'track', source: 'watch', points: TAXI_POINTS });

  expect(await addTrack('watch', TAXI_POINTS)).toEqual({ status: 'duplicate' });
});
