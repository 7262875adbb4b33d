import { toTrackPoint } from '@/aviation/fixes';
import { MAX_IMPORT_FILE_BYTES } from '@/constants/limits';
import { generateCircuitFlight } from '@/dev/simulation/generateFlight';
import { importTrackFiles } from '@/modules/logbook/import/importTrackFiles';
import type { PickedFile } from '@/services/files/FileStore';
import type { Logbook } from '@/services/logbook/Logbook';
import { writeGpx } from '@/services/tracks/writeGpx';
import { createPickedFile } from '@/test/fakes/createFakeFileStore';
import { openTestStorage } from '@/test/support/openTestStorage';

const POINTS = generateCircuitFlight({
  startTime: Date.parse('2026-06-01T10:00:00Z'),
  touchAndGoCount: 0,
}).map(toTrackPoint);
const GPX = writeGpx({ name: 'Circuit', points: POINTS });

const createFile = (text: string, overrides: Partial<PickedFile> = {}) => ({
  ...createPickedFile({ name: 'track.gpx', text }),
  ...overrides,
});

let logbook: Logbook;
let controller: AbortController;
let fractions: number[];

beforeEach(async () => {
  ({ logbook } = await openTestStorage());
  controller = new AbortController();
  fractions = [];
});

async function importFiles(files: PickedFile[]) {
  const results = await importTrackFiles(files, logbook, {
    onProgress: ({ fraction }) => fractions.push(fraction),
    signal: controller.signal,
  });
  return results.map(({ outcome }) => outcome.status);
}

test('the same track under another name adds nothing', async () => {
  expect(await importFiles([createFile(GPX), createFile(GPX, { name: 'copy.gpx' })])).toEqual([
    'added',
    'duplicate',
  ]);
});

test('a file that is broken after a whole flight saves nothing', async () => {
  const listener = jest.fn();
  logbook.subscribe(listener);
  expect(await importFiles([createFile(GPX.replace('</gpx>', ''))])).toEqual(['invalid']);
  expect(listener).not.toHaveBeenCalled();
});

test('a file over the size limit is refused without being read', async () => {
  const readText = jest.fn();
  const file = createFile('', { sizeBytes: MAX_IMPORT_FILE_BYTES + 1, readText });
  expect(await importFiles([file])).toEqual(['tooLarge']);
  expect(readText).not.toHaveBeenCalled();
});

test('an unreadable file does not stop the next one', async () => {
  const unreadable = createFile('', { readText: () => Promise.reject(new Error('EIO')) });
  expect(await importFiles([unreadable, createFile(GPX)])).toEqual(['unreadable', 'added']);
});

test('a failed save is reported', async () => {
  logbook = { ...logbook, addTrack: () => Promise.reject(new Error('SQLITE_FULL')) };
  expect(await importFiles([createFile(GPX)])).toEqual(['saveFailed']);
});

test('cancelling keeps the imported files and skips the rest', async () => {
  const first = createFile(GPX, { release: () => controller.abort() });
  expect(await importFiles([first, createFile(GPX)])).toEqual(['added', 'cancelled']);
});

test('the temporary copy of every file is released', async () => {
  const release = jest.fn();
  await importFiles([createFile(GPX, { release }), createFile('broken', { release })]);
  expect(release).toHaveBeenCalledTimes(2);
});

test('progress rises across the files', async () => {
  await importFiles([createFile(GPX), createFile(GPX)]);
  expect(fractions).toEqual([0, 0.35, 0.5, 0.85]);
});
