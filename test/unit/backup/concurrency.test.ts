import { toTrackPoint } from '@/aviation/fixes';
import { runWithoutPause } from '@/aviation/steps';
import { MS_PER_DAY } from '@/constants/time';
import { readSharedText } from '@/dev/fakes/readSharedText';
import { generateCircuitFlight } from '@/dev/simulation/generateFlight';
import { importTrackFiles } from '@/modules/logbook/import/importTrackFiles';
import { createArchiveFile } from '@/services/backup/exportLogbook';
import { importBackupFiles, restoreFromBackupDirectory } from '@/services/backup/importBackups';
import { writeGpx } from '@/services/tracks/writeGpx';
import { createPickedFile } from '@/test/fakes/createFakeFileStore';
import { openStorageWithWriter } from '@/test/support/backups';
import { createTestFlight, createTestPoints } from '@/test/support/createTestFlight';
import { TEST_TIME } from '@/test/support/openTestStorage';
import { verifyEveryPause } from '@/test/support/verifyEveryPause';

type TestStorage = Awaited<ReturnType<typeof openStorageWithWriter>>;

const POINT_COUNT = 600;
const FIRST_FLIGHT = { id: 'first', pointCount: POINT_COUNT };
const SECOND_FLIGHT = { id: 'second', pointCount: POINT_COUNT };

async function openWithTwoFlights() {
  const storage = await openStorageWithWriter();
  for (const [index, { id }] of [FIRST_FLIGHT, SECOND_FLIGHT].entries()) {
    const record = createTestFlight({ id, blockOff: TEST_TIME - (2 - index) * MS_PER_DAY });
    await storage.logbook.putFlight(record, createTestPoints(POINT_COUNT));
  }
  return storage;
}

const exportArchive = ({ userDatabase }: TestStorage) =>
  readSharedText(createArchiveFile(userDatabase, TEST_TIME));

const importArchive = ({ logbook }: TestStorage, text: string) =>
  importBackupFiles(logbook, [createPickedFile({ name: 'logbook.jsonl', text })]);

async function getFlightsInArchive(text: string) {
  const storage = await openStorageWithWriter();
  expect((await importArchive(storage, text)).failures).toEqual([]);
  return storage.getFlights();
}

async function getFlightsAfterNextBackup({ writer, directory }: TestStorage) {
  await writer.writePendingBackups();
  const storage = await openStorageWithWriter();
  await restoreFromBackupDirectory(storage.logbook, directory);
  return storage.getFlights();
}

describe('at any pause of a backup run', () => {
  const backupRun = {
    prepare: openWithTwoFlights,
    task: ({ writer }: TestStorage) => writer.writePendingBackups(),
  };

  test('an edit reaches the backup with the next run', async () => {
    await verifyEveryPause({
      ...backupRun,
      interrupt: ({ logbook }) => logbook.updateFlight('first', { notes: 'Changed' }),
      async verify(storage) {
        expect(await getFlightsAfterNextBackup(storage)).toMatchObject([
          { ...FIRST_FLIGHT, notes: 'Changed' },
          SECOND_FLIGHT,
        ]);
      },
    });
  });

  test('a deleted flight loses its backup with the next run', async () => {
    await verifyEveryPause({
      ...backupRun,
      interrupt: ({ logbook }) => logbook.deleteFlight('first'),
      async verify(storage) {
        expect(await getFlightsAfterNextBackup(storage)).toMatchObject([SECOND_FLIGHT]);
      },
    });
  });
});

describe('at any pause of an archive export', () => {
  test('a deletion fails the export or leaves it whole', async () => {
    await verifyEveryPause({
      prepare: openWithTwoFlights,
      task: exportArchive,
      interrupt: ({ logbook }) => logbook.deleteFlight('second'),
      async verify(_, { result }) {
        if (result.status === 'rejected') return expect(result.reason.message).toMatch(/deleted/);
        expect(await getFlightsInArchive(result.value)).toMatchObject([
          FIRST_FLIGHT,
          SECOND_FLIGHT,
        ]);
      },
    });
  });

  test('an edit that reorders the flights neither skips nor repeats one', async () => {
    await verifyEveryPause({
      prepare: openWithTwoFlights,
      task: exportArchive,
      interrupt: ({ logbook }) =>
        logbook.updateFlight('first', createTestFlight({ id: 'first', blockOff: TEST_TIME })),
      async verify(_, { result }) {
        if (result.status === 'rejected') throw result.reason;
        expect(await getFlightsInArchive(result.value)).toMatchObject([
          FIRST_FLIGHT,
          SECOND_FLIGHT,
        ]);
      },
    });
  });
});

test('at any pause of an archive import, a second import adds no flight twice', async () => {
  const text = await exportArchive(await openWithTwoFlights());
  await verifyEveryPause({
    prepare: () => openStorageWithWriter(),
    task: (storage) => importArchive(storage, text),
    interrupt: (storage) => importArchive(storage, text),
    async verify({ getFlights }, { result }) {
      expect(result).toMatchObject({ value: { failures: [] } });
      expect(await getFlights()).toMatchObject([FIRST_FLIGHT, SECOND_FLIGHT]);
    },
  });
});

test('at any pause of a track import, cancelling stores no flight of the file', async () => {
  const points = [TEST_TIME - MS_PER_DAY, TEST_TIME]
    .flatMap((startTime) => generateCircuitFlight({ startTime, touchAndGoCount: 0 }))
    .filter((_, index) => index % 5 === 0)
    .map(toTrackPoint);
  const text = runWithoutPause(writeGpx({ name: '', points }));
  await verifyEveryPause({
    prepare: async () => ({
      ...(await openStorageWithWriter()),
      controller: new AbortController(),
    }),
    task: ({ logbook, controller: { signal } }) =>
      importTrackFiles([createPickedFile({ name: 'track.gpx', text })], logbook, {
        onProgress() {},
        signal,
      }),
    interrupt: async ({ controller }) => controller.abort(),
    async verify({ getFlights }, { result }) {
      expect(result).toMatchObject({ value: [{ outcome: { status: 'cancelled' } }] });
      expect(await getFlights()).toEqual([]);
    },
  });
});
