import { act, screen } from '@testing-library/react-native';

import { getMapScene } from '../../fakes/FakeMapRenderer';
import { openInfoPanel, startDirectTo } from '../../support/mapScreen';
import {
  flushPendingWork,
  pressByTestId,
  renderApp,
  sendFix,
  type TestServices,
} from '../../support/renderApp';

const FIX_COUNT = 10;
/** One second of flight at 104 kt. */
const LAT_STEP_DEG = 0.0005;

async function renderInFlight() {
  const services = await renderApp(undefined, { autoRecordOn: false });
  await sendFix(services);
  await screen.findByTestId('marker-airport-EDDS');
  return services;
}

/** The tab navigator updates its state 32 ms after a switch. */
async function openTab(name: string) {
  await pressByTestId(`tab-${name}`);
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
}

/** Sends `FIX_COUNT` fixes, and counts after how many each of the values had a new identity. */
async function countChanges(services: TestServices, getValues: () => Record<string, unknown>) {
  await flushPendingWork();
  let previousValues = getValues();
  const counts = Object.fromEntries(Object.keys(previousValues).map((name) => [name, 0]));
  for (let index = 1; index <= FIX_COUNT; index++) {
    await sendFix(services, { lat: 48.5 + index * LAT_STEP_DEG });
    const values = getValues();
    for (const name in values) if (values[name] !== previousValues[name]) counts[name] += 1;
    previousValues = values;
  }
  return counts;
}

/** A view receives a new props object whenever the component that owns it renders. */
function countRenders(services: TestServices, testIds: string[]) {
  const getProps = (testId: string) =>
    screen.getByTestId(testId, { includeHiddenElements: true }).props;
  return countChanges(services, () => Object.fromEntries(testIds.map((id) => [id, getProps(id)])));
}

test('a fix renders the readouts, and not the controls around them', async () => {
  const services = await renderInFlight();
  await startDirectTo('EDDS');
  const expectedCounts = {
    'ground-speed': FIX_COUNT,
    'direct-to-distance': FIX_COUNT,
    'direct-to-bar': 0,
    'map-screen': 0,
    'map-toolbar': 0,
    'open-search': 0,
    recentre: 0,
  };

  expect(await countRenders(services, Object.keys(expectedCounts))).toEqual(expectedCounts);
});

test('a fix rebuilds only the layers of the ownship and its course line', async () => {
  const services = await renderInFlight();
  await startDirectTo('EDDS');

  const counts = await countChanges(services, () =>
    Object.fromEntries(getMapScene().layers.map((layer) => [layer.id, layer]))
  );

  expect(Object.keys(counts).filter((id) => counts[id] > 0)).toEqual(['ownship', 'direct-to']);
});

test('a fix does not render the static parts of an airport panel', async () => {
  const services = await renderInFlight();
  await openInfoPanel('EDDS');
  await screen.findByTestId('runway-25');

  expect(await countRenders(services, ['airport-facts', 'airport-panel', 'runway-25'])).toEqual({
    'airport-facts': FIX_COUNT,
    'airport-panel': 0,
    'runway-25': 0,
  });
});

test('a fix renders neither the map nor the tab that covers it', async () => {
  const services = await renderInFlight();
  await openTab('settings');
  const expectedCounts = { map: 0, 'ground-speed': 0, 'tab-settings': 0, 'settings-legal': 0 };

  expect(await countRenders(services, Object.keys(expectedCounts))).toEqual(expectedCounts);
});

test('the map shows the current fix when it is uncovered', async () => {
  const services = await renderInFlight();
  await openTab('settings');
  await sendFix(services, { speedKt: 77 });

  await openTab('map');

  expect(screen.getByLabelText('GS: 77 kt')).toBeOnTheScreen();
});
