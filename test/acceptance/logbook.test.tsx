import { screen, waitFor, within } from '@testing-library/react-native';

import { toTrackPoint } from '@/aviation/fixes';
import { MS_PER_HOUR } from '@/constants/time';
import { generateCircuitFlight } from '@/dev/simulation/generateFlight';

import { createTestFlight } from '../support/createTestFlight';
import { renderFlightDetail, renderLogbook, typeByTestId } from '../support/logbook';
import { TEST_TIME } from '../support/openTestStorage';
import { createTestServices, pressByTestId, restartApp } from '../support/renderApp';

test('check 1: a fresh install shows the empty logbook, which explains watch and phone recording', async () => {
  await renderLogbook([]);

  expect(screen.getByText('No flights yet')).toBeOnTheScreen();
  expect(screen.getByText('Pair your watch')).toBeOnTheScreen();
  expect(screen.getByText('Record with your phone')).toBeOnTheScreen();
});

test('check 7: three touch-and-goes at one airport give 3 landings and 3 patterns', async () => {
  const services = createTestServices();
  const fixes = generateCircuitFlight({
    startTime: TEST_TIME - MS_PER_HOUR,
    touchAndGoCount: 3,
    endsWithFullStop: false,
  });
  const { logbook } = await services.openStorage();
  await logbook.addTrack({ id: 'circuits', source: 'phone', points: fixes.map(toTrackPoint) });
  await renderLogbook([], { services });

  await pressByTestId('flight-circuits');

  expect(await screen.findByTestId('flight-landings')).toHaveTextContent('3');
  expect(screen.getByTestId('flight-patternCount')).toHaveTextContent('3');
});

test('check 8: 45 L of Jet A-1 is saved, and shown after a restart', async () => {
  const { services } = await renderFlightDetail(createTestFlight({ id: 'a' }));
  await pressByTestId('flight-fuel');
  await typeByTestId('fuel-amount', '45');
  await pressByTestId('fuel-unit-L');
  await pressByTestId('fuel-type-Jet A-1');
  await pressByTestId('save-fuel');
  await screen.findByText('45 L');

  await restartApp(services);
  await pressByTestId('tab-logbook');
  await pressByTestId('flight-a');

  const fuelRow = within(await screen.findByTestId('flight-fuel'));
  expect(fuelRow.getByText('45 L')).toBeOnTheScreen();
  expect(fuelRow.getByText('Jet A-1')).toBeOnTheScreen();
});

test.each(['0', '10000'])(
  'check 8: a fuel amount of %s shows an error and is not saved',
  async (amount) => {
    const { logbook } = await renderFlightDetail(createTestFlight({ id: 'a' }));

    await pressByTestId('flight-fuel');
    await typeByTestId('fuel-amount', amount);
    await pressByTestId('save-fuel');

    expect(await screen.findByText('Enter an amount above 0 and below 10,000.')).toBeOnTheScreen();
    expect(await logbook.getFlight('a')).toMatchObject({ fuel: null });
  }
);

test('check 10: the shared GPX file holds every track point with time and elevation', async () => {
  const { services } = await renderFlightDetail(createTestFlight(), { pointCount: 250 });

  await pressByTestId('export-gpx');

  await waitFor(() => expect(services.files.sharedFiles).toHaveLength(1));
  const [{ name, mimeType, text }] = services.files.sharedFiles;
  expect([name, mimeType]).toEqual(['2027-01-09-1352-EDST-EDDS.gpx', 'application/gpx+xml']);
  expect(text.match(/<trkpt[^>]*>\s*<ele>[\d.]+<\/ele>\s*<time>[^<]+Z<\/time>/g)).toHaveLength(250);
  expect(text).toMatch(/<ele>304\.8<\/ele>\s*<time>2027-01-09T13:52:00/);
});
