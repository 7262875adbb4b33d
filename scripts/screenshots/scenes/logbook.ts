import type { Page } from '@playwright/test';

import type { BrowserFileStore } from '@/dev/fakes/createBrowserFileStore';

import { clickVisible } from '../replaySteps';
import type { Scene } from '../Scene';

const WITHOUT_FLIGHTS = 'onboarded&scenario=none';
const WITH_FLIGHTS = `${WITHOUT_FLIGHTS}&flights=6`;

async function swipeLeft(page: Page, testId: string): Promise<void> {
  const box = await page.getByTestId(testId).boundingBox();
  if (!box) throw new Error(`Element ${testId} is not visible`);
  await page.mouse.move(box.x + box.width - 30, box.y + 30);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 180, box.y + 30, { steps: 10 });
  await page.mouse.up();
}

export const scenes: Scene[] = [
  {
    name: 'logbook-empty',
    parameters: WITHOUT_FLIGHTS,
    async run(page, capture) {
      await clickVisible(page, 'tab-logbook');
      await page.getByTestId('logbook-empty').waitFor();
      await capture('list');
      await clickVisible(page, 'add-flight');
      await capture('add-menu');
      await clickVisible(page, 'add-by-hand', 'save-flight');
      await capture('form-errors');
      await clickVisible(page, 'edit-date');
      await page.getByTestId('date-picker-text').fill('2026-12-05');
      await clickVisible(page, 'date-picker-confirm');
      const texts = {
        fromIdent: 'EDDS',
        toIdent: 'EDNY',
        blockOff: '2310',
        takeoffAt: '2321',
        landingAt: '0014',
        blockOn: '0020',
        registration: 'D-EFLP',
      };
      for (const [name, text] of Object.entries(texts))
        await page.getByTestId(`edit-${name}`).fill(text);
      await page.getByTestId('edit-fromIdent').focus();
      await capture('form-overnight');
      await clickVisible(page, 'back');
      await capture('discard');
      await clickVisible(page, 'dialog-cancel', 'save-flight');
      await page.getByTestId('replay-flight').waitFor();
      await capture('manual-detail');
    },
  },
  {
    name: 'logbook-flights',
    parameters: WITH_FLIGHTS,
    async run(page, capture) {
      await clickVisible(page, 'tab-logbook');
      await page.getByTestId('flight-sample-1').waitFor();
      await capture('list');
      await swipeLeft(page, 'flight-sample-1');
      await capture('swiped');
      await clickVisible(page, 'delete-flight-sample-1');
      await capture('delete');
      await clickVisible(page, 'dialog-cancel', 'open-logbook-search');
      await page.getByTestId('logbook-search').fill('edny');
      await capture('search');
      await page.getByTestId('logbook-search').fill('lszh');
      await capture('search-no-match');
      await clickVisible(page, 'close-logbook-search', 'flight-sample-2');
      await page.getByTestId('replay-flight').waitFor();
      await capture('detail');
      await page
        .getByTestId('landing-5')
        .evaluate((row) => row.scrollIntoView({ block: 'center' }));
      await capture('detail-end');
      await clickVisible(page, 'flight-fuel');
      await page.getByTestId('fuel-amount').fill('0');
      await clickVisible(page, 'save-fuel');
      await capture('fuel-error');
      await clickVisible(page, 'cancel-fuel', 'edit-flight');
      await page.getByTestId('edit-notes').waitFor();
      await capture('edit');
      await clickVisible(page, 'edit-compute-night');
      await page.getByTestId('edit-notes').scrollIntoViewIfNeeded();
      await capture('edit-end');
    },
  },
  {
    name: 'logbook-ground',
    parameters: WITHOUT_FLIGHTS,
    async run(page, capture) {
      await page.evaluate(async () => {
        const { logbook } = await window.preview.services.openStorage();
        const points = [0, 1].map((index) => ({
          t: Date.parse('2026-06-13T09:00:00Z') + index * 1000,
          lat: 48.689,
          lon: 9.2 + index * 0.0001,
          altMsl: null,
          groundElev: null,
          speedKt: null,
          trackDeg: null,
        }));
        await logbook.addTrackWithoutFlight({ id: 'ground', source: 'phone', points });
      });
      await clickVisible(page, 'tab-logbook', 'flight-ground');
      await page.getByTestId('replay-flight').waitFor();
      await capture('detail');
      await clickVisible(page, 'replay-flight');
      await page.getByTestId('scrub-bar').waitFor();
      await capture('replay');
    },
  },
  {
    name: 'logbook-backup',
    parameters: `${WITHOUT_FLIGHTS}&flights=2`,
    async run(page, capture) {
      await clickVisible(page, 'tab-logbook');
      await page.evaluate(async () => {
        const { files, openStorage } = window.preview.services;
        const { logbook } = await openStorage();
        const flight = await logbook.getFlight('sample-1');
        if (!flight) throw new Error('Flight sample-1 does not exist');
        (files as BrowserFileStore).backupDirectory.setFault('diskFull');
        await logbook.putFlight(
          { ...flight, id: 'duplicate', source: 'phone' },
          await logbook.getTrack(flight.id)
        );
      });
      await page.getByTestId('backup-failure').waitFor();
      await capture('failure-notice');
      await clickVisible(page, 'flight-duplicate');
      await page.getByTestId('choose-flight').waitFor();
      await capture('duplicate');
      await clickVisible(page, 'back', 'backup-failure-action');
      await capture('failed');
      await clickVisible(page, 'backup-directory');
      await page.getByTestId('retry-backup').waitFor({ state: 'detached' });
      await capture('settings');

      const [download] = await Promise.all([
        page.waitForEvent('download'),
        clickVisible(page, 'export-archive'),
      ]);
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        clickVisible(page, 'import-backups'),
      ]);
      await fileChooser.setFiles([await download.path(), 'package.json']);
      await page.getByTestId('close-report').waitFor();
      await capture('import-result');
    },
  },
];
