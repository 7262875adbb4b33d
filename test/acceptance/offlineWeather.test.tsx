import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '@/constants/time';

import { openInfoPanel } from '../support/mapScreen';
import { addStations } from '../support/planning';
import { createTestServices, pressByTestId, renderApp } from '../support/renderApp';

/** The fake's METAR is 12 minutes old when it is fetched. */
async function relaunchInAirplaneMode(elapsedMin: number) {
  const { clock, databaseFiles, files } = await renderApp();
  await addStations('EDDS');
  screen.unmount();
  clock.setTime(clock.now() + elapsedMin * MS_PER_MINUTE);
  const services = createTestServices({ clock, databaseFiles, files });
  services.network.setOnline(false);
  await renderApp(services);
}

test('check 12: in airplane mode the cached METAR shows its age', async () => {
  await relaunchInAirplaneMode(30);
  await pressByTestId('tab-planning');

  expect(await screen.findByTestId('metar-age')).toHaveTextContent(/Offline · 42 min old/);
  expect(screen.getByTestId('raw-metar')).toHaveTextContent(/EDDS 101148Z 27009KT/);
});

test('check 12: the age turns amber beyond 90 minutes', async () => {
  await relaunchInAirplaneMode(118);
  await pressByTestId('tab-planning');

  expect(await screen.findByTestId('metar-age-stale')).toHaveTextContent(/2 h 10 min old/);
});

test('check 12: the airport panel shows the cached METAR in airplane mode', async () => {
  await relaunchInAirplaneMode(30);
  await openInfoPanel('EDDS');

  expect(await screen.findByText('Offline · 42 min old')).toBeOnTheScreen();
});
