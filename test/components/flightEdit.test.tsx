import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/constants/time';

import { createTestFlight } from '../support/createTestFlight';
import { renderFlightDetail, renderLogbook, typeByTestId } from '../support/logbook';
import { TEST_TIME } from '../support/openTestStorage';
import { pressByTestId, pressByText } from '../support/renderApp';

const FLIGHT = createTestFlight({
  id: 'a',
  registration: 'D-EFLP',
  aircraftType: 'C172',
  role: 'dual',
});

async function openEditor() {
  const app = await renderFlightDetail(FLIGHT);
  await pressByTestId('edit-flight');
  await screen.findByTestId('flight-edit');
  return app;
}

async function openNewFlightForm(records = [FLIGHT]) {
  await renderLogbook(records);
  await pressByTestId('add-flight');
  await pressByTestId('add-by-hand');
  await screen.findByTestId('flight-edit');
}

test('adds a night flight across midnight by hand', async () => {
  await openNewFlightForm([]);

  await pressByTestId('edit-date');
  await typeByTestId('date-picker-text', '2026-12-31');
  await pressByTestId('date-picker-confirm');
  await typeByTestId('edit-fromIdent', 'edds');
  await typeByTestId('edit-takeoffAt', '2321');
  await typeByTestId('edit-landingAt', '0014');
  await pressByTestId('save-flight');

  expect(await screen.findByText(/31 Dec 2026 · Added by hand/)).toBeOnTheScreen();
  expect(screen.getByTestId('flight-flight-time')).toHaveTextContent('0:53');
  expect(screen.getByTestId('flight-nightLandings')).toHaveTextContent('1');
});

test('shows night landings as unknown until the airfield and times are known', async () => {
  await openNewFlightForm([]);

  expect(await screen.findByLabelText('Night ldg: —')).toBeOnTheScreen();
});

test('starts a new flight with the last aircraft and role', async () => {
  await openNewFlightForm();

  expect(screen.getByTestId('edit-registration')).toHaveDisplayValue('D-EFLP');
  expect(screen.getByTestId('edit-role-dual')).toBeChecked();
});

test('fills in the type of a recently flown aircraft', async () => {
  const earlierFlight = createTestFlight({
    blockOff: TEST_TIME - 9 * MS_PER_DAY,
    registration: 'D-EKRM',
    aircraftType: 'DA40',
  });
  await openNewFlightForm([FLIGHT, earlierFlight]);

  await pressByTestId('edit-aircraft-D-EKRM');

  expect(screen.getByTestId('edit-aircraftType')).toHaveDisplayValue('DA40');
});

test('shows a correction in the flight detail', async () => {
  await openEditor();

  await typeByTestId('edit-landings', '3');
  await pressByTestId('save-flight');

  await waitFor(() => expect(screen.getByTestId('flight-landings')).toHaveTextContent('3'));
});

test('updates the durations as a time is typed', async () => {
  await openEditor();

  await typeByTestId('edit-blockOn', '1502');

  expect(screen.getByTestId('edit-durations')).toHaveTextContent(
    'Block time 1:10 · Flight time 0:52'
  );
});

test('updates the night time as a time is typed', async () => {
  await openNewFlightForm([]);

  await typeByTestId('edit-fromIdent', 'EDDS');
  await typeByTestId('edit-takeoffAt', '0100');
  await typeByTestId('edit-landingAt', '0140');

  await waitFor(() => expect(screen.getByTestId('computed-nightTime')).toHaveTextContent('0:40'));
});

test('adds the colon to a time when its field loses focus', async () => {
  await openEditor();

  await typeByTestId('edit-blockOff', '952');
  fireEvent(screen.getByTestId('edit-blockOff'), 'blur');

  await waitFor(() => expect(screen.getByTestId('edit-blockOff')).toHaveDisplayValue('09:52'));
});

test('saves the night time that the pilot enters', async () => {
  await openEditor();

  await pressByTestId('edit-compute-night');
  await typeByTestId('edit-nightTime', '0:20');
  await pressByTestId('save-flight');

  expect(await screen.findByTestId('flight-nightTime')).toHaveTextContent('0:20');
});

test('clears an error when the field that caused it is corrected', async () => {
  await openEditor();
  await typeByTestId('edit-fullStops', '2');
  await pressByTestId('save-flight');
  await screen.findByText('Enter 1 or less.');

  await typeByTestId('edit-landings', '2');

  await waitFor(() => expect(screen.queryByText('Enter 1 or less.')).toBeNull());
});

test('keeps typed text when the pilot goes back and then keeps editing', async () => {
  await openEditor();
  await typeByTestId('edit-notes', 'Gusty');

  await pressByTestId('back');
  await pressByText('Keep editing');

  expect(screen.getByTestId('edit-notes')).toHaveDisplayValue('Gusty');
});

test('leaves the flight unchanged when the pilot discards the changes', async () => {
  const { logbook } = await openEditor();
  await typeByTestId('edit-notes', 'Gusty');

  await pressByTestId('back');
  await pressByText('Discard');

  expect(screen.queryByTestId('flight-edit')).toBeNull();
  expect(await logbook.getFlight('a')).toMatchObject({ notes: '' });
});

test('keeps typed text and says so when the save fails', async () => {
  const { userDatabase } = await openEditor();
  await typeByTestId('edit-notes', 'Gusty');
  await userDatabase.execute('PRAGMA query_only = ON');

  await pressByTestId('save-flight');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByTestId('edit-notes')).toHaveDisplayValue('Gusty');
});
