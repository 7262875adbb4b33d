import type { Page } from '@playwright/test';

import { CAMERA_SETTLING_MS, CLEAR_OF_AIRSPACE, holdFix, zoomBy } from '../mapSteps';
import type { Scene } from '../Scene';

const SQUARE = 'DP 48:00:00 N 009:00:00 E\nDP 48:10:00 N 009:00:00 E\nDP 48:10:00 N 009:10:00 E';
const UNITLESS_FILE = [
  '* Source: Example Aero Club\n* Effective 2026-03-19',
  `AC C\nAN Example TMA\nAL 1371 MSL\nAH 5943 MSL\n${SQUARE}`,
  `AC R\nAN Example range\nAL GND\nAH NOTAM\n${SQUARE}`,
  'AC Q\nAN Cable 12\nAL GND\nAH 762 MSL\nDP 48:00:00 N 009:00:00 E\nDP 48:01:00 N 009:00:00 E',
].join('\n');

async function importFile(page: Page, name: string, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('airspace-import').click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

export const scenes: Scene[] = [
  {
    name: 'airspace-map',
    parameters: 'onboarded&start=1760',
    async run(page, capture) {
      await page.getByTestId('airspace-warning').waitFor();
      await page.getByTestId('marker-airport-EDDS').waitFor();
      await capture('warning');
      await page.evaluate(() => window.preview.player.advance(270));
      await capture('entered');
      await page.getByTestId('airspace-warning').click();
      await capture('inside');
      await page.getByTestId('marker-ownship').click({ force: true });
      await page.getByTestId('airspace-stack-row').first().waitFor();
      await capture('stack');
      await page.getByTestId('close-panel').click();
      // An airspace with a warning stays on the map, although its kind is hidden.
      await holdFix(page, CLEAR_OF_AIRSPACE);
      await page.getByTestId('airspace-warning').waitFor({ state: 'detached' });
      await page.getByTestId('open-layers').click();
      await page.getByTestId('airspace-hide-far-above').scrollIntoViewIfNeeded();
      await capture('layer-options');
      for (const kind of ['CTR', 'TMA', 'restricted', 'danger', 'reserved', 'RMZ']) {
        await page.getByTestId(`airspace-kind-${kind}`).click();
      }
      await page.getByTestId('close-panel').click();
      await page.getByTestId('airspace-hidden').waitFor();
      await capture('hidden');
    },
  },
  {
    name: 'airspace-reserved',
    parameters: 'onboarded&scenario=none',
    async run(page, capture) {
      await holdFix(page, { lat: 48.27, lon: 8.62, trackTrueDeg: 270 });
      await page.getByTestId('airspace-warning').waitFor();
      await capture('warning');
    },
  },
  {
    name: 'airspace-overview',
    parameters: 'onboarded&scenario=none',
    async run(page, capture) {
      await holdFix(page, CLEAR_OF_AIRSPACE);
      await page.getByTestId('toggle-orientation').click();
      await page.waitForTimeout(CAMERA_SETTLING_MS);
      await zoomBy(page, -3.6);
      // In landscape the centre of the map is then beyond the demo airspace.
      await page.getByTestId(/^airspace-(zoom-in|coverage)$/).waitFor();
      await capture('zoomed-out');
    },
  },
  {
    name: 'airspace-settings',
    async run(page, capture) {
      await page.getByTestId('tab-settings').click();
      await page.getByTestId('settings-airspace').click();
      await importFile(page, 'example-airspace.txt', UNITLESS_FILE);
      await page.getByTestId('airspace-unit-m').waitFor();
      await capture('unit-question');
      await page.getByTestId('airspace-unit-m').click();
      await page.getByTestId('airspace-import-done').waitFor();
      await capture('summary');
      await page.getByTestId('airspace-import-done').click();
      await capture('sources');
      await importFile(page, 'notes.txt', 'Not airspace');
      await page.getByTestId('airspace-import-close').waitFor();
      await capture('refused');
      await page.getByTestId('airspace-import-close').click();

      await page.getByTestId('airspace-source-remove').last().click();
      await capture('remove');
      await page.getByTestId('dialog-confirm').click();
      await page.getByTestId('dialog-confirm').waitFor({ state: 'detached' });
      await page.getByTestId('airspace-source-remove').first().click();
      await page.getByTestId('dialog-confirm').click();
      await page.getByTestId('airspace-sources-empty').waitFor();
      await capture('empty');
      await page.getByTestId('back').click();
      await page.getByTestId('tab-map').click();
      await page.getByTestId('airspace-coverage').waitFor();
      await capture('map-without-data');
    },
  },
];
