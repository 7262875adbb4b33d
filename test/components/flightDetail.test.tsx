import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestFlight } from '../support/createTestFlight';
import { renderFlightDetail, typeByTestId } from '../support/logbook';
import { createTestServices, pressByTestId, pressByText } from '../support/renderApp';

const FLIGHT = createTestFlight({ id: 'a', maxAltMsl: 3900 });

test('shows block, flight and taxi time', async () => {
  await renderFlightDetail(FLIGHT);

  expect(screen.getByTestId('flight-block-time')).toHaveTextContent('1:06');
  expect(screen.getByTestId('flight-flight-time')).toHaveTextContent('0:52');
  expect(screen.getByTestId('flight-taxi-time')).toHaveTextContent('0:14');
});

test('shows a dash for a height above unknown terrain', async () => {
  await renderFlightDetail(FLIGHT, { pointCount: 1 });

  expect(screen.getByTestId('flight-maxAltMsl')).toHaveTextContent(/3,900\s?ft/);
  expect(screen.getByTestId('flight-maxAltAgl')).toHaveTextContent('—');
});

test('shows a dash for night landings when day or night is unknown', async () => {
  await renderFlightDetail({ ...FLIGHT, nightMin: null });

  expect(screen.getByTestId('flight-nightLandings')).toHaveTextContent('—');
});

describe('the notice of an incomplete recording', () => {
  const [takeoff, landing] = FLIGHT.events;
  const touchAndGo = { ...landing, kind: 'touchAndGo' as const };

  test.each([
    ['starts in the air', { blockOff: null, takeoffAt: null }],
    ['ends in the cruise', { landingAt: null, blockOn: null }],
    ['ends after a touch-and-go', { blockOn: null, events: [takeoff, touchAndGo] }],
  ])('is shown for a track that %s', async (_, changes) => {
    await renderFlightDetail({ ...FLIGHT, ...changes });

    expect(screen.getByTestId('partial-recording')).toBeOnTheScreen();
  });

  test('is not shown for a flight that lacks only its block times', async () => {
    await renderFlightDetail({ ...FLIGHT, blockOff: null, blockOn: null, events: [] });

    expect(screen.queryByTestId('partial-recording')).toBeNull();
  });
});

test('marks the times after midnight with +1', async () => {
  await renderFlightDetail(createTestFlight({ blockOff: Date.parse('2027-01-08T23:30:00Z') }));

  expect(screen.getByTestId('flight-takeoffAt')).toHaveTextContent('23:39');
  expect(screen.getByTestId('flight-landingAt')).toHaveTextContent('00:31+1');
});

test('lists a landing with its airport, runway and time', async () => {
  await renderFlightDetail(FLIGHT);

  expect(screen.getByTestId('landing-0')).toHaveTextContent(/Full stop.*EDDS · Runway 25.*14:53/);
});

test('disables Replay, and says why, for a track of one point', async () => {
  await renderFlightDetail(FLIGHT, { pointCount: 1 });

  expect(screen.getByTestId('replay-flight')).toBeDisabled();
  expect(screen.getByText('This flight has no track to replay.')).toBeOnTheScreen();
});

test('says so when the GPX file cannot be shared', async () => {
  const { services } = await renderFlightDetail(FLIGHT, { pointCount: 2 });
  jest.spyOn(services.files, 'shareFile').mockRejectedValue(new Error('No space left on device'));

  await pressByTestId('export-gpx');

  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

test('returns to the list after the flight is deleted', async () => {
  await renderFlightDetail(FLIGHT);

  await pressByTestId('delete-flight');
  await pressByTestId('dialog-confirm');

  expect(await screen.findByText('No flights yet')).toBeOnTheScreen();
});

test('says so when the flight no longer exists', async () => {
  const { logbook } = await renderFlightDetail(FLIGHT);

  await act(() => logbook.deleteFlight('a'));

  expect(await screen.findByText('Flight not found')).toBeOnTheScreen();
});

describe('fuel', () => {
  test('stores 37,5 typed in German as 37.5', async () => {
    const { logbook } = await renderFlightDetail(FLIGHT, {
      services: createTestServices({ languageTag: 'de-DE' }),
    });

    await pressByTestId('flight-fuel');
    await typeByTestId('fuel-amount', '37,5');
    await pressByTestId('save-fuel');

    await screen.findByText('37,5 L');
    expect(await logbook.getFlight('a')).toMatchObject({ fuel: { amount: 37.5 } });
  });

  test('stays in the form when the pilot dismisses it and then keeps editing', async () => {
    await renderFlightDetail(FLIGHT);
    await pressByTestId('flight-fuel');
    await typeByTestId('fuel-amount', '45');

    fireEvent(screen.getByTestId('fuel-amount'), 'requestClose');
    await pressByText('Keep editing');

    expect(screen.getByTestId('fuel-amount')).toHaveDisplayValue('45');
  });

  test('can be removed', async () => {
    await renderFlightDetail({ ...FLIGHT, fuel: { amount: 20, unit: 'USG', type: 'other' } });

    await pressByTestId('flight-fuel');
    await pressByTestId('remove-fuel');

    await waitFor(() => expect(screen.getByTestId('flight-fuel')).toHaveTextContent(/Add/));
  });

  test('stays in the form when the save fails', async () => {
    const { userDatabase } = await renderFlightDetail(FLIGHT);
    await userDatabase.execute('PRAGMA query_only = ON');

    await pressByTestId('flight-fuel');
    await typeByTestId('fuel-amount', '45');
    await pressByTestId('save-fuel');

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByTestId('fuel-amount')).toHaveDisplayValue('45');
  });
});
