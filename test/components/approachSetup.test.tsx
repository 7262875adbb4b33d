import { fireEvent, screen } from '@testing-library/react-native';

import { getMapLayer, pressMap } from '../fakes/FakeMapRenderer';
import { fireLayout, openRunwayPicker, sendFinalFix } from '../support/approachSteps';
import { flushPendingWork, pressByTestId, renderApp, restartApp } from '../support/renderApp';

async function typeText(testId: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await flushPendingWork();
}

async function openConfirmation() {
  const services = await renderApp();
  await openRunwayPicker('LSZQ');
  await pressByTestId('approach-end-07');
  await pressByTestId('confirm-on-map');
  return services;
}

test('the nearest airport comes first', async () => {
  await sendFinalFix(await renderApp(), { distanceNm: 0.5 });

  await pressByTestId('open-approach');

  expect((await screen.findAllByTestId(/^approach-airport-[A-Z]/))[0]).toHaveTextContent(/EDDS/);
});

test('the Direct-To target heads the list of airports', async () => {
  await renderApp();
  await pressByTestId('open-direct-to');
  await typeText('search-input', 'LSZH');
  await pressByTestId('direct-to-LSZH');
  await pressByTestId('open-approach');

  await pressByTestId('change-airport');

  expect(screen.getByTestId('approach-target')).toHaveTextContent(/LSZH/);
});

test('without a position the list asks for a search', async () => {
  await renderApp();

  await pressByTestId('open-approach');

  expect(await screen.findByText('Search for an airport')).toBeOnTheScreen();
});

test('choosing an end on the diagram shows its values', async () => {
  await renderApp();
  await openRunwayPicker('EDDS');
  fireLayout('field-diagram', 334, 210);

  await pressByTestId('diagram-end-07');

  expect(screen.getByLabelText('Course: 070°M')).toBeOnTheScreen();
  expect(screen.getByLabelText('Threshold: 1,259 ft')).toBeOnTheScreen();
  expect(screen.getByLabelText('Length: 3,345 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Displaced: 300 m')).toBeOnTheScreen();
});

test('an edited threshold crossing height moves the path', async () => {
  const services = await renderApp();
  await openRunwayPicker('EDDS');
  await pressByTestId('approach-end-25');
  await typeText('crossing-height', '80');
  await pressByTestId('start-approach');

  await sendFinalFix(services, { distanceNm: 4 });

  expect(screen.getByLabelText('Path: 30 ft low')).toBeOnTheScreen();
});

test.each([
  ['500', 'Enter 10 to 100.'],
  ['', 'Enter a number.'],
])('a threshold crossing height of "%s" prevents the start', async (text, expectedError) => {
  await renderApp();
  await openRunwayPicker('EDDS');
  await pressByTestId('approach-end-25');

  await typeText('crossing-height', text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByTestId('start-approach')).toBeDisabled();
});

describe('an unsurveyed end', () => {
  test('cannot start when its confirmation is closed', async () => {
    await openConfirmation();

    await pressByTestId('close-panel');

    expect(screen.getByTestId('confirm-on-map')).toBeOnTheScreen();
    expect(screen.queryByTestId('start-approach')).toBeNull();
  });

  test('starts with the confirmed course and elevation', async () => {
    await openConfirmation();
    await typeText('threshold-course', '68');
    await typeText('threshold-elevation', '1850');
    await pressByTestId('confirm-threshold');

    await pressByTestId('start-approach');

    expect(await screen.findByText('068°M · 3.0° · threshold 1,850 ft')).toBeOnTheScreen();
  });

  test('keeps its moved threshold across a restart', async () => {
    const position = { lat: 47.3912, lon: 7.0241 };
    const services = await openConfirmation();
    await pressMap(position);
    await pressByTestId('confirm-threshold');
    await screen.findByTestId('start-approach');
    await restartApp(services);

    await openRunwayPicker('LSZQ');
    await pressByTestId('approach-end-07');
    await pressByTestId('adjust-threshold');

    expect(getMapLayer('threshold')!.markers![0].position).toEqual(position);
  });

  test('refuses the course of the opposite end', async () => {
    await openConfirmation();
    await typeText('threshold-course', '250');

    await pressByTestId('confirm-threshold');

    expect(await screen.findByText('This course does not match runway 07.')).toBeOnTheScreen();
  });

  test('needs confirmation again once it is forgotten', async () => {
    await openConfirmation();
    await pressByTestId('confirm-threshold');
    await pressByTestId('adjust-threshold');

    await pressByTestId('forget-threshold');

    expect(await screen.findByTestId('confirm-on-map')).toBeOnTheScreen();
  });

  test('keeps the typed values when saving fails', async () => {
    const { userDatabase } = await (await openConfirmation()).openStorage();
    jest.spyOn(userDatabase, 'run').mockRejectedValue(new Error('database or disk is full'));
    await typeText('threshold-elevation', '1850');

    await pressByTestId('confirm-threshold');

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByTestId('threshold-elevation')).toHaveDisplayValue('1850');
  });
});

test('at an airport with no runway on file, the course names the added end', async () => {
  await renderApp();
  await openRunwayPicker('EDSD');
  await pressByTestId('add-runway-end');
  await typeText('threshold-course', '238');
  await pressByTestId('confirm-threshold');

  await pressByTestId('start-approach');

  expect(await screen.findByText('EDSD · Runway 24')).toBeOnTheScreen();
});
