import { act, screen, waitFor, within } from '@testing-library/react-native';

import {
  createTestServices,
  flushPendingWork,
  pressByTestId,
  renderApp,
} from '../support/renderApp';
import { sendWatchFlight } from '../support/watch';

async function openWatchSettings(services = createTestServices()) {
  await renderApp(services);
  await pressByTestId('tab-settings');
  await pressByTestId('settings-watch');
  return services;
}

function getReplyKinds(services: ReturnType<typeof createTestServices>) {
  return services.watch.link.replies.map(({ kind }) => kind);
}

test.each([
  ['ready', 'Watch paired'],
  ['appNotInstalled', 'Watch app not installed'],
  ['notPaired', 'No watch found'],
  ['unsupported', 'This device cannot pair with a watch'],
] as const)('the pairing status %s is shown when it changes', async (status, title) => {
  const services = await openWatchSettings();

  await act(async () => services.watch.link.setPairingStatus(status));

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a device that cannot pair has no section for the last flight', async () => {
  const services = await openWatchSettings();

  await act(async () => services.watch.link.setPairingStatus('unsupported'));

  await waitFor(() => expect(screen.queryByText('Last flight received')).toBeNull());
});

test('a pairing status that cannot be read is shown as unknown', async () => {
  const services = createTestServices();
  jest.spyOn(services.watch, 'getPairingStatus').mockRejectedValue(new Error('API unavailable'));

  await openWatchSettings(services);

  expect(screen.getByText('Watch status unknown')).toBeOnTheScreen();
});

test('a flight that arrived before launch is shown as the last flight received', async () => {
  const services = createTestServices();
  services.watch.sendFlight();

  await openWatchSettings(services);

  const row = within(await screen.findByTestId('watch-last-flight'));
  expect(row.getByText('EDFM → EDDS')).toBeOnTheScreen();
  expect(row.getByText(/^Received .*10 Jan, 12:00 UTC$/)).toBeOnTheScreen();
});

test('a flight whose event was missed is received on the return to the foreground', async () => {
  const services = createTestServices();
  jest.spyOn(services.watch, 'onChange').mockReturnValue(() => undefined);
  await openWatchSettings(services);
  await sendWatchFlight(services);

  await act(async () => services.device.enterForeground());

  expect(await screen.findByTestId('watch-last-flight')).toBeOnTheScreen();
});

test('the last flight received says so when it has been deleted', async () => {
  const services = await openWatchSettings();
  await sendWatchFlight(services);
  await screen.findByTestId('watch-last-flight');
  const { logbook } = await services.openStorage();

  await act(() => logbook.deleteFlight(services.watch.link.replies[0].recordingId));

  expect(await screen.findByText('Deleted from your logbook')).toBeOnTheScreen();
});

test('a recording without a flight is announced', async () => {
  const services = await openWatchSettings();

  await sendWatchFlight(services, 'noFlight');

  expect(await screen.findByText(/^No takeoff was found/)).toBeOnTheScreen();
});

test.each([
  ['partial', 'Watch flight pending'],
  ['invalid', 'Watch recording unreadable'],
  ['oversized', 'Watch recording too large'],
  ['newerVersion', 'Watch flight needs an update'],
] as const)('a transfer that is %s is reported', async (transfer, title) => {
  const services = await openWatchSettings();

  await sendWatchFlight(services, transfer);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('Try again asks the watch for a partial transfer again', async () => {
  const services = await openWatchSettings();
  await sendWatchFlight(services, 'partial');

  await pressByTestId('retry-transfer-partial');

  await screen.findByText(/will send the flight again when it is in range/);
  expect(getReplyKinds(services)).toEqual(['resend', 'resend']);
});

test('a confirmed discard removes the transfer and acknowledges it', async () => {
  const services = await openWatchSettings();
  await sendWatchFlight(services, 'invalid');

  await pressByTestId('discard-transfer-invalid');
  await pressByTestId('dialog-confirm');

  await waitFor(() => expect(screen.queryByTestId('pending-transfers')).not.toBeOnTheScreen());
  expect(getReplyKinds(services)).toEqual(['ack']);
});

test('a cancelled discard keeps the file', async () => {
  const services = await openWatchSettings();
  await sendWatchFlight(services, 'invalid');

  await pressByTestId('discard-transfer-invalid');
  await pressByTestId('dialog-cancel');

  expect(await services.watch.link.listFiles()).toHaveLength(1);
});

test('a failed discard is reported', async () => {
  const services = await openWatchSettings();
  await sendWatchFlight(services, 'invalid');
  jest.spyOn(services.watch.link, 'deleteFile').mockRejectedValue(new Error('I/O error'));

  await pressByTestId('discard-transfer-invalid');
  await pressByTestId('dialog-confirm');

  expect(await screen.findByText(/could not be discarded/)).toBeOnTheScreen();
  await flushPendingWork();
});

test('an inbox that cannot be listed is reported until a retry succeeds', async () => {
  const services = createTestServices();
  jest.spyOn(services.watch.link, 'listFiles').mockRejectedValueOnce(new Error('I/O error'));
  await openWatchSettings(services);

  await pressByTestId('watch-check-failed-action');

  expect(screen.queryByTestId('watch-check-failed')).not.toBeOnTheScreen();
});
