import type { Page } from '@playwright/test';

import type { FakeTransfer } from '@/dev/fakes/createFakeWatchInbox';
import type { PairingStatus } from '@/services/watch/WatchLink';

import type { Scene } from '../Scene';

async function openWatchSettings(page: Page): Promise<void> {
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-watch').click();
  await page.getByTestId('watch-pairing').waitFor();
}

async function sendFlight(page: Page, transfer: FakeTransfer): Promise<void> {
  await page.evaluate((name) => window.preview.services.watch.sendFlight(name), transfer);
}

async function setPairingStatus(page: Page, status: PairingStatus): Promise<void> {
  await page.evaluate((name) => window.preview.services.watch.link.setPairingStatus(name), status);
}

export const scenes: Scene[] = [
  {
    name: 'watch-pairing',
    async run(page, capture) {
      await openWatchSettings(page);
      for (const status of ['notPaired', 'appNotInstalled', 'unsupported', 'unknown'] as const) {
        await setPairingStatus(page, status);
        await capture(status);
      }
      await setPairingStatus(page, 'ready');
      await sendFlight(page, 'whole');
      await page.getByTestId('watch-last-flight').waitFor();
      await capture('received');
    },
  },
  {
    name: 'watch-transfers',
    async run(page, capture) {
      await page.getByTestId('tab-logbook').click();
      await sendFlight(page, 'partial');
      await page.getByTestId('pending-transfer-partial').waitFor();
      await capture('logbook');

      await openWatchSettings(page);
      for (const transfer of ['newerVersion', 'oversized', 'invalid'] as const) {
        await sendFlight(page, transfer);
      }
      const discardButton = page
        .getByTestId('watch-settings')
        .getByTestId('discard-transfer-invalid');
      await discardButton.scrollIntoViewIfNeeded();
      await capture('problems');
      await discardButton.click();
      await capture('discard');
    },
  },
];
