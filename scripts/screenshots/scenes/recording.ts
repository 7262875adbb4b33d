import { startDirectTo } from '../mapSteps';
import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'recording',
    parameters: 'onboarded&scenario=circuits',
    async run(page, capture) {
      await page.getByTestId('start-recording').click();
      await page.getByTestId('stop-recording').waitFor();
      await page.evaluate(() => window.preview.player.advance(60));
      await page.getByTestId('stop-recording').click();
      await capture('confirm-stop');
      await page.getByTestId('dialog-confirm').click();
      await page.getByTestId('no-flight-dialog').waitFor();
      await capture('no-flight');
      await page.getByTestId('discard-recording').click();

      await page.evaluate(() => window.preview.player.advance(200));
      await page.getByTestId('stop-recording').waitFor();
      await capture('automatic');
      await page.getByTestId('toast').waitFor({ state: 'detached' });
      await page.evaluate(() => window.preview.player.advance(1800));
      await page.getByTestId('stop-recording').click();
      await page.getByTestId('dialog-confirm').click();
      await page.getByTestId('start-recording').waitFor();
      await page.getByTestId('toast').waitFor();
      await capture('saved');
    },
  },
  {
    name: 'recording-refused',
    parameters: 'onboarded&scenario=circuits',
    async run(page, capture) {
      await page.evaluate(`window.preview.services.location.startBackgroundUpdates = () =>
        Promise.reject(new Error('Background updates refused'))`);
      await page.getByTestId('start-recording').click();
      await page.getByTestId('recording-problem').waitFor();
      await page.getByTestId('marker-airport-EDTY').waitFor({ state: 'attached' });
      await capture('background');
    },
  },
  {
    name: 'recording-toast',
    parameters: 'onboarded&scenario=none&access=denied',
    // Without location access, each press on Record shows a toast with an action.
    async run(page, capture) {
      await startDirectTo(page, 'EDDS');
      await page.getByTestId('start-recording').click();
      await capture('map');
      for (const [name, openId, closeId] of [
        ['panel', 'open-layers', 'close-panel'],
        ['cockpit', 'open-cockpit', 'back'],
        ['page', 'open-approach', 'back'],
      ]) {
        await page.getByTestId('start-recording').click();
        await page.getByTestId(openId).click();
        await capture(name);
        await page.getByTestId(closeId).click();
      }
    },
  },
];
