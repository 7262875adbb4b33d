import type { Page } from '@playwright/test';

import type { FakeHubState } from '@/dev/fakes/createFakeHealthSource';

import type { Scene } from '../Scene';

async function setHubState(page: Page, changes: Partial<FakeHubState>): Promise<void> {
  await page.evaluate((state) => {
    window.preview.services.health.setState(state);
    window.preview.services.device.enterForeground();
  }, changes);
}

export const scenes: Scene[] = [
  {
    name: 'health-card',
    parameters: 'onboarded&scenario=none&flights=1',
    async run(page, capture) {
      async function captureCard(stepName: string, expectedTestId: string): Promise<void> {
        await page.getByTestId(expectedTestId).waitFor();
        await page
          .getByTestId('health-card')
          .evaluate((element) => element.scrollIntoView({ block: 'center' }));
        await capture(stepName);
      }

      await page.getByTestId('tab-logbook').click();
      await page.getByTestId('flight-sample-1').click();
      await captureCard('request', 'allow-health');
      await setHubState(page, { accessAfterRequest: 'notGranted' });
      await page.getByTestId('allow-health').click();
      await captureCard('denied', 'health-denied');
      await setHubState(page, { access: 'updateRequired' });
      await captureCard('update-required', 'health-update-required');
      await setHubState(page, { access: 'unavailable' });
      await captureCard('unavailable', 'health-unavailable');
      await setHubState(page, { access: 'granted', readings: 'none' });
      await captureCard('empty', 'health-empty');
      await setHubState(page, { failingKinds: ['spo2', 'heartRate', 'hrv', 'skinTemp'] });
      await captureCard('failed', 'health-failed');
      await setHubState(page, { readings: 'allKinds', failingKinds: ['skinTemp'] });
      await captureCard('partly-failed', 'health-spo2');
      await setHubState(page, { failingKinds: [] });
      await captureCard('oxygen', 'health-skinTemp');
      await page.getByTestId('health-heartRate').click();
      await captureCard('heart-rate', 'health-chart');
      await setHubState(page, { readings: 'temperatureChange' });
      await page.getByTestId('health-skinTempChange').click();
      await captureCard('temperature-change', 'health-chart');
    },
  },
  {
    name: 'health-onboarding',
    parameters: 'scenario=none',
    async run(page, capture) {
      await page.getByTestId('onboarding-continue').click();
      await page.getByTestId('allow-health').scrollIntoViewIfNeeded();
      await capture('request');
      await page.getByTestId('allow-health').click();
      await page.getByTestId('health-allowed').waitFor();
      await capture('allowed');
    },
  },
];
