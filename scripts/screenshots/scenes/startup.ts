import type { Page } from '@playwright/test';

import type { Scene } from '../Scene';

const DAMAGE_SCHEMA = `
  PRAGMA writable_schema = ON;
  UPDATE sqlite_master SET sql = 'CREATE garbage' WHERE name = 'preferences'`;

async function restartAfterSql(page: Page, sql: string): Promise<void> {
  await page.evaluate(async (statements) => {
    const { userDatabase } = await window.preview.services.openStorage();
    await userDatabase.execute(statements);
  }, sql);
  await page.reload();
}

export const scenes: Scene[] = [
  {
    name: 'startup-newer',
    async run(page, capture) {
      await restartAfterSql(page, 'PRAGMA user_version = 99');
      await page.getByTestId('newer-database').waitFor();
      await capture('database');
    },
  },
  {
    name: 'startup-damaged',
    async run(page, capture) {
      await restartAfterSql(page, DAMAGE_SCHEMA);
      await page.getByTestId('damaged-database').waitFor();
      await capture('database');
      await page.getByTestId('restore-backups').click();
      await page.getByTestId('startup-continue').waitFor();
      await capture('restored');
    },
  },
  {
    name: 'startup-storage',
    async run(page, capture) {
      await page.route(/\.db(\?|$)/, (route) => route.abort());
      await page.reload();
      await page.getByTestId('startup-failed').waitFor();
      await capture('failure');
    },
  },
  {
    name: 'startup-crash',
    parameters: '',
    async run(page, capture) {
      await page.getByTestId('onboarding-continue').click();
      await page.getByTestId('onboarding-continue').click();
      await page.evaluate(() => {
        window.preview.services.MapRenderer = () => {
          throw new Error('Simulated render failure');
        };
      });
      await page.getByTestId('accept-disclaimers').click();
      await page.getByTestId('crash-view').waitFor();
      await capture('view');
    },
  },
];
