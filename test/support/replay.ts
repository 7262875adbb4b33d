import { fireEvent, screen } from '@testing-library/react-native';

import { ScrubBar } from '@/modules/replay/ScrubBar';

import { createTestFlight } from './createTestFlight';
import { renderFlightDetail } from './logbook';
import { flushPendingWork, pressByTestId } from './renderApp';

/** Opens the replay of `createTestPoints(1001)`, whose middle point is at 1,500 ft and 90 kt. */
export async function renderReplay(options: Parameters<typeof renderFlightDetail>[1] = {}) {
  await renderFlightDetail(createTestFlight(), { pointCount: 1001, ...options });
  await pressByTestId('replay-flight');
  await screen.findByTestId('replay-screen');
  await flushPendingWork();
}

/** Touches the scrub bar at `fraction` of the flight's duration. */
export async function scrubTo(fraction: number) {
  const { left, right } = screen.UNSAFE_getByType(ScrubBar).props.plot;
  const x = left + (right - left) * fraction;
  const scrubBar = screen.getByTestId('scrub-bar');
  fireEvent(scrubBar, 'responderGrant', { nativeEvent: { locationX: x, pageX: x + 20 } });
  fireEvent(scrubBar, 'responderRelease');
  await flushPendingWork();
}
