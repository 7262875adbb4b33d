import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'onboarding',
    parameters: '',
    async run(page, capture) {
      await capture('welcome');
      await page.getByTestId('onboarding-continue').click();
      await capture('permissions');
      await page.getByTestId('allow-location').click();
      await capture('allowed');
      await page.getByTestId('onboarding-continue').click();
      await capture('disclaimers');
    },
  },
  {
    name: 'onboarding-denied',
    parameters: 'access=denied',
    async run(page, capture) {
      await page.getByTestId('onboarding-continue').click();
      await capture('location');
    },
  },
  {
    name: 'settings',
    async run(page, capture) {
      await page.getByTestId('tab-settings').click();
      await capture('top');
      await page.getByTestId('language-row').click();
      await capture('language');
      await page.getByTestId('language-device').click();
      await page.getByTestId('database-version').scrollIntoViewIfNeeded();
      await capture('bottom');
      await page.getByTestId('settings-legal').click();
      await capture('legal');
    },
  },
];
