import { toTrackPoint } from '@/aviation/fixes';
import { generateCircuitFlight, generateCrossCountryFlight } from '@/dev/simulation/generateFlight';
import { openBundledRepository } from '@/scripts/sqlite/openBundledRepository';
import { analyzeTrack } from '@/services/tracks/analyzeTrack';
import { detectTakeoff } from '@/services/tracks/detectTakeoff';

const aviation = openBundledRepository();
const startTime = Date.parse('2026-06-01T10:00:00Z');

async function summarizeCircuits(endsWithFullStop: boolean) {
  const fixes = generateCircuitFlight({ startTime, touchAndGoCount: 3, endsWithFullStop });
  const flights = await analyzeTrack(fixes.map(toTrackPoint), aviation);
  return flights.map(({ summary }) => summary);
}

test('check 7: three touch-and-goes give 3 landings and 3 patterns', async () => {
  expect(await summarizeCircuits(false)).toMatchObject([{ landings: 3, patternCount: 3 }]);
});

test('check 7: a further circuit to a full stop makes both 4', async () => {
  expect(await summarizeCircuits(true)).toMatchObject([
    { takeoffs: 4, landings: 4, patternCount: 4 },
  ]);
});

test('a cross-country flight names its airports and runways', async () => {
  const points = generateCrossCountryFlight({ startTime }).map(toTrackPoint);
  const [{ summary }] = await analyzeTrack(points, aviation);
  expect(summary.events).toMatchObject([
    { kind: 'takeoff', airportIdent: 'EDFM', runwayEndIdent: '09' },
    { kind: 'fullStop', airportIdent: 'EDDS', runwayEndIdent: '25' },
  ]);
});

test('a live takeoff is detected within 45 s of liftoff', async () => {
  const points = generateCrossCountryFlight({ startTime }).map(toTrackPoint);
  const [{ summary }] = await analyzeTrack(points, aviation);
  const recentPoints = points.filter(({ t }) => t <= summary.takeoffAt! + 45_000);
  expect(await detectTakeoff(recentPoints, aviation)).toEqual({
    liftoffAt: summary.takeoffAt,
    taxiStartAt: summary.blockOff,
  });
});
