import { act, screen, waitFor } from '@testing-library/react-native';

import { runWithoutPause } from '@/aviation/steps';
import { writeFlightBackup } from '@/services/backup/backupFormat';

import { createTestFlight } from '../support/createTestFlight';
import { renderLogbook } from '../support/logbook';
import {
  createTestServices,
  flushPendingWork,
  pressByTestId,
  pressByText,
  restartApp,
} from '../support/renderApp';

const FLIGHT = createTestFlight({ id: 'a' });
const BACKUP_TEXT = runWithoutPause(writeFlightBackup({ record: FLIGHT, points: [] }));

async function openBackupSettings(records = [FLIGHT], services = createTestServices()) {
  await renderLogbook(records, { services });
  await pressByTestId('tab-settings');
  await pressByText(/^Backup/);
  await screen.findByTestId('backup-directory');
  return services;
}

async function renderWithFailedBackup() {
  const services = createTestServices();
  services.files.backupDirectory.setFault('revoked');
  await renderLogbook([FLIGHT], { services });
  await screen.findByTestId('backup-failure');
  services.files.backupDirectory.setFault(null);
  return services;
}

describe('a failed backup', () => {
  test('is retried from the notice in the logbook', async () => {
    await renderWithFailedBackup();

    await pressByTestId('backup-failure-action');
    await pressByTestId('retry-backup');

    expect(await screen.findByText('1 flight backed up')).toBeOnTheScreen();
  });

  test('is retried when the app returns to the foreground', async () => {
    const { device } = await renderWithFailedBackup();

    await act(async () => device.enterForeground());

    await waitFor(() => expect(screen.queryByTestId('backup-failure')).toBeNull());
  });

  test('is retried at the next launch', async () => {
    const { files } = await restartApp(await renderWithFailedBackup());

    await waitFor(() => expect(files.backupFiles.size).toBe(1));
  });
});

test('shows the directory that the pilot chooses', async () => {
  await openBackupSettings();

  await pressByTestId('backup-directory');

  expect(await screen.findByText('Documents/Flarepath')).toBeOnTheScreen();
});

test('names the directory in Files on iOS', async () => {
  const services = createTestServices();
  services.files.backupDirectory.setLocation({ kind: 'filesApp' });

  await openBackupSettings([], services);

  expect(screen.getByText('Files › Flarepath › Backups')).toBeOnTheScreen();
});

test.each([
  ['export-archive', 'flarepath-logbook-2027-01-10.jsonl'],
  ['export-csv', 'flarepath-logbook-2027-01-10.csv'],
])('%s shares the flights as %s', async (testId, name) => {
  const { files } = await openBackupSettings();

  await pressByTestId(testId);

  await waitFor(() =>
    expect(files.sharedFiles).toMatchObject([{ name, text: expect.stringContaining('EDST') }])
  );
});

test('reports what was imported and what was refused', async () => {
  const { files } = await openBackupSettings([]);
  files.queuePickedFiles([
    { name: 'old.json', text: BACKUP_TEXT },
    { name: 'new.json', text: BACKUP_TEXT.replace('"version":1', '"version":2') },
  ]);

  await pressByTestId('import-backups');
  await screen.findByTestId('flight-a', { includeHiddenElements: true });
  await flushPendingWork();

  expect(await screen.findByTestId('report-added')).toHaveTextContent(/Flights added\s*1/);
  expect(screen.getByText(/^new.json comes from a newer Flarepath/)).toBeOnTheScreen();
});

test('restores the flights in the backup directory', async () => {
  const { files } = await openBackupSettings([]);
  files.backupFiles.set('2027-01-09_a_0-1.json', BACKUP_TEXT);

  await pressByTestId('restore-backups');
  await pressByTestId('close-report');

  expect(await screen.findByText('1 flight backed up')).toBeOnTheScreen();
});

test('says so when the backup directory cannot be read', async () => {
  const { files } = await openBackupSettings([]);
  files.backupDirectory.setFault('revoked');

  await pressByTestId('restore-backups');

  expect(await screen.findByText('Import stopped')).toBeOnTheScreen();
});
