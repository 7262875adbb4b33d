import { act, screen } from '@testing-library/react-native';

import { MAX_IMPORT_FILE_BYTES } from '@/constants/limits';
import { createOpenAirRecord, storeAirspace } from '@/test/support/createAirspace';
import {
  createTestServices,
  flushPendingWork,
  pressByTestId,
  pressByText,
  renderApp,
  sendFix,
  type TestServices,
} from '@/test/support/renderApp';

const CTR = createOpenAirRecord();
const METERS_TEXT = createOpenAirRecord({ ceiling: '762 MSL' });

async function openAirspaceSettings(storedText?: string) {
  const services = createTestServices();
  if (storedText) await storeAirspace(services, storedText, 'old.txt');
  await renderApp(services);
  await pressByTestId('tab-settings');
  await pressByTestId('settings-airspace');
  return services;
}

async function importText(services: TestServices, text: string, testId = 'airspace-import') {
  services.files.queuePickedFiles([{ name: 'new.txt', text }]);
  await pressByTestId(testId);
}

async function getStoredCeilingsFt({ openStorage }: TestServices) {
  const { userDatabase } = await openStorage();
  const rows = await userDatabase.getAll<{ ceilingFt: number }>('SELECT ceilingFt FROM airspaces');
  return rows.map(({ ceilingFt }) => ceilingFt);
}

test('without sources it says that there are no warnings', async () => {
  await openAirspaceSettings();
  expect(await screen.findByText(/gives no entry warnings/)).toBeOnTheScreen();
});

test('a source shows its count, date and credit', async () => {
  await openAirspaceSettings(`* Source: Aero Club\n* Effective 2026-12-24\n${CTR}`);
  expect(await screen.findByText('1 airspace · Dated 24 Dec 2026')).toBeOnTheScreen();
  expect(screen.getByText('Source: Aero Club')).toBeOnTheScreen();
});

test.each([
  ['2026-11-16', 0],
  ['2026-11-14', 1],
])('a source dated %s has %d age warnings', async (date, count) => {
  await openAirspaceSettings(`* Effective ${date}\n${CTR}`);
  await screen.findByText('old.txt');
  expect(screen.queryAllByText('Over 56 days old')).toHaveLength(count);
});

test('an import reports what it read and what it skipped', async () => {
  const services = await openAirspaceSettings();
  await importText(
    services,
    CTR + createOpenAirRecord({ name: 'Faulty', boundaryLines: ['DC 5'] })
  );
  expect(await screen.findByText('1 airspace imported')).toBeOnTheScreen();
  expect(screen.getByText('Error in the boundary')).toBeOnTheScreen();
  expect(screen.getByText('Faulty')).toBeOnTheScreen();
});

test('a long import shows progress', async () => {
  const services = await openAirspaceSettings();
  const idleCallback = jest.spyOn(globalThis, 'requestIdleCallback').mockReturnValueOnce(0);
  await importText(services, CTR.repeat(1500));
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  const [[resumeImport]] = idleCallback.mock.calls;
  idleCallback.mockRestore();
  await act(async () => resumeImport({ didTimeout: false, timeRemaining: () => 0 }));
  await screen.findByText('1,500 airspaces imported');
});

test('imported airspace gives warnings at once', async () => {
  const services = await openAirspaceSettings();
  await sendFix(services);
  await importText(services, CTR);
  await pressByTestId('airspace-import-done');
  expect(services.speech.spokenTexts).toHaveLength(1);
});

test('an ambiguous file is read in the unit that the pilot chooses', async () => {
  const services = await openAirspaceSettings();
  await importText(services, METERS_TEXT);
  await pressByText('Metres');
  await pressByTestId('airspace-import-done');
  expect(await getStoredCeilingsFt(services)).toEqual([2500]);
});

test('cancelling the unit question imports nothing', async () => {
  const services = await openAirspaceSettings();
  await importText(services, METERS_TEXT);
  await pressByText('Cancel');
  expect(await getStoredCeilingsFt(services)).toEqual([]);
});

test('a file over 50 MB is refused and released', async () => {
  const services = await openAirspaceSettings();
  services.files.queuePickedFiles([
    { name: 'huge.txt', text: CTR, sizeBytes: MAX_IMPORT_FILE_BYTES + 1 },
  ]);
  await pressByTestId('airspace-import');
  expect(screen.getByText('huge.txt is larger than 50 MB.')).toBeOnTheScreen();
  expect(services.files.releasedFileNames).toEqual(['huge.txt']);
});

test('replacing a source drops its airspace', async () => {
  const services = await openAirspaceSettings(CTR);
  await importText(
    services,
    createOpenAirRecord({ ceiling: '4000 ft' }),
    'airspace-source-replace'
  );
  await pressByTestId('airspace-import-done');
  expect(await getStoredCeilingsFt(services)).toEqual([4000]);
});

test('an unusable replacement names the cause and keeps the source', async () => {
  const services = await openAirspaceSettings(CTR);
  await importText(services, 'Shopping list', 'airspace-source-replace');
  expect(await screen.findByText(/new.txt is not an OpenAIR/)).toBeOnTheScreen();
  expect(await getStoredCeilingsFt(services)).toEqual([3500]);
});

test('a full disk is reported and keeps the source', async () => {
  const services = await openAirspaceSettings(CTR);
  await (await services.openStorage()).userDatabase.execute('PRAGMA max_page_count = 1');
  await importText(services, CTR.repeat(300), 'airspace-source-replace');
  expect(await screen.findByText(/Free up storage/)).toBeOnTheScreen();
  expect(await getStoredCeilingsFt(services)).toEqual([3500]);
});

test('a source is removed after a confirmation', async () => {
  await openAirspaceSettings(CTR);
  await pressByTestId('airspace-source-remove');
  await pressByTestId('dialog-confirm');
  await flushPendingWork();
  expect(await screen.findByTestId('airspace-sources-empty')).toBeOnTheScreen();
});
