import { act, screen } from '@testing-library/react-native';

import { generateCrossCountryFlight } from '@/dev/simulation/generateFlight';
import { AUTOMATIC_STOP_DELAY_MS } from '@/services/recording/Recorder';

import { TEST_TIME } from '../support/openTestStorage';
import {
  createTestServices,
  flushPendingWork,
  pressByTestId,
  renderApp,
  restartApp,
  sendFixes,
  type TestServices,
} from '../support/renderApp';

const fixes = generateCrossCountryFlight({ startTime: TEST_TIME });
const TAXI_FIX_COUNT = 100;
const CLIMB_FIX_COUNT = 300;

async function renderRecordingApp() {
  const services = await renderApp();
  await pressByTestId('start-recording');
  return services;
}

async function stopRecording() {
  await pressByTestId('stop-recording');
  await pressByTestId('dialog-confirm');
}

async function expectLogbookEntry(title: string | RegExp) {
  await pressByTestId('tab-logbook');
  expect(await screen.findByText(title)).toBeOnTheScreen();
}

async function flyTakeoff(services: TestServices) {
  for (let index = 0; index < CLIMB_FIX_COUNT; index += 10) {
    await sendFixes(services, fixes.slice(index, index + 10));
    await flushPendingWork();
  }
}

async function changeAccess(services: TestServices, access: 'denied' | 'precise') {
  services.location.setAccess(access);
  act(() => services.device.enterForeground());
  await flushPendingWork();
}

test('a recorded flight is in the logbook after a restart', async () => {
  const services = await renderRecordingApp();
  await sendFixes(services, fixes);
  await stopRecording();
  await screen.findByText('Flight saved to your logbook.');

  await restartApp(services);

  await expectLogbookEntry('EDFM → EDDS');
});

test('a recording continues after the app is killed in flight', async () => {
  const services = await renderRecordingApp();
  await sendFixes(services, fixes.slice(0, 600));

  const relaunchedServices = await restartApp(services);
  await screen.findByTestId('stop-recording');
  await sendFixes(relaunchedServices, fixes.slice(630));
  await stopRecording();

  await expectLogbookEntry('EDFM → EDDS');
});

test('a recording continues when location access is withdrawn in flight and restored', async () => {
  const services = await renderRecordingApp();
  await sendFixes(services, fixes.slice(0, 600));

  await changeAccess(services, 'denied');
  await changeAccess(services, 'precise');
  await sendFixes(services, fixes.slice(700));
  await stopRecording();

  await expectLogbookEntry('EDFM → EDDS');
});

test('what was recorded before location access was withdrawn can be saved', async () => {
  const services = await renderRecordingApp();
  await sendFixes(services, fixes.slice(0, 600));
  await changeAccess(services, 'denied');

  await stopRecording();

  await expectLogbookEntry(/^EDFM →/);
});

test('stopping ends the background updates', async () => {
  const services = await renderRecordingApp();

  await stopRecording();

  expect(services.location.isUpdatingInBackground()).toBe(false);
});

test('a recording without a flight can be kept', async () => {
  const services = await renderRecordingApp();
  const { logbook } = await services.openStorage();
  const onLogbookChange = jest.fn();
  logbook.subscribe(onLogbookChange);
  await sendFixes(services, fixes.slice(0, TAXI_FIX_COUNT));
  await stopRecording();

  await pressByTestId('keep-recording');

  expect(onLogbookChange).toHaveBeenCalledWith(expect.objectContaining({ kind: 'saved' }));
});

test('a discarded recording is not offered again', async () => {
  const services = await renderRecordingApp();
  await sendFixes(services, fixes.slice(0, TAXI_FIX_COUNT));
  await stopRecording();

  await pressByTestId('discard-recording');
  await restartApp(services);

  expect(screen.queryByTestId('no-flight-dialog')).toBeNull();
});

test('a takeoff starts a recording that includes the taxi', async () => {
  const services = await renderApp();
  await flyTakeoff(services);
  await sendFixes(services, fixes.slice(CLIMB_FIX_COUNT));
  const { logbook } = await services.openStorage();
  const addTrack = jest.spyOn(logbook, 'addTrack');

  await stopRecording();

  const firstMovementAt = fixes.find((fix) => fix.speedKt! > 3)!.t;
  expect(addTrack.mock.lastCall![0].points[0].t).toBeLessThanOrEqual(firstMovementAt);
});

test('a takeoff starts no recording when the setting is off', async () => {
  const services = await renderApp(createTestServices(), { autoRecordOn: false });

  await flyTakeoff(services);

  expect(screen.getByTestId('start-recording')).toBeOnTheScreen();
});

test('without location access, Record says what it needs', async () => {
  await renderApp(createTestServices({ locationAccess: 'denied' }));

  await pressByTestId('start-recording');

  expect(screen.getByText('Recording needs your precise location.')).toBeOnTheScreen();
});

test('foreground fixes are recorded when the background task is refused', async () => {
  const services = createTestServices();
  jest.spyOn(services.location, 'startBackgroundUpdates').mockRejectedValue(new Error('refused'));
  await renderApp(services);
  await pressByTestId('start-recording');
  await screen.findByText('Recording only while Flarepath is open');

  await sendFixes(services, fixes);
  await stopRecording();

  await expectLogbookEntry('EDFM → EDDS');
});

test('a recording that cannot be written is reported on the map', async () => {
  const services = await renderRecordingApp();
  const { userDatabase } = await services.openStorage();
  jest.spyOn(userDatabase, 'run').mockRejectedValue(new Error('database or disk is full'));

  await sendFixes(services, fixes.slice(0, 1));

  expect(screen.getByText('The recording cannot be written')).toBeOnTheScreen();
});

test('the question whether to stop closes when the recording stops automatically', async () => {
  const services = await renderApp();
  const parkedFix = fixes.at(-1)!;
  await flyTakeoff(services);
  await sendFixes(services, fixes.slice(CLIMB_FIX_COUNT));
  await pressByTestId('stop-recording');

  await sendFixes(services, [{ ...parkedFix, t: parkedFix.t + AUTOMATIC_STOP_DELAY_MS }]);
  await screen.findByText('Flight saved to your logbook.');

  expect(screen.queryByText('Stop recording?')).toBeNull();
});

test('an automatic recording is saved after the aircraft has been parked for 30 minutes', async () => {
  const services = await renderApp();
  const parkedFix = fixes.at(-1)!;
  await flyTakeoff(services);
  await sendFixes(services, fixes.slice(CLIMB_FIX_COUNT));

  await sendFixes(services, [{ ...parkedFix, t: parkedFix.t + AUTOMATIC_STOP_DELAY_MS }]);

  await expectLogbookEntry('EDFM → EDDS');
});
