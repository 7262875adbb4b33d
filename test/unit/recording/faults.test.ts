import { toTrackPoint } from '@/aviation/fixes';
import { splitIntoBatches } from '@/aviation/steps';
import { MS_PER_HOUR } from '@/constants/time';
import { generateCircuitFlight } from '@/dev/simulation/generateFlight';
import { USER_DATABASE_NAME } from '@/services/database/openUserDatabase';
import { createSqlDatabase } from '@/services/database/SqlDatabase';
import { createLogbook } from '@/services/logbook/Logbook';
import { getAllFlights } from '@/services/logbook/logbookQueries';
import { createRecorder, type Recorder } from '@/services/recording/Recorder';
import { createRecordingRepository } from '@/services/recording/RecordingRepository';

import { openTestStorage, TEST_TIME } from '../../support/openTestStorage';

type TestStorage = Awaited<ReturnType<typeof openTestStorage>>;

const fixes = generateCircuitFlight({ startTime: TEST_TIME, touchAndGoCount: 0 });
const DOWNWIND_INDEX = 350;

/** Returns whether the process died, which it does after `writeCount` database writes. */
async function runUntilDeath(
  storage: TestStorage,
  writeCount: number,
  work: (recorder: Recorder) => Promise<unknown>
) {
  let remainingWriteCount = writeCount;
  const countWrite = async () => {
    if (remainingWriteCount-- <= 0) throw new Error('The process died');
  };
  const connection = await storage.databaseFiles.open(USER_DATABASE_NAME);
  const database = createSqlDatabase({
    ...connection,
    execute: (sql) => countWrite().then(() => connection.execute(sql)),
    run: (sql, parameters) => countWrite().then(() => connection.run(sql, parameters)),
  });
  const logbook = createLogbook({ ...storage, database });

  await work(createRecorder({ ...storage, database, logbook })).catch(() => undefined);
  await connection.execute('ROLLBACK').catch(() => undefined);
  return remainingWriteCount < 0;
}

async function stopAndSave(recorder: Recorder) {
  await recorder.stop('recording');
  return recorder.saveStopped();
}

const getStoredPoints = ({ userDatabase }: TestStorage) =>
  createRecordingRepository(userDatabase).getPoints('recording');

describe('when the process dies at any step', () => {
  test('of an automatic start, the recording has its whole taxi or does not exist', async () => {
    const takeoffPoints = fixes.slice(0, 200).map(toTrackPoint);
    for (let writeCount = 0, hasDied = true; hasDied; writeCount++) {
      const storage = await openTestStorage();

      hasDied = await runUntilDeath(storage, writeCount, (recorder) =>
        recorder.start('recording', takeoffPoints)
      );

      const expectedCount = (await storage.recorder.isActive()) ? takeoffPoints.length : 0;
      expect(await getStoredPoints(storage)).toHaveLength(expectedCount);
    }
  });

  test('of recording, fixes that are delivered again are stored once', async () => {
    const batches = splitIntoBatches(fixes.slice(0, 30), 10);
    async function appendBatches(recorder: Recorder) {
      for (const batch of batches) await recorder.appendFixes(batch);
    }
    for (let writeCount = 0, hasDied = true; hasDied; writeCount++) {
      const storage = await openTestStorage();
      await storage.recorder.start('recording');

      hasDied = await runUntilDeath(storage, writeCount, appendBatches);
      expect(await getStoredPoints(storage)).toHaveLength(writeCount * 10);
      await appendBatches(storage.recorder);

      expect(await getStoredPoints(storage)).toHaveLength(30);
    }
  });

  test('of keeping a recording without a flight, it ends in the logbook once', async () => {
    const taxiPoints = fixes.slice(0, 30).map(toTrackPoint);
    for (let writeCount = 0, hasDied = true; hasDied; writeCount++) {
      const storage = await openTestStorage();
      await storage.recorder.start('recording', taxiPoints);
      await storage.recorder.stop('recording');

      hasDied = await runUntilDeath(storage, writeCount, (recorder) => recorder.keep('recording'));
      const { idsWithoutFlight } = await storage.recorder.saveStopped();
      for (const id of idsWithoutFlight) await storage.recorder.keep(id);

      expect(await getAllFlights(storage.userDatabase)).toMatchObject([{ pointCount: 30 }]);
      expect(await getStoredPoints(storage)).toEqual([]);
    }
  });

  test('of stopping and saving, the next launch logs the flight once', async () => {
    for (let writeCount = 0, hasDied = true; hasDied; writeCount++) {
      const storage = await openTestStorage();
      await storage.recorder.start('recording');
      await storage.recorder.appendFixes(fixes);

      hasDied = await runUntilDeath(storage, writeCount, stopAndSave);
      storage.clock.setTime(TEST_TIME + 2 * MS_PER_HOUR);
      await storage.recorder.resume();
      await storage.recorder.saveStopped();

      expect(await getAllFlights(storage.userDatabase)).toMatchObject([{ landings: 1 }]);
      expect(await storage.logbook.getTrack('recording')).toHaveLength(fixes.length);
      expect(await getStoredPoints(storage)).toEqual([]);
    }
  });
});

describe('when the disk fills in flight', () => {
  async function recordOnFullDisk() {
    const storage = await openTestStorage();
    await storage.recorder.start('recording');
    // SQLite raises the limit to the current page count, and then reports a full disk.
    await storage.userDatabase.execute('PRAGMA max_page_count = 1');
    await storage.recorder.appendFixes(fixes);
    return storage;
  }

  test('stopping fails, and the recording continues', async () => {
    const { recorder } = await recordOnFullDisk();

    await expect(recorder.stop('recording')).rejects.toThrow(/full/);

    expect(await recorder.isActive()).toBe(true);
  });

  test('the whole track is saved once there is space', async () => {
    const { recorder, logbook, userDatabase } = await recordOnFullDisk();
    await userDatabase.execute('PRAGMA max_page_count = 100000');

    await stopAndSave(recorder);

    expect(await logbook.getTrack('recording')).toHaveLength(fixes.length);
  });
});

test('a recording that cannot be saved on a full disk is saved once there is space', async () => {
  const { recorder, logbook, userDatabase } = await openTestStorage();
  await recorder.start('recording', fixes.map(toTrackPoint));
  await userDatabase.execute('PRAGMA max_page_count = 1');
  await expect(stopAndSave(recorder)).rejects.toThrow(/full/);
  await userDatabase.execute('PRAGMA max_page_count = 100000');

  await recorder.saveStopped();

  expect(await logbook.getTrack('recording')).toHaveLength(fixes.length);
});

test.each([MS_PER_HOUR, -MS_PER_HOUR])(
  'a clock that jumps by %d ms while the app restarts in flight loses no fix',
  async (jumpMs) => {
    const { recorder, clock, databaseFiles } = await openTestStorage();
    await recorder.start('recording');
    await recorder.appendFixes(fixes.slice(0, DOWNWIND_INDEX));
    clock.setTime(fixes[DOWNWIND_INDEX].t + jumpMs);

    const relaunched = await openTestStorage({ clock, databaseFiles });
    await relaunched.recorder.resume();
    await stopAndSave(relaunched.recorder);

    expect(await getAllFlights(relaunched.userDatabase)).toMatchObject([
      { takeoffs: 1, pointCount: DOWNWIND_INDEX },
    ]);
  }
);

test('a clock that jumps forward in flight does not stop an automatic recording', async () => {
  const { recorder } = await openTestStorage();
  const [fix, nextFix] = fixes.slice(DOWNWIND_INDEX);
  await recorder.start('recording', fixes.slice(0, DOWNWIND_INDEX).map(toTrackPoint));
  await recorder.appendFixes([fix]);

  await recorder.appendFixes([{ ...nextFix, t: nextFix.t + MS_PER_HOUR }]);

  expect(await recorder.isActive()).toBe(true);
});
