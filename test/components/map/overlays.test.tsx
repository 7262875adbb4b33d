import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { anchorCamera } from '@/aviation/mercator';
import type { ScreenPoint } from '@/types/mapScene';

import { getMapScene, moveMapCamera } from '../../fakes/FakeMapRenderer';
import { openRunwayPicker, startStuttgartApproach } from '../../support/approachSteps';
import { createOpenAirRecord, storeAirspace } from '../../support/createAirspace';
import { reportMapLayout } from '../../support/mapScreen';
import { createTestServices, pressByTestId, renderApp, sendFix } from '../../support/renderApp';

const DEFAULT_WINDOW = Dimensions.get('window');

function setWindowSize(width: number, height: number) {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, width, height } });
}

beforeEach(() => setWindowSize(DEFAULT_WINDOW.width, DEFAULT_WINDOW.height));

async function renderWithWarning() {
  const services = createTestServices();
  await storeAirspace(services, createOpenAirRecord());
  await renderApp(services);
  await sendFix(services);
  await screen.findByTestId('airspace-warning');
}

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
  await renderWithWarning();

  expect(screen.queryByTestId('open-search')).toBeNull();
});

describe('Nearest is one tap away', () => {
  async function expectOneTap(testId = 'open-nearest') {
    await pressByTestId(testId);
    // The tab navigator updates its state 32 ms after it is uncovered.
    await act(() => new Promise((resolve) => setTimeout(resolve, 40)));
    expect(await screen.findByTestId('nearest-panel')).toBeOnTheScreen();
  }

  test('during an airspace warning', async () => {
    await renderWithWarning();

    await expectOneTap();
  });

  test('while a panel is open', async () => {
    await renderApp();
    await pressByTestId('open-layers');

    await expectOneTap();
  });

  test('during an airspace warning while a panel is open', async () => {
    await renderWithWarning();
    await pressByTestId('open-layers');

    await expectOneTap();
  });

  test('while a notice is shown in a short window', async () => {
    setWindowSize(844, 390);
    await renderApp();
    await screen.findByTestId('gps-status');

    await expectOneTap();
  });

  test('from the 3D view', async () => {
    await renderApp();
    await pressByTestId('open-cockpit');

    await expectOneTap('display-nearest');
  });

  test('from the approach screen', async () => {
    await renderApp();
    await startStuttgartApproach();

    await expectOneTap('display-nearest');
  });
});

test('the approach screen shows an airspace warning', async () => {
  await renderWithWarning();

  await startStuttgartApproach();

  const approachScreen = within(screen.getByTestId('approach-screen'));
  expect(approachScreen.getByTestId('airspace-warning')).toBeOnTheScreen();
});

test('below an airspace warning the guidance flag has only its title', async () => {
  await renderWithWarning();

  await startStuttgartApproach();

  const approachScreen = within(screen.getByTestId('approach-screen'));
  expect(approachScreen.getByTestId('guidance-flag')).toHaveTextContent('Not on final');
  expect(approachScreen.queryByText('Line up with the centreline.')).toBeNull();
});

test.each(['open-layers', 'open-nearest', 'open-direct-to'])(
  'missing airspace data is still stated after %s',
  async (testId) => {
    await renderApp();

    await pressByTestId(testId);

    expect(await screen.findByText('No airspace data here')).toBeOnTheScreen();
  }
);

describe('the label of an airport', () => {
  const STUTTGART = { lat: 48.69, lon: 9.222 };

  async function showStuttgartAt(point: ScreenPoint) {
    await renderApp();
    await reportMapLayout();
    const viewport = { camera: getMapScene().camera, width: 390, height: 750 };
    await moveMapCamera(anchorCamera(STUTTGART, point, viewport));
    await screen.findByTestId('marker-airport-EDDS');
  }

  test('is drawn on open map', async () => {
    await showStuttgartAt({ x: 150, y: 260 });

    expect(screen.getByTestId('marker-label-airport-EDDS')).toBeOnTheScreen();
  });

  test('is not drawn under the round buttons', async () => {
    await showStuttgartAt({ x: 353, y: 260 });

    expect(screen.queryByTestId('marker-label-airport-EDDS')).toBeNull();
  });
});

describe('a toast', () => {
  async function renderWithToast() {
    await renderApp(createTestServices({ locationAccess: 'denied' }));
    await pressByTestId('start-recording');
  }

  function getToastIn(testId: string) {
    return within(screen.getByTestId(testId)).getByTestId('toast');
  }

  test('appears beside the map buttons', async () => {
    await renderWithToast();

    expect(getToastIn('map-overlay-messages')).toBeOnTheScreen();
  });

  test('appears above the toolbar in a short window', async () => {
    setWindowSize(320, 568);

    await renderWithToast();

    expect(getToastIn('map-overlay-bars')).toBeOnTheScreen();
  });

  test('appears above the 3D view, not over its panel', async () => {
    await renderWithToast();

    await pressByTestId('open-cockpit');

    expect(getToastIn('flight-display-uncovered')).toBeOnTheScreen();
  });

  test('appears within a page', async () => {
    await renderWithToast();

    await pressByTestId('open-approach');

    expect(getToastIn('approach-airport-picker')).toBeOnTheScreen();
  });

  test('appears once, although covered screens stay mounted', async () => {
    await renderWithToast();

    await pressByTestId('tab-settings');

    expect(screen.getAllByTestId('toast', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('appears on a screen that has no outlet', async () => {
    await renderWithToast();
    await openRunwayPicker('EDSD');

    await pressByTestId('add-runway-end');

    expect(screen.getByTestId('toast')).toBeOnTheScreen();
  });
});

test('the instruments stay visible while the layers panel is open', async () => {
  await renderApp();

  await pressByTestId('open-layers');

  expect(screen.getByTestId('layers-panel')).toBeOnTheScreen();
  expect(screen.getByTestId('instrument-strip')).toBeOnTheScreen();
});
