import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeHubState } from '@/dev/fakes/createFakeHealthSource';
import { createHealthRepository } from '@/services/health/HealthRepository';
import type { FlightRecord } from '@/types/flight';
import type { Settings } from '@/types/settings';

import { createTestFlight, createTestPoints } from '../support/createTestFlight';
import { createTestReading } from '../support/createTestReading';
import {
  createTestServices,
  flushPendingWork,
  pressByTestId,
  renderApp,
} from '../support/renderApp';

const DISCLAIMER = 'For information only. Not medical advice.';
const FLIGHT_ID = 'test-flight';
const OXYGEN = createTestReading();
const UNITS = {
  speed: 'kt',
  altitude: 'ft',
  distance: 'NM',
  runwayLength: 'm',
  fuel: 'L',
  pressure: 'hPa',
} as const;

type Options = { flight?: Partial<FlightRecord>; settings?: Partial<Settings> };

async function openFlight(hubState: Partial<FakeHubState>, { flight, settings }: Options = {}) {
  const services = createTestServices();
  services.health.setState({ access: 'granted', readings: [OXYGEN], ...hubState });
  const { logbook } = await services.openStorage();
  await logbook.putFlight(createTestFlight(flight), createTestPoints(900));
  await renderApp(services, settings);
  await pressByTestId('tab-logbook');
  await pressByTestId(`flight-${FLIGHT_ID}`);
  await screen.findByTestId('health-card');
  await flushPendingWork();
  return { ...services, logbook };
}

describe('readings', () => {
  it('check 11: an SpO2 reading in the flight window is shown with the disclaimer', async () => {
    await openFlight({});
    expect(screen.getByTestId('health-spo2')).toHaveTextContent(/Oxygen96 %/);
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  it('shows the minimum, average and maximum of the chosen measure', async () => {
    const heartRates = [70, 80, 105].map((value) =>
      createTestReading({ measure: 'heartRate', value })
    );
    await openFlight({ readings: [OXYGEN, ...heartRates] });
    await pressByTestId('health-heartRate');
    expect(screen.getByTestId('health-minimum')).toHaveTextContent('70 bpm');
    expect(screen.getByTestId('health-average')).toHaveTextContent('85 bpm');
    expect(screen.getByTestId('health-maximum')).toHaveTextContent('105 bpm');
  });

  it('names the source app', async () => {
    await openFlight({});
    expect(screen.getByText('Test Watch · 1 reading')).toBeOnTheScreen();
  });

  it('draws the altitude in the chart', async () => {
    await openFlight({});
    expect(screen.getByTestId('health-altitude')).toBeOnTheScreen();
  });

  it.each([
    ['skinTemp', 33, '91.4 °F'],
    ['skinTempChange', 0.5, '+0.9 °F'],
  ] as const)('shows %s of %d °C as %s', async (measure, value, expectedText) => {
    await openFlight(
      { readings: [createTestReading({ measure, value })] },
      { settings: { units: { ...UNITS, temperature: 'F' } } }
    );
    expect(screen.getByTestId('health-average')).toHaveTextContent(expectedText);
  });

  it('reads the hub again when the flight is opened again', async () => {
    const { health } = await openFlight({ readings: [] });
    await pressByTestId('back');
    health.setState({ readings: [OXYGEN] });
    await pressByTestId(`flight-${FLIGHT_ID}`);
    expect(await screen.findByTestId('health-spo2')).toBeOnTheScreen();
  });

  it('follows an edit of the landing time', async () => {
    const { logbook } = await openFlight({});
    const landingAt = Date.parse('2027-01-09T14:09:00Z');
    await act(() => logbook.updateFlight(FLIGHT_ID, { landingAt }));
    expect(await screen.findByText('No readings for this flight')).toBeOnTheScreen();
  });

  it('adds a kind that failed after a retry', async () => {
    const { health } = await openFlight({ failingKinds: ['spo2'] });
    health.setState({ failingKinds: [] });
    await pressByTestId('retry-health');
    expect(await screen.findByTestId('health-spo2')).toBeOnTheScreen();
  });

  it('asks for the times of a flight that has none', async () => {
    await openFlight({}, { flight: { landingAt: null, blockOn: null } });
    expect(screen.getByTestId('health-no-times')).toBeOnTheScreen();
  });
});

describe('access', () => {
  it.each([
    ['notGranted', 'allow-health'],
    ['updateRequired', 'health-update-required'],
    ['unavailable', 'health-unavailable'],
  ] as const)('when %s, shows %s and the disclaimer', async (access, expectedTestId) => {
    await openFlight({ access });
    expect(screen.getByTestId(expectedTestId)).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  it('shows the readings once the pilot allows access', async () => {
    await openFlight({ access: 'notGranted' });
    await pressByTestId('allow-health');
    expect(await screen.findByTestId('health-spo2')).toBeOnTheScreen();
  });

  it("leads to the hub's settings after a denial", async () => {
    const { health } = await openFlight({ access: 'notGranted', accessAfterRequest: 'notGranted' });
    await pressByTestId('allow-health');
    await pressByTestId('open-health-hub');
    expect(health.getHubOpenCount()).toBe(1);
  });

  it('notices access that was granted while the app was in the background', async () => {
    const { health, device } = await openFlight({ access: 'notGranted' });
    health.setState({ access: 'granted' });
    await act(async () => device.enterForeground());
    expect(await screen.findByTestId('health-spo2')).toBeOnTheScreen();
  });

  it('is requested in onboarding', async () => {
    await renderApp(createTestServices(), { disclaimerAccepted: false });
    await pressByTestId('onboarding-continue');
    await pressByTestId('allow-health');
    expect(await screen.findByTestId('health-allowed')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('deletes the readings with their flight', async () => {
    const { logbook, databaseFiles } = await openFlight({});
    const repository = createHealthRepository(databaseFiles);
    expect(await repository.getFlightIds()).toEqual([FLIGHT_ID]);
    await act(() => logbook.deleteFlight(FLIGHT_ID));
    await waitFor(async () => expect(await repository.getFlightIds()).toEqual([]));
  });

  it('deletes at launch the readings that a crash left without their flight', async () => {
    const services = createTestServices();
    const repository = createHealthRepository(services.databaseFiles);
    await repository.replaceReadings('deleted-flight', [OXYGEN]);
    await renderApp(services);
    expect(await repository.getFlightIds()).toEqual([]);
  });
});
