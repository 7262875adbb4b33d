import { useMemo } from 'react';

import { useTheme } from '@/providers/ThemeContext';
import type { MapLayer } from '@/types/mapScene';

import { buildTrackLayer } from './buildTrackLayer';
import type { ReplayTrack } from './replayTrack';
import { DAY_PALETTE, NIGHT_PALETTE, type TrackPalette } from './trackColors';

/** Within half a step, the offset between the two lines is right to 9%. */
const ZOOM_STEP = 0.25;

export function useTrackPalette(): TrackPalette {
  return useTheme().isNight ? NIGHT_PALETTE : DAY_PALETTE;
}

export function useTrackLayer({ stretches, ranges }: ReplayTrack, cameraZoom: number): MapLayer {
  const palette = useTrackPalette();
  const zoom = Math.round(cameraZoom / ZOOM_STEP) * ZOOM_STEP;
  return useMemo(
    () => buildTrackLayer(stretches, { ranges, palette, zoom }),
    [stretches, ranges, palette, zoom]
  );
}
