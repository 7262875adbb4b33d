import { fireEvent, screen } from '@testing-library/react-native';

import { flushPendingWork, pressByTestId } from './renderApp';

/** Opens the Direct-To search and types `query`. */
export async function searchWaypoint(query: string) {
  await pressByTestId('open-direct-to');
  fireEvent.changeText(screen.getByTestId('search-input'), query);
}

export async function startDirectTo(ident: string) {
  await searchWaypoint(ident);
  await pressByTestId(`direct-to-${ident}`);
}

export async function openInfoPanel(ident: string) {
  await searchWaypoint(ident);
  const [bestMatch] = await screen.findAllByTestId(`details-${ident}`);
  fireEvent.press(bestMatch);
  await screen.findByTestId(/^(airport|navaid)-panel$/);
  await flushPendingWork();
}

export async function reportLayout(testId: string, layout: Record<string, number>) {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout } });
  await flushPendingWork();
}

/** Jest has no layout engine, so this reports the layout of a 390 × 750 pt portrait screen. */
export async function reportMapLayout() {
  await reportLayout('map-screen', { x: 0, y: 0, width: 390, height: 750 });
  await reportLayout('aviation-map', { x: 0, y: 0, width: 390, height: 750 });
  await reportLayout('map-overlay-column', { x: 12, y: 50, width: 366, height: 700 });
  await reportLayout('map-overlay-body', { x: 0, y: 130, width: 366, height: 450 });
  await reportLayout('map-overlay-buttons', { x: 316, y: 0, width: 50, height: 166 });
}
