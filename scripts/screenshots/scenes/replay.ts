import type { Page } from '@playwright/test';

import { normalizeSignedAngle } from '@/aviation/angles';
import { toTrackPoint } from '@/aviation/fixes';
import { MS_PER_DAY } from '@/constants/time';
import { generateCircuitFlight, generateCrossCountryFlight } from '@/dev/simulation/generateFlight';
import type { TrackPoint } from '@/types/track';

import { clickVisible, openNewFlight, pressScrubBar, selectMetricUnits } from '../replaySteps';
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

/** Ten hours from Fiji to Samoa, across the antimeridian and midnight. */
function createFerryFlight(): TrackPoint[] {
  // The generator cannot cross the antimeridian, so it flies further west.
  const shiftDeg = 20;
  const shiftWest = (lon: number): number => normalizeSignedAngle(lon - shiftDeg);
  return generateCrossCountryFlight({
    startTime: Date.parse('2026-06-20T19:00:00Z'),
    from: {
      airportIdent: 'NFFN',
      threshold: { lat: -17.7728, lon: shiftWest(177.429) },
      courseTrueDeg: 34,
      elevationFt: 18,
    },
    to: {
      airportIdent: 'NSFA',
      threshold: { lat: -13.8301, lon: shiftWest(-172.022) },
      courseTrueDeg: 89,
      elevationFt: 58,
    },
    via: [{ lat: -21.2, lon: shiftWest(-175.2) }],
    cruiseAltitudeFt: 7500,
    cruiseSpeedKt: 85,
  }).map((fix) => toTrackPoint({ ...fix, lon: normalizeSignedAngle(fix.lon + shiftDeg) }));
}

/** Makes every read of a track evaluate `promiseSource`. */
async function replaceTrackReads(page: Page, promiseSource: string): Promise<void> {
  await page.evaluate(`window.preview.services.openStorage().then(({ logbook }) => {
    logbook.getTrack = () => ${promiseSource};
  })`);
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
      await page.getByTestId('replay-approach').scrollIntoViewIfNeeded();
      await capture('debrief-gates');
      await clickVisible(page, 'replay-approach');
      await page.getByTestId('scrub-bar').waitFor();
      await capture('approach');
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
      await clickVisible(page, 'back', 'back');

      const offsetPoints = createCrossCountry(3).map((point) => ({
        ...point,
        lat: point.lat + 0.0025,
      }));
      await openNewFlight(page, 'offset', offsetPoints);
      await clickVisible(page, 'landing-0');
      await page.getByTestId('debrief-thresholdNotCrossed').waitFor();
      await capture('debrief-not-crossed');
      await clickVisible(page, 'back', 'back');

      const fieldPoints = createCrossCountry(4).map((point) => ({
        ...point,
        lat: point.lat - 0.2,
      }));
      await openNewFlight(page, 'field', fieldPoints);
      await clickVisible(page, 'landing-0');
      await page.getByTestId('debrief-runwayUnknown').waitFor();
      await capture('debrief-runway-unknown');
      await clickVisible(page, 'back', 'back');

      await openNewFlight(page, 'partial', createCrossCountry(5).slice(1000));
      await page.getByTestId('partial-recording').waitFor();
      await capture('starts-in-air');
    },
  },
  {
    name: 'replay-ferry',
    parameters: WITHOUT_FLIGHTS,
    async run(page, capture) {
      await selectMetricUnits(page);
      await openNewFlight(page, 'ferry', createFerryFlight());
      await page.getByTestId('replay-flight').waitFor();
      await capture('detail');
      await clickVisible(page, 'replay-flight');
      await pressScrubBar(page, 0.55);
      await capture('map');
      await clickVisible(page, 'back', 'landing-0');
      await page.getByTestId('debrief-screen').waitFor();
      await capture('debrief');
    },
  },
  {
    name: 'replay-unavailable',
    parameters: `${WITHOUT_FLIGHTS}&flights=1`,
    async run(page, capture) {
      await clickVisible(page, 'tab-logbook');
      await replaceTrackReads(page, "Promise.reject(new Error('disk I/O error'))");
      await clickVisible(page, 'flight-sample-1');
      await page.getByTestId('replay-flight').waitFor();
      await capture('detail');
      await clickVisible(page, 'replay-flight');
      await capture('error');
      await clickVisible(page, 'back');

      await replaceTrackReads(page, 'Promise.resolve([])');
      await clickVisible(page, 'replay-flight');
      await page.getByTestId('replay-no-track').waitFor();
      await capture('no-track');
      await clickVisible(page, 'back', 'back');

      await replaceTrackReads(page, 'new Promise(() => {})');
      await clickVisible(page, 'flight-sample-1');
      await capture('loading');
    },
  },
];
