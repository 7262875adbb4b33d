import { screen, waitFor, within } from '@testing-library/react-native';

import { pressByTestId, renderApp } from '../support/renderApp';
import { sendWatchFlight } from '../support/watch';

const FLIGHT_CARD_ID = /^flight-watch-/;

async function openLogbook() {
  const services = await renderApp();
  await pressByTestId('tab-logbook');
  return services;
}

test('check 6: a flight from the watch appears in the open logbook with its time and landings', async () => {
  const services = await openLogbook();

  await sendWatchFlight(services);

  const card = within(await screen.findByTestId(FLIGHT_CARD_ID));
  expect(card.getByText('EDFM → EDDS')).toBeOnTheScreen();
  expect(card.getByText('0:38')).toBeOnTheScreen();
  expect(card.getByText('1 landing')).toBeOnTheScreen();
});

test('check 6: sending the flight again adds no duplicate', async () => {
  const services = await openLogbook();
  await sendWatchFlight(services);
  await screen.findByTestId(FLIGHT_CARD_ID);

  await sendWatchFlight(services);

  await waitFor(() => expect(services.watch.link.replies).toHaveLength(2));
  expect(screen.getAllByTestId(FLIGHT_CARD_ID)).toHaveLength(1);
});

test('a partial transfer is pending in the logbook until the whole flight arrives', async () => {
  const services = await openLogbook();
  await sendWatchFlight(services, 'partial');
  await screen.findByText('Watch flight pending');

  await sendWatchFlight(services, 'whole');

  await screen.findByTestId(FLIGHT_CARD_ID);
  await waitFor(() => expect(screen.queryByText('Watch flight pending')).not.toBeOnTheScreen());
});

test('a flight from the watch is backed up without input', async () => {
  const services = await renderApp();

  await sendWatchFlight(services);

  await waitFor(async () =>
    expect(await services.files.backupDirectory.listFiles()).toHaveLength(1)
  );
});
