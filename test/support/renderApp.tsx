import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { AppRoot } from '@/app/AppRoot';
import { createFakeServices } from '@/dev/createFakeServices';
import { createFakeClock } from '@/dev/fakes/createFakeClock';
import { saveSettings } from '@/dev/saveSettings';
import type { Fix, LocationAccess } from '@/types/position';
import type { Settings } from '@/types/settings';

import { createFix } from './createFix';
import { TEST_TIME } from './openTestStorage';
import { createFakeDatabaseFiles } from '../fakes/createFakeDatabaseFiles';
import { createFakeFileStore } from '../fakes/createFakeFileStore';
import { FakeMapRenderer } from '../fakes/FakeMapRenderer';

export function createTestServices({
  clock = createFakeClock(TEST_TIME),
  databaseFiles = createFakeDatabaseFiles(),
  files = createFakeFileStore(),
  languageTag = 'en-GB',
  locationAccess = 'precise' as LocationAccess,
} = {}) {
  const parts = { clock, databaseFiles, files };
  return {
    ...createFakeServices({ ...parts, languageTag, locationAccess, MapRenderer: FakeMapRenderer }),
    ...parts,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Lets queued database calls and the renders that they cause finish. */
export async function flushPendingWork() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

/** Showing or retitling a tab updates its navigator after a 16 ms animation and a 32 ms timer. */
export async function waitForTabNavigator() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 70)));
}

/** Renders the whole app, past onboarding unless `settings` says otherwise. */
export async function renderApp(services = createTestServices(), settings: Partial<Settings> = {}) {
  await saveSettings(services, { disclaimerAccepted: true, ...settings });
  render(<AppRoot services={services} />);
  await waitFor(() => {
    expect(screen.queryAllByTestId(/^(tab-map|onboarding)$/)).not.toHaveLength(0);
  });
  await flushPendingWork();
  await waitForTabNavigator();
  return services;
}

/** Ends the app without warning and launches it again on the same databases and files. */
export async function restartApp({ clock, databaseFiles, files }: TestServices) {
  await flushPendingWork();
  screen.unmount();
  return renderApp(createTestServices({ clock, databaseFiles, files }));
}

/** Delivers fixes as the phone does, and sets the clock to the last one's time. */
export async function sendFixes(services: TestServices, fixes: Fix[]) {
  services.clock.setTime(fixes[fixes.length - 1].t);
  await act(() => services.location.emitFixes(fixes));
}

/** Delivers one fix, a second after the clock's time. */
export async function sendFix(services: TestServices, overrides: Partial<Fix> = {}) {
  await sendFixes(services, [createFix({ t: services.clock.now() + 1000, ...overrides })]);
}

export async function pressByTestId(testId: string) {
  fireEvent.press(await screen.findByTestId(testId));
  await flushPendingWork();
  if (testId.startsWith('tab-')) await waitForTabNavigator();
}

export async function pressByText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
  await flushPendingWork();
}
