import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { assessAirspace } from '@/aviation/airspace/assessAirspace';
import {
  type AirspaceWarning,
  createWarningTracker,
} from '@/aviation/airspace/createWarningTracker';
import { getBoundsAround, getDistanceNm } from '@/aviation/geodesy';
import { createStoreContext } from '@/providers/createStoreContext';
import type { AirspaceRepository } from '@/services/airspace/AirspaceRepository';
import type { Airspace } from '@/types/airspace';
import type { LatLon } from '@/types/geo';
import type { Fix } from '@/types/position';

/** The difference, 45 NM, is five minutes at 540 kt. */
const LOAD_RADIUS_NM = 60;
const RELOAD_DISTANCE_NM = 15;
const COARSE_ALTITUDE_STEP_FT = 300;

/** Whether the moving map draws all the airspace in its view. */
export type DrawingStatus = 'loading' | 'complete' | 'partial' | 'hidden' | 'failed';

/** Each value keeps its identity until it changes, so that a fix alone renders nothing. */
export type AirspaceStatusState = {
  /** The airspaces that the aircraft is in or may be in. */
  occupiedIds: string[];
  warning: AirspaceWarning | null;
  /** The altitude above MSL, updated only in steps. */
  coarseAltitudeFt: number | null;
  hasLoadError: boolean;
  drawingStatus: DrawingStatus;
  /** `null` means that the fix has expired. */
  receiveFix(fix: Fix | null, verticalSpeedFpm: number | null): void;
  /** Loads the airspace around the aircraft again, after the stored airspace has changed. */
  reload(): void;
  acknowledgeWarning(): void;
  setDrawingStatus(drawingStatus: DrawingStatus): void;
};

type Dependencies = {
  repository: Pick<AirspaceRepository, 'findInBounds'>;
  onNewWarning(warning: AirspaceWarning): void;
};

function keepIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}

function updateCoarseAltitude(previousFt: number | null, altitudeFt: number | null): number | null {
  if (previousFt === null || altitudeFt === null) return altitudeFt;
  return Math.abs(altitudeFt - previousFt) < COARSE_ALTITUDE_STEP_FT ? previousFt : altitudeFt;
}

export function createAirspaceStatusStore({
  repository,
  onNewWarning,
}: Dependencies): StoreApi<AirspaceStatusState> {
  const tracker = createWarningTracker();
  let currentFix: Fix | null = null;
  let currentVerticalSpeedFpm: number | null = null;
  let nearbyAirspaces: Airspace[] | null = null;
  let loadCenter: LatLon | null = null;

  return createStore<AirspaceStatusState>()((set, get) => {
    function assessCurrentFix(): void {
      const { occupiedIds, warning, coarseAltitudeFt } = get();
      if (!currentFix || !nearbyAirspaces) {
        set({ occupiedIds: keepIfEqual(occupiedIds, []), warning: null, coarseAltitudeFt: null });
        return;
      }
      const assessment = assessAirspace(nearbyAirspaces, currentFix, currentVerticalSpeedFpm);
      tracker.update(assessment, currentFix.t).forEach(onNewWarning);
      set({
        occupiedIds: keepIfEqual(
          occupiedIds,
          assessment.occupied.map(({ id }) => id)
        ),
        warning: keepIfEqual(warning, tracker.getWarning()),
        coarseAltitudeFt: updateCoarseAltitude(coarseAltitudeFt, currentFix.altMslFt),
      });
    }

    async function loadAround({ lat, lon }: LatLon): Promise<void> {
      const center = { lat, lon };
      loadCenter = center;
      const airspaces = await repository
        .findInBounds(getBoundsAround(center, LOAD_RADIUS_NM))
        .catch(() => null);
      if (loadCenter !== center) return;
      set({ hasLoadError: airspaces === null });
      if (airspaces) {
        nearbyAirspaces = airspaces;
        assessCurrentFix();
      } else {
        // The next fix tries again.
        loadCenter = null;
      }
    }

    return {
      occupiedIds: [],
      warning: null,
      coarseAltitudeFt: null,
      hasLoadError: false,
      drawingStatus: 'loading',

      receiveFix(fix, verticalSpeedFpm) {
        currentFix = fix;
        currentVerticalSpeedFpm = verticalSpeedFpm;
        if (fix && (!loadCenter || getDistanceNm(loadCenter, fix) > RELOAD_DISTANCE_NM)) {
          void loadAround(fix);
        }
        assessCurrentFix();
      },

      reload() {
        loadCenter = null;
        if (currentFix) void loadAround(currentFix);
        else nearbyAirspaces = null;
      },

      acknowledgeWarning() {
        const { warning } = get();
        if (!warning) return;
        tracker.acknowledge(warning.airspace);
        set({ warning: tracker.getWarning() });
      },

      setDrawingStatus: (drawingStatus) => set({ drawingStatus }),
    };
  });
}

export function selectHasWarning({ warning }: AirspaceStatusState): boolean {
  return warning !== null;
}

export const { StoreProvider: AirspaceStatusProvider, useSelector: useAirspaceStatus } =
  createStoreContext<AirspaceStatusState>('AirspaceStatus');
