import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { createStore } from 'zustand';

import { NO_GPS_GUIDANCE } from '@/aviation/approach/guidance';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { usePosition, usePositionStore } from '@/modules/position/positionStore';
import { useSettingsStore } from '@/modules/settings/settingsStore';
import { useServices } from '@/providers/ServicesContext';

import { useActiveNav, useActiveNavStore } from '../activeNavStore';
import { GuidanceStoreProvider, selectApproach, startGuidance } from './guidanceStore';

/** Runs guidance and callouts, whichever screen is open. */
export function ApproachProvider({ children }: PropsWithChildren): ReactElement {
  const { speech } = useServices();
  const activeNavStore = useActiveNavStore();
  const positionStore = usePositionStore();
  const settingsStore = useSettingsStore();
  const [guidanceStore] = useState(() => createStore(() => NO_GPS_GUIDANCE));
  const approach = useActiveNav(selectApproach);
  const isMoving = usePosition(({ lastFix }) => lastFix !== null && lastFix.trackTrueDeg !== null);

  // A locked phone delivers no fixes to the foreground, which would end the callouts.
  useScreenAwake(approach !== null && isMoving);

  useEffect(
    () => startGuidance({ guidanceStore, activeNavStore, positionStore, settingsStore, speech }),
    [guidanceStore, activeNavStore, positionStore, settingsStore, speech]
  );

  return <GuidanceStoreProvider value={guidanceStore}>{children}</GuidanceStoreProvider>;
}
