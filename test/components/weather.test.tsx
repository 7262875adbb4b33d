import { act, screen } from '@testing-library/react-native';

import { MS_PER_HOUR, MS_PER_MINUTE } from '@/constants/time';
import { createReport } from '@/dev/samples/cannedWeather';

import { openInfoPanel } from '../support/mapScreen';
import { addStations, searchStations } from '../support/planning';
import {
  createTestServices,
  flushPendingWork,
  pressByTestId,
  pressByText,
  renderApp,
} from '../support/renderApp';

function listShownIdents() {
  return screen.getAllByTestId(/^station-[A-Z]/).map(({ props }) => props.testID.slice(-4));
}

test('adds idents in any case, separated by spaces or commas', async () => {
  await renderApp();
  await addStations('edds, Edny lszh');

  expect(listShownIdents()).toEqual(['EDDS', 'EDNY', 'LSZH']);
});

test('adds an airport by name', async () => {
  await renderApp();
  await searchStations('zurich');
  await pressByTestId('add-station-LSZH');

  expect(listShownIdents()).toEqual(['LSZH']);
});

test('names a word that is no airport', async () => {
  await renderApp();
  await searchStations('EDDS qqqqq');

  expect(await screen.findByText('Not found: QQQQQ')).toBeOnTheScreen();
});

test('a removal can be undone', async () => {
  await renderApp();
  await addStations('EDDS');
  await pressByTestId('remove-station');
  await pressByText('Undo');

  expect(listShownIdents()).toEqual(['EDDS']);
});

test('offers the nearest station, with its distance, for an airport without one', async () => {
  await renderApp();
  await addStations('EDST');

  expect(await screen.findByTestId('nearest-station')).toHaveTextContent(/EDDS · 9 NM/);
});

test('a refusal without a cached report gives "No report" until a refresh succeeds', async () => {
  const { weather } = await renderApp();
  weather.setBehavior('refused');
  await addStations('EDDS');
  expect(screen.getByText('No report')).toBeOnTheScreen();

  weather.setBehavior('normal');
  await pressByTestId('refresh-weather');

  expect(await screen.findByText('12 min old')).toBeOnTheScreen();
});

test('loads the reports when the network returns', async () => {
  const services = createTestServices();
  services.network.setOnline(false);
  await renderApp(services);
  await addStations('EDDS');

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('12 min old')).toBeOnTheScreen();
});

test('shows an undecodable report raw, and says so', async () => {
  const { weather, clock } = await renderApp();
  weather.setReport('EDDS', 'METAR', { raw: 'EDDS OUT OF ORDER', issuedAt: clock.now() });
  await addStations('EDDS');

  expect(screen.getByText('EDDS OUT OF ORDER')).toBeOnTheScreen();
  expect(screen.getByText(/could not be decoded/)).toBeOnTheScreen();
});

test('the briefing decodes the METAR and the change groups', async () => {
  await renderApp();
  await addStations('LSZH');
  await pressByTestId('open-briefing');

  expect(await screen.findByLabelText('Ceiling: 1,500 ft')).toBeOnTheScreen();
  expect(screen.getByText('Thunderstorm with heavy rain')).toBeOnTheScreen();
  expect(screen.getByText('40% chance, temporarily')).toBeOnTheScreen();
});

test('the briefing lists the runway into wind first', async () => {
  await renderApp();
  await addStations('LSZH');
  await pressByTestId('open-briefing');

  const [firstRow] = await screen.findAllByTestId(/^runway-row-/);

  expect(firstRow).toHaveTextContent(/^32.*Into wind/);
});

test.each([
  ['0800SW', /^Lowest visibility: 800\sm · 225°T$/],
  ['R25/0650N', /^Runway visual range: 25: 650\sm$/],
  ['RETS', 'Recent weather: Thunderstorm'],
  ['NOSIG', 'Trend: No significant change'],
  ['///008///', 'Ceiling: —'],
])('the briefing shows the group %s', async (group, expectedLabel) => {
  const { weather, clock } = await renderApp();
  weather.setReport('EDDS', 'METAR', createReport('EDDS', 'METAR', `4000 ${group}`, clock.now()));
  await addStations('EDDS');
  await pressByTestId('open-briefing');

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a thunderstorm is flagged in a forecast that stays VFR', async () => {
  const { weather, clock } = await renderApp();
  const body = '{0}/{9} 27010KT CAVOK TEMPO {2}/{4} TSRA';
  weather.setReport('EDDS', 'TAF', createReport('EDDS', 'TAF', body, clock.now()));
  await addStations('EDDS');

  expect(screen.getByTestId('forecast-hazards')).toHaveTextContent(/Thunderstorm with rain/);
});

test('says that a forecast is cancelled', async () => {
  const { weather, clock } = await renderApp();
  weather.setReport('EDDS', 'TAF', createReport('EDDS', 'TAF', '{0}/{9} CNL', clock.now()));
  await addStations('EDDS');

  expect(screen.getByText('This forecast has been cancelled.')).toBeOnTheScreen();
});

test('a report from the future asks for a check of the clock', async () => {
  const { weather, clock } = await renderApp();
  const issuedAt = clock.now() + 5 * MS_PER_HOUR;
  weather.setReport('EDDS', 'METAR', createReport('EDDS', 'METAR', 'CAVOK', issuedAt));
  await addStations('EDDS');

  expect(screen.getByTestId('metar-age-stale')).toHaveTextContent(/Check phone clock/);
});

test('loads the reports of a US airport without an ICAO code', async () => {
  await renderApp();
  await addStations('W29');

  expect(await screen.findByTestId('raw-metar')).toHaveTextContent(/^KW29 /);
});

test('the airport panel marks only the runway into wind', async () => {
  await renderApp();
  await openInfoPanel('EDDS');

  expect(await screen.findByTestId('runway-wind-25')).toHaveTextContent(
    /Headwind 9 kt · 2 kt from the right.*Into wind/
  );
  expect(screen.getByTestId('runway-wind-07')).toHaveTextContent(
    'Tailwind 9 kt · 2 kt from the left'
  );
});

test('a stale METAR gives no wind components', async () => {
  const { weather } = await renderApp();
  weather.setBehavior('stale');
  await openInfoPanel('EDDS');

  expect(await screen.findAllByText('No current wind · METAR 2 h 10 min old')).toHaveLength(2);
  expect(screen.queryByText(/Headwind|Into wind/)).toBeNull();
});

test('the age keeps ticking and turns amber', async () => {
  const { clock, weather } = await renderApp();
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  await addStations('EDDS');
  const intervalCallbacks = setIntervalSpy.mock.calls.map(([callback]) => callback);
  setIntervalSpy.mockRestore();
  weather.setReport('EDDS', 'METAR', null);

  clock.setTime(clock.now() + 79 * MS_PER_MINUTE);
  await act(async () => intervalCallbacks.forEach((callback) => callback()));
  await flushPendingWork();

  expect(screen.getByTestId('metar-age-stale')).toHaveTextContent(/1 h 31 min old/);
});
