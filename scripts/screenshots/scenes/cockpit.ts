import type { Page } from '@playwright/test';

import { flyFinal, loseGps, startStuttgartApproach } from '../approachSteps';
import { acknowledgeWarnings } from '../mapSteps';
import type { Scene } from '../Scene';

async function capturePitches(page: Page, capture: (name: string) => Promise<void>): Promise<void> {
  for (const pitchDeg of [85, 45, 0]) {
    await capture(`pitch-${pitchDeg}`);
    await page.getByTestId('next-pitch').click();
  }
}

export const scenes: Scene[] = [
  {
    name: 'cockpit-direct',
    async run(page, capture) {
      await page.getByTestId('open-cockpit').click();
      await page.getByTestId('moving-scene').getByText('EDTQ').waitFor({ state: 'attached' });
      await capture('no-target');
      await page.getByTestId('cockpit-direct-to').click();
      await page.getByTestId('search-input').fill('EDDS');
      await page.getByTestId('direct-to-EDDS').click();
      await flyFinal(page, { distanceNm: 4, rightNm: 0.3, altMslFt: 3000 });
      await page.getByTestId('open-cockpit').click();
      await capture('warning');
      await acknowledgeWarnings(page);
      await capturePitches(page, capture);
      await loseGps(page);
      await capture('no-gps');
    },
  },
  {
    name: 'cockpit-approach',
    async run(page, capture) {
      await startStuttgartApproach(page);
      await page.getByTestId('back').click();
      await page.getByTestId('open-cockpit').click();
      await flyFinal(page, { distanceNm: 0.7 });
      await acknowledgeWarnings(page);
      await capturePitches(page, capture);
    },
  },
];
