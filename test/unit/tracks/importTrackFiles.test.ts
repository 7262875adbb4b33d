import { toTrackPoint } from '@/aviation/fixes';
import { runWithoutPause } from '@/aviation/steps';
import { MAX_IMPORT_FILE_BYTES } from '@/constants/limits';
import { MS_PER_DAY } from '@/constants/time';
import { generateCircuitFlight } from '@/dev/simulation/generateFlight';
import { importTrackFiles } from '@/modules/logbook/import/importTrackFiles';
import type { PickedFile } from '@/services/files/FileStore';
import type { Logbook } from '@/services/logbook/Logbook';
import { getTrackId } from '@/services/tracks/getTrackId';
import { writeGpx } from '@/services/tracks/writeGpx';
import { createPickedFile } from '@/test/fakes/createFakeFileStore';
import { openTestStorage } from '@/test/support/openTestStorage';

const POINTS = generateCircuitFlight({
  startTime: Date.parse('2026-06-01T10:00:00Z'),
  touchAndGoCount: 0,
}).map(toTrackPoint);
const GPX = runWithoutPause(writeGpx({ name: 'Circuit', points: POINTS }));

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
  const readBytes = jest.fn();
  const file = createFile('', { sizeBytes: MAX_IMPORT_FILE_BYTES + 1, readBytes });
  expect(await importFiles([file])).toEqual(['tooLarge']);
  expect(readBytes).not.toHaveBeenCalled();
});

test('an unreadable file does not stop the next one', async () => {
  const unreadable = createFile('', { readBytes: () => Promise.reject(new Error('EIO')) });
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
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

test('progress continues between reading and saving', async () => {
  await importFiles([createFile(GPX)]);
  const analysisFractions = fractions.filter((fraction) => fraction > 0.4 && fraction < 0.9);
  expect(analysisFractions.length).toBeGreaterThan(5);
});

test('cancelling during the analysis saves nothing', async () => {
  const [{ outcome }] = await importTrackFiles([createFile(GPX)], logbook, {
    onProgress: ({ fraction }) => fraction > 0.7 && controller.abort(),
    signal: controller.signal,
  });
  expect(outcome.status).toBe('cancelled');
  expect(await logbook.getFlight(runWithoutPause(getTrackId(POINTS)))).toBeNull();
});

test('the flights of all files are reported as one change', async () => {
  const points = POINTS.map((point) => ({ ...point, t: point.t + MS_PER_DAY }));
  const listener = jest.fn();
  logbook.subscribe(listener);
  await importFiles([createFile(GPX), createFile(runWithoutPause(writeGpx({ name: '', points })))]);
  expect(listener.mock.calls.map(([{ flightIds }]) => flightIds.length)).toEqual([2]);
});
