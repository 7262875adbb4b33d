import { fireEvent, screen } from '@testing-library/react-native';

import type { FlightRecord } from '@/types/flight';
import type { Settings } from '@/types/settings';

import { createTestPoints } from './createTestFlight';
import { createTestServices, flushPendingWork, pressByTestId, renderApp } from './renderApp';

type Options = {
  services?: ReturnType<typeof createTestServices>;
  settings?: Partial<Settings>;
  pointCount?: number;
};

/** Launches the app with `records` in its logbook, and opens the Logbook tab. */
export async function renderLogbook(
  records: FlightRecord[],
  { services = createTestServices(), settings, pointCount = 0 }: Options = {}
) {
  const storage = await services.openStorage();
  for (const record of records)
    await storage.logbook.putFlight(record, createTestPoints(pointCount, record.startedAt));
  await renderApp(services, settings);
  await pressByTestId('tab-logbook');
  await screen.findByTestId(/^(flight-list|logbook-empty)$/);
  return { services, ...storage };
}

/** Launches the app with `record` in its logbook, and opens that flight. */
export async function renderFlightDetail(record: FlightRecord, options?: Options) {
  const app = await renderLogbook([record], options);
  await pressByTestId(`flight-${record.id}`);
  await screen.findByTestId('flight-detail');
  return app;
}

export async function typeByTestId(testId: string, text: string) {
  fireEvent.changeText(await screen.findByTestId(testId), text);
  await flushPendingWork();
}
