import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'privacy',
    parameters: '',
    async run(page, capture) {
      await page.getByTestId('onboarding-continue').click();
      await page.getByTestId('open-privacy-policy').click();
      // A trial click waits for the modal to stop moving.
      await page.getByTestId('privacy-policy').getByTestId('back').click({ trial: true });
      await capture('top');
      await page.getByTestId('privacy-tiles').scrollIntoViewIfNeeded();
      await capture('middle');
      await page.getByTestId('privacy-deletion').scrollIntoViewIfNeeded();
      await capture('bottom');
    },
  },
];
