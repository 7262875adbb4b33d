import { readFileSync } from 'node:fs';

import { debriefApproaches } from '@/aviation/debrief/debriefApproaches';
import { openBundledRepository } from '@/scripts/sqlite/openBundledRepository';
import { analyzeTrack } from '@/services/tracks/analyzeTrack';
import { readTrackFile } from '@/services/tracks/readTrackFile';
import { getCorpusPath } from '@/test/support/corpus';

const aviation = openBundledRepository();

async function debriefArrivals(fileName: string) {
  const points = await readTrackFile(readFileSync(getCorpusPath('tracks', fileName), 'utf8'));
  const [flight] = await analyzeTrack(points, aviation);
  const { events, toIdent } = flight.summary;
  const airportEvents = events.filter(({ airportIdent }) => airportIdent === toIdent);
  return debriefApproaches(airportEvents, flight.points, await aviation.getAirport(toIdent!));
}

test.each([
  ['circuits-foreflight-kgon.csv', 16],
  ['cross-country-alps-lszq-lszs.csv', 1],
])('every landing of %s crosses the threshold between 10 and 80 ft', async (fileName, count) => {
  const heightsFt = (await debriefArrivals(fileName)).map(
    ({ approach }) => approach!.gates[2].reading!.heightFt!
  );
  expect(heightsFt.filter((heightFt) => heightFt > 10 && heightFt < 80)).toHaveLength(count);
});

test('a phone whose altitude lags by hundreds of feet gives no heights', async () => {
  const [{ approach }] = await debriefArrivals('forced-landing-practice-android-ybaf.csv');
  expect(approach!.altitudeBiasFt).toBeNull();
});

test.each(['circuits-android-ybaf.csv', 'circuits-two-flights-android-ybaf.csv'])(
  'the lagging altitude of %s gives no threshold height above 60 ft in its first flight',
  async (fileName) => {
    const heightsFt = (await debriefArrivals(fileName)).flatMap(
      ({ approach }) => approach!.gates[2].reading!.heightFt ?? []
    );
    expect(Math.max(...heightsFt)).toBeLessThan(60);
  }
);
