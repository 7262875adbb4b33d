import { useMemo } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeContext';
import type { LatLon } from '@/types/geo';
import type { MapLayer } from '@/types/mapScene';

const RING_SIZE = 48;

/** Draws a ring around `position`. */
export function useSelectionLayer(position: LatLon | null): MapLayer {
  const { accent } = useTheme().colors;
  return useMemo(() => {
    if (!position) return { id: 'selection' };
    const content = (
      <Svg width={RING_SIZE} height={RING_SIZE} viewBox="-24 -24 48 48">
        <Circle r={22} fill={accent} fillOpacity={0.16} stroke={accent} strokeWidth={2} />
        <Circle r={2} fill={accent} />
      </Svg>
    );
    const size = { width: RING_SIZE, height: RING_SIZE };
    return {
      id: 'selection',
      markers: [{ id: 'selection', position, content, contentKey: accent, ...size }],
    };
  }, [position, accent]);
}
