import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { type Browser, chromium, type Page } from '@playwright/test';
import { Semaphore } from 'async-mutex';

import type { Scene } from './Scene';
import { VARIANTS } from './variants';
import { CHROMIUM_ARGUMENTS, findChromium } from '../preview/findChromium';
import { startPreviewServer } from '../preview/startPreviewServer';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const ANIMATION_DURATION_MS = 600;
const LAUNCH_TIMEOUT_MS = 120_000;

/** `stepPath` is `<variant>/<scene>-<step>`. */
type StepHandler = (page: Page, stepPath: string) => Promise<void>;

type Run = { browser: Browser; url: string; handleStep: StepHandler };

function loadScenes(namePattern: RegExp): Scene[] {
  return (
    readdirSync(SCENE_DIRECTORY)
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- the file names are dynamic
      .flatMap((fileName): Scene[] => require(path.join(SCENE_DIRECTORY, fileName)).scenes)
      .filter((scene) => namePattern.test(scene.name))
  );
}

async function runScene(
  { browser, url, handleStep }: Run,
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
    if (fontScalePercent) {
      await page.addStyleTag({ content: `* { text-size-adjust: ${fontScalePercent}% }` });
    }
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await handleStep(page, `${variantName}/${scene.name}-${stepName}`);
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

/**
 * Calls `handleStep` at each step of the scenes in `scenes/`. The command line's options are
 * --scene REGEX, --variant NAME[,NAME], and --url URL to use a running preview.
 */
export async function runScenes(
  defaultVariantNames: string[],
  handleStep: StepHandler
): Promise<void> {
  const { values } = parseArgs({
    options: { scene: { type: 'string' }, variant: { type: 'string' }, url: { type: 'string' } },
  });
  const scenes = loadScenes(new RegExp(values.scene ?? ''));
  const variantNames = values.variant?.split(',') ?? defaultVariantNames;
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
        pageSlots.runExclusive(() =>
          runScene({ browser, url: server.url, handleStep }, scene, variantName)
        )
      )
    )
  );
  await browser.close();
  server.stop();
}
