import { useMemo } from 'react';

import { usePosition } from '@/modules/position/positionStore';
import { useTheme } from '@/providers/ThemeContext';
import type { MapLayer } from '@/types/mapScene';

import { buildTrackVector, selectOwnshipTrueDeg } from './ownshipGeometry';
import { OWNSHIP_SIZE, OwnshipSymbol } from './OwnshipSymbol';

/** Once the fix has expired, the ownship stays grey at its last position, with no track vector. */
export function useOwnshipLayer(): MapLayer {
  const { colors } = useTheme();
  const fix = usePosition((state) => state.fix);
  const lastFix = usePosition((state) => state.lastFix);
  const directionTrueDeg = usePosition(selectOwnshipTrueDeg);
  const color = fix ? colors.ownship : colors.secondaryText;
  const hasDirection = directionTrueDeg !== null;

  const symbol = useMemo(
    () => (
      <OwnshipSymbol color={color} outlineColor={colors.onInstrument} hasDirection={hasDirection} />
    ),
    [color, colors, hasDirection]
  );

  return useMemo(() => {
    if (!lastFix) return { id: 'ownship' };
    const trackVector = fix && buildTrackVector(fix);
    return {
      id: 'ownship',
      polylines: trackVector ? [{ id: 'track-vector', points: trackVector, color, width: 2 }] : [],
      markers: [
        {
          id: 'ownship',
          position: { lat: lastFix.lat, lon: lastFix.lon },
          content: symbol,
          contentKey: `${color}-${hasDirection ? 'arrow' : 'dot'}`,
          width: OWNSHIP_SIZE,
          height: OWNSHIP_SIZE,
          rotationTrueDeg: directionTrueDeg ?? undefined,
        },
      ],
    };
  }, [fix, lastFix, symbol, color, hasDirection, directionTrueDeg]);
}
