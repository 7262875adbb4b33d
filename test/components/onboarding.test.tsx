import { screen } from '@testing-library/react-native';

import {
  createTestServices,
  pressByTestId,
  renderApp,
  waitForTabNavigator,
} from '../support/renderApp';

function renderFirstLaunch() {
  return renderApp(createTestServices({ locationAccess: 'undetermined' }), {
    disclaimerAccepted: false,
  });
}

async function goToDisclaimers() {
  await pressByTestId('onboarding-continue');
  await pressByTestId('onboarding-continue');
}

test('onboarding proposes knots, feet and nautical miles', async () => {
  await renderFirstLaunch();

  expect(screen.getByTestId('unit-speed-kt')).toBeChecked();
  expect(screen.getByTestId('unit-altitude-ft')).toBeChecked();
  expect(screen.getByTestId('unit-distance-NM')).toBeChecked();
});

test('the permission step asks for location access', async () => {
  const { location } = await renderFirstLaunch();
  await pressByTestId('onboarding-continue');

  await pressByTestId('allow-location');

  expect(await location.getAccess()).toBe('precise');
});

test('the last step says that the app is not certified and not medical', async () => {
  await renderFirstLaunch();

  await goToDisclaimers();

  expect(screen.getByText(/not a certified navigation source/)).toBeOnTheScreen();
  expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
});

test('accepting the disclaimers leads to the map, also without location access', async () => {
  await renderFirstLaunch();
  await goToDisclaimers();

  await pressByTestId('accept-disclaimers');
  await waitForTabNavigator();

  expect(await screen.findByText('Location is not on yet')).toBeOnTheScreen();
});
