import type { Page } from '@playwright/test';

import type { LatLon } from '@/types/geo';

import { CAMERA_SETTLING_MS, zoomBy } from '../mapSteps';
import type { Scene } from '../Scene';

async function parkAt(page: Page, position: LatLon): Promise<void> {
  await page.evaluate(
    (center) =>
      window.preview.player.hold({
        ...center,
        altMslFt: 1280,
        speedKt: 0,
        trackTrueDeg: null,
        horizontalAccuracyM: 5,
        verticalAccuracyFt: 15,
      }),
    position
  );
  await page.getByTestId('compass-rose').waitFor({ state: 'attached' });
}

export const scenes: Scene[] = [
  {
    name: 'basemap-zoom',
    parameters: 'onboarded&scenario=none',
    async run(page, capture) {
      await parkAt(page, { lat: 47.4565, lon: 8.5665 });
      await page.getByTestId('marker-airport-LSZH').waitFor();
      await page.waitForTimeout(CAMERA_SETTLING_MS);
      await capture('area');
      await zoomBy(page, -2);
      await capture('overview');
      await zoomBy(page, 5);
      await capture('runways');
      await zoomBy(page, 2.5);
      await capture('centrelines');
    },
  },
  {
    name: 'basemap-layers',
    parameters: 'onboarded&scenario=none',
    async run(page, capture) {
      await parkAt(page, { lat: 48.505, lon: 9.147 });
      await page.getByTestId('marker-airport-EDDS').waitFor();
      await page.getByTestId('open-layers').click();
      await page.getByTestId('airspace-loading').waitFor({ state: 'detached' });
      await capture('panel');
      await page.getByTestId('layer-chart').click();
      await page.evaluate(() => window.preview.services.network.setOnline(false));
      await page.getByTestId('report-chart-error').scrollIntoViewIfNeeded();
      await capture('chart-offline');
      await page.getByTestId('close-panel').click();
      await parkAt(page, { lat: 51.28, lon: -0.78 });
      await page.getByTestId('marker-airport-EGLF').waitFor();
      await capture('no-chart');
    },
  },
  {
    name: 'basemap-storage',
    parameters: 'onboarded&scenario=none',
    async run(page, capture) {
      await page.getByTestId('tab-settings').click();
      await page.evaluate(() => window.preview.services.tiles.setCacheSizeBytes(86_400_000));
      await page.getByTestId('settings-mapCache').click();
      await capture('used');
      await page.getByTestId('clear-cache').click();
      await capture('confirm');
      await page.getByTestId('dialog-confirm').click();
      await capture('cleared');
    },
  },
];
