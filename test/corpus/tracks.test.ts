import { readFileSync } from 'node:fs';

import { validateXML } from 'xmllint-wasm';

import { sliceByTime } from '@/aviation/flight-analysis/samples';
import { runWithoutPause } from '@/aviation/steps';
import { openBundledRepository } from '@/scripts/sqlite/openBundledRepository';
import { analyzeTrack } from '@/services/tracks/analyzeTrack';
import { detectTakeoff } from '@/services/tracks/detectTakeoff';
import { readTrackFile } from '@/services/tracks/readTrackFile';
import { writeGpx } from '@/services/tracks/writeGpx';
import { getCorpusPath } from '@/test/support/corpus';
import type { TrackPoint } from '@/types/track';

type Label = {
  file: string;
  original: string;
  kind: string;
  landingCountRange: [number, number];
  goAroundCount: number;
  takeoffAt: string | null;
  landingAt: string | null;
  fromIdent: string | null;
  toIdent: string | null;
  note: string;
};

const MAX_COUNTING_ERRORS = 3;
const TIME_TOLERANCE_SECONDS = 30;

const aviation = openBundledRepository();
const readCorpusText = (file: string) => readFileSync(getCorpusPath('tracks', file), 'utf8');
const readPoints = (file: string) => readTrackFile(readCorpusText(file));

const LABELS = (JSON.parse(readCorpusText('labels.json')) as Label[]).filter(
  ({ kind }) => kind !== 'helicopter'
);
const FLIGHT_LABELS = LABELS.filter(({ kind }) => kind !== 'non-flight');
const NON_FLIGHT_LABELS = LABELS.filter(({ kind }) => kind === 'non-flight');

function thinPoints(points: TrackPoint[], intervalMs: number) {
  const keptPoints = [points[0]];
  for (const point of points) {
    if (point.t - keptPoints.at(-1)!.t >= intervalMs) keptPoints.push(point);
  }
  return keptPoints;
}

function offsetAltitude(points: TrackPoint[], offsetFt: number) {
  return points.map((point) => ({
    ...point,
    altMsl: point.altMsl === null ? null : point.altMsl + offsetFt,
  }));
}

const VARIANTS: [string, (points: TrackPoint[]) => TrackPoint[]][] = [
  ['as recorded', (points) => points],
  ['thinned to 5 s', (points) => thinPoints(points, 5000)],
  ['150 ft higher', (points) => offsetAltitude(points, 150)],
  ['150 ft lower', (points) => offsetAltitude(points, -150)],
  [
    'without speed',
    (points) => points.map((point) => ({ ...point, speedKt: null, trackDeg: null })),
  ],
];

function getErrorSeconds(time: number | null | undefined, labelTime: string | null) {
  return time && labelTime ? Math.round((time - Date.parse(labelTime)) / 1000) : null;
}

function getTimeToleranceSeconds({ note }: Label) {
  return Number(/uncertain by about (\d+) s/.exec(note)?.[1] ?? TIME_TOLERANCE_SECONDS);
}

async function scoreTrack(label: Label, points: TrackPoint[]) {
  const flights = (await analyzeTrack(points, aviation)).map(({ summary }) => summary);
  const landings = flights.reduce((sum, flight) => sum + flight.landings, 0);
  const [minimum, maximum] = label.landingCountRange;
  return {
    flights: flights.length,
    landings,
    countingErrors: Math.max(0, minimum - landings, landings - maximum),
    goArounds: flights.flatMap(({ events }) => events).filter(({ kind }) => kind === 'goAround')
      .length,
    takeoffErrorSeconds: getErrorSeconds(flights[0]?.takeoffAt, label.takeoffAt),
    landingErrorSeconds: getErrorSeconds(flights.at(-1)?.landingAt, label.landingAt),
    fromIdent: flights[0]?.fromIdent ?? null,
    toIdent: flights.at(-1)?.toIdent ?? null,
  };
}

type Score = Awaited<ReturnType<typeof scoreTrack>>;

function formatRow([name, ...cells]: (string | number | null)[]) {
  return String(name).padEnd(42) + cells.map((cell) => String(cell ?? '-').padStart(11)).join('');
}

function printTable(title: string, scores: Map<Label, Score>) {
  const header = [
    title,
    'flights',
    'landings',
    'label',
    'go-arounds',
    'label',
    'takeoff s',
    'landing s',
    'from',
    'to',
  ];
  const rows = [...scores].map(([label, score]) => [
    label.file,
    score.flights,
    score.landings,
    [...new Set(label.landingCountRange)].join('-'),
    score.goArounds,
    label.goAroundCount,
    score.takeoffErrorSeconds,
    score.landingErrorSeconds,
    score.fromIdent,
    score.toIdent,
  ]);
  const total = `Counting errors: ${sumCountingErrors(scores)}`;
  process.stdout.write(`\n${[header, ...rows].map(formatRow).join('\n')}\n${total}\n`);
}

function sumCountingErrors(scores: Map<Label, Score>) {
  return [...scores.values()].reduce((sum, { countingErrors }) => sum + countingErrors, 0);
}

describe.each(VARIANTS)('tracks %s', (variantName, transform) => {
  const scores = new Map<Label, Score>();

  beforeAll(async () => {
    for (const label of LABELS) {
      scores.set(label, await scoreTrack(label, transform(await readPoints(label.file))));
    }
    printTable(`Tracks ${variantName}`, scores);
  });

  test(`have at most ${MAX_COUNTING_ERRORS} counting errors`, () => {
    expect(sumCountingErrors(scores)).toBeLessThanOrEqual(MAX_COUNTING_ERRORS);
  });

  test.each(NON_FLIGHT_LABELS)('$file holds no flight', (label) => {
    expect(scores.get(label)!.flights).toBe(0);
  });

  test.each(FLIGHT_LABELS)('$file has the labelled airports', (label) => {
    expect(scores.get(label)).toMatchObject({ fromIdent: label.fromIdent, toIdent: label.toIdent });
  });

  test.each(FLIGHT_LABELS)('$file has the labelled times', (label) => {
    const { takeoffErrorSeconds, landingErrorSeconds } = scores.get(label)!;
    for (const errorSeconds of [takeoffErrorSeconds, landingErrorSeconds]) {
      expect(Math.abs(errorSeconds ?? Infinity)).toBeLessThanOrEqual(
        getTimeToleranceSeconds(label)
      );
    }
  });
});

describe('originals', () => {
  const supportedLabels = LABELS.filter(({ original }) =>
    /(\.gpx|-g1000-.*|-g3x-.*)$/.test(original)
  );

  test.each(supportedLabels)('$original gives the flights of its CSV twin', async (label) => {
    const original = await scoreTrack(label, await readPoints(label.original));
    expect(original).toEqual(await scoreTrack(label, await readPoints(label.file)));
  });
});

describe('live takeoff detection', () => {
  /** Replays the track as the recorder sees it, and returns the time of the first detection. */
  async function findDetectionTime(points: TrackPoint[]) {
    for (const { t: now } of thinPoints(points, 10_000)) {
      const recentPoints = sliceByTime(points, now - 1_200_000, now);
      if (await detectTakeoff(recentPoints, aviation)) return now;
    }
    return null;
  }

  test.each(FLIGHT_LABELS)('finds the takeoff of $file within 90 s', async (label) => {
    const detectionTime = await findDetectionTime(await readPoints(label.file));
    const delaySeconds = getErrorSeconds(detectionTime, label.takeoffAt);
    expect(delaySeconds).toBeGreaterThanOrEqual(0);
    expect(delaySeconds).toBeLessThanOrEqual(90);
  });

  test.each(NON_FLIGHT_LABELS)('finds none in $file', async ({ file }) => {
    expect(await findDetectionTime(await readPoints(file))).toBeNull();
  });
});

test('an exported GPX file is valid against the GPX 1.1 schema', async () => {
  const points = await readPoints(FLIGHT_LABELS[0].file);
  const edgePoint = { ...points[0], lat: 1e-7, lon: 180, altMsl: null };
  const result = await validateXML({
    xml: runWithoutPause(
      writeGpx({ name: '<Zürich> & \u0001\uD800', points: [...points, edgePoint] })
    ),
    schema: readFileSync(getCorpusPath('gpx', 'gpx.xsd'), 'utf8'),
  });
  expect(result).toMatchObject({ valid: true, errors: [] });
});
