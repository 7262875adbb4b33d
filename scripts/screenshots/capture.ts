// Saves every scene in `scenes/` as screenshots/<variant>/<scene>-<step>.png.
// Options: --scene REGEX, --variant NAME[,NAME], and --url URL to use a running preview.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { type Browser, chromium } from '@playwright/test';
import { Semaphore } from 'async-mutex';

import { CHROMIUM_ARGUMENTS, findChromium } from '../preview/findChromium';
import { startPreviewServer } from '../preview/startPreviewServer';
import { runCommand } from '../runCommand';
import type { Scene } from './Scene';
import { VARIANTS } from './variants';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const ANIMATION_DURATION_MS = 600;
const LAUNCH_TIMEOUT_MS = 120_000;

function loadScenes(namePattern: RegExp): Scene[] {
  return (
    readdirSync(SCENE_DIRECTORY)
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- the file names are dynamic
      .flatMap((fileName): Scene[] => require(path.join(SCENE_DIRECTORY, fileName)).scenes)
      .filter((scene) => namePattern.test(scene.name))
  );
}

async function captureScene(
  browser: Browser,
  url: string,
  scene: Scene,
  variantName: string
): Promise<void> {
  const { insets, fontScalePercent, ...contextOptions } = VARIANTS[variantName];
  const context = await browser.newContext({
    ...contextOptions,
    deviceScaleFactor: 2,
    // Chromium applies text-size-adjust only when it emulates a phone.
    isMobile: fontScalePercent !== undefined,
  });
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.message}`));
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  async function capture(stepName: string): Promise<void> {
    const filePath = `screenshots/${variantName}/${scene.name}-${stepName}.png`;
    if (fontScalePercent) {
      await page.addStyleTag({ content: `* { text-size-adjust: ${fontScalePercent}% }` });
    }
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: filePath });
    console.log(filePath);
  }

  try {
    await page.goto(`${url}/?hidePanel&${scene.parameters ?? 'onboarded'}`, { timeout: 0 });
    await page
      .locator('#root [data-testid]:not([data-testid=loading])')
      .first()
      .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
    await scene.run(page, capture);
  } catch (error) {
    console.error(`Scene ${scene.name} failed in variant ${variantName}:`, error);
    await capture('failed');
    process.exitCode = 1;
  } finally {
    await context.close();
  }
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { scene: { type: 'string' }, variant: { type: 'string' }, url: { type: 'string' } },
  });
  const scenes = loadScenes(new RegExp(values.scene ?? ''));
  const variantNames = values.variant?.split(',') ?? Object.keys(VARIANTS);
  const unknownName = variantNames.find((name) => !(name in VARIANTS));
  if (unknownName) throw new Error(`Unknown variant "${unknownName}"`);

  const server = values.url ? { url: values.url, stop: () => {} } : await startPreviewServer();
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
  const pageSlots = new Semaphore(Math.max(1, availableParallelism() - 1));
  await Promise.all(
    variantNames.flatMap((variantName) =>
      scenes.map((scene) =>
        pageSlots.runExclusive(() => captureScene(browser, server.url, scene, variantName))
      )
    )
  );
  await browser.close();
  server.stop();
});
