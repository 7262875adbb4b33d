import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'settings',
    async run(page, capture) {
      await page.getByTestId('tab-settings').click();
      await capture('top');
    },
  },
];
