import { screen, within } from '@testing-library/react-native';

import { getMapLayer, moveMapCamera, pressMap } from '@/test/fakes/FakeMapRenderer';
import { createOpenAirRecord, storeAirspace } from '@/test/support/createAirspace';
import { createTestServices, flushPendingWork, renderApp, sendFix } from '@/test/support/renderApp';

const INSIDE_CTR = { lat: 48.62, lon: 9.05 };

async function renderAppWithCtr(services = createTestServices()) {
  await storeAirspace(services, createOpenAirRecord());
  return renderApp(services);
}

function getCtrFillOpacity() {
  const [{ fillColor }] = getMapLayer('airspace')!.polygons!;
  return parseInt(fillColor.slice(-2), 16);
}

test('check 2: the map highlights the CTR that the aircraft is in', async () => {
  const services = await renderAppWithCtr();
  await sendFix(services, { ...INSIDE_CTR, altMslFt: 5000 });
  await flushPendingWork();
  const opacityAbove = getCtrFillOpacity();

  await sendFix(services, { ...INSIDE_CTR, altMslFt: 2500 });

  expect(getCtrFillOpacity()).toBeGreaterThan(opacityAbove);
});

test('check 2: a tap on the CTR shows its floor and ceiling', async () => {
  const services = await renderAppWithCtr();
  await sendFix(services, INSIDE_CTR);

  await pressMap(INSIDE_CTR);

  const row = within(await screen.findByTestId('airspace-stack-row'));
  for (const text of ['CTR Test', 'GND', '3,500 ft MSL', 'You are inside']) {
    expect(row.getByText(text)).toBeOnTheScreen();
  }
});

test('check 12: airports, navaids and airspace appear in airplane mode', async () => {
  const services = createTestServices();
  services.network.setOnline(false);
  await renderAppWithCtr(services);

  await moveMapCamera({ center: { lat: 48.8, lon: 9.25 }, zoom: 10, headingTrueDeg: 0 });

  expect(await screen.findByTestId('marker-airport-EDDS')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^marker-navaid-/)).not.toHaveLength(0);
  expect(getMapLayer('airspace')?.polygons).toHaveLength(1);
});
