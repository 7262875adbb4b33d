import type { Page } from '@playwright/test';

import type { TrackPoint } from '@/types/track';

export async function clickVisible(page: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) await page.getByTestId(testId).filter({ visible: true }).click();
}

/** Presses the scrub bar at `fraction` of its width. */
export async function pressScrubBar(page: Page, fraction: number): Promise<void> {
  const scrubBar = page.getByTestId('scrub-bar');
  const box = await scrubBar.boundingBox();
  if (!box) throw new Error('The scrub bar is not visible');
  await scrubBar.click({ position: { x: box.width * fraction, y: box.height / 2 } });
}

export async function selectMetricUnits(page: Page): Promise<void> {
  await clickVisible(page, 'tab-settings', 'unit-speed-kmh', 'unit-altitude-m', 'unit-distance-km');
}

/** Stores `points` as a recorded flight, and opens its detail from any tab. */
export async function openNewFlight(page: Page, id: string, points: TrackPoint[]): Promise<void> {
  await page.evaluate(`window.preview.services.openStorage().then(({ logbook }) =>
    logbook.addTrack(${JSON.stringify({ id, source: 'phone', points })}))`);
  await clickVisible(page, 'tab-logbook', `flight-${id}`);
}
