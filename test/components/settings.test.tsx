import { act, screen } from '@testing-library/react-native';

import {
  createTestServices,
  pressByTestId,
  pressByText,
  renderApp,
  restartApp,
  waitForTabNavigator,
} from '../support/renderApp';

async function renderSettings(services = createTestServices()) {
  await renderApp(services);
  await pressByTestId('tab-settings');
  return services;
}

test('a chosen unit survives a restart', async () => {
  const services = await renderSettings();
  await pressByTestId('unit-speed-kmh');

  await restartApp(services);
  await pressByTestId('tab-settings');

  expect(screen.getByTestId('unit-speed-kmh')).toBeChecked();
});

test('a phone in the United States starts with inches of mercury', async () => {
  await renderSettings(createTestServices({ languageTag: 'en-US' }));

  expect(screen.getByTestId('unit-pressure-inHg')).toBeChecked();
});

test('settings show the version and date of the airport database', async () => {
  const services = await renderSettings();
  const { version } = await (await services.openStorage()).aviation.getInfo();

  expect(await screen.findByText(new RegExp(`\\d{4}\\sVersion ${version}`))).toBeOnTheScreen();
});

test('a setting that cannot be saved is reported', async () => {
  const services = await renderSettings();
  const { userDatabase } = await services.openStorage();
  jest.spyOn(userDatabase, 'run').mockRejectedValue(new Error('database or disk is full'));

  await pressByTestId('theme-night');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

test('a credit opens the page of its source', async () => {
  const { device } = await renderSettings();
  await pressByTestId('settings-legal');

  await pressByText('OurAirports');

  expect(device.openedUrls).toEqual(['https://ourairports.com/data/']);
});

test('the app starts in the language of the phone', async () => {
  await renderSettings(createTestServices({ languageTag: 'de-DE' }));

  expect(screen.getByText('Sprache')).toBeOnTheScreen();
});

test('the running app follows a change of the phone language', async () => {
  const { device } = await renderSettings();

  await act(async () => device.changeLanguage('de-DE'));
  await waitForTabNavigator();

  expect(screen.getByText('Sprache')).toBeOnTheScreen();
});

test('a Turkish label keeps the dot of a capital i', async () => {
  await renderSettings(createTestServices({ languageTag: 'tr-TR' }));

  expect(screen.getByText('Bİrİmler')).toHaveStyle({ textTransform: 'uppercase' });
});

test('a change of language applies at once', async () => {
  await renderSettings();
  await pressByTestId('language-row');

  await pressByTestId('language-fr');
  await waitForTabNavigator();

  expect(await screen.findByText('Langue')).toBeOnTheScreen();
});
