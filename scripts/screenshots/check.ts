// Shows each step of every scene in all languages, and lists the text that does not fit. The first
// step with each finding is saved in screenshots/clipped/. The options are in runScenes.ts.
import type { Page } from '@playwright/test';

import { LANGUAGES } from '@/types/settings';

import { runCommand } from '../runCommand';
import { findClippedTexts } from './findClippedTexts';
import { runScenes } from './runScenes';

const LAYOUT_DELAY_MS = 100;

const reportedFindings = new Set<string>();

async function changeDeviceLanguage(page: Page, languageTag: string): Promise<void> {
  await page.evaluate((tag) => window.preview.services.device.changeLanguage(tag), languageTag);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function checkStep(page: Page, stepPath: string): Promise<void> {
  for (const language of LANGUAGES) {
    await changeDeviceLanguage(page, language);
    const clippedTexts = await page.evaluate(findClippedTexts);
    const findings = new Set(clippedTexts.map(({ defect, text }) => `${defect}: ${text}`));
    const newFindings = [...findings].filter((finding) => !reportedFindings.has(finding));
    if (newFindings.length === 0) continue;

    for (const finding of newFindings) {
      reportedFindings.add(finding);
      console.log(`${stepPath} ${language} ${finding}`);
    }
    await page.screenshot({ path: `screenshots/clipped/${stepPath}-${language}.png` });
  }
  await changeDeviceLanguage(page, await page.evaluate(() => navigator.language));
}

runCommand(async () => {
  await runScenes(['small', 'largeText'], checkStep);
  console.log(`Findings: ${reportedFindings.size}`);
});
