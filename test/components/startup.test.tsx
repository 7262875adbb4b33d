import { act, render, screen, waitFor } from '@testing-library/react-native';

import { AppRoot } from '@/app/AppRoot';
import { saveSettings } from '@/dev/saveSettings';
import { USER_DATABASE_NAME } from '@/services/database/openUserDatabase';

import { createTestFlight, createTestPoints } from '../support/createTestFlight';
import { createTestServices, pressByTestId, pressByText, renderApp } from '../support/renderApp';

test('the app opens with its four tabs', async () => {
  await renderApp();

  expect(screen.getAllByTestId(/^tab-/)).toHaveLength(4);
});

test('a failure to open the storage offers a retry that starts the app', async () => {
  const services = createTestServices();
  await saveSettings(services, { disclaimerAccepted: true });
  const openStorage = jest.fn(services.openStorage).mockRejectedValueOnce(new Error('disk full'));
  render(<AppRoot services={{ ...services, openStorage }} />);

  await pressByText('Try again');

  expect(await screen.findByTestId('tab-map')).toBeOnTheScreen();
});

async function renderWithUserDatabase(sql: string, services = createTestServices()) {
  await (await services.databaseFiles.open(USER_DATABASE_NAME)).execute(sql);
  render(<AppRoot services={services} />);
  return services;
}

const DAMAGE_SCHEMA = `
  CREATE TABLE damaged (a); PRAGMA writable_schema = ON;
  UPDATE sqlite_master SET sql = 'CREATE garbage' WHERE name = 'damaged';
  PRAGMA writable_schema = RESET`;

test('a database from a newer version asks for an update', async () => {
  await renderWithUserDatabase('PRAGMA user_version = 99');

  expect(await screen.findByText('Update Flarepath')).toBeOnTheScreen();
});

test('a damaged database is rebuilt from the backups', async () => {
  const { files, openStorage } = await renderApp();
  const { logbook } = await openStorage();
  await act(() => logbook.putFlight(createTestFlight(), createTestPoints(10)));
  await waitFor(() => expect(files.backupFiles.size).toBe(1));
  screen.unmount();
  await renderWithUserDatabase(DAMAGE_SCHEMA, createTestServices({ files }));

  await pressByTestId('restore-backups');

  expect(await screen.findByText('1 flight restored')).toBeOnTheScreen();
});

test('a damaged database is kept after the restore', async () => {
  const { databaseFiles } = await renderWithUserDatabase(DAMAGE_SCHEMA);

  await pressByTestId('restore-backups');
  await screen.findByText('0 flights restored');

  expect(await databaseFiles.listFileNames()).toContain('user-damaged-1.db');
});

test('a screen that throws offers a way back to the map', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  let shouldThrow = true;
  function FailingRenderer() {
    if (shouldThrow) throw new Error('render failed');
    return null;
  }
  await saveSettings(services, { disclaimerAccepted: true });
  render(<AppRoot services={{ ...services, MapRenderer: FailingRenderer }} />);
  await screen.findByText('Something went wrong');

  shouldThrow = false;
  await pressByText('Back to the map');

  expect(await screen.findByTestId('tab-map')).toBeOnTheScreen();
  consoleError.mockRestore();
});
