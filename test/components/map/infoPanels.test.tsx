import { act, screen } from '@testing-library/react-native';

import { toScreenPoint } from '@/aviation/mercator';

import { getMapScene, longPressMap, pressMap } from '../../fakes/FakeMapRenderer';
import { createFix } from '../../support/createFix';
import { openInfoPanel, reportLayout, reportMapLayout } from '../../support/mapScreen';
import { pressByTestId, renderApp, sendFix } from '../../support/renderApp';

const STUTTGART = { lat: 48.6899, lon: 9.222 };

test('a press on an airport symbol shows elevation, distance and bearing', async () => {
  await sendFix(await renderApp());
  await screen.findByTestId('marker-airport-EDDS');

  await pressMap(STUTTGART);
  await screen.findByTestId('runway-25');

  expect(screen.getByText(/1,276 ft · 11\.4 NM · 360°M/)).toBeOnTheScreen();
});

test('a runway has its magnetic heading, length and surface', async () => {
  await renderApp();

  await openInfoPanel('EDDS');

  expect(await screen.findByTestId('runway-25')).toHaveTextContent(/250°M · 3,345 m · concrete/);
});

test('an airport lists its frequencies', async () => {
  await renderApp();

  await openInfoPanel('EDDS');

  expect(await screen.findByLabelText(/^ATIS: 126\.1\d\d$/)).toBeOnTheScreen();
});

test('a large airport shows its remaining frequencies on request', async () => {
  await renderApp();
  await openInfoPanel('EDDS');

  await pressByTestId('show-all-frequencies');

  expect(screen.getByLabelText(/^VOLMET/)).toBeOnTheScreen();
});

test('a navaid has no radial without a fix, and says why', async () => {
  await renderApp();

  await openInfoPanel('LBU');

  expect(screen.getByTestId('radial')).toHaveTextContent('—');
  expect(screen.getByText('Radial and distance need a GPS position.')).toBeOnTheScreen();
});

test('the selection is centred in the area above the panel', async () => {
  await sendFix(await renderApp());
  await reportMapLayout();

  await longPressMap(STUTTGART);
  await reportLayout('map-overlay-body', { x: 0, y: 70, width: 366, height: 160 });

  const viewport = { camera: getMapScene().camera, width: 390, height: 750 };
  expect(toScreenPoint(STUTTGART, viewport).y).toBeCloseTo(200);
});

test('closing a panel returns the camera to the ownship', async () => {
  await sendFix(await renderApp());
  await openInfoPanel('LSZH');

  await pressByTestId('close-panel');

  expect(getMapScene().camera.center.lat).toBeCloseTo(createFix().lat);
});

test('a press beside the symbols closes the panel', async () => {
  await renderApp();
  await longPressMap(STUTTGART);

  await pressMap({ lat: 0, lon: 0 });

  expect(screen.queryByTestId('point-panel')).toBeNull();
});

test('a press where there is no symbol and no airspace leaves the controls in place', async () => {
  await renderApp();

  await pressMap({ lat: 0, lon: 0 });

  expect(screen.getByTestId('map-toolbar')).toBeOnTheScreen();
});

test('the back button closes the panel', async () => {
  const { device } = await renderApp();
  await longPressMap(STUTTGART);

  await act(async () => device.pressBackButton());

  expect(screen.queryByTestId('point-panel')).toBeNull();
});
