import { act, screen } from '@testing-library/react-native';

import type { FlightRecord } from '@/types/flight';

import { createTestFlight } from '../support/createTestFlight';
import { createTestServices, pressByTestId, renderApp } from '../support/renderApp';

async function openStatistics(flights: Partial<FlightRecord>[]) {
  const services = createTestServices();
  const { logbook } = await services.openStorage();
  for (const overrides of flights) await logbook.putFlight(createTestFlight(overrides), []);
  await renderApp(services);
  await pressByTestId('tab-logbook');
  await pressByTestId('logbook-view-statistics');
  await screen.findByTestId('statistics');
  return logbook;
}

const getFigure = (name: string) => screen.getByTestId(`statistics-${name}`);

it('check 1: a fresh install shows zeros for the totals', async () => {
  await openStatistics([]);
  for (const name of ['flightCount', 'takeoffs', 'landings', 'patternCount']) {
    expect(getFigure(name)).toHaveTextContent('0');
  }
  expect(getFigure('flightMin')).toHaveTextContent('0:00');
  expect(getFigure('blockMin')).toHaveTextContent('0:00');
  expect(getFigure('distanceNm')).toHaveTextContent('0 NM');
});

it('check 1: a fresh install shows a dash for each extreme', async () => {
  await openStatistics([]);
  const extremes = screen.getAllByTestId(/^statistics-(min|max)/);
  expect(extremes).toHaveLength(6);
  for (const extreme of extremes) expect(extreme).toHaveTextContent('—');
});

it('limits the totals to the chosen period', async () => {
  await openStatistics([{}, { id: 'old', blockOff: Date.parse('2025-06-01') }]);
  expect(getFigure('flightCount')).toHaveTextContent('2');
  await pressByTestId('statistics-period-year');
  expect(getFigure('flightCount')).toHaveTextContent('1');
});

it('includes a flight that is saved while the statistics are open', async () => {
  const logbook = await openStatistics([]);
  await act(() => logbook.putFlight(createTestFlight(), []));
  expect(await screen.findByLabelText('Flights: 1')).toBeOnTheScreen();
});

it('opens the flight of an extreme', async () => {
  await openStatistics([{ maxAltMsl: 6500, toIdent: 'EDNY' }]);
  await pressByTestId('open-maxAltMsl');
  expect(await screen.findByText('EDST → EDNY')).toBeOnTheScreen();
});

it('splits the recent landings into day and night', async () => {
  await openStatistics([{ landings: 5, nightLandings: 2 }]);
  expect(screen.getByLabelText('Landings: 3 by day, 2 by night')).toBeOnTheScreen();
});

it('says how many flights the day and night counts leave out', async () => {
  await openStatistics([{ nightMin: null }]);
  expect(getFigure('without-daylight')).toHaveTextContent(/unknown: 1/);
});

it('says how many flights the distance leaves out', async () => {
  await openStatistics([{ distanceNm: null }]);
  expect(screen.getByText('Flights without a distance: 1')).toBeOnTheScreen();
});

it('describes the hours per month to a screen reader', async () => {
  await openStatistics([{}]);
  expect(screen.getByLabelText('Flight time: January 2027, 52 min.')).toBeOnTheScreen();
});

it('describes the speed profile to a screen reader', async () => {
  await openStatistics([{ speedBandSeconds: [0, 0, 0, 0, 0, 0, 0, 600, 0, 1800] }]);
  expect(screen.getByLabelText(/90–100 kt, at 75%/)).toBeOnTheScreen();
});

it('shows the volume and the mass of a fuel type separately', async () => {
  await openStatistics([
    { fuel: { amount: 45, unit: 'L', type: 'Jet A-1' } },
    {
      id: 'earlier',
      blockOff: Date.parse('2027-01-02'),
      fuel: { amount: 80, unit: 'kg', type: 'Jet A-1' },
    },
  ]);
  expect(screen.getByText('45 L + 80 kg')).toBeOnTheScreen();
});
