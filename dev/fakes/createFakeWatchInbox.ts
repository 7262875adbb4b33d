import { MS_PER_DAY, MS_PER_HOUR } from '@/constants/time';
import { FLIGHT_FILE_VERSION, MAX_FLIGHT_FILE_BYTES } from '@/services/watch/readFlightFile';
import { openWatchInbox, type WatchInbox } from '@/services/watch/WatchInbox';

import { createFakeWatchLink, type FakeWatchLink } from './createFakeWatchLink';
import type { FakeEnvironment } from './FakeEnvironment';
import { generateCrossCountryFlight } from '../simulation/generateFlight';
import { writeWatchFile } from '../simulation/writeWatchFile';

/** `whole` and `partial` are attempts of one recording. Each of the others has its own id. */
export type FakeTransfer =
  'whole' | 'partial' | 'noFlight' | 'invalid' | 'oversized' | 'newerVersion';

export type FakeWatchInbox = WatchInbox & {
  link: FakeWatchLink;
  /** Sends the stored flight: Mannheim to Stuttgart, yesterday from 09:00 UTC. */
  sendFlight(transfer?: FakeTransfer): void;
};

const TAXI_FIX_COUNT = 45;

export function createFakeWatchInbox({ clock }: FakeEnvironment): FakeWatchInbox {
  const link = createFakeWatchLink(clock);
  const dayNumber = Math.floor(clock.now() / MS_PER_DAY) - 1;
  const startTime = dayNumber * MS_PER_DAY + 9 * MS_PER_HOUR;

  function sendFlight(transfer: FakeTransfer = 'whole'): void {
    const fixes = generateCrossCountryFlight({ startTime });
    const id = `watch-${transfer === 'partial' ? 'whole' : transfer}-${dayNumber}`;
    const text = writeWatchFile(id, fixes);
    switch (transfer) {
      case 'whole':
        return link.receiveFile(id, text);
      case 'partial':
        return link.receiveFile(id, text.slice(0, text.length / 2));
      case 'noFlight':
        return link.receiveFile(id, writeWatchFile(id, fixes.slice(0, TAXI_FIX_COUNT)));
      case 'invalid':
        return link.receiveFile(id, writeWatchFile(id, fixes, { points: null }));
      case 'oversized':
        return link.receiveFile(id, text, MAX_FLIGHT_FILE_BYTES + 1);
      case 'newerVersion':
        return link.receiveFile(
          id,
          writeWatchFile(id, fixes, { version: FLIGHT_FILE_VERSION + 1 })
        );
    }
  }

  return { ...openWatchInbox(link), link, sendFlight };
}
