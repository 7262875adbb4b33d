import { toTrackPoint } from '@/aviation/fixes';
import { MS_PER_DAY } from '@/constants/time';
import { generateCircuitFlight, generateCrossCountryFlight } from '@/dev/simulation/generateFlight';
import type { TrackPoint } from '@/types/track';

import { clickVisible, openNewFlight, pressScrubBar } from '../replaySteps';
import type { Scene } from '../Scene';

const START_TIME = Date.parse('2026-06-13T09:00:00Z');
const WITHOUT_FLIGHTS = 'onboarded&scenario=none';
const UNSURVEYED_RUNWAY = {
  airportIdent: 'EDTH',
  threshold: { lat: 48.8039, lon: 9.9326 },
  courseTrueDeg: 254,
  elevationFt: 1424,
};

function createCrossCountry(dayIndex: number): TrackPoint[] {
  const startTime = START_TIME + dayIndex * MS_PER_DAY;
  return generateCrossCountryFlight({ startTime, via: [{ lat: 49.25, lon: 8.88 }] }).map(
    toTrackPoint
  );
}

export const scenes: Scene[] = [
  {
    name: 'replay',
    parameters: `${WITHOUT_FLIGHTS}&flights=2`,
    async run(page, capture) {
      await clickVisible(page, 'tab-logbook', 'flight-sample-1', 'replay-flight');
      await pressScrubBar(page, 0.5);
      await page.getByTestId('marker-airport-EDFM').filter({ visible: true }).first().waitFor();
      await capture('cross-country');
      await clickVisible(page, 'replay-play');
      await page.mouse.move((page.viewportSize()?.width ?? 0) * 0.7, 200);
      await page.mouse.wheel(0, -400);
      await page.getByTestId('replay-fit').waitFor();
      await pressScrubBar(page, 0.78);
      await capture('playing-zoomed');
      await clickVisible(page, 'back', 'back', 'flight-sample-2', 'replay-flight');
      await pressScrubBar(page, 0.4);
      await capture('circuits');
      await clickVisible(page, 'back', 'landing-2');
      await page.getByTestId('debrief-side').waitFor();
      await capture('debrief-circuits');
      await page.getByTestId('debrief-bias').scrollIntoViewIfNeeded();
      await capture('debrief-gates');
    },
  },
  {
    name: 'replay-incomplete',
    parameters: WITHOUT_FLIGHTS,
    async run(page, capture) {
      const withoutAltitude = createCrossCountry(0).map((point) => ({ ...point, altMsl: null }));
      await openNewFlight(
        page,
        'gap',
        withoutAltitude.filter((_, index) => index < 1000 || index > 1400)
      );
      await clickVisible(page, 'replay-flight');
      await pressScrubBar(page, 0.42);
      await capture('gap');
      await clickVisible(page, 'back', 'landing-0');
      await page.getByTestId('debrief-no-heights').waitFor();
      await capture('debrief-no-altitude');
      await clickVisible(page, 'back', 'back');

      await openNewFlight(
        page,
        'sparse',
        createCrossCountry(1).filter((_, index) => index % 20 === 0)
      );
      await clickVisible(page, 'landing-0');
      await page.getByTestId('debrief-tooSparse').waitFor();
      await capture('debrief-sparse');
      await clickVisible(page, 'back', 'back');

      const circuitOptions = { startTime: START_TIME + 2 * MS_PER_DAY, runway: UNSURVEYED_RUNWAY };
      await openNewFlight(
        page,
        'unsurveyed',
        generateCircuitFlight(circuitOptions).map(toTrackPoint)
      );
      await clickVisible(page, 'landing-0');
      await page.getByTestId('debrief-notSurveyed').waitFor();
      await capture('debrief-not-surveyed');
    },
  },
];
