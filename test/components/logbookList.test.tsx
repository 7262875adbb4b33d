import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/constants/time';
import { PAGE_SIZE } from '@/services/logbook/logbookQueries';

import { createTestFlight } from '../support/createTestFlight';
import { renderLogbook, typeByTestId } from '../support/logbook';
import { TEST_TIME } from '../support/openTestStorage';
import { flushPendingWork, pressByTestId } from '../support/renderApp';

const LEG = createTestFlight({ id: 'leg' });
const CIRCUITS = createTestFlight({
  id: 'circuits',
  blockOff: TEST_TIME - 100 * MS_PER_DAY,
  toIdent: 'EDST',
  landings: 7,
  patternCount: 7,
});

test('shows a flight with its route, date, flight time and landings', async () => {
  await renderLogbook([CIRCUITS]);

  expect(screen.getByTestId('flight-circuits')).toHaveTextContent(
    /EDST circuits.*0:52.*2 Oct · 71 NM.*7 landings/
  );
});

test('shows the totals of the logbook and of each month', async () => {
  await renderLogbook([LEG, CIRCUITS]);

  expect(screen.getByTestId('logbook-flight-time')).toHaveTextContent('1:44');
  expect(screen.getByTestId('logbook-landings')).toHaveTextContent('8');
  expect(screen.getByTestId('logbook-recent-landings')).toHaveTextContent(/^1\s?landing$/);
  expect(screen.getByTestId('month-total-2026-10')).toHaveTextContent('0:52');
});

test('shows a flight that arrives while the list is open', async () => {
  const { logbook } = await renderLogbook([]);

  await act(() => logbook.putFlight(LEG, []));

  expect(await screen.findByText('EDST → EDDS')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const records = Array.from({ length: PAGE_SIZE + 1 }, (_, index) =>
    createTestFlight({ id: `day-${index}`, blockOff: TEST_TIME - (index + 1) * MS_PER_DAY })
  );
  await renderLogbook(records);

  fireEvent(screen.getByTestId('flight-list'), 'endReached');
  await flushPendingWork();
  fireEvent.scroll(screen.getByTestId('flight-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 2300 },
      contentSize: { width: 390, height: 3200 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });

  expect(await screen.findByTestId(`flight-day-${PAGE_SIZE}`)).toBeOnTheScreen();
});

test('shows only the flights that match the search', async () => {
  await renderLogbook([LEG, CIRCUITS]);

  await pressByTestId('open-logbook-search');
  await typeByTestId('logbook-search', '2026');

  await waitFor(() => expect(screen.queryByTestId('flight-leg')).toBeNull());
  expect(screen.getByTestId('flight-circuits')).toBeOnTheScreen();
});

test('says what to try when no flight matches the search', async () => {
  await renderLogbook([LEG]);

  await pressByTestId('open-logbook-search');
  await typeByTestId('logbook-search', 'kjfk');

  expect(await screen.findByText('No matching flights')).toBeOnTheScreen();
});

test('deletes a swiped flight and its backup after confirmation', async () => {
  const { services } = await renderLogbook([LEG]);
  await waitFor(() => expect(services.files.backupFiles.size).toBe(1));

  fireEvent.press(screen.getByTestId('delete-flight-leg', { includeHiddenElements: true }));
  await pressByTestId('dialog-confirm');

  expect(await screen.findByText('No flights yet')).toBeOnTheScreen();
  expect(services.files.backupFiles.size).toBe(0);
});

test('keeps the flight when the deletion is cancelled', async () => {
  const { logbook } = await renderLogbook([LEG]);

  fireEvent(screen.getByTestId('flight-leg'), 'accessibilityAction');
  await pressByTestId('dialog-cancel');

  expect(await logbook.getFlight('leg')).not.toBeNull();
});

test('counts the recording that the pilot chooses of a flight logged twice', async () => {
  await renderLogbook([LEG, { ...LEG, id: 'watch', source: 'watch', landings: 2 }]);
  expect(screen.getByTestId('flight-watch')).toHaveTextContent(/Duplicate, not counted/);

  await pressByTestId('flight-watch');
  await pressByTestId('choose-flight');
  await pressByTestId('back');

  await waitFor(() => expect(screen.getByTestId('logbook-landings')).toHaveTextContent('2'));
});
