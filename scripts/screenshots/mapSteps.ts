import type { Page } from '@playwright/test';

import type { Fix } from '@/types/position';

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

/** Waits for an airspace warning, then acknowledges it and any that are queued behind it. */
export async function acknowledgeWarnings(page: Page): Promise<void> {
  const warning = page.getByTestId('airspace-warning').filter({ visible: true }).last();
  await warning.waitFor();
  while (await warning.isVisible()) await warning.click();
}
