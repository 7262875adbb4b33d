import {
  createApproach,
  type FlyableRunwayEnd,
  getRunwayNumber,
  isPlausibleCourse,
  listRunwayEnds,
} from '@/aviation/approach/runwayEnds';
import { getBearingTrueDeg, getDistanceNm } from '@/aviation/geodesy';
import { layOutDiagram, TAG_SIZE } from '@/modules/guidance/approach/setup/layOutDiagram';

import { openTestStorage } from '../../support/openTestStorage';

const CONFIRMED_07 = {
  runwayEnd: '07',
  threshold: { lat: 47.391, lon: 7.024 },
  thresholdElevFt: 1860,
  courseTrueDeg: 68,
};

async function getAirport(ident: string) {
  const { aviation } = await openTestStorage();
  return (await aviation.getAirport(ident))!;
}

test('an approach aims at the displaced threshold, with the length beyond it', async () => {
  const [end] = listRunwayEnds(await getAirport('EDDS'), []);

  expect(createApproach(end as FlyableRunwayEnd, 50)).toMatchObject({
    runwayEnd: '07',
    threshold: { lat: end.runway.thrLat, lon: end.runway.thrLon },
    runwayLengthM: 3045,
  });
});

test.each([{ thrLat: null }, { thrElevFt: null }, { isHeadingSurveyed: false }])(
  'an end with %o is an estimate',
  async (changes) => {
    const airport = await getAirport('EDDS');
    const runways = [{ ...airport.runways[0], ...changes }];

    expect(listRunwayEnds({ ...airport, runways }, [])[0].source).toBe('estimated');
  }
);

test('an estimated threshold is half a runway before the reference point', async () => {
  const airport = await getAirport('LSZQ');

  const { threshold } = listRunwayEnds(airport, [])[0].data;

  expect(getDistanceNm(threshold, airport) * 1852).toBeCloseTo(400);
  expect(getBearingTrueDeg(threshold, airport)).toBeCloseTo(73, 1);
});

test('confirming one end improves the estimate of the other, but does not confirm it', async () => {
  const [, end25] = listRunwayEnds(await getAirport('LSZQ'), [CONFIRMED_07]);

  expect(end25).toMatchObject({ source: 'estimated', data: { courseTrueDeg: 248 } });
  expect(getDistanceNm(end25.data.threshold, CONFIRMED_07.threshold) * 1852).toBeCloseTo(800);
});

test('an estimate from the opposite end allows for its displaced threshold', async () => {
  const airport = await getAirport('LSZQ');
  const [runway07, runway25] = airport.runways;
  const runways = [{ ...runway07, displacedThresholdM: 150 }, runway25];

  const [, end25] = listRunwayEnds({ ...airport, runways }, [CONFIRMED_07]);

  expect(getDistanceNm(end25.data.threshold, CONFIRMED_07.threshold) * 1852).toBeCloseTo(650);
});

test('an end that the pilot added cannot be adjusted to the opposite course', async () => {
  const airport = { ...(await getAirport('LSZQ')), runways: [] };

  const [{ runway }] = listRunwayEnds(airport, [CONFIRMED_07]);

  expect(isPlausibleCourse(runway, 248)).toBe(false);
});

test('a survey overrides an earlier confirmation', async () => {
  expect(listRunwayEnds(await getAirport('EDDS'), [CONFIRMED_07])[0].source).toBe('surveyed');
});

test.each([
  [72, '07'],
  [3, '36'],
  [357, '36'],
  [-12, '35'],
])('a magnetic course of %i° is runway %s', (courseDeg, expectedNumber) => {
  expect(getRunwayNumber(courseDeg)).toBe(expectedNumber);
});

describe('the field diagram', () => {
  const size = { width: 334, height: 280 };

  test('puts the tag of runway 07 west of that of runway 25', async () => {
    const [end07, end25] = layOutDiagram(listRunwayEnds(await getAirport('EDDS'), []), size);

    expect(end07.tag.x).toBeLessThan(end25.tag.x);
  });

  test('keeps the tags of parallel runways apart', async () => {
    const diagram = layOutDiagram(listRunwayEnds(await getAirport('KORD'), []), size);
    const tags = diagram.filter(({ isTagCrowded }) => !isTagCrowded).map(({ tag }) => tag);

    const overlappingTags = tags.filter((tag) =>
      tags.some(
        (other) =>
          other !== tag &&
          Math.abs(other.x - tag.x) < TAG_SIZE.width &&
          Math.abs(other.y - tag.y) < TAG_SIZE.height
      )
    );

    expect(tags.length).toBeGreaterThan(4);
    expect(overlappingTags).toEqual([]);
  });
});
