import { screen } from '@testing-library/react-native';

import { toTrackPoint } from '@/aviation/fixes';
import { generateCircuitFlight } from '@/dev/simulation/generateFlight';
import type { TrackPoint } from '@/types/track';

import { getMapScene } from '../fakes/FakeMapRenderer';
import { createTestFlight } from '../support/createTestFlight';
import { renderFlightDetail } from '../support/logbook';
import { TEST_TIME } from '../support/openTestStorage';
import { createTestServices, pressByTestId, renderApp } from '../support/renderApp';

const CIRCUITS = generateCircuitFlight({ startTime: TEST_TIME, touchAndGoCount: 2 }).map(
  toTrackPoint
);

async function renderDebrief(points: TrackPoint[]) {
  const services = createTestServices();
  const { logbook } = await services.openStorage();
  await logbook.addTrack({ id: 'circuits', source: 'phone', points });
  await renderApp(services);
  for (const testId of ['tab-logbook', 'flight-circuits', 'landing-1']) await pressByTestId(testId);
  await screen.findByTestId('debrief-top');
}

test('a landing opens selected, over the other approaches of the lesson', async () => {
  await renderDebrief(CIRCUITS);
  expect(screen.getByTestId('debrief-approach-1')).toBeChecked();
  expect(screen.getAllByTestId('debrief-side-other')).toHaveLength(2);
  expect(screen.getAllByTestId('debrief-top-other')).toHaveLength(2);
});

test('choosing another approach highlights its line', async () => {
  await renderDebrief(CIRCUITS);
  const firstApproachPath = screen.getAllByTestId('debrief-side-other')[0].props.d;
  await pressByTestId('debrief-approach-0');
  expect(screen.getByTestId('debrief-side-selected')).toHaveProp('d', firstApproachPath);
});

test('each gate shows ground speed and sink rate', async () => {
  await renderDebrief(CIRCUITS);
  for (const gate of ['500', '200', 'threshold']) {
    expect(screen.getByTestId(`gate-${gate}-speed`)).toHaveTextContent(/^[67]\d\skt$/);
    expect(screen.getByTestId(`gate-${gate}-sinkRate`)).toHaveTextContent(/^[2-6]\d0\sfpm$/);
  }
});

test('the altitude correction is stated', async () => {
  await renderDebrief(CIRCUITS.map((point) => ({ ...point, altMsl: point.altMsl! + 150 })));
  expect(screen.getByTestId('debrief-bias')).toHaveTextContent(/read 1[3-6]\d ft high/);
});

test('without altitude, a notice replaces the side view', async () => {
  await renderDebrief(CIRCUITS.map((point) => ({ ...point, altMsl: null })));
  expect(screen.getByTestId('debrief-no-heights')).toBeOnTheScreen();
  expect(screen.queryByTestId('debrief-side')).toBeNull();
});

test('without altitude, the table has no rows for heights', async () => {
  await renderDebrief(CIRCUITS.map((point) => ({ ...point, altMsl: null })));
  expect(screen.queryAllByTestId(/^gate-.*-(sinkRate|pathError)$/)).toEqual([]);
});

test('the replay of an approach opens two minutes before its landing', async () => {
  await renderFlightDetail(createTestFlight(), { pointCount: 4000 });
  await pressByTestId('landing-0');
  await pressByTestId('replay-approach');
  expect(await screen.findByTestId('replay-time')).toHaveTextContent('14:51:00 UTC');
});

test('the replay of an approach opens closer than the whole flight', async () => {
  await renderFlightDetail(createTestFlight(), { pointCount: 4000 });
  await pressByTestId('landing-0');
  await pressByTestId('replay-approach');
  const approachZoom = getMapScene().camera.zoom;
  await pressByTestId('replay-fit');
  expect(getMapScene().camera.zoom).toBeLessThan(approachZoom - 2);
});

test('without points on the final, the debrief says so and draws nothing', async () => {
  await renderFlightDetail(createTestFlight(), { pointCount: 10 });
  await pressByTestId('landing-0');
  expect(await screen.findByText('Too few GPS points')).toBeOnTheScreen();
  expect(screen.queryByTestId('debrief-top')).toBeNull();
});
