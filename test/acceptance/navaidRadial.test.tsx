import { screen } from '@testing-library/react-native';

import { getDestination } from '@/aviation/geodesy';

import { openInfoPanel } from '../support/mapScreen';
import { renderApp, sendFix } from '../support/renderApp';

/** The model gives 4.96°E here at `TEST_TIME`. The database has the station aligned to 0°. */
const FREISTADT_VOR = { lat: 48.4318, lon: 14.1298 };

async function openPanelFrom20NmSouth() {
  await sendFix(await renderApp(), getDestination(FREISTADT_VOR, 180, 20));
  await openInfoPanel('FRE');
}

test('check 3: a navaid 20 NM north with 5°E declination gives radial 175°', async () => {
  await openPanelFrom20NmSouth();

  expect(screen.getByLabelText('Radial: 175°M')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bearing to: 355°M')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 20.0 NM')).toBeOnTheScreen();
});

test('check 3: a station aligned to another declination adds the receiver reading', async () => {
  await openPanelFrom20NmSouth();

  expect(screen.getByText('Your VOR receiver reads radial 180°')).toBeOnTheScreen();
});
