import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { getThresholdOffset } from '@/aviation/approach/glidepath';
import {
  createApproach,
  type FlyableRunwayEnd,
  listRunwayEnds,
} from '@/aviation/approach/runwayEnds';
import type { Approach } from '@/types/navigation';
import type { Fix } from '@/types/position';

import { collectCallouts } from '../support/collectCallouts';
import { getCorpusPath } from '../support/corpus';
import { openTestStorage } from '../support/openTestStorage';

type Row = Pick<Fix, 'lat' | 'lon' | 'altMslFt' | 'speedKt'> & {
  time: Date;
  trackDeg: number | null;
};

function readFixes(): Fix[] {
  const text = readFileSync(getCorpusPath('tracks', 'circuits-foreflight-kgon.csv'), 'utf8');
  const { data } = Papa.parse<Row>(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  return data.map(({ time, trackDeg, ...values }) => ({
    ...values,
    t: time.getTime(),
    trackTrueDeg: trackDeg,
    horizontalAccuracyM: null,
    verticalAccuracyFt: null,
  }));
}

/** Returns the time of each pass over the threshold. */
function findCrossingTimes(approach: Approach, fixes: Fix[]) {
  const offsets = fixes.map((fix) => getThresholdOffset(approach, fix));
  return fixes
    .filter((_, index) => {
      const { distanceNm, crossTrackNm } = offsets[index];
      return offsets[index - 1]?.distanceNm > 0 && distanceNm <= 0 && Math.abs(crossTrackNm) < 0.1;
    })
    .map(({ t }) => t);
}

/** Replays the whole flight, and returns the spoken texts of each circuit. */
async function replayCircuits(runwayEnd: string) {
  const { aviation } = await openTestStorage();
  const ends = listRunwayEnds((await aviation.getAirport('KGON'))!, []);
  const end = ends.find(({ runway }) => runway.endIdent === runwayEnd) as FlyableRunwayEnd;
  const approach = createApproach(end, 50);
  const fixes = readFixes();
  const callouts = await collectCallouts(approach, fixes);
  const endTimes = [...findCrossingTimes(approach, fixes), Infinity];
  const periods = endTimes.map((endTime, index) =>
    callouts
      .filter(({ t }) => t > (endTimes[index - 1] ?? 0) && t <= endTime)
      .map(({ text }) => text)
  );
  return { circuits: periods.slice(0, -1), afterLastCircuit: periods.at(-1) };
}

test('each callout plays at most once in each of the 16 circuits to runway 23', async () => {
  const { circuits } = await replayCircuits('23');

  expect(circuits).toHaveLength(16);
  expect(circuits).toEqual(circuits.map((texts) => [...new Set(texts)]));
});

test('the callouts re-arm for every circuit', async () => {
  const { circuits } = await replayCircuits('23');

  expect(circuits.filter((texts) => texts.includes('glideslope'))).toHaveLength(16);
});

test('"minimums" plays in the 14 circuits that are on final at 200 ft', async () => {
  const { circuits } = await replayCircuits('23');

  expect(circuits.filter((texts) => texts.includes('minimums'))).toHaveLength(14);
});

test.each(['05', '15', '33'])(
  'guidance to the unused runway %s stays silent',
  async (runwayEnd) => {
    expect(await replayCircuits(runwayEnd)).toEqual({ circuits: [], afterLastCircuit: [] });
  }
);
