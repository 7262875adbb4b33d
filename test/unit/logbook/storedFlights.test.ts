import { MS_PER_DAY, MS_PER_MINUTE } from '@/constants/time';

import { createTestFlight, createTestPoints } from '../../support/createTestFlight';
import { openTestStorage, TEST_TIME } from '../../support/openTestStorage';

async function openLogbook(...records: ReturnType<typeof createTestFlight>[]) {
  const storage = await openTestStorage();
  for (const record of records) await storage.logbook.putFlight(record, []);
  const getCountedIds = async () => {
    const rows = await storage.userDatabase.getAll<{ id: string }>(
      'SELECT id FROM flights WHERE isCounted ORDER BY id'
    );
    return rows.map(({ id }) => id);
  };
  return { ...storage, getCountedIds };
}

describe('a stored flight', () => {
  test('reads back with every field and point', async () => {
    const { logbook } = await openLogbook();
    const record = createTestFlight({
      fuel: { amount: 37.5, unit: 'L', type: 'UL91' },
      speedBandSeconds: [0, 0, 12, 0, 40.5],
      notes: 'Böig',
    });
    const points = createTestPoints(100);

    await logbook.putFlight(record, points);

    expect(await logbook.getFlight(record.id)).toMatchObject({ ...record, pointCount: 100 });
    expect(await logbook.getTrack(record.id)).toEqual(points);
  });

  test('keeps its track when it is edited', async () => {
    const { logbook } = await openLogbook();
    await logbook.putFlight(createTestFlight({ id: 'a' }), createTestPoints(10));

    await logbook.updateFlight('a', { notes: 'Edited' });

    expect(await logbook.getTrack('a')).toHaveLength(10);
  });

  test('loses its track when it is deleted', async () => {
    const { logbook } = await openLogbook();
    await logbook.putFlight(createTestFlight({ id: 'a' }), createTestPoints(10));

    await logbook.deleteFlight('a');

    expect(await logbook.getTrack('a')).toEqual([]);
  });

  test('gets a later edit time after the clock was set back', async () => {
    const { logbook, clock } = await openLogbook(createTestFlight({ id: 'a' }));
    await logbook.updateFlight('a', { notes: 'First' });
    clock.setTime(TEST_TIME - 30 * MS_PER_DAY);

    await logbook.updateFlight('a', { notes: 'Second' });

    expect((await logbook.getFlight('a'))!.updatedAt).toBeGreaterThan(TEST_TIME);
  });

  test('cannot be edited after it was deleted', async () => {
    const { logbook } = await openLogbook();

    await expect(logbook.updateFlight('a', { notes: '' })).rejects.toThrow(
      'Flight a does not exist'
    );
  });
});

describe('a flight recorded twice', () => {
  const phoneFlight = createTestFlight({ id: 'phone' });
  const watchFlight = createTestFlight({
    id: 'watch',
    source: 'watch',
    blockOff: phoneFlight.blockOff! + MS_PER_MINUTE,
  });

  test('counts the recording that was logged first', async () => {
    const { getCountedIds } = await openLogbook(phoneFlight, watchFlight);

    expect(await getCountedIds()).toEqual(['phone']);
  });

  test('counts the recording that the pilot chose last', async () => {
    const { logbook, getCountedIds } = await openLogbook(phoneFlight, watchFlight);

    await logbook.chooseFlight('phone');
    await logbook.chooseFlight('watch');

    expect(await getCountedIds()).toEqual(['watch']);
  });

  test('counts the chosen recording whichever is restored first', async () => {
    const { getCountedIds } = await openLogbook(phoneFlight, {
      ...watchFlight,
      chosenAt: TEST_TIME,
    });

    expect(await getCountedIds()).toEqual(['watch']);
  });

  test('counts the other recording after the counted one is deleted', async () => {
    const { logbook, getCountedIds } = await openLogbook(phoneFlight, watchFlight);

    await logbook.deleteFlight('phone');

    expect(await getCountedIds()).toEqual(['watch']);
  });

  test('counts both entries after one is moved to another day', async () => {
    const { logbook, getCountedIds } = await openLogbook(phoneFlight, watchFlight);
    const { blockOff, takeoffAt, landingAt, blockOn } = createTestFlight({
      blockOff: TEST_TIME - 9 * MS_PER_DAY,
    });

    await logbook.updateFlight('phone', { blockOff, takeoffAt, landingAt, blockOn });

    expect(await getCountedIds()).toEqual(['phone', 'watch']);
  });

  test('counts both legs when the pilot chooses one over a recording that spans them', async () => {
    const secondLeg = createTestFlight({ id: 'second', blockOff: phoneFlight.blockOn! });
    const wholeTrip = createTestFlight({
      id: 'whole',
      landingAt: secondLeg.landingAt,
      createdAt: 0,
    });
    const { logbook, getCountedIds } = await openLogbook(wholeTrip, phoneFlight, secondLeg);

    await logbook.chooseFlight('phone');

    expect(await getCountedIds()).toEqual(['phone', 'second']);
  });
});
