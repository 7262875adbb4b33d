import type { StoreApi } from 'zustand';

import {
  advanceCallouts,
  INITIAL_CALLOUT_STATE,
  URGENT_CALLOUTS,
} from '@/aviation/approach/callouts';
import { computeGuidance, type Guidance } from '@/aviation/approach/guidance';
import type { PositionState } from '@/modules/position/positionStore';
import type { SettingsState } from '@/modules/settings/settingsStore';
import { createStoreContext } from '@/providers/createStoreContext';
import type { Unsubscribe } from '@/services/createEmitter';
import type { SpeechOutput } from '@/services/speech/SpeechOutput';
import type { Approach } from '@/types/navigation';

import type { ActiveNavState } from '../activeNavStore';

type Dependencies = {
  guidanceStore: StoreApi<Guidance>;
  activeNavStore: StoreApi<ActiveNavState>;
  positionStore: StoreApi<PositionState>;
  settingsStore: StoreApi<SettingsState>;
  speech: SpeechOutput;
};

export function selectApproach({ activeNav }: ActiveNavState): Approach | null {
  return activeNav.mode === 'approach' ? activeNav.approach : null;
}

/** Updates `guidanceStore` and speaks the callouts, until the returned function is called. */
export function startGuidance(dependencies: Dependencies): Unsubscribe {
  const { guidanceStore, activeNavStore, positionStore, settingsStore, speech } = dependencies;
  let calloutState = INITIAL_CALLOUT_STATE;

  function updateGuidance(): void {
    const approach = selectApproach(activeNavStore.getState());
    if (approach === null) return;
    const { guidanceFix, verticalSpeedFpm } = positionStore.getState();
    const guidance = computeGuidance(approach, guidanceFix, calloutState.wasLowPathAlert);
    const { state, callouts } = advanceCallouts(calloutState, guidance, verticalSpeedFpm);
    calloutState = state;
    guidanceStore.setState(guidance);

    if (!settingsStore.getState().calloutsOn) return;
    // A second urgent callout of the same fix would cut off the first.
    callouts.forEach((callout, index) =>
      speech.speak(callout, { isUrgent: index === 0 && URGENT_CALLOUTS.includes(callout) })
    );
  }

  const unsubscribeFromApproach = activeNavStore.subscribe((state, previousState) => {
    if (selectApproach(state) === selectApproach(previousState)) return;
    calloutState = INITIAL_CALLOUT_STATE;
    updateGuidance();
  });
  const unsubscribeFromPosition = positionStore.subscribe((state, previousState) => {
    if (state.guidanceFix !== previousState.guidanceFix) updateGuidance();
  });
  updateGuidance();

  return () => {
    unsubscribeFromApproach();
    unsubscribeFromPosition();
  };
}

/** The guidance is current only while an approach is active. */
export const { StoreProvider: GuidanceStoreProvider, useSelector: useGuidance } =
  createStoreContext<Guidance>('Guidance');
