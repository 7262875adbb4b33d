import type { FinalPosition } from '@/dev/simulation/approachFixes';

import { flyFinal, loseGps, openRunwayPicker, startStuttgartApproach } from '../approachSteps';
import { acknowledgeShownWarnings, acknowledgeWarnings } from '../mapSteps';
import type { Scene } from '../Scene';

const POSITIONS: Record<string, FinalPosition> = {
  '5nm': { distanceNm: 5 },
  '2nm': { distanceNm: 2 },
  '0.3nm': { distanceNm: 0.3 },
  low: { distanceNm: 3, abovePathFt: -150 },
  offset: { distanceNm: 1.9, abovePathFt: 50, rightNm: -0.02 },
  'not-on-final': { distanceNm: 4, rightNm: 0.9 },
  'past-threshold': { distanceNm: -0.04 },
  'no-altitude': { distanceNm: 2, altMslFt: null },
  'inaccurate-altitude': { distanceNm: 2, verticalAccuracyFt: 250 },
};

export const scenes: Scene[] = [
  {
    name: 'approach-setup',
    async run(page, capture) {
      await page.getByTestId('open-approach').click();
      await page
        .getByTestId(/^approach-airport-[A-Z]/)
        .first()
        .waitFor();
      await capture('airports');
      await page.getByTestId('approach-search').fill('qqqq');
      await page
        .getByTestId(/^approach-airport-[A-Z]/)
        .first()
        .waitFor({ state: 'detached' });
      await capture('no-results');

      await openRunwayPicker(page, 'EDDS');
      await page.getByTestId('diagram-end-07').click();
      await capture('surveyed');

      await page.getByTestId('change-airport').click();
      await openRunwayPicker(page, 'KORD');
      await capture('many-runways');

      await page.getByTestId('change-airport').click();
      await openRunwayPicker(page, 'LSZQ');
      await page
        .getByTestId(/^diagram-end-/)
        .first()
        .click();
      await capture('estimated');
      await page.getByTestId('confirm-on-map').click();
      await capture('confirmation');
      await page.getByTestId('confirm-threshold').click();
      await page.getByTestId('crossing-height').fill('500');
      await page.getByTestId('crossing-height').evaluate((field) => field.scrollIntoView());
      await capture('confirmed-invalid-height');

      await page.getByTestId('change-airport').click();
      await openRunwayPicker(page, 'EDSD');
      await capture('no-runway');
      await page.getByTestId('add-runway-end').click();
      await page.getByTestId('confirm-threshold').click();
      await capture('new-end-invalid');
    },
  },
  {
    name: 'approach-guidance',
    async run(page, capture) {
      await startStuttgartApproach(page);
      await flyFinal(page, POSITIONS.low);
      await capture('warning');
      for (const [name, position] of Object.entries(POSITIONS)) {
        await flyFinal(page, position);
        await acknowledgeShownWarnings(page);
        await capture(name);
      }
      await loseGps(page);
      await capture('no-gps');
    },
  },
  {
    name: 'approach-map',
    async run(page, capture) {
      await startStuttgartApproach(page);
      await page.getByTestId('back').click();
      await flyFinal(page, { distanceNm: 6, abovePathFt: 120, rightNm: 0.2 });
      await acknowledgeWarnings(page);
      await page.getByTestId('marker-airport-EDDS').waitFor();
      await page.getByTestId('airspace-coverage').waitFor({ state: 'detached' });
      await page.getByTestId('airspace-loading').waitFor({ state: 'detached' });
      await capture('on-final');
      await flyFinal(page, POSITIONS.low);
      await capture('low');
    },
  },
];
