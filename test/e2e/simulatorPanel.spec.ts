import { expect, test } from '@playwright/test';

test('the open simulator panel leaves the app the full width of the window', async ({ page }) => {
  await page.goto('/?onboarded');

  await page.getByTestId('dev-panel-toggle').click();

  const mapBox = await page.getByTestId('map-screen').boundingBox();
  expect(mapBox).toMatchObject({ x: 0, width: page.viewportSize()!.width });
});
