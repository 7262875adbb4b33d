import { toTrackPoint } from '@/aviation/fixes';
import { runWithoutPause } from '@/aviation/steps';
import { MS_PER_DAY, MS_PER_HOUR } from '@/constants/time';
import { generateCircuitFlight } from '@/dev/simulation/generateFlight';
import { importTrackFiles } from '@/modules/logbook/import/importTrackFiles';
import { createAirspaceRepository } from '@/services/airspace/AirspaceRepository';
import { readAirspaceFile } from '@/services/airspace/readAirspaceFile';
import { readFlightBackup, writeFlightBackup } from '@/services/backup/backupFormat';
import { createBackupWriter } from '@/services/backup/BackupWriter';
import { importBackupFiles, restoreFromBackupDirectory } from '@/services/backup/importBackups';
import { USER_DATABASE_NAME } from '@/services/database/openUserDatabase';
import { createSqlDatabase } from '@/services/database/SqlDatabase';
import { createLogbook } from '@/services/logbook/Logbook';
import { getLogbookTotals } from '@/services/logbook/logbookQueries';
import { writeGpx } from '@/services/tracks/writeGpx';

import { createPickedFile } from '../../fakes/createFakeFileStore';
import { openStorageWithWriter } from '../../support/backups';
import { createOpenAipFeature, createOpenAipText } from '../../support/createOpenAipText';
import { createTestFlight, createTestPoints } from '../../support/createTestFlight';
import { TEST_TIME } from '../../support/openTestStorage';

type TestStorage = Awaited<ReturnType<typeof openStorageWithWriter>>;
type Process = Pick<
  TestStorage,
  'logbook' | 'writer' | 'directory' | 'userDatabase' | 'aviationDatabase'
>;

/**
 * Runs `work` in a process that dies after `stepCount` database or file operations, and returns
 * whether it died. The open transaction then rolls back, as it does when SQLite reopens the file.
 */
async function runUntilDeath(
  storage: TestStorage,
  stepCount: number,
  work: (process: Process) => Promise<unknown>
) {
  let remainingStepCount = stepCount;
  const countStep =
    <Arguments extends unknown[], Result>(operation: (...args: Arguments) => Promise<Result>) =>
    async (...args: Arguments) => {
      if (remainingStepCount-- <= 0) throw new Error('The process died');
      return operation(...args);
    };
  const connection = await storage.databaseFiles.open(USER_DATABASE_NAME);
  const database = createSqlDatabase({
    ...connection,
    execute: countStep(connection.execute),
    run: countStep(connection.run),
  });
  const logbook = createLogbook({ ...storage, database });
  const directory = {
    ...storage.directory,
    listFiles: async () =>
      (await storage.directory.listFiles()).map((file) => ({
        ...file,
        delete: countStep(file.delete),
      })),
    async createFile(name: string, text: string) {
      await countStep(storage.directory.createFile)(name, text.slice(0, 100));
      await countStep(async () => storage.files.backupFiles.set(name, text))();
    },
  };

  const writer = createBackupWriter({ database, logbook, directory });
  await work({ ...storage, userDatabase: database, logbook, writer, directory }).catch(
    () => undefined
  );
  await connection.execute('ROLLBACK').catch(() => undefined);
  return remainingStepCount < 0;
}

type Scenario = {
  prepare?(storage: TestStorage): Promise<unknown>;
  work(process: Process): Promise<unknown>;
  verify(storage: TestStorage): Promise<void>;
};

/** Runs the scenario once for every step at which the process can die, and once to its end. */
async function verifyEveryDeath({ prepare, work, verify }: Scenario) {
  let stepCount = 0;
  for (let hasDied = true; hasDied; stepCount++) {
    const storage = await openStorageWithWriter();
    await prepare?.(storage);
    await storage.writer.writePendingBackups();
    hasDied = await runUntilDeath(storage, stepCount, async (process) => {
      await work(process);
      await process.writer.writePendingBackups();
    });
    await verify(storage);
  }
  expect(stepCount).toBeGreaterThan(5);
}

async function expectBackupsToMatchLogbook({ writer, files, getFlights }: TestStorage) {
  await writer.writePendingBackups();
  const records = [...files.backupFiles.values()].map(
    (text) => runWithoutPause(readFlightBackup(text)).record
  );
  expect(await getFlights()).toMatchObject(records.sort((a, b) => a.startedAt - b.startedAt));
}

const addFlight = ({ logbook }: Process) =>
  logbook.putFlight(createTestFlight({ id: 'a' }), createTestPoints(5));

describe('when the process dies at any step', () => {
  test('of saving a track, both of its flights are stored and backed up, or neither', async () => {
    const points = [TEST_TIME, TEST_TIME + MS_PER_HOUR].flatMap((startTime) =>
      generateCircuitFlight({ startTime, touchAndGoCount: 0 })
        .filter((_, index) => index % 3 === 0)
        .map(toTrackPoint)
    );
    await verifyEveryDeath({
      work: ({ logbook }) => logbook.addTrack({ id: 'track', source: 'phone', points }),
      async verify(storage) {
        expect([0, 2]).toContain((await storage.getFlights()).length);
        await expectBackupsToMatchLogbook(storage);
      },
    });
  });

  test('of an edit, the directory still holds an intact backup', async () => {
    await verifyEveryDeath({
      prepare: addFlight,
      work: ({ logbook }) => logbook.updateFlight('a', { notes: 'Changed' }),
      async verify({ directory }) {
        const { logbook } = await openStorageWithWriter();
        expect(await restoreFromBackupDirectory(logbook, directory)).toMatchObject({ added: 1 });
      },
    });
  });

  test('of an edit, the next launch brings the backup up to date', async () => {
    await verifyEveryDeath({
      prepare: addFlight,
      work: ({ logbook }) => logbook.updateFlight('a', { notes: 'Changed' }),
      verify: expectBackupsToMatchLogbook,
    });
  });

  test('of a deletion, the flight and its backup remain or go together', async () => {
    await verifyEveryDeath({
      prepare: addFlight,
      work: ({ logbook }) => logbook.deleteFlight('a'),
      verify: expectBackupsToMatchLogbook,
    });
  });

  test('of an import, importing again gives each flight once, with its track', async () => {
    const files = [1, 2].map((index) => {
      const record = createTestFlight({
        id: `flight-${index}`,
        blockOff: TEST_TIME - index * MS_PER_DAY,
      });
      return createPickedFile({
        name: 'backup.json',
        text: runWithoutPause(writeFlightBackup({ record, points: createTestPoints(5) })),
      });
    });
    await verifyEveryDeath({
      work: ({ logbook }) => importBackupFiles(logbook, files),
      async verify({ logbook, userDatabase }) {
        await importBackupFiles(logbook, files);
        expect(await getLogbookTotals(userDatabase, TEST_TIME)).toMatchObject({
          entryCount: 2,
          landings: 2,
        });
        expect(await logbook.getTrack('flight-1')).toHaveLength(5);
        expect(await logbook.getTrack('flight-2')).toHaveLength(5);
      },
    });
  });

  test('of a restore, the backups remain, and restoring again gives each flight once', async () => {
    const earlierInstallation = await openStorageWithWriter();
    await addFlight(earlierInstallation);
    await earlierInstallation.logbook.putFlight(
      createTestFlight({ id: 'b', blockOff: TEST_TIME }),
      createTestPoints(5)
    );
    await earlierInstallation.writer.writePendingBackups();
    await verifyEveryDeath({
      async prepare({ files }) {
        earlierInstallation.files.backupFiles.forEach((text, name) =>
          files.backupFiles.set(name, text)
        );
      },
      work: ({ logbook, directory }) => restoreFromBackupDirectory(logbook, directory),
      async verify(storage) {
        await restoreFromBackupDirectory(storage.logbook, storage.directory);
        expect(await storage.getFlights()).toMatchObject([{ pointCount: 5 }, { pointCount: 5 }]);
        await expectBackupsToMatchLogbook(storage);
      },
    });
  });

  test('of a track import, importing again gives each flight once, with its backup', async () => {
    const files = [1, 2].map((index) => {
      const points = generateCircuitFlight({
        startTime: TEST_TIME - index * MS_PER_DAY,
        touchAndGoCount: 0,
      })
        .filter((_, fixIndex) => fixIndex % 3 === 0)
        .map(toTrackPoint);
      const text = runWithoutPause(writeGpx({ name: '', points }));
      return createPickedFile({ name: 'track.gpx', text });
    });
    const importFiles = ({ logbook }: Process) =>
      importTrackFiles(files, logbook, { onProgress() {}, signal: new AbortController().signal });
    await verifyEveryDeath({
      work: importFiles,
      async verify(storage) {
        await importFiles(storage);
        expect(await storage.getFlights()).toHaveLength(2);
        await expectBackupsToMatchLogbook(storage);
      },
    });
  });

  test('of an airspace import, the earlier file or its replacement is stored whole', async () => {
    const importAirspaces = async (process: Process, count: number) => {
      const file = await readAirspaceFile(
        createOpenAipText(Array(count).fill(createOpenAipFeature()))
      );
      await createAirspaceRepository(process).saveSource({
        name: 'de.json',
        addedAt: TEST_TIME,
        file,
      });
    };
    await verifyEveryDeath({
      prepare: (storage) => importAirspaces(storage, 3),
      work: (process) => importAirspaces(process, 120),
      async verify({ userDatabase }) {
        expect([3, 120]).toContain((await userDatabase.getAll('SELECT id FROM airspaces')).length);
      },
    });
  });
});

describe('when the disk is full', () => {
  const addLongFlight = ({ logbook }: Process) =>
    logbook.putFlight(createTestFlight({ id: 'long' }), createTestPoints(5000));

  async function failSave() {
    const storage = await openStorageWithWriter();
    // SQLite raises the limit to the current page count, and then reports a full disk.
    await storage.userDatabase.execute('PRAGMA max_page_count = 1');
    await expect(addLongFlight(storage)).rejects.toThrow(/full/);
    return storage;
  }

  test('a failed save leaves no flight without its track', async () => {
    const { getFlights } = await failSave();

    expect(await getFlights()).toEqual([]);
  });

  test('a backup import stops with the error, and does not call the file damaged', async () => {
    const { logbook } = await failSave();
    const backup = { record: createTestFlight(), points: createTestPoints(5000) };
    const text = runWithoutPause(writeFlightBackup(backup));

    const importing = importBackupFiles(logbook, [createPickedFile({ name: 'backup.json', text })]);

    await expect(importing).rejects.toThrow(/full/);
  });

  test('the save succeeds once there is space', async () => {
    const storage = await failSave();
    await storage.userDatabase.execute('PRAGMA max_page_count = 100000');

    expect(await addLongFlight(storage)).toBe('added');
  });
});
