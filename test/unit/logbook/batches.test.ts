import { getAllFlights } from '@/services/logbook/logbookQueries';
import { createRecordingRepository } from '@/services/recording/RecordingRepository';
import { createTestFlight, createTestPoints } from '@/test/support/createTestFlight';
import { openTestStorage, TEST_TIME } from '@/test/support/openTestStorage';

async function openObservedLogbook() {
  const { logbook } = await openTestStorage();
  const listener = jest.fn();
  logbook.subscribe(listener);
  const putFlight = (id: string) => logbook.putFlight(createTestFlight({ id }), []);
  return { logbook, listener, putFlight };
}

test('the flights of a batch are reported as one change', async () => {
  const { logbook, listener, putFlight } = await openObservedLogbook();
  await logbook.runBatch(() => putFlight('a').then(() => putFlight('b')));
  expect(listener.mock.calls).toEqual([[{ kind: 'saved', flightIds: ['a', 'b'] }]]);
});

test('a batch that fails reports the flights that it saved', async () => {
  const { logbook, listener, putFlight } = await openObservedLogbook();
  const batch = logbook.runBatch(() => putFlight('a').then(() => Promise.reject(new Error('EIO'))));
  await expect(batch).rejects.toThrow('EIO');
  expect(listener.mock.calls).toEqual([[{ kind: 'saved', flightIds: ['a'] }]]);
});

test('a flight that is saved after a batch is reported at once', async () => {
  const { logbook, listener, putFlight } = await openObservedLogbook();
  await logbook.runBatch(async () => undefined);
  await putFlight('a');
  expect(listener.mock.calls).toEqual([[{ kind: 'saved', flightIds: ['a'] }]]);
});

test('a logbook that takes several queries is returned whole, oldest first', async () => {
  const { logbook, userDatabase } = await openTestStorage();
  const ids = Array.from({ length: 201 }, (_, index) => `flight-${index}`);
  for (const [index, id] of ids.entries()) {
    await logbook.putFlight(createTestFlight({ id, blockOff: TEST_TIME - index * 1e8 }), []);
  }
  expect((await getAllFlights(userDatabase)).map(({ id }) => id)).toEqual(ids.reverse());
});

test('a recording that takes several queries is returned whole, in its order of arrival', async () => {
  const { recorder, userDatabase } = await openTestStorage();
  const points = createTestPoints(2000).reverse();
  await recorder.start('earlier', createTestPoints(3));
  await recorder.start('recording', points);
  const storedPoints = await createRecordingRepository(userDatabase).getPoints('recording');
  expect(storedPoints.map(({ t }) => t)).toEqual(points.map(({ t }) => t));
});
