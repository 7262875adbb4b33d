import { toTrackPoint } from '@/aviation/fixes';
import { createFakeClock } from '@/dev/fakes/createFakeClock';
import { generateCrossCountryFlight } from '@/dev/simulation/generateFlight';
import { AUTOMATIC_STOP_DELAY_MS, MAX_RESUME_GAP_MS } from '@/services/recording/Recorder';
import { createRecordingRepository } from '@/services/recording/RecordingRepository';

import { createFix } from '../../support/createFix';
import { openTestStorage, TEST_TIME } from '../../support/openTestStorage';

const fixes = generateCrossCountryFlight({ startTime: TEST_TIME });

async function startRecording(clock = createFakeClock(TEST_TIME)) {
  const storage = await openTestStorage({ clock });
  await storage.recorder.start('recording');
  const getStoredPoints = () =>
    createRecordingRepository(storage.userDatabase).getPoints('recording');
  return { ...storage, getStoredPoints };
}

async function recordAndStopFlight() {
  const storage = await startRecording();
  await storage.recorder.appendFixes(fixes);
  await storage.recorder.stop('recording');
  return storage;
}

test('a stopped recording becomes a flight in the logbook', async () => {
  const { recorder } = await recordAndStopFlight();

  const { flights } = await recorder.saveStopped();

  expect(flights).toMatchObject([
    { source: 'phone', fromIdent: 'EDFM', toIdent: 'EDDS', takeoffs: 1, landings: 1 },
  ]);
});

test('a recording resumes with its 600 fixes after the process has ended', async () => {
  const storage = await startRecording();
  await storage.recorder.appendFixes(fixes.slice(0, 600));

  const relaunched = await openTestStorage(storage);

  expect(await relaunched.recorder.resume()).toMatchObject({ id: 'recording' });
  expect(
    await createRecordingRepository(relaunched.userDatabase).getPoints('recording')
  ).toHaveLength(600);
});

test('a recording that has long had no fix is saved instead of resumed', async () => {
  const storage = await startRecording();
  await storage.recorder.appendFixes(fixes);
  storage.clock.setTime(fixes.at(-1)!.t + MAX_RESUME_GAP_MS + 1);

  const { recorder } = await openTestStorage(storage);

  expect(await recorder.resume()).toBeNull();
  expect((await recorder.saveStopped()).flights).toHaveLength(1);
});

test('a failure before the logbook has the flight leaves it for the next launch', async () => {
  const storage = await recordAndStopFlight();
  jest.spyOn(storage.logbook, 'addTrack').mockRejectedValueOnce(new Error('process ended'));
  await expect(storage.recorder.saveStopped()).rejects.toThrow();

  const { recorder } = await openTestStorage(storage);

  expect((await recorder.saveStopped()).flights).toHaveLength(1);
});

test('a failure after the logbook has the flight does not add it twice', async () => {
  const storage = await recordAndStopFlight();
  await storage.logbook.addTrack({
    id: 'recording',
    source: 'phone',
    points: await storage.getStoredPoints(),
  });

  const { recorder } = await openTestStorage(storage);

  expect(await recorder.saveStopped()).toEqual({ flights: [], idsWithoutFlight: [] });
});

test('fixes that could not be written are stored with the next batch', async () => {
  const { recorder, userDatabase, getStoredPoints } = await startRecording();
  jest.spyOn(userDatabase, 'run').mockRejectedValueOnce(new Error('database or disk is full'));

  await recorder.appendFixes(fixes.slice(0, 10));
  await recorder.appendFixes(fixes.slice(10, 20));

  expect(await getStoredPoints()).toHaveLength(20);
});

test('a batch that is delivered twice is stored once', async () => {
  const { recorder, getStoredPoints } = await startRecording();

  await recorder.appendFixes(fixes.slice(0, 10));
  await recorder.appendFixes(fixes.slice(0, 10));

  expect(await getStoredPoints()).toHaveLength(10);
});

test('a fix with an accuracy worse than 100 m is not stored', async () => {
  const { recorder, getStoredPoints } = await startRecording();

  await recorder.appendFixes([createFix({ horizontalAccuracyM: 500 })]);

  expect(await getStoredPoints()).toEqual([]);
});

test('fixes that arrive after the stop are not stored', async () => {
  const { recorder, getStoredPoints } = await startRecording();
  await recorder.stop('recording');

  await recorder.appendFixes([createFix()]);

  expect(await getStoredPoints()).toEqual([]);
});

test('a fix dated 2003-09-03 by a week rollover is stored on the device date 2023-04-19', async () => {
  const { recorder, getStoredPoints } = await startRecording(
    createFakeClock(Date.parse('2023-04-19T10:00:05Z'))
  );

  await recorder.appendFixes([createFix({ t: Date.parse('2003-09-03T10:00:00Z') })]);

  expect(await getStoredPoints()).toMatchObject([{ t: Date.parse('2023-04-19T10:00:00Z') }]);
});

test('a recording without a flight waits for a decision across launches', async () => {
  const storage = await startRecording();
  await storage.recorder.appendFixes(fixes.slice(0, 100));
  await storage.recorder.stop('recording');
  await storage.recorder.saveStopped();

  const { recorder } = await openTestStorage(storage);

  expect((await recorder.saveStopped()).idsWithoutFlight).toEqual(['recording']);
});

test.each([3_600_000, -3_600_000])(
  'a clock jump of %d ms in flight leaves the flight time unchanged',
  async (jumpMs) => {
    const [expectedFlight] = (await (await recordAndStopFlight()).recorder.saveStopped()).flights;
    const { recorder } = await startRecording();

    await recorder.appendFixes(fixes.slice(0, 1000));
    await recorder.appendFixes(fixes.slice(1000).map((fix) => ({ ...fix, t: fix.t + jumpMs })));
    await recorder.stop('recording');

    const { flights } = await recorder.saveStopped();
    expect(flights).toMatchObject([{ flightMin: expectedFlight.flightMin }]);
  }
);

test('a recording that cannot be saved does not hold up a later one', async () => {
  const { recorder, logbook } = await recordAndStopFlight();
  await recorder.start(
    'later',
    fixes.map((fix) => toTrackPoint({ ...fix, t: fix.t + 86_400_000 }))
  );
  await recorder.stop('later');
  jest.spyOn(logbook, 'addTrack').mockRejectedValueOnce(new Error('analysis failed'));

  await expect(recorder.saveStopped()).rejects.toThrow('analysis failed');

  expect(await logbook.getFlight('later')).not.toBeNull();
});

test.each([
  ['an automatic recording stops', fixes.slice(0, 300).map(toTrackPoint), false],
  ['a manual recording continues', [], true],
])('after 30 minutes parked, %s', async (_kind, takeoffPoints, isActive) => {
  const { recorder } = await openTestStorage();
  const parkedFix = fixes.at(-1)!;
  await recorder.start('recording', takeoffPoints);
  await recorder.appendFixes(fixes);

  await recorder.appendFixes([{ ...parkedFix, t: parkedFix.t + AUTOMATIC_STOP_DELAY_MS }]);

  expect(await recorder.isActive()).toBe(isActive);
});
