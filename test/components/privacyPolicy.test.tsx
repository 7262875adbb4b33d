import { fireEvent, screen, within } from '@testing-library/react-native';

import { TRANSLATIONS } from '@/services/localization/translations';

import { createTestServices, pressByTestId, renderApp } from '../support/renderApp';

const { privacy } = TRANSLATIONS.en;

async function openPolicyInOnboarding() {
  await renderApp(createTestServices({ locationAccess: 'undetermined' }), {
    disclaimerAccepted: false,
  });
  await pressByTestId('onboarding-continue');
  await pressByTestId('open-privacy-policy');
}

test('Settings leads to every section of the policy', async () => {
  await renderApp(createTestServices());
  await pressByTestId('tab-settings');

  await pressByTestId('settings-privacy');

  for (const { message } of Object.values(privacy.sections)) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
});

test('the policy opens in onboarding, before any permission is requested', async () => {
  await openPolicyInOnboarding();

  expect(screen.getByText(privacy.summary)).toBeOnTheScreen();
});

test('closing the policy returns to the permission step', async () => {
  await openPolicyInOnboarding();

  fireEvent.press(within(screen.getByTestId('privacy-policy')).getByTestId('back'));

  expect(screen.queryByTestId('privacy-policy')).toBeNull();
  expect(screen.getByTestId('allow-location')).toBeOnTheScreen();
});
