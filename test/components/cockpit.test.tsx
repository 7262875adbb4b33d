import { fireEvent, screen } from '@testing-library/react-native';

import {
  layOutFlightDisplay,
  queryMovingScene,
  sendFinalFix,
  startStuttgartApproach,
} from '../support/approachSteps';
import { pressByTestId, renderApp, sendFix } from '../support/renderApp';

async function openCockpit() {
  await pressByTestId('open-cockpit');
  await layOutFlightDisplay();
}

async function renderDirectToCockpit() {
  const services = await renderApp();
  await pressByTestId('open-direct-to');
  fireEvent.changeText(screen.getByTestId('search-input'), 'EDDS');
  await pressByTestId('direct-to-EDDS');
  await sendFix(services, { altMslFt: 3220 });
  await openCockpit();
  return services;
}

test('with no target, the view offers Direct-To', async () => {
  await renderApp();
  await openCockpit();

  await pressByTestId('cockpit-direct-to');

  expect(await screen.findByTestId('search-input')).toBeOnTheScreen();
});

test.each([
  ['No GPS', { horizontalAccuracyM: 500 }],
  ['No altitude', { altMslFt: null }],
])('"%s" replaces the scene', async (expectedText, fix) => {
  await sendFix(await renderDirectToCockpit(), fix);

  expect(screen.getByTestId('cockpit-flag')).toHaveTextContent(expectedText);
  expect(queryMovingScene()).toBeNull();
});

test('the boxes stay at the altitude held when the view opened', async () => {
  await sendFix(await renderDirectToCockpit(), { altMslFt: 3600 });

  expect(screen.getByLabelText('Box altitude: 3,220 ft')).toBeOnTheScreen();
});

test.each([
  ['raise-boxes', '3,300'],
  ['lower-boxes', '3,100'],
])('%s moves the boxes to %s ft', async (testId, expectedAltitude) => {
  await renderDirectToCockpit();

  await pressByTestId(testId);

  expect(screen.getByLabelText(`Box altitude: ${expectedAltitude} ft`)).toBeOnTheScreen();
});

test('the slider sets the pitch', async () => {
  await renderDirectToCockpit();

  fireEvent(screen.getByTestId('pitch-slider'), 'valueChange', 60);

  expect(screen.getByTestId('pitch')).toHaveTextContent('60°');
});

test('the round button steps through 45°, 0° and 85°', async () => {
  await renderDirectToCockpit();

  for (const expectedText of ['45°', '0°', '85°']) {
    await pressByTestId('next-pitch');
    expect(screen.getByTestId('pitch')).toHaveTextContent(expectedText);
  }
});

test('a fix does not render the scene again', async () => {
  const services = await renderDirectToCockpit();
  const propsBefore = queryMovingScene()!.props;

  await sendFix(services, { lat: 48.5005, altMslFt: 3225 });

  expect(queryMovingScene()!.props).toBe(propsBefore);
});

test('the scene stops while another screen covers it', async () => {
  const services = await renderApp();
  await startStuttgartApproach();
  await pressByTestId('back');
  await openCockpit();
  await sendFinalFix(services, { distanceNm: 2 });
  expect(queryMovingScene()).not.toBeNull();

  await pressByTestId('cockpit-open-approach');
  await sendFinalFix(services, { distanceNm: 1.975 });

  expect(queryMovingScene()).toBeNull();
});
