import { getThresholdOffset } from '@/aviation/approach/glidepath';
import { debriefApproaches } from '@/aviation/debrief/debriefApproaches';
import { toTrackPoint } from '@/aviation/fixes';
import { STUTTGART_25 } from '@/dev/simulation/approachFixes';
import { generateCircuitFlight, generateCrossCountryFlight } from '@/dev/simulation/generateFlight';
import { openBundledRepository } from '@/scripts/sqlite/openBundledRepository';
import { analyzeTrack } from '@/services/tracks/analyzeTrack';
import { TEST_TIME } from '@/test/support/openTestStorage';
import type { Airport } from '@/types/airport';
import type { FlightEvent, TrackPoint } from '@/types/track';

const FEET_PER_NM_AT_3_DEG = 318.4;

const aviation = openBundledRepository();

let points: TrackPoint[];
let landing: FlightEvent;
let stuttgart: Airport;

/** Replaces the simulated altitude, which drifts, with an exact 3° path down to the runway. */
function placeOnGlidepath(point: TrackPoint) {
  const { distanceNm } = getThresholdOffset(STUTTGART_25, point);
  const heightFt = Math.max(0, 50 + distanceNm * FEET_PER_NM_AT_3_DEG);
  return { ...point, altMsl: STUTTGART_25.thresholdElevFt + heightFt };
}

beforeAll(async () => {
  const fixes = generateCrossCountryFlight({ startTime: TEST_TIME });
  const [flight] = await analyzeTrack(fixes.map(toTrackPoint), aviation);
  points = flight.points.map(placeOnGlidepath);
  landing = flight.summary.events.at(-1)!;
  const airport = (await aviation.getAirport('EDDS'))!;
  const thrElevFt = STUTTGART_25.thresholdElevFt;
  stuttgart = { ...airport, runways: airport.runways.map((runway) => ({ ...runway, thrElevFt })) };
});

function debriefLanding(track = points, airport: Airport | null = stuttgart) {
  return debriefApproaches([landing], track, airport)[0];
}

function getReadings(track = points) {
  return debriefLanding(track).approach!.gates.map(({ reading }) => reading!);
}

function offsetAltitudes(getOffsetFt: (point: TrackPoint) => number) {
  return points.map((point) => ({ ...point, altMsl: point.altMsl! + getOffsetFt(point) }));
}

test('a 3° final is on the path at every gate', () => {
  const errorsFt = getReadings().map(({ pathErrorFt }) => Math.abs(pathErrorFt!));
  expect(Math.max(...errorsFt)).toBeLessThan(3);
});

test('a 3° final passes 500 ft at 1.4 NM, 200 ft at 0.5 NM and then the threshold', () => {
  const distancesNm = getReadings().map(({ distanceToGoNm }) => distanceToGoNm);
  expect(distancesNm).toEqual([1.41, 0.47, 0].map((distanceNm) => expect.closeTo(distanceNm, 1)));
});

test('the sink rate on a 3° final is 5.3 times the ground speed', () => {
  const [{ sinkRateFpm, speedKt }] = getReadings();
  expect(Math.abs(sinkRateFpm! - 5.3 * speedKt!)).toBeLessThan(30);
});

test('a constant altitude error does not change the heights', () => {
  const [, , threshold] = getReadings(offsetAltitudes(() => 160));
  expect(threshold.heightFt).toBeCloseTo(getReadings()[2].heightFt!);
});

test('an uphill runway is not taken for an altitude error', () => {
  const runways = stuttgart.runways.map((runway) =>
    runway.endIdent === '07' ? { ...runway, thrElevFt: runway.thrElevFt! + 100 } : runway
  );
  const landingLengthNm = debriefLanding().approach!.runway.runwayLengthM! / 1852;
  const track = offsetAltitudes(
    (point) =>
      (100 * Math.max(0, -getThresholdOffset(STUTTGART_25, point).distanceNm)) / landingLengthNm
  );
  expect(debriefLanding(track, { ...stuttgart, runways }).approach!.altitudeBiasFt).toBeCloseTo(
    0,
    0
  );
});

test('altitude that still falls on the runway gives no heights', () => {
  const { approach } = debriefLanding(offsetAltitudes(({ t }) => (landing.t - t) / 200));
  expect(approach!.points.filter(({ heightFt }) => heightFt !== null)).toEqual([]);
});

/** Gives each point the altitude that the aircraft had `pointCount` seconds earlier. */
function delayAltitudes(track: TrackPoint[], pointCount: number) {
  return track.map((point, index) => ({
    ...point,
    altMsl: track[Math.max(0, index - pointCount)].altMsl,
  }));
}

async function debriefCircuits(delaySeconds: number) {
  const fixes = generateCircuitFlight({ startTime: TEST_TIME, touchAndGoCount: 3 });
  const track = delayAltitudes(fixes.map(toTrackPoint), delaySeconds);
  const [flight] = await analyzeTrack(track, aviation);
  return debriefApproaches(flight.summary.events, flight.points, await aviation.getAirport('EDTY'));
}

test('circuits whose altitude does not lag all have heights', async () => {
  const debriefs = await debriefCircuits(0);
  expect(debriefs.filter(({ approach }) => approach!.altitudeBiasFt === null)).toEqual([]);
});

test.each(['touchAndGo', 'fullStop'])(
  'a %s whose altitude lags by 8 s gives no heights',
  async (kind) => {
    const debrief = (await debriefCircuits(8)).find(({ event }) => event.kind === kind);
    expect(debrief!.approach!.altitudeBiasFt).toBeNull();
  }
);

test('a ground roll an hour earlier does not correct a go-around', () => {
  const shiftMs = 3_600_000;
  const laterPoints = points.map((point) => ({ ...point, t: point.t + shiftMs }));
  const goAround = { ...landing, kind: 'goAround' as const, t: landing.t + shiftMs };
  const [, second] = debriefApproaches([landing, goAround], [...points, ...laterPoints], stuttgart);
  expect(second.approach!.altitudeBiasFt).toBeNull();
});

test('a go-around is corrected by the ground roll of a landing', () => {
  const goAround = { ...landing, kind: 'goAround' as const, t: landing.t - 10_000 };
  const [first, second] = debriefApproaches(
    [goAround, landing],
    offsetAltitudes(() => 160),
    stuttgart
  );
  expect(first.approach!.altitudeBiasFt).toBe(second.approach!.altitudeBiasFt);
});

test('a gate within a gap has no reading', () => {
  const track = points.filter(({ t }) => t < landing.t - 120_000 || t > landing.t - 60_000);
  expect(getReadings(track).map((reading) => reading !== null)).toEqual([false, true, true]);
});

test('one point every 20 seconds is too sparse', () => {
  expect(debriefLanding(points.filter((_, index) => index % 20 === 0)).problem).toBe('tooSparse');
});

test('a threshold without a surveyed elevation is refused', () => {
  const runways = stuttgart.runways.map((runway) => ({ ...runway, thrElevFt: null }));
  expect(debriefLanding(points, { ...stuttgart, runways }).problem).toBe('notSurveyed');
});

test('a landing away from any airport has no runway', () => {
  expect(debriefLanding(points, null).problem).toBe('runwayUnknown');
});

test('a track beside the runway does not cross its threshold', () => {
  const track = points.map((point) => ({ ...point, lat: point.lat + 0.005 }));
  expect(debriefLanding(track).problem).toBe('thresholdNotCrossed');
});

test('each circuit is traced over its own threshold crossing', async () => {
  const endsNearEvent = (await debriefCircuits(0)).map(
    ({ event, approach }) => Math.abs(approach!.points.at(-1)!.t - event.t) < 30_000
  );
  expect(endsNearEvent).toEqual([true, true, true, true]);
});
