import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useBackButton } from '@/hooks/useBackButton';
import { useCamera } from '@/modules/map/ownship/cameraStore';

import { FLIGHT_MODE, getSelectedPosition, type MapMode } from './mapMode';

/** The camera shows a mode's selection, and Android's back button returns to the flight mode. */
export function useMapMode(): [MapMode, (mode: MapMode) => void] {
  const isFocused = useIsFocused();
  const [mode, setMode] = useState(FLIGHT_MODE);
  const setFocusPosition = useCamera((state) => state.setFocusPosition);

  const changeMode = useCallback(
    (nextMode: MapMode) => {
      setMode(nextMode);
      setFocusPosition(getSelectedPosition(nextMode));
    },
    [setFocusPosition]
  );

  useBackButton(isFocused && mode.kind !== 'flight', () => changeMode(FLIGHT_MODE));

  return [mode, changeMode];
}
