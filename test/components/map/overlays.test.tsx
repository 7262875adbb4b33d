import { screen } from '@testing-library/react-native';

import { reportLayout } from '../../support/mapScreen';
import { createTestServices, pressByTestId, renderApp, sendFix } from '../../support/renderApp';

test.each(['denied', 'approximate'] as const)(
  'with %s location access the notice opens the system settings',
  async (locationAccess) => {
    const { device } = await renderApp(createTestServices({ locationAccess }));

    await pressByTestId('gps-status-action');

    expect(device.openedUrls).toEqual(['app-settings:']);
  }
);

test('the searching notice disappears with the first fix', async () => {
  const services = await renderApp();
  expect(screen.getByTestId('gps-status')).toBeOnTheScreen();

  await sendFix(services);

  expect(screen.queryByTestId('gps-status')).toBeNull();
});

test('an airspace warning replaces the search pill', async () => {
  await renderApp();

  await reportLayout('map-warning-slot', { x: 0, y: 0, width: 366, height: 56 });

  expect(screen.queryByTestId('open-search')).toBeNull();
});

test('the instruments stay visible while the layers panel is open', async () => {
  await renderApp();

  await pressByTestId('open-layers');

  expect(screen.getByTestId('layers-panel')).toBeOnTheScreen();
  expect(screen.getByTestId('instrument-strip')).toBeOnTheScreen();
});
