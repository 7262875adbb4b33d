import type { Page } from '@playwright/test';

import type { Scene } from '../Scene';

const WITHOUT_FLIGHTS = 'onboarded&scenario=none';

async function openStatistics(page: Page): Promise<void> {
  await page.getByTestId('tab-logbook').click();
  await page.getByTestId('logbook-view-statistics').click();
  await page.getByTestId('statistics').waitFor();
}

async function scrollToTop(page: Page, testId: string): Promise<void> {
  await page.getByTestId(testId).evaluate((element) => element.scrollIntoView());
}

export const scenes: Scene[] = [
  {
    name: 'statistics-empty',
    parameters: WITHOUT_FLIGHTS,
    async run(page, capture) {
      await openStatistics(page);
      await capture('totals');
      await scrollToTop(page, 'statistics-fuel');
      await capture('extremes');
    },
  },
  {
    name: 'statistics-flights',
    parameters: `${WITHOUT_FLIGHTS}&flights=10`,
    async run(page, capture) {
      await openStatistics(page);
      await capture('totals');
      await scrollToTop(page, 'statistics-speed-chart');
      await capture('speed');
      await scrollToTop(page, 'statistics-fuel');
      await capture('airports');
      await page.getByTestId('statistics-period-recent').click();
      await capture('recent');

      await page.evaluate(async () => {
        const { userDatabase } = await window.preview.services.openStorage();
        const yearMs = 365 * 86_400_000;
        await userDatabase.run(
          'UPDATE flights SET departedAt = departedAt - (rowid % 4) * ? WHERE rowid > 3',
          [yearMs]
        );
      });
      await page.getByTestId('statistics-period-all').click();
      await page.getByTestId('statistics-year-chart').waitFor();
      await scrollToTop(page, 'statistics-month-chart');
      await capture('years');
    },
  },
];
