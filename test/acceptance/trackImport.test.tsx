import { screen } from '@testing-library/react-native';

import { toTrackPoint } from '@/aviation/fixes';
import { runWithoutPause } from '@/aviation/steps';
import { generateCircuitFlight } from '@/dev/simulation/generateFlight';
import { writeGpx } from '@/services/tracks/writeGpx';
import { flushPendingWork, pressByTestId, renderApp } from '@/test/support/renderApp';

const POINTS = generateCircuitFlight({ startTime: Date.parse('2026-06-01T10:00:00Z') }).map(
  toTrackPoint
);

async function importFiles(files: { name: string; text: string }[]) {
  const services = await renderApp();
  services.files.queuePickedFiles(files);
  await pressByTestId('tab-logbook');
  await pressByTestId('add-flight');
  await pressByTestId('logbook-import');
}

test('an imported track is reported with its date, airports and landings', async () => {
  await importFiles([
    { name: 'circuits.gpx', text: runWithoutPause(writeGpx({ name: '', points: POINTS })) },
  ]);
  expect(await screen.findByText('1 flight imported')).toBeOnTheScreen();
  await flushPendingWork();
  expect(screen.getByTestId('track-import-added')).toHaveTextContent(
    /EDTY circuits\s*1 Jun 2026 · 4 landings/
  );
});

test('a broken file is reported with its cause and line', async () => {
  await importFiles([
    { name: 'track.csv', text: 'time,lat,lon,altMslFt\n2026-06-01T10:00:00Z,49,9,high' },
  ]);
  expect(await screen.findByText('No flights imported')).toBeOnTheScreen();
  expect(screen.getByText('Line 2: “high” is not a number.')).toBeOnTheScreen();
});

test('a track without a flight says so', async () => {
  const text = runWithoutPause(writeGpx({ name: '', points: POINTS.slice(0, 100) }));
  await importFiles([{ name: 'taxi.gpx', text }]);
  expect(await screen.findByText('This track holds no flight.')).toBeOnTheScreen();
});

test('cancelling the picker shows no dialog', async () => {
  await importFiles([]);
  expect(screen.queryByTestId(/^track-import-/)).toBeNull();
});

test('a file that failed is listed first', async () => {
  await importFiles([
    { name: 'taxi.csv', text: 'time,lat,lon,altMslFt\n2026-06-01T10:00:00Z,49,9,1000' },
    { name: 'track.kml', text: '<kml></kml>' },
  ]);
  const rows = await screen.findAllByTestId(/track-import-(invalid|noFlight)/);
  expect(rows.map(({ props }) => props.testID)).toEqual([
    'track-import-invalid',
    'track-import-noFlight',
  ]);
});
