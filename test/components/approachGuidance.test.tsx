import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { GUIDANCE_FIX_TIMEOUT_MS } from '@/constants/limits';

import { getMapLayer } from '../fakes/FakeMapRenderer';
import {
  layOutFlightDisplay,
  queryMovingScene,
  sendFinalFix,
  startStuttgartApproach,
} from '../support/approachSteps';
import { pressByTestId, renderApp, restartApp } from '../support/renderApp';

async function renderApproach() {
  const services = await renderApp();
  await startStuttgartApproach();
  return services;
}

test('the readouts show the distance, the height and the path error', async () => {
  await sendFinalFix(await renderApproach(), { distanceNm: 1.9, abovePathFt: 48 });

  expect(screen.getByLabelText('To threshold: 1.9 NM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Height: 700 ft')).toBeOnTheScreen();
  expect(screen.getByLabelText('Path: 50 ft high')).toBeOnTheScreen();
});

test('the actual vertical speed follows the descent', async () => {
  const services = await renderApproach();

  for (const distanceNm of [2, 1.975, 1.95, 1.925]) await sendFinalFix(services, { distanceNm });

  expect(screen.getByLabelText('Actual VS: −480 fpm')).toBeOnTheScreen();
});

test('past the threshold, no vertical speed is required', async () => {
  await sendFinalFix(await renderApproach(), { distanceNm: -0.2 });

  expect(screen.getByLabelText('Required VS: —')).toBeOnTheScreen();
});

test('left of the centreline, the needle is drawn to the right', async () => {
  await sendFinalFix(await renderApproach(), { distanceNm: 5, rightNm: -0.2 });

  const { transform } = getAnimatedStyle(screen.getByTestId('lateral-needle'));
  expect(transform[0].translateX).toBeGreaterThan(20);
});

test.each([
  [-0.218, 'Centreline: fly right, 1 dot'],
  [-0.306, 'Centreline: fly right, 1.4 dots'],
  [0.437, 'Centreline: fly left, 2 dots'],
])('an offset of %f NM at 5 NM is read out as "%s"', async (rightNm, expectedName) => {
  await sendFinalFix(await renderApproach(), { distanceNm: 5, rightNm });

  expect(screen.getByTestId('lateral-bar')).toHaveAccessibleName(expectedName);
});

test('below the path, the needle is drawn towards the top', async () => {
  await sendFinalFix(await renderApproach(), { distanceNm: 5, abovePathFt: -300 });

  const { transform } = getAnimatedStyle(screen.getByTestId('vertical-needle'));
  expect(transform[0].translateY).toBeLessThan(-20);
});

test.each([
  ['Not on final', { distanceNm: 4, rightNm: 2 }],
  ['Past the threshold', { distanceNm: -0.2 }],
  ['No altitude', { distanceNm: 2, altMslFt: null }],
  ['Altitude inaccurate', { distanceNm: 2, verticalAccuracyFt: 300 }],
])('"%s" replaces the vertical needle', async (expectedText, position) => {
  await sendFinalFix(await renderApproach(), position);

  expect(screen.getByTestId('guidance-flag')).toHaveTextContent(expectedText);
  expect(screen.queryByTestId('vertical-needle')).toBeNull();
});

test('three seconds without a fix remove the needles and the tunnel', async () => {
  const services = await renderApproach();
  await layOutFlightDisplay();
  await sendFinalFix(services, { distanceNm: 2 });
  expect(queryMovingScene()).not.toBeNull();

  await act(() => new Promise((resolve) => setTimeout(resolve, GUIDANCE_FIX_TIMEOUT_MS)));

  expect(screen.getByTestId('guidance-flag')).toHaveTextContent('No GPS');
  expect(screen.queryAllByTestId(/-needle$/)).toEqual([]);
  expect(queryMovingScene()).toBeNull();
});

test('the terrain notice shows without a fix too', async () => {
  await renderApproach();

  expect(screen.getByText(/Terrain and obstacles are not checked/)).toBeOnTheScreen();
});

test('the screen stays awake', async () => {
  const { device } = await renderApproach();

  expect(device.isScreenAwake()).toBe(true);
});

test('turning callouts off silences them', async () => {
  const services = await renderApproach();
  await pressByTestId('toggle-callouts');

  await sendFinalFix(services, { distanceNm: 3, abovePathFt: -150 });

  expect(services.speech.spokenTexts).toEqual([]);
});

test('guidance and callouts continue on the map', async () => {
  const services = await renderApproach();
  await pressByTestId('back');

  await sendFinalFix(services, { distanceNm: 3, abovePathFt: -150 });

  expect(screen.getByTestId('approach-bar')).toHaveTextContent(/Too low/);
  expect(services.speech.spokenTexts).toEqual(['glideslope']);
});

test('the terrain notice stays on the map beside a flag', async () => {
  const services = await renderApproach();
  await pressByTestId('back');

  await sendFinalFix(services, { distanceNm: 3, abovePathFt: -150 });

  expect(screen.getByTestId('approach-bar')).toHaveTextContent(/Terrain not checked/);
});

test('the map shows the extended centreline', async () => {
  await renderApproach();
  await pressByTestId('back');

  expect(getMapLayer('approach')!.polylines![0].points).toHaveLength(16);
});

test('the map marks distances along the centreline', async () => {
  const services = await renderApproach();
  await pressByTestId('back');

  await sendFinalFix(services, { distanceNm: 8 });

  expect(await screen.findByTestId('marker-approach-mark-10')).toHaveTextContent('10 NM');
});

test('the map omits a distance mark once the ownship reaches it', async () => {
  const services = await renderApproach();
  await pressByTestId('back');
  await sendFinalFix(services, { distanceNm: 12 });
  await screen.findByTestId('marker-approach-mark-10');

  await sendFinalFix(services, { distanceNm: 10.5 });

  expect(screen.queryByTestId('marker-approach-mark-10')).toBeNull();
});

test('ending the approach returns to the map and stops the callouts', async () => {
  const services = await renderApproach();
  await pressByTestId('end-approach');

  await sendFinalFix(services, { distanceNm: 3, abovePathFt: -150 });

  expect(screen.getByTestId('map-toolbar')).toBeOnTheScreen();
  expect(services.speech.spokenTexts).toEqual([]);
});

test('the approach continues after a restart', async () => {
  const services = await restartApp(await renderApproach());

  await sendFinalFix(services, { distanceNm: 2 });

  expect(screen.getByTestId('compact-vertical-bar')).toHaveAccessibleName('Glidepath: centred');
});
