import { act, screen, waitFor } from '@testing-library/react-native';

import { DAY_THEME } from '@/constants/theme';
import {
  getMapLayer,
  getMapScene,
  longPressMap,
  moveMapCamera,
  pressMap,
} from '@/test/fakes/FakeMapRenderer';
import {
  createTestServices,
  flushPendingWork,
  pressByTestId,
  pressByText,
  renderApp,
  restartApp,
  sendFix,
} from '@/test/support/renderApp';

const STUTTGART = { lat: 48.6899, lon: 9.222 };
const SYDNEY = { lat: -33.9, lon: 151.2 };

const findSymbol = (id: string) => getMapLayer('symbols')?.markers?.find((item) => item.id === id);
const getTileLayerIds = () => getMapScene().background.tileLayers.map(({ id }) => id);

async function showStuttgart(zoom = 10) {
  const services = await renderApp();
  await moveMapCamera({ center: STUTTGART, zoom, headingTrueDeg: 0 });
  await screen.findByTestId('marker-airport-EDDS');
  return services;
}

async function toggleLayer(testId: string) {
  await pressByTestId('open-layers');
  await pressByTestId(testId);
}

describe('symbols', () => {
  it('turns an airport symbol to its main runway', async () => {
    await showStuttgart();
    expect(findSymbol('airport-EDDS')!.rotationTrueDeg! % 180).toBeCloseTo(74, -0.5);
  });

  it.each([
    ['EDDS', DAY_THEME.colors.airspace],
    ['EDST', DAY_THEME.colors.accent],
  ])('colours %s by whether it has a tower', async (ident, color) => {
    await showStuttgart();
    expect(findSymbol(`airport-${ident}`)?.content.props).toMatchObject({ color });
  });

  it('labels a VOR with its frequency', async () => {
    await showStuttgart();
    expect(screen.UNSAFE_queryAllByProps({ children: 'LBU 109.20' })).not.toHaveLength(0);
  });

  it('rings the airport that is pressed', async () => {
    await showStuttgart();
    await pressMap({ lat: STUTTGART.lat + 0.01, lon: STUTTGART.lon });
    expect(getMapLayer('selection')?.markers?.[0].position).toEqual(
      findSymbol('airport-EDDS')?.position
    );
  });

  it('keeps a selected small airfield at an overview zoom', async () => {
    await showStuttgart();
    await pressMap(findSymbol('airport-EDST')!.position);
    await moveMapCamera({ zoom: 6 });
    await screen.findByTestId('marker-airport-EDDF');
    expect(findSymbol('airport-EDST')).toBeDefined();
  });

  it('keeps a selected navaid while navaids are switched off', async () => {
    await showStuttgart();
    const navaid = getMapLayer('symbols')!.markers!.find(({ id }) => id.startsWith('navaid'))!;
    await toggleLayer('layer-navaids');
    await pressByTestId('close-panel');
    await longPressMap(navaid.position);
    expect(await screen.findByTestId(`marker-${navaid.id}`)).toBeTruthy();
  });

  it('draws runways and their designators close in', async () => {
    await showStuttgart(13);
    expect(await screen.findByTestId('marker-runway-EDDS-07-end-25')).toBeTruthy();
    expect(getMapLayer('runways')?.polygons?.map(({ id }) => id)).toContain('runway-EDDS-07');
  });
});

describe('while following the aircraft', () => {
  async function followAircraft() {
    const services = await renderApp();
    await sendFix(services, { lat: 48.5 });
    await screen.findByTestId('marker-airport-EDDS');
    await flushPendingWork();
    return services;
  }

  it('rebuilds no aviation layer for a fix', async () => {
    const services = await followAircraft();
    const layerIds = ['airspace', 'runways', 'labels', 'selection', 'symbols'];
    const layersBefore = layerIds.map(getMapLayer);
    await sendFix(services, { lat: 48.5005 });
    await flushPendingWork();
    expect(layerIds.filter((id, index) => getMapLayer(id) !== layersBefore[index])).toEqual([]);
  });

  it('loads new symbols once the aircraft has moved on', async () => {
    const services = await followAircraft();
    await sendFix(services, { lat: 49.9, lon: 8.6 });
    expect(await screen.findByTestId('marker-airport-EDDF')).toBeTruthy();
  });
});

describe('layers', () => {
  it.each([
    ['layer-airports', /^marker-airport/],
    ['layer-navaids', /^marker-navaid/],
  ])('hides symbols when %s is switched off', async (switchId, markerId) => {
    await showStuttgart();
    await toggleLayer(switchId);
    expect(screen.queryAllByTestId(markerId)).toEqual([]);
  });

  it('draws the chart of the current cycle above the streets', async () => {
    await showStuttgart();
    await toggleLayer('layer-chart');
    expect(getTileLayerIds()).toEqual(['street', 'ofm-base-2026-12-24', 'ofm-aero-2026-12-24']);
  });

  it('credits the chart and the streets', async () => {
    await showStuttgart();
    await toggleLayer('layer-chart');
    expect(screen.getByText(/© open flightmaps/)).toBeTruthy();
    expect(screen.getByText('© OpenStreetMap contributors')).toBeTruthy();
  });

  it('keeps the chart and its opacity after a restart', async () => {
    const services = await showStuttgart();
    await toggleLayer('layer-chart');
    await pressByText('40%');
    await restartApp(services);
    const opacities = getMapScene().background.tileLayers.map(({ opacity }) => opacity);
    expect(opacities).toEqual([1, 0.4, 0.4]);
  });

  it.each([
    [{ center: SYDNEY }, 'No VFR chart for this area'],
    [{ zoom: 5 }, 'Zoom in to see the VFR chart'],
    [{ zoom: 15 }, 'Zoom out to see the VFR chart'],
  ])('says why the chart is missing at %j', async (camera, message) => {
    await showStuttgart();
    await toggleLayer('layer-chart');
    await moveMapCamera(camera);
    expect(await screen.findByText(message)).toBeTruthy();
  });

  it('shows only cached tiles when offline', async () => {
    const { network } = await showStuttgart();
    act(() => network.setOnline(false));
    expect(getMapScene().background.isOffline).toBe(true);
  });
});

describe('map storage', () => {
  async function openMapStorage(cacheSizeBytes: number) {
    const services = createTestServices();
    services.tiles.setCacheSizeBytes(cacheSizeBytes);
    await renderApp(services);
    await pressByTestId('tab-settings');
    await pressByTestId('settings-mapCache');
    return services;
  }

  const waitForSize = (text: string) =>
    waitFor(() => expect(screen.getByTestId('cache-size')).toHaveTextContent(text));

  it('prunes the cache to its limit at launch', async () => {
    await openMapStorage(900_000_000);
    await waitForSize('250 MB');
  });

  it('prunes the cache when the limit is lowered', async () => {
    await openMapStorage(180_000_000);
    await pressByTestId('cache-limit-100');
    await waitForSize('100 MB');
  });

  it('clears the cache after a confirmation', async () => {
    await openMapStorage(180_000_000);
    await pressByTestId('clear-cache');
    await pressByTestId('dialog-confirm');
    await waitForSize('0 MB');
  });

  it('says when clearing fails', async () => {
    const { tiles } = await openMapStorage(180_000_000);
    tiles.setCacheFailing(true);
    await pressByTestId('clear-cache');
    await pressByTestId('dialog-confirm');
    expect(await screen.findByText(/could not be cleared/)).toBeTruthy();
  });
});
