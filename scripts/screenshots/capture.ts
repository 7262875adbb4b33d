// Saves every scene as screenshots/<variant>/<scene>-<step>.png. The options are in runScenes.ts.
import { runCommand } from '../runCommand';
import { runScenes } from './runScenes';
import { VARIANTS } from './variants';

runCommand(() =>
  runScenes(Object.keys(VARIANTS), async (page, stepPath) => {
    const filePath = `screenshots/${stepPath}.png`;
    await page.screenshot({ path: filePath });
    console.log(filePath);
  })
);
