import { createStore } from 'zustand';

import { NO_GPS_GUIDANCE } from '@/aviation/approach/guidance';
import { createFakeClock } from '@/dev/fakes/createFakeClock';
import { createFakeLocationSource } from '@/dev/fakes/createFakeLocationSource';
import { createActiveNavStore } from '@/modules/guidance/activeNavStore';
import { startGuidance } from '@/modules/guidance/approach/guidanceStore';
import { createPositionStore } from '@/modules/position/positionStore';
import { createSettingsStore } from '@/modules/settings/settingsStore';
import type { Approach } from '@/types/navigation';
import type { Fix } from '@/types/position';

import { openTestStorage } from './openTestStorage';

/** Replays `fixes` through the app's stores with guidance on. `null` is an expired fix. */
export async function collectCallouts(approach: Approach, fixes: (Fix | null)[]) {
  const { preferences } = await openTestStorage();
  const clock = createFakeClock(0);
  const location = createFakeLocationSource('precise', async () => undefined);
  const positionStore = createPositionStore({ location, clock });
  const activeNavStore = createActiveNavStore(preferences);
  const callouts: { text: string; isUrgent?: boolean; t: number }[] = [];
  activeNavStore.getState().startApproach(approach);
  startGuidance({
    guidanceStore: createStore(() => NO_GPS_GUIDANCE),
    settingsStore: createSettingsStore(preferences, null),
    activeNavStore,
    positionStore,
    speech: { speak: (text, options) => callouts.push({ text, ...options, t: clock.now() }) },
  });

  const { receiveFix, expireFix } = positionStore.getState();
  for (const fix of [...fixes, null]) {
    if (fix === null) {
      expireFix();
    } else {
      clock.setTime(fix.t);
      receiveFix(fix);
    }
  }
  return callouts;
}
