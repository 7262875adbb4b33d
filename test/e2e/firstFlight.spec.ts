import { expect, test } from '@playwright/test';

/** Longer than the cross-country scenario, which then stays parked. */
const SCENARIO_SECONDS = 2_760;
const CRUISE_SECONDS = 900;

test('a new pilot flies Direct-To, records, and finds the flight after a restart', async ({
  page,
}) => {
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await page.goto('/?scenario=crossCountry');

  await test.step('onboarding', async () => {
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('button', { name: 'Allow location' }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('button', { name: 'I understand and accept' }).click();
  });

  await test.step('Direct-To', async () => {
    await page.getByTestId('open-direct-to').click();
    await page.getByTestId('search-input').fill('stuttgart');
    await page.getByTestId('direct-to-EDDS').click();
    await expect(page.getByTestId('direct-to-target')).toHaveText('EDDS');
  });

  await test.step('flight', async () => {
    await page.getByTestId('start-recording').click();
    await expect(page.getByTestId('stop-recording')).toBeVisible();
    await page.evaluate((seconds) => window.preview.player.advance(seconds), CRUISE_SECONDS);
    await expect(page.getByTestId('ground-speed')).toHaveText(/^1\d\d\skt$/);
  });

  await test.step('restart in flight', async () => {
    await page.reload();
    await expect(page.getByTestId('direct-to-target')).toHaveText('EDDS');
    await expect(page.getByTestId('stop-recording')).toBeVisible();
  });

  await test.step('landing', async () => {
    await page.evaluate(
      (seconds) => window.preview.player.advance(seconds),
      SCENARIO_SECONDS - CRUISE_SECONDS
    );
    await page.getByTestId('stop-recording').click();
    await page.getByRole('button', { name: 'Stop and save' }).click();
    await expect(page.getByText('Flight saved to your logbook.')).toBeVisible();
  });

  await page.reload();
  await page.getByTestId('tab-logbook').click();
  await expect(page.getByText('EDFM → EDDS', { exact: true })).toBeVisible();
  await expect(page.getByTestId('logbook-landings')).toHaveText('1');
  expect(pageErrors).toEqual([]);
});
