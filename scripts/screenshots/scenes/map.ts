import type { Page } from '@playwright/test';

import { acknowledgeWarnings, CLEAR_OF_AIRSPACE, holdFix, startDirectTo } from '../mapSteps';
import type { Scene } from '../Scene';

async function showDetails(page: Page, ident: string): Promise<void> {
  await page.getByTestId('open-direct-to').click();
  await page.getByTestId('search-input').fill(ident);
  await page.getByTestId(`details-${ident}`).first().click();
}

async function waitForRows(page: Page): Promise<void> {
  await page.getByTestId('waypoint-row').first().waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'map-flight',
    parameters: 'onboarded&scenario=none',
    async run(page, capture) {
      await holdFix(page);
      await startDirectTo(page, 'EDDS');
      await page.getByTestId('marker-airport-EDDS').waitFor();
      await page.getByTestId('airspace-loading').waitFor({ state: 'detached' });
      await capture('warning');
      await page.getByTestId('airspace-warning').click();
      await capture('direct-to');
      await page.getByTestId('toggle-orientation').click();
      await capture('north-up');
      await page.evaluate(() => window.preview.player.setGpsLost(true));
      await page.getByTestId('compass-rose').waitFor({ state: 'detached', timeout: 20_000 });
      await capture('gps-lost');
    },
  },
  {
    name: 'map-crowded',
    parameters: 'onboarded&scenario=none',
    // Leaves the map over an area without airspace data while a warning and a Direct-To are active.
    async run(page, capture) {
      await holdFix(page, { speedKt: 140 });
      await startDirectTo(page, 'DE-0279');
      await showDetails(page, 'KSJC');
      await page.getByTestId('runway-30L').waitFor();
      await capture('panel');
      const symbol = (await page.getByTestId('marker-airport-KSJC').boundingBox())!;
      const x = symbol.x + symbol.width / 2 - 40;
      const y = symbol.y + symbol.height / 2;
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x + 30, y, { steps: 4 });
      await page.mouse.up();
      await page.getByTestId('close-panel').click();
      await page.getByTestId('airspace-coverage').waitFor();
      await capture('banners');
    },
  },
  {
    name: 'map-panels',
    parameters: 'onboarded&scenario=none',
    async run(page, capture) {
      await holdFix(page, CLEAR_OF_AIRSPACE);
      await page.getByTestId('open-nearest').click();
      await waitForRows(page);
      await capture('nearest');
      await page.getByTestId('close-panel').click();
      await showDetails(page, 'EDDS');
      await page.getByTestId('runway-25').waitFor();
      await capture('airport');
      await page.getByTestId('close-panel').click();
      await showDetails(page, 'LBU');
      await page.getByTestId('navaid-panel').waitFor();
      await page.getByTestId('marker-airport-EDTQ').waitFor({ state: 'attached' });
      await capture('navaid');
      await page.getByTestId('close-panel').click();
      await showDetails(page, 'DE-0686');
      await page.getByTestId('airport-panel').getByTestId('loading').waitFor({ state: 'detached' });
      await capture('airstrip');
      await page.getByTestId('close-panel').click();
      const rose = page.getByTestId('compass-rose');
      await rose.click({ force: true, delay: 900, position: { x: 60, y: 60 } });
      await capture('point');
    },
  },
  {
    name: 'map-nearest',
    parameters: 'onboarded&scenario=none',
    async run(page, capture) {
      await holdFix(page);
      await page.getByTestId('airspace-warning').waitFor();
      await page.getByTestId('open-nearest').click();
      await waitForRows(page);
      await capture('warning');
      await acknowledgeWarnings(page);
      await page.getByTestId('runway-filter').click();
      await capture('options');
      await page.getByTestId('min-runway-800').click();
      await capture('minimum');
      await page.getByTestId('toggle-shorter').click();
      await capture('shorter');
    },
  },
  {
    name: 'map-long-names',
    parameters: 'onboarded&scenario=none',
    async run(page, capture) {
      await holdFix(page, { lat: -5.9, lon: -35.4 });
      await page.getByTestId('airspace-coverage').waitFor();
      await page.getByTestId('open-direct-to').click();
      await page.getByTestId('search-input').fill('goncalo amarante');
      await page.getByTestId('details-SBSG').waitFor();
      await capture('search');
      await page.getByTestId('details-SBSG').click();
      await page.getByTestId('runway-12').waitFor();
      await capture('panel');
      await page.getByTestId('panel-direct-to').click();
      await capture('direct-to');
    },
  },
  {
    name: 'map-search',
    parameters: 'onboarded&scenario=none',
    async run(page, capture) {
      await holdFix(page);
      await acknowledgeWarnings(page);
      await page.getByTestId('open-direct-to').click();
      await waitForRows(page);
      await capture('nearest');
      await page.getByTestId('search-input').fill('zurich');
      await page.getByTestId('direct-to-LSZH').waitFor();
      await capture('results');
      await page.getByTestId('search-input').fill('qqqqq');
      await page.getByTestId('search-empty').waitFor();
      await capture('empty');
    },
  },
  {
    name: 'map-before-fix',
    parameters: 'onboarded&scenario=none',
    async run(page, capture) {
      await capture('searching');
      await page.getByTestId('open-nearest').click();
      await waitForRows(page);
      await capture('nearest');
      await page.getByTestId('close-panel').click();
      await page.getByTestId('open-approach').click();
      await capture('approach-airports');
    },
  },
  {
    name: 'map-no-position',
    parameters: 'onboarded&scenario=none&access=denied',
    async run(page, capture) {
      await capture('denied');
      await startDirectTo(page, 'EDDF');
      await capture('direct-to');
    },
  },
];
