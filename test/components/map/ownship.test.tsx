import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { getDistanceNm } from '@/aviation/geodesy';
import { toScreenPoint } from '@/aviation/mercator';
import { DAY_THEME } from '@/constants/theme';

import { getMapLayer, getMapScene, moveMapCamera } from '../../fakes/FakeMapRenderer';
import { createFix } from '../../support/createFix';
import { reportMapLayout } from '../../support/mapScreen';
import {
  createTestServices,
  pressByTestId,
  renderApp,
  restartApp,
  sendFix,
} from '../../support/renderApp';

const POSITION = createFix();
const PARIS = { lat: 48.86, lon: 2.35 };
const UNUSABLE_FIX = { horizontalAccuracyM: 500 };

async function renderInFlight() {
  const services = await renderApp();
  await sendFix(services);
  return services;
}

function getCameraDistanceNm(position: { lat: number; lon: number }) {
  return getDistanceNm(getMapScene().camera.center, position);
}

function getRose() {
  return screen.getByTestId('compass-rose', { includeHiddenElements: true });
}

describe('instrument strip', () => {
  test('shows ground speed, altitude and true track', async () => {
    await renderInFlight();

    expect(screen.getByLabelText('GS: 104 kt')).toBeOnTheScreen();
    expect(screen.getByLabelText('ALT MSL: 3,250 ft')).toBeOnTheScreen();
    expect(screen.getByLabelText('Track: 015°T')).toBeOnTheScreen();
  });

  test('marks the heading as from GPS while moving', async () => {
    await renderInFlight();

    expect(screen.getByLabelText('HDG GPS: 011°M')).toBeOnTheScreen();
  });

  test('marks the heading as from the compass while standing', async () => {
    const services = await renderApp();
    await sendFix(services, { speedKt: 0 });

    await act(async () => services.location.emitCompass(275));

    expect(screen.getByLabelText('HDG COMP: 275°M')).toBeOnTheScreen();
  });

  test('shows dashes once the fix is lost', async () => {
    const services = await renderInFlight();

    await sendFix(services, UNUSABLE_FIX);

    for (const testId of ['ground-speed', 'altitude', 'track', 'heading']) {
      expect(screen.getByTestId(testId)).toHaveTextContent('—');
    }
  });
});

describe('ownship', () => {
  test('is absent before the first fix', async () => {
    await renderApp();

    expect(screen.queryByTestId('marker-ownship')).toBeNull();
  });

  test('points along the track', async () => {
    await renderInFlight();

    expect(getMapLayer('ownship')!.markers![0].rotationTrueDeg).toBe(15);
  });

  test('has a track vector five minutes long', async () => {
    const services = await renderApp();

    await sendFix(services, { speedKt: 120 });

    const [start, end] = getMapLayer('ownship')!.polylines![0].points;
    expect(getDistanceNm(start, end)).toBeCloseTo(10);
  });

  test('stays grey at its last position, without a vector, once the fix is lost', async () => {
    const services = await renderInFlight();

    await sendFix(services, { ...UNUSABLE_FIX, ...PARIS });

    const { markers, polylines } = getMapLayer('ownship')!;
    expect(markers![0].position).toEqual({ lat: POSITION.lat, lon: POSITION.lon });
    expect(markers![0].content.props).toMatchObject({ color: DAY_THEME.colors.secondaryText });
    expect(polylines).toEqual([]);
  });
});

describe('compass rose', () => {
  test('turns so that the magnetic heading is at the top', async () => {
    const services = await renderInFlight();
    await reportMapLayout();

    await sendFix(services, { trackTrueDeg: 94 });

    const transform = [{ rotate: expect.stringMatching(/^-(89|90)\.\ddeg$/) }];
    expect(StyleSheet.flatten(getRose().props.style)).toMatchObject({ transform });
  });
});

describe('camera', () => {
  test('track-up turns the map to the track', async () => {
    await renderInFlight();

    expect(getMapScene().camera.headingTrueDeg).toBe(15);
  });

  test('track-up shows the ownship below the centre', async () => {
    await renderInFlight();

    await reportMapLayout();

    const point = toScreenPoint(POSITION, {
      camera: getMapScene().camera,
      width: 390,
      height: 750,
    });
    expect(point.x).toBeCloseTo(195);
    expect(point.y).toBeGreaterThan(480);
  });

  test('north-up survives a restart', async () => {
    const services = await renderInFlight();
    await pressByTestId('toggle-orientation');

    await sendFix(await restartApp(services));

    expect(getMapScene().camera.headingTrueDeg).toBe(0);
  });

  test('a pan stops following', async () => {
    const services = await renderInFlight();

    await moveMapCamera({ center: PARIS });
    await sendFix(services);

    expect(getCameraDistanceNm(PARIS)).toBeCloseTo(0);
  });

  test('a pinch keeps following at the new zoom', async () => {
    const services = await renderInFlight();

    await moveMapCamera({ zoom: 12 });
    await sendFix(services, { lat: 48.6 });

    expect(getMapScene().camera).toMatchObject({ zoom: 12, center: { lat: expect.closeTo(48.6) } });
  });

  test('recentre returns to the ownship', async () => {
    await renderInFlight();
    await moveMapCamera({ center: PARIS });

    await pressByTestId('recentre');

    expect(getCameraDistanceNm(POSITION)).toBeCloseTo(0);
  });

  test('a restart without a fix opens where the aircraft last was', async () => {
    await restartApp(await renderInFlight());

    expect(getCameraDistanceNm(POSITION)).toBeLessThan(1);
  });

  test('the first launch opens in the region of the device', async () => {
    await renderApp(createTestServices({ languageTag: 'en-US' }));

    expect(getMapScene().camera.center.lon).toBeLessThan(-60);
  });

  test('the map is browsable without location permission', async () => {
    await renderApp(createTestServices({ locationAccess: 'denied' }));

    await moveMapCamera({ center: PARIS });

    expect(getCameraDistanceNm(PARIS)).toBeCloseTo(0);
  });
});

describe('screen timeout', () => {
  test('is suspended in flight, also through a GPS outage', async () => {
    const services = await renderInFlight();

    await sendFix(services, UNUSABLE_FIX);

    expect(services.device.isScreenAwake()).toBe(true);
  });

  test('applies while parked', async () => {
    const services = await renderApp();

    await sendFix(services, { speedKt: 0 });

    expect(services.device.isScreenAwake()).toBe(false);
  });
});
