import type { Page } from '@playwright/test';

import { type FinalPosition, generateFinal, STUTTGART_25 } from '@/dev/simulation/approachFixes';

/** Fills the window over which vertical speed is smoothed. */
const LEAD_IN_SECONDS = 20;
const POSE_ANIMATION_MS = 700;
const LEAD_IN_NM = 0.525;

export async function openRunwayPicker(page: Page, airportIdent: string): Promise<void> {
  await page.getByTestId('approach-search').fill(airportIdent);
  await page.getByTestId(`approach-airport-${airportIdent}`).click();
  await page.getByTestId('approach-runway-picker').waitFor();
}

export async function startStuttgartApproach(page: Page): Promise<void> {
  await page.getByTestId('open-approach').click();
  await openRunwayPicker(page, 'EDDS');
  await page.getByTestId('diagram-end-25').click();
  await page.getByTestId('start-approach').click();
}

/** Arrives at `position` on the final of EDDS 25, and flies on from there. */
export async function flyFinal(page: Page, position: FinalPosition): Promise<void> {
  const start = { ...position, distanceNm: position.distanceNm + LEAD_IN_NM };
  await page.evaluate(
    ([fixes, seconds]) => {
      window.preview.player.play(fixes);
      return window.preview.player.advance(seconds);
    },
    [generateFinal(STUTTGART_25, start, -1), LEAD_IN_SECONDS] as const
  );
  await page.waitForTimeout(POSE_ANIMATION_MS);
}

export async function loseGps(page: Page): Promise<void> {
  await page.evaluate(() => window.preview.player.setGpsLost(true));
  await page.waitForTimeout(3000);
}
