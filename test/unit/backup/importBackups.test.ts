import { runWithoutPause } from '@/aviation/steps';
import { MAX_IMPORT_FILE_BYTES } from '@/constants/limits';
import { MS_PER_DAY } from '@/constants/time';
import { readSharedText } from '@/dev/fakes/readSharedText';
import { writeFlightBackup } from '@/services/backup/backupFormat';
import { createArchiveFile } from '@/services/backup/exportLogbook';
import { importBackupFiles } from '@/services/backup/importBackups';
import type { FlightRecord } from '@/types/flight';

import { createPickedFile } from '../../fakes/createFakeFileStore';
import { openStorageWithWriter } from '../../support/backups';
import { createTestFlight, createTestPoints } from '../../support/createTestFlight';
import { TEST_TIME } from '../../support/openTestStorage';

const createBackupFile = (record: FlightRecord) =>
  createPickedFile({
    name: 'flight.json',
    text: runWithoutPause(writeFlightBackup({ record, points: [] })),
  });

describe('flight backups', () => {
  const original = createTestFlight({ id: 'a' });
  const edited = { ...original, notes: 'Edited', updatedAt: original.updatedAt + 1000 };

  test.each([
    ['a newer backup replaces the flight', original, edited, 'updated'],
    ['an older backup is reported and ignored', edited, original, 'outdated'],
    ['the same backup changes nothing', edited, edited, 'unchanged'],
    [
      'an edited backup replaces a flight that arrived later unedited',
      { ...original, createdAt: TEST_TIME, updatedAt: TEST_TIME },
      edited,
      'updated',
    ],
  ])('%s', async (_, stored, imported, expectedResult) => {
    const { logbook } = await openStorageWithWriter();
    await logbook.putFlight(stored, []);

    const report = await importBackupFiles(logbook, [createBackupFile(imported)]);

    expect(report).toHaveProperty(expectedResult, 1);
    expect(await logbook.getFlight('a')).toMatchObject({ notes: 'Edited' });
  });

  test('a backup brings a deleted flight back', async () => {
    const { logbook } = await openStorageWithWriter();
    await logbook.putFlight(original, []);
    await logbook.deleteFlight('a');

    expect(await importBackupFiles(logbook, [createBackupFile(original)])).toMatchObject({
      added: 1,
    });
  });

  test('bad files are named, and do not stop the others', async () => {
    const { logbook } = await openStorageWithWriter();
    const files = [
      createPickedFile({ name: 'track.gpx', text: '<gpx/>' }),
      createPickedFile({ name: 'video.mp4', text: '', sizeBytes: MAX_IMPORT_FILE_BYTES + 1 }),
      { ...createBackupFile(original), readBytes: () => Promise.reject(new Error('I/O error')) },
      createBackupFile(original),
    ];

    expect(await importBackupFiles(logbook, files)).toMatchObject({
      added: 1,
      failures: [
        { fileName: 'track.gpx', code: 'notBackup' },
        { fileName: 'video.mp4', code: 'tooLarge' },
        { fileName: 'flight.json', code: 'unreadable' },
      ],
    });
  });

  test('the temporary copy of a refused file is released', async () => {
    const { logbook } = await openStorageWithWriter();
    const release = jest.fn();

    await importBackupFiles(logbook, [createPickedFile({ name: 'a.txt', text: 'a' }, release)]);

    expect(release).toHaveBeenCalledTimes(1);
  });
});

describe('the logbook archive', () => {
  /** Three flights, each longer than a read chunk, with characters that span chunk boundaries. */
  async function exportArchive() {
    const source = await openStorageWithWriter();
    for (const index of [1, 2, 3, 4]) {
      const record = createTestFlight({
        id: `flight-${index}`,
        blockOff: TEST_TIME - index * MS_PER_DAY,
        notes: '離陸'.repeat(25_000),
      });
      await source.logbook.putFlight(record, createTestPoints(20 * index));
    }
    await source.logbook.deleteFlight('flight-4');
    return {
      source,
      text: await readSharedText(createArchiveFile(source.userDatabase, TEST_TIME)),
    };
  }

  async function importArchive(text: string) {
    const target = await openStorageWithWriter();
    const report = await importBackupFiles(target.logbook, [
      createPickedFile({ name: 'logbook.jsonl', text }),
    ]);
    return { ...target, report };
  }

  test('gives three identical flights when it is imported twice after a reinstall', async () => {
    const { source, text } = await exportArchive();
    const { logbook, getFlights } = await importArchive(text);

    const report = await importBackupFiles(logbook, [
      createPickedFile({ name: 'again.jsonl', text }),
    ]);

    expect(report).toEqual({ added: 0, updated: 0, unchanged: 3, outdated: 0, failures: [] });
    expect(await getFlights()).toEqual(await source.getFlights());
    expect(await logbook.getTrack('flight-3')).toEqual(createTestPoints(60));
  });

  test('is read whatever its size', async () => {
    const { text } = await exportArchive();
    const { logbook } = await openStorageWithWriter();
    const file = createPickedFile({
      name: 'large.jsonl',
      text,
      sizeBytes: 10 * MAX_IMPORT_FILE_BYTES,
    });

    expect(await importBackupFiles(logbook, [file])).toMatchObject({ added: 3 });
  });

  test('is read with a byte order mark, Windows line endings and blank lines', async () => {
    const { text } = await exportArchive();

    const { report } = await importArchive(`\uFEFF${text.replaceAll('\n', '\r\n\r\n').trimEnd()}`);

    expect(report).toMatchObject({ added: 3, failures: [] });
  });

  test('keeps a deleted flight deleted on the new phone', async () => {
    const { logbook } = await importArchive((await exportArchive()).text);

    const result = await logbook.addTrackWithoutFlight({
      id: 'flight-4',
      source: 'watch',
      points: createTestPoints(5),
    });

    expect(result).toEqual({ status: 'duplicate' });
  });

  test.each([
    ['inside a line', (text: string) => text.slice(0, -100)],
    ['after a line', (text: string) => text.split('\n').slice(0, 3).join('\n')],
  ])('yields its intact flights when it is cut off %s', async (_, truncate) => {
    const { report } = await importArchive(truncate((await exportArchive()).text));

    expect(report).toMatchObject({ added: 2, failures: [{ code: 'damaged' }] });
  });

  test('is refused when a newer version wrote it', async () => {
    const { text } = await exportArchive();

    const { report } = await importArchive(text.replace('"version":1', '"version":2'));

    expect(report).toMatchObject({ added: 0, failures: [{ code: 'newerVersion' }] });
  });
});
