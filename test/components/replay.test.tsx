import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { toScreenPoint } from '@/aviation/mercator';

import { getMapLayer, getMapScene, moveMapCamera } from '../fakes/FakeMapRenderer';
import { fireLayout } from '../support/approachSteps';
import { createTestPoints } from '../support/createTestFlight';
import { flushPendingWork, pressByTestId } from '../support/renderApp';
import { renderReplay, scrubTo } from '../support/replay';

const getAircraft = () => getMapLayer('replay-aircraft')!.markers![0];
const getPanel = () => within(screen.getByTestId('replay-panel'));

function getScreenY(position: { lat: number; lon: number }) {
  return toScreenPoint(position, { ...Dimensions.get('window'), camera: getMapScene().camera }).y;
}

test('the aircraft points along the track', async () => {
  await renderReplay();
  expect(getAircraft().rotationTrueDeg).toBe(293);
});

test('the track is fitted above the panel', async () => {
  await renderReplay();
  const panelHeight = 900;
  fireLayout('replay-panel', 380, panelHeight);
  await flushPendingWork();
  const [southernmostPoint] = createTestPoints(1);
  expect(getScreenY(southernmostPoint)).toBeLessThan(Dimensions.get('window').height - panelHeight);
});

test('a small departure airfield keeps its symbol at an overview zoom', async () => {
  await renderReplay();
  await moveMapCamera({ zoom: 6 });
  await screen.findByTestId('marker-airport-EDDF');
  expect(getMapLayer('symbols')!.markers!.map(({ id }) => id)).toContain('airport-EDST');
});

test('the profile marks the takeoff', async () => {
  await renderReplay();
  expect(getPanel().getByTestId('profile-takeoff')).toBeOnTheScreen();
});

test('the profile has a spoken summary', async () => {
  await renderReplay();
  expect(getPanel().getByTestId('profile-chart')).toHaveAccessibleName(
    'Altitude and ground speed from 13:52 to 14:08 UTC. Highest altitude: 2,000 ft. Highest speed: 109 kt.'
  );
});

test('playing advances the time', async () => {
  await renderReplay();
  await pressByTestId('replay-rate-16');
  await pressByTestId('replay-play');
  await waitFor(() =>
    expect(screen.getByTestId('replay-time')).not.toHaveTextContent('13:52:00 UTC')
  );
  await pressByTestId('replay-play');
});

test('a screen reader steps through the flight and hears the values', async () => {
  await renderReplay();
  const scrubBar = screen.getByRole('adjustable');
  fireEvent(scrubBar, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(scrubBar).toHaveAccessibilityValue({
    text: '13:52:25\u00A0UTC, 1,025\u00A0ft · 95\u00A0kt',
  });
});

test('scrubbing changes only the aircraft and balloon layers of the map', async () => {
  await renderReplay();
  const { layers } = getMapScene();
  await scrubTo(0.3);
  const changedLayers = getMapScene().layers.filter((layer) => !layers.includes(layer));
  expect(changedLayers.map(({ id }) => id)).toEqual(['replay-aircraft', 'replay-balloon']);
});

test.each(['profile-chart', 'legend-speed', 'replay-play'])(
  'scrubbing does not render %s',
  async (testId) => {
    await renderReplay();
    const getProps = () => within(screen.getByTestId('replay-screen')).getByTestId(testId).props;
    const props = getProps();
    await scrubTo(0.3);
    expect(getProps()).toBe(props);
  }
);

test('a zoomed map moves to the scrubbed position', async () => {
  await renderReplay();
  await moveMapCamera({ zoom: 17 });
  await scrubTo(0.9);
  expect(getMapScene().camera.center.lon).toBeCloseTo(getAircraft().position.lon, 4);
});

test('the fit button shows the whole flight again', async () => {
  await renderReplay();
  const { camera } = getMapScene();
  await moveMapCamera({ zoom: 17 });
  await pressByTestId('replay-fit');
  expect(getMapScene().camera).toEqual(camera);
});
