import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { useCamera } from '@/modules/map/ownship/cameraStore';

import { FLIGHT_MODE, getSelectedPosition, type MapMode } from './mapMode';

/** The camera shows a mode's selection, and Android's back button returns to the flight mode. */
export function useMapMode(): [MapMode, (mode: MapMode) => void] {
  const [mode, setMode] = useState(FLIGHT_MODE);
  const setFocusPosition = useCamera((state) => state.setFocusPosition);

  const changeMode = useCallback(
    (nextMode: MapMode) => {
      setMode(nextMode);
      setFocusPosition(getSelectedPosition(nextMode));
    },
    [setFocusPosition]
  );

  useFocusEffect(
    useCallback(() => {
      if (mode.kind === 'flight') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        changeMode(FLIGHT_MODE);
        return true;
      });
      return () => subscription.remove();
    }, [mode.kind, changeMode])
  );

  return [mode, changeMode];
}
