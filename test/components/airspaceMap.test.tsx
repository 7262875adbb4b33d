import { screen, within } from '@testing-library/react-native';

import { MAX_DRAWN_AIRSPACE_COUNT } from '@/modules/map/airspace/useAirspaceLayer';
import { getMapLayer, moveMapCamera, pressMap } from '@/test/fakes/FakeMapRenderer';
import { createOpenAirRecord, storeAirspace } from '@/test/support/createAirspace';
import {
  createTestServices,
  flushPendingWork,
  pressByTestId,
  renderApp,
  restartApp,
  sendFix,
  type TestServices,
} from '@/test/support/renderApp';
import type { Fix } from '@/types/position';
import type { Settings } from '@/types/settings';

const INSIDE = { lat: 48.62, lon: 9.05 };
const LARGE_BOUNDS = { south: 35, west: -5, north: 60, east: 25 };
const CTR = createOpenAirRecord();
const HIGH_TMA = createOpenAirRecord({
  classCode: 'C',
  name: 'TMA Test',
  floor: 'FL100',
  ceiling: 'FL195',
});
const WAVE_WINDOW = createOpenAirRecord({ classCode: 'W', name: 'Wave Test', floor: '3000 ft' });

async function fly(services: TestServices, fix: Partial<Fix> = {}) {
  await sendFix(services, fix);
  await flushPendingWork();
}

/** The first fix is 6 NM south of the airspace and heads for it. */
async function renderFlight(text: string, settings: Partial<Settings> = {}) {
  const services = createTestServices();
  await storeAirspace(services, text);
  await renderApp(services, settings);
  await fly(services);
  return services;
}

function countPolygons() {
  return getMapLayer('airspace')?.polygons?.length;
}

describe('warning', () => {
  test('it gives the name, limits and time to entry', async () => {
    await renderFlight(CTR);
    const banner = within(screen.getByTestId('airspace-warning'));
    for (const text of ['CTR Test', 'in 4 min', 'Class D · GND – 3,500 ft MSL']) {
      expect(banner.getByText(text)).toBeOnTheScreen();
    }
  });

  test('it does not return after one tap', async () => {
    const services = await renderFlight(CTR);
    await pressByTestId('airspace-warning');
    await fly(services, { lat: 48.55 });
    expect(screen.queryByTestId('airspace-warning')).toBeNull();
  });

  test('it is spoken once', async () => {
    const services = await renderFlight(CTR);
    await fly(services, { lat: 48.55 });
    expect(services.speech.spokenTexts).toEqual(['Control zone in 4 minutes']);
  });

  test('an entry that was not predicted is spoken', async () => {
    const services = await renderFlight(createOpenAirRecord({ ceiling: '3000 ft' }));
    await fly(services, { lat: 48.61, altMslFt: 2900 });
    expect(services.speech.spokenTexts).toEqual(['Control zone entered']);
  });

  test('it is given for a TRA', async () => {
    const services = await renderFlight(createOpenAirRecord({ classCode: 'G', name: 'TRA Test' }));
    expect(services.speech.spokenTexts).toEqual(['Reserved airspace in 4 minutes']);
  });

  test('it is silent with callouts off', async () => {
    const services = await renderFlight(CTR, { calloutsOn: false });
    expect(services.speech.spokenTexts).toEqual([]);
  });

  test('it is spoken while another screen is open', async () => {
    const services = createTestServices();
    await storeAirspace(services, CTR);
    await renderApp(services);
    await pressByTestId('tab-settings');
    await fly(services);
    expect(services.speech.spokenTexts).toHaveLength(1);
  });
});

describe('layer', () => {
  test('the next fix does not rebuild it', async () => {
    const services = await renderFlight(CTR);
    const layer = getMapLayer('airspace');
    await fly(services, { lat: 48.5005, altMslFt: 3255 });
    expect(getMapLayer('airspace')).toBe(layer);
  });

  test('"other" airspace is hidden until it is switched on', async () => {
    await renderFlight(WAVE_WINDOW);
    expect(countPolygons()).toBe(0);
    await pressByTestId('open-layers');
    await pressByTestId('airspace-kind-other');
    await flushPendingWork();
    expect(countPolygons()).toBe(1);
  });

  test('a hidden kind stays hidden after a restart', async () => {
    const services = await renderFlight(HIGH_TMA);
    await pressByTestId('open-layers');
    await pressByTestId('airspace-kind-TMA');
    await fly(await restartApp(services));
    expect(countPolygons()).toBe(0);
  });

  test('a hidden airspace is drawn while it is warned of', async () => {
    await renderFlight(CTR);
    await pressByTestId('open-layers');
    await pressByTestId('airspace-kind-CTR');
    await flushPendingWork();
    expect(countPolygons()).toBe(1);
  });

  test('airspace far above can be hidden', async () => {
    await renderFlight(CTR + HIGH_TMA);
    await pressByTestId('open-layers');
    await pressByTestId('airspace-hide-far-above');
    await flushPendingWork();
    expect(countPolygons()).toBe(1);
  });
});

test('a tap lists hidden kinds too, lowest first', async () => {
  await renderFlight(HIGH_TMA + WAVE_WINDOW + CTR);
  await pressMap(INSIDE);
  const rows = await screen.findAllByTestId('airspace-stack-row');
  const names = rows.map((row) => within(row).getByText(/Test$/).props.children);
  expect(names).toEqual(['CTR Test', 'Wave Test', 'TMA Test']);
});

describe('an incomplete map says so', () => {
  test('without data it leads to the import', async () => {
    await renderApp();
    await pressByTestId('airspace-coverage-action');
    expect(await screen.findByTestId('airspace-import')).toBeOnTheScreen();
  });

  test('with data and a close view it says nothing', async () => {
    await renderFlight(CTR);
    await moveMapCamera({ center: INSIDE, zoom: 10 });
    await flushPendingWork();
    expect(screen.queryByTestId(/^airspace-(coverage|zoom-in|loading|hidden)$/)).toBeNull();
  });

  test('while the view is being read', async () => {
    const services = await renderFlight(createOpenAirRecord({ bounds: LARGE_BOUNDS }));
    const { userDatabase } = await services.openStorage();
    jest.spyOn(userDatabase, 'getAll').mockReturnValue(new Promise(() => {}));
    await moveMapCamera({ center: { lat: 52, lon: 13 }, zoom: 10 });
    expect(await screen.findByText('Loading airspace…')).toBeOnTheScreen();
  });

  test('when all the airspace in view is hidden', async () => {
    await renderFlight(createOpenAirRecord({ bounds: LARGE_BOUNDS }));
    await pressByTestId('open-layers');
    await pressByTestId('airspace-kind-CTR');
    await pressByTestId('close-panel');
    expect(await screen.findByTestId('airspace-hidden')).toBeOnTheScreen();
  });

  test('when zoomed far out', async () => {
    await renderFlight(createOpenAirRecord({ bounds: LARGE_BOUNDS }));
    await moveMapCamera({ zoom: 5 });
    expect(await screen.findByText('Zoom in to see all airspace')).toBeOnTheScreen();
  });

  test('when the view holds more airspace than it can draw', async () => {
    await renderFlight(HIGH_TMA.repeat(MAX_DRAWN_AIRSPACE_COUNT + 1));
    await moveMapCamera({ center: INSIDE, zoom: 10 });
    expect(await screen.findByText('Zoom in to see all airspace')).toBeOnTheScreen();
    expect(countPolygons()).toBe(MAX_DRAWN_AIRSPACE_COUNT);
  });

  test('when the database cannot be read', async () => {
    const services = createTestServices();
    await (await services.openStorage()).userDatabase.execute('DROP TABLE airspaces');
    await renderApp(services);
    expect(await screen.findByTestId('airspace-load-failed')).toBeOnTheScreen();
  });
});
