import type { Page } from '@playwright/test';

import { MS_PER_DAY } from '@/constants/time';

import { selectMetricUnits } from '../replaySteps';
import type { Scene } from '../Scene';

const WITHOUT_FLIGHTS = 'onboarded&scenario=none';

/** Gives 5,000 flights in 14 years. Every tenth lacks the values that only a track supplies. */
const COPY_FLIGHTS_SOURCE = `window.preview.services.openStorage().then(({ userDatabase }) =>
  userDatabase.execute(\`
    CREATE TEMP TABLE copies AS
      WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 2499)
      SELECT flights.* FROM numbers, flights;
    UPDATE copies SET id = 'copy-' || rowid, departedAt = departedAt - rowid * ${MS_PER_DAY};
    UPDATE copies SET distanceNm = NULL, blockMin = NULL, nightMin = NULL WHERE rowid % 10 = 0;
    INSERT INTO flights SELECT * FROM copies;\`))`;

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
  {
    name: 'statistics-career',
    parameters: `${WITHOUT_FLIGHTS}&flights=2`,
    async run(page, capture) {
      await selectMetricUnits(page);
      await page.evaluate(COPY_FLIGHTS_SOURCE);
      await page.getByTestId('tab-logbook').click();
      await page.getByTestId('flight-sample-1').waitFor();
      await capture('list');
      await openStatistics(page);
      await capture('totals');
      await scrollToTop(page, 'statistics-year-chart');
      await capture('charts');
    },
  },
];
