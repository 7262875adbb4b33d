import { fireEvent, screen } from '@testing-library/react-native';

import { createFinalFix, type FinalPosition, STUTTGART_25 } from '@/dev/simulation/approachFixes';

import { flushPendingWork, pressByTestId, sendFixes, type TestServices } from './renderApp';

export async function openRunwayPicker(airportIdent: string) {
  await pressByTestId('open-approach');
  fireEvent.changeText(await screen.findByTestId('approach-search'), airportIdent);
  await pressByTestId(`approach-airport-${airportIdent}`);
  await screen.findByTestId('approach-runway-picker');
}

export async function startStuttgartApproach() {
  await openRunwayPicker('EDDS');
  await pressByTestId('approach-end-25');
  await pressByTestId('start-approach');
  await screen.findByTestId('approach-screen');
}

/** Delivers one fix on the final of EDDS 25, a second after the clock's time. */
export function sendFinalFix(services: TestServices, position: FinalPosition) {
  const t = services.clock.now() + 1000;
  return sendFixes(services, [createFinalFix(STUTTGART_25, { ...position, t })]);
}

export function fireLayout(testId: string, width: number, height: number) {
  const layout = { x: 0, y: 0, width, height };
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout } });
}

/** The 3D view appears once it has a size. */
export async function layOutFlightDisplay() {
  fireLayout('flight-display-view', 390, 560);
  fireLayout('flight-display-uncovered', 366, 450);
  await flushPendingWork();
}

/** The scene is hidden from screen readers, and so from the default queries. */
export function queryMovingScene() {
  return screen.queryByTestId('moving-scene', { includeHiddenElements: true });
}
