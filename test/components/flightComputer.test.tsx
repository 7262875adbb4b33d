import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { startDirectTo } from '../support/mapScreen';
import { addStations } from '../support/planning';
import { pressByTestId, renderApp, restartApp, sendFix } from '../support/renderApp';

async function openCalculator(name: string, texts: Record<string, string> = {}) {
  await pressByTestId('tab-planning');
  await pressByTestId('planning-view-flightComputer');
  await pressByTestId(`calculator-${name}`);
  for (const [field, text] of Object.entries(texts)) {
    fireEvent.changeText(screen.getByTestId(`field-${field}`), text);
  }
}

test.each([
  ['heading', { course: '90', tas: '120', windFrom: '45', windSpeed: '40' }, 'True heading: 076°T'],
  ['wind', { heading: '90', tas: '120', track: '90', groundSpeed: '100' }, 'Wind speed: 20 kt'],
  [
    'airspeed',
    { altitude: '8000', qnh: '1013,25', temperature: '18' },
    'Density altitude: 10,145 ft',
  ],
  ['trip', { distance: '60', groundSpeed: '80' }, 'Time: 45 min'],
  ['fuel', { distance: '60', groundSpeed: '80', fuelFlow: '30' }, 'With reserve: 45 L'],
  [
    'runway',
    { runwayHeading: '70', surfaceWindFrom: '250', surfaceWindSpeed: '8' },
    'Tailwind: 8 kt',
  ],
  ['conversion', { amount: '100' }, 'Kilometres per hour: 185.2 km/h'],
  ['conversion', { amount: '0,5' }, 'Miles per hour: 0.58 mph'],
  [
    'runway',
    { runwayHeading: '70', surfaceWindFrom: '100', surfaceWindGust: '28' },
    'Gust crosswind: 14 kt',
  ],
])('the %s calculator answers while typing', async (name, texts, expectedLabel) => {
  await renderApp();
  await openCalculator(name, texts);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('explains a crosswind above TAS', async () => {
  await renderApp();
  await openCalculator('heading', { course: '90', tas: '50', windFrom: '360', windSpeed: '60' });

  expect(screen.getByText(/crosswind is too strong/)).toBeOnTheScreen();
});

test('the answer stays in view when the result card has scrolled away', async () => {
  await renderApp();
  await openCalculator('heading', { course: '90', tas: '120', windFrom: '45', windSpeed: '40' });

  fireEvent.scroll(screen.getByTestId('flight-computer'), {
    nativeEvent: { contentOffset: { y: 300 } },
  });

  expect(screen.getByTestId('pinned-results')).toHaveTextContent(/076°.*88/);
});

describe('with the keyboard open', () => {
  const portraitWindow = Dimensions.get('window');

  function openKeyboard() {
    act(() => {
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 180, height: 210 } });
    });
  }

  afterEach(() => {
    act(() => {
      DeviceEventEmitter.emit('keyboardDidHide', {});
      Dimensions.set({ window: portraitWindow });
    });
  });

  test('a short screen hides its header', async () => {
    Dimensions.set({ window: { ...portraitWindow, width: 844, height: 390 } });
    await renderApp();
    await openCalculator('heading');

    openKeyboard();

    expect(screen.queryByTestId('planning-view-weather')).toBeNull();
  });

  test('a problem appears below the fields, so that they do not move', async () => {
    await renderApp();
    await openCalculator('heading', { course: '90', tas: '1', windFrom: '360', windSpeed: '20' });

    openKeyboard();

    const elements = screen.getAllByTestId(/^(field-tas|calculator-problem)$/);
    expect(elements.map(({ props }) => props.testID)).toEqual(['field-tas', 'calculator-problem']);
  });
});

test('one tap carries the calculated ground speed to the fuel calculator', async () => {
  await renderApp();
  await openCalculator('heading', { course: '90', tas: '120', windFrom: '45', windSpeed: '40' });
  await openCalculator('fuel');
  await pressByTestId('fill-result');

  expect(screen.getByTestId('field-groundSpeed')).toHaveDisplayValue('88');
});

test('one tap carries the calculated airspeed to the heading calculator', async () => {
  await renderApp();
  await openCalculator('airspeed', {
    cas: '150',
    altitude: '4500',
    qnh: '1013',
    temperature: '28',
  });
  await openCalculator('heading');
  await pressByTestId('fill-result');

  expect(screen.getByTestId('field-tas')).toHaveDisplayValue('166');
});

test('inputs survive a restart', async () => {
  const services = await renderApp();
  await openCalculator('airspeed', { temperature: '-4,5' });
  await restartApp(services);
  await openCalculator('airspeed');

  expect(screen.getByTestId('field-temperature')).toHaveDisplayValue('-4,5');
});

test('one tap fills the distance from the Direct-To leg', async () => {
  await sendFix(await renderApp(), { lat: 48, lon: 9.222 });
  await startDirectTo('EDDS');
  await openCalculator('trip');
  await pressByTestId('fill-leg');

  expect(screen.getByTestId('field-distance')).toHaveDisplayValue('41.4');
});

test('the METAR wind is converted to magnetic for the runway', async () => {
  await renderApp();
  await addStations('EDDS');
  await openCalculator('runway');
  await pressByTestId('fill-metar');

  expect(screen.getByTestId('field-surfaceWindFrom')).toHaveDisplayValue('266');
});

test('a stale METAR is not offered', async () => {
  const { weather } = await renderApp();
  weather.setBehavior('stale');
  await addStations('EDDS');
  await openCalculator('runway');

  expect(screen.queryByTestId('fill-metar')).toBeNull();
});
