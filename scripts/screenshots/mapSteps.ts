import type { Locator, Page } from '@playwright/test';

import type { Fix } from '@/types/position';

const WHEEL_PIXELS_PER_ZOOM = 300;

/** Covers the camera's animation, and the wait for the first compass heading. */
export const CAMERA_SETTLING_MS = 1500;

/** 11 NM south of Stuttgart, heading for the airport. */
const CRUISE_FIX: Omit<Fix, 't'> = {
  lat: 48.505,
  lon: 9.147,
  altMslFt: 3250,
  speedKt: 104,
  trackTrueDeg: 15,
  horizontalAccuracyM: 5,
  verticalAccuracyFt: 15,
};

/** More than five minutes from any airspace at the altitude of `CRUISE_FIX`. */
export const CLEAR_OF_AIRSPACE = { lat: 48.4, lon: 9.1 };

export async function holdFix(page: Page, changes: Partial<Fix> = {}): Promise<void> {
  await page.evaluate((fix) => window.preview.player.hold(fix), { ...CRUISE_FIX, ...changes });
  await page.getByTestId('compass-rose').waitFor({ state: 'attached' });
}

function locateWarning(page: Page): Locator {
  return page.getByTestId('airspace-warning').filter({ visible: true }).last();
}

export async function acknowledgeShownWarnings(page: Page): Promise<void> {
  while (await locateWarning(page).isVisible()) await locateWarning(page).click();
}

/** Waits for an airspace warning, then acknowledges it and any that are queued behind it. */
export async function acknowledgeWarnings(page: Page): Promise<void> {
  await locateWarning(page).waitFor();
  await acknowledgeShownWarnings(page);
}

export async function startDirectTo(page: Page, ident: string): Promise<void> {
  await page.getByTestId('open-direct-to').click();
  await page.getByTestId('search-input').fill(ident);
  await page.getByTestId(`direct-to-${ident}`).click();
}

export async function zoomBy(page: Page, zoomChange: number): Promise<void> {
  await page.getByTestId('marker-ownship').hover({ force: true });
  // Chromium divides a synthetic wheel delta by the pixel ratio.
  const pixelRatio = await page.evaluate(() => window.devicePixelRatio);
  await page.mouse.wheel(0, -zoomChange * WHEEL_PIXELS_PER_ZOOM * pixelRatio);
  await page.waitForTimeout(1000);
}
