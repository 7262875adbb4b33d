import { screen, within } from '@testing-library/react-native';

import { searchWaypoint } from '../../support/mapScreen';
import { pressByTestId, renderApp, restartApp, sendFix } from '../../support/renderApp';

// Near the default fix, EDSP has 407 m, EDDS has 3,345 m, and DE-0686 has no runway on file.

async function renderNearest() {
  const services = await renderApp();
  await sendFix(services);
  await pressByTestId('open-nearest');
  return services;
}

async function chooseMinimum(lengthM: number) {
  await pressByTestId('runway-filter');
  await pressByTestId(`min-runway-${lengthM}`);
}

test('every airport is listed until the pilot sets a minimum', async () => {
  await renderNearest();

  expect(await screen.findByTestId('direct-to-EDSP')).toHaveTextContent(/407 m · asphalt/);
});

test('a minimum leaves out a shorter runway', async () => {
  await renderNearest();

  await chooseMinimum(800);

  expect(screen.queryByTestId('direct-to-EDSP')).toBeNull();
});

test('a minimum keeps and marks an airport of unknown runway length', async () => {
  await renderNearest();

  await chooseMinimum(1500);

  expect(screen.getByTestId('direct-to-DE-0686')).toHaveTextContent(/Length unknown/);
});

test('one tap lists the shorter runways, marked as too short', async () => {
  await renderNearest();
  await chooseMinimum(800);

  await pressByTestId('toggle-shorter');

  expect(screen.getByTestId('direct-to-EDSP')).toHaveTextContent(/407 m · asphalt.*too short/);
});

test('the minimum is stated after a restart', async () => {
  const services = await renderNearest();
  await chooseMinimum(800);

  await restartApp(services);
  await pressByTestId('open-nearest');

  expect(await screen.findByText('Runway ≥ 800 m')).toBeOnTheScreen();
});

test('a search finds an airport that is shorter than the minimum', async () => {
  await renderNearest();
  await chooseMinimum(800);
  await pressByTestId('close-panel');

  await searchWaypoint('EDSP');

  expect(await screen.findByTestId('direct-to-EDSP')).toBeOnTheScreen();
});

test('the arrow points to the airport relative to the track', async () => {
  const services = await renderNearest();

  await sendFix(services, { lat: 48.5, lon: 9.222, trackTrueDeg: 90 });

  const arrow = within(await screen.findByTestId('direct-to-EDDS')).getByTestId('relative-bearing');
  expect(arrow).toHaveStyle({ transform: [{ rotate: '-90deg' }] });
});

test('a long name is not limited to a number of lines', async () => {
  await renderApp();

  await searchWaypoint('SBSG');

  const name = await screen.findByText(/Governador Aluízio Alves International Airport/);
  expect(name).not.toHaveProp('numberOfLines');
});
