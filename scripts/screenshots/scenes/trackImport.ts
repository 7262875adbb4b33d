import type { Page } from '@playwright/test';

import { toTrackPoint } from '@/aviation/fixes';
import { runWithoutPause } from '@/aviation/steps';
import { MS_PER_DAY } from '@/constants/time';
import { generateCircuitFlight, generateCrossCountryFlight } from '@/dev/simulation/generateFlight';
import { writeGpx } from '@/services/tracks/writeGpx';
import type { Fix } from '@/types/position';

import type { Scene } from '../Scene';

const START_TIME = Date.parse('2026-06-13T09:00:00Z');
const TAXI_FIX_COUNT = 100;

function toGpx(fixes: Fix[]): string {
  return runWithoutPause(writeGpx({ name: 'Sample', points: fixes.map(toTrackPoint) }));
}

async function pickFiles(page: Page, textsByName: Record<string, string>): Promise<void> {
  await page.getByTestId('add-flight').click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('logbook-import').click();
  const files = Object.entries(textsByName).map(([name, text]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  }));
  await (await fileChooser).setFiles(files);
}

export const scenes: Scene[] = [
  {
    name: 'track-import',
    parameters: 'onboarded&scenario=none',
    async run(page, capture) {
      const circuitFixes = generateCircuitFlight({ startTime: START_TIME });
      const circuits = toGpx(circuitFixes);
      await page.getByTestId('tab-logbook').click();

      await pickFiles(page, {
        'circuits.gpx': circuits,
        'Mannheim to Stuttgart, 14 June.gpx': toGpx(
          generateCrossCountryFlight({ startTime: START_TIME + MS_PER_DAY })
        ),
        'taxi to the pumps.gpx': toGpx(
          generateCircuitFlight({ startTime: 0 }).slice(0, TAXI_FIX_COUNT)
        ),
      });
      await page.getByTestId('track-import-results').waitFor();
      await capture('imported');
      await page.getByTestId('track-import-done').click();

      await pickFiles(page, {
        'circuits copy.gpx': circuits,
        'download.gpx': circuits.slice(0, circuits.length / 2),
        'spreadsheet.csv': 'time,lat,lon,altMslFt\n01/02/2026 10:00:00,49.1,9.8,1300',
        'tracklog.kml': '<kml></kml>',
      });
      await page.getByTestId('track-import-results').waitFor();
      await capture('skipped');
      await page.getByTestId('track-import-done').click();

      // The second file's read waits, which holds the progress on screen.
      await page.evaluate(`window.preview.services.files.pickFiles = async () =>
        ['log_260613_090112_EDTY.csv', 'log_260614_101530_EDFM.csv', 'log_260615_083001_EDDS.csv']
          .map((name, index) => ({
            name,
            sizeBytes: 0,
            readBytes: () => new Promise((resolve) => {
              window.finishRead = () => resolve(new Uint8Array());
              if (index !== 1) window.finishRead();
            }),
            release: () => undefined,
          }))`);
      await page.getByTestId('add-flight').click();
      await page.getByTestId('logbook-import').click();
      await page.getByText('log_260614_101530_EDFM.csv').waitFor();
      await capture('progress');

      await page.getByTestId('track-import-cancel').click();
      await page.evaluate('window.finishRead()');
      await page.getByTestId('track-import-results').waitFor();
      await capture('cancelled');
    },
  },
];
