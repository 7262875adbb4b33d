import { expect, type Page, test } from '@playwright/test';

import { generateCircuitFlight, generateCrossCountryFlight } from '@/dev/simulation/generateFlight';
import { RUNWAYS } from '@/dev/simulation/runways';
import { clickVisible } from '@/scripts/screenshots/replaySteps';
import type { Fix } from '@/types/position';

const PREVIEW_PATH = '/?onboarded&hidePanel&scenario=none';
const CLIMB_SECONDS = 210;
const FUEL_STOP_SECONDS = 1_200;
const AUTOMATIC_STOP_SECONDS = 1_860;
/** The time from about 8 NM out to the end of a simulated cross-country flight. */
const ARRIVAL_SECONDS = 540;

async function playFixes(page: Page, fixes: Fix[], seconds: number) {
  // As JSON text, thousands of fixes reach the page much faster than as an argument.
  await page.evaluate(
    (json) => window.preview.player.play(JSON.parse(json)),
    JSON.stringify(fixes)
  );
  await advanceFlight(page, seconds);
}

async function advanceFlight(page: Page, seconds: number) {
  await page.evaluate((value) => window.preview.player.advance(value), seconds);
}

async function downloadFile(page: Page, testId: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickVisible(page, testId)]);
  return download;
}

function getLogbookEntry(page: Page, title: string) {
  return page.getByTestId('flight-list').getByText(title, { exact: true });
}

test('after a briefing, circuits are recorded and saved without a tap', async ({ page }) => {
  const fixes = generateCircuitFlight({ startTime: 0, touchAndGoCount: 1 });
  await page.goto(PREVIEW_PATH);

  await test.step('briefing', async () => {
    await clickVisible(page, 'tab-planning');
    await page.getByTestId('station-search').fill('EDTY');
    await page.getByTestId('station-search').press('Enter');
    await expect(page.getByTestId('station-EDTY')).toContainText('VFR');
    await clickVisible(page, 'planning-view-flightComputer');
    const inputs = { course: '90', tas: '120', windFrom: '45', windSpeed: '40' };
    for (const [name, text] of Object.entries(inputs)) {
      await page.getByTestId(`field-${name}`).fill(text);
    }
    await expect(page.getByTestId('calculator-results')).toContainText('076°');
  });

  await test.step('circuits', async () => {
    await clickVisible(page, 'tab-map');
    await playFixes(page, fixes, CLIMB_SECONDS);
    await advanceFlight(page, 10);
    await expect(page.getByTestId('stop-recording')).toBeVisible();
    await advanceFlight(page, fixes.length);
    await advanceFlight(page, AUTOMATIC_STOP_SECONDS);
    await expect(page.getByTestId('start-recording')).toBeVisible();
  });

  await clickVisible(page, 'tab-logbook');
  await expect(getLogbookEntry(page, 'EDTY circuits')).toBeVisible();
  await expect(page.getByTestId('logbook-landings')).toHaveText('2');
});

test('a fuel stop and a diversion with a guided approach are logged as two flights', async ({
  page,
}) => {
  const { friedrichshafen24, mengen25, stuttgart25 } = RUNWAYS;
  const firstLeg = generateCrossCountryFlight({
    startTime: 0,
    from: friedrichshafen24,
    to: mengen25,
  });
  const secondLeg = generateCrossCountryFlight({ startTime: 0, from: mengen25, to: stuttgart25 });
  await page.goto(PREVIEW_PATH);

  await test.step('first leg and fuel stop', async () => {
    await clickVisible(page, 'start-recording');
    await page.waitForFunction(() => window.preview.services.location.isUpdatingInBackground());
    await playFixes(page, firstLeg, firstLeg.length);
    await advanceFlight(page, FUEL_STOP_SECONDS);
  });

  await test.step('diversion', async () => {
    await playFixes(page, secondLeg, secondLeg.length - ARRIVAL_SECONDS);
    await clickVisible(page, 'open-nearest', 'direct-to-EDDS');
    await expect(page.getByTestId('direct-to-target')).toHaveText('EDDS');
  });

  await test.step('approach', async () => {
    await clickVisible(page, 'open-approach', 'diagram-end-25', 'start-approach');
    await expect(page.getByTestId('approach-screen')).toBeVisible();
    await advanceFlight(page, ARRIVAL_SECONDS);
    expect(await page.evaluate(() => window.preview.services.speech.spokenTexts)).toEqual(
      expect.arrayContaining(['500', 'minimums'])
    );
    await clickVisible(page, 'back', 'stop-recording', 'dialog-confirm');
  });

  await clickVisible(page, 'tab-logbook');
  await expect(getLogbookEntry(page, 'EDNY → EDTM')).toBeVisible();
  await expect(getLogbookEntry(page, 'EDTM → EDDS')).toBeVisible();
});

test('a watch flight, with its corrections, moves to a new phone', async ({ page, browser }) => {
  const openFlight = (phone: Page) =>
    phone
      .getByTestId('flight-list')
      .getByText(/→|circuits/)
      .click();
  await page.goto(PREVIEW_PATH);

  await test.step('corrections', async () => {
    await clickVisible(page, 'tab-logbook');
    await page.evaluate(() => window.preview.services.watch.sendFlight('whole'));
    await openFlight(page);
    await clickVisible(page, 'flight-fuel');
    await page.getByTestId('fuel-amount').fill('42.5');
    await clickVisible(page, 'save-fuel');
    await expect(page.getByTestId('flight-fuel')).toContainText('42.5');
    await clickVisible(page, 'edit-flight');
    await page.getByTestId('edit-notes').fill('Gusty on final');
    await clickVisible(page, 'save-flight');
    await expect(page.getByTestId('flight-edit')).toBeHidden();
  });

  await test.step('review', async () => {
    expect((await downloadFile(page, 'export-gpx')).suggestedFilename()).toMatch(/\.gpx$/);
    await clickVisible(page, 'landing-0');
    await expect(page.getByTestId('debrief-side')).toBeVisible();
    await clickVisible(page, 'back', 'back', 'logbook-view-statistics');
    await expect(page.getByTestId('statistics-fuel')).toContainText(/4[23]/);
  });

  await clickVisible(page, 'tab-settings', 'settings-backup');
  const archivePath = await (await downloadFile(page, 'export-archive')).path();
  await page.close();

  const newPhone = await browser.newPage();
  await newPhone.goto(PREVIEW_PATH);
  await clickVisible(newPhone, 'tab-logbook', 'empty-restore');
  const [fileChooser] = await Promise.all([
    newPhone.waitForEvent('filechooser'),
    clickVisible(newPhone, 'import-backups'),
  ]);
  await fileChooser.setFiles(archivePath);
  await clickVisible(newPhone, 'close-report', 'back');
  await openFlight(newPhone);

  await expect(newPhone.getByTestId('flight-fuel')).toContainText('42.5');
  await expect(newPhone.getByTestId('flight-notes')).toContainText('Gusty on final');
  await clickVisible(newPhone, 'replay-flight');
  await expect(newPhone.getByTestId('scrub-bar')).toBeVisible();
  await newPhone.close();
});
