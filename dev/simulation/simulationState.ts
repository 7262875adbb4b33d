import type { LocationAccess } from '@/types/position';
import type { EpochMs } from '@/types/time';

import type { PlayerState } from './createFlightPlayer';

const STORAGE_KEY = 'simulation';

/** The world outside the app. It goes on across a reload, as it does across a phone's restart. */
type SimulationState = PlayerState & { time: EpochMs; access: LocationAccess };

export function loadSimulationState(): SimulationState | null {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null');
}

export function saveSimulationState(state: SimulationState): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}
