import { render, screen } from '@testing-library/react-native';

import { AppRoot } from '@/app/AppRoot';
import { saveSettings } from '@/dev/saveSettings';

import { createTestServices, pressByText, renderApp } from '../support/renderApp';

test('the app opens with its four tabs', async () => {
  await renderApp();

  expect(screen.getAllByTestId(/^tab-/)).toHaveLength(4);
});

test('a failure to open the storage offers a retry that starts the app', async () => {
  const services = createTestServices();
  await saveSettings(services, { disclaimerAccepted: true });
  const openStorage = jest.fn(services.openStorage).mockRejectedValueOnce(new Error('disk full'));
  render(<AppRoot services={{ ...services, openStorage }} />);

  await pressByText('Try again');

  expect(await screen.findByTestId('tab-map')).toBeOnTheScreen();
});
