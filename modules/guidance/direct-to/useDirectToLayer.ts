import { useMemo } from 'react';

import { usePosition } from '@/modules/position/positionStore';
import { useTheme } from '@/providers/ThemeContext';
import type { MapLayer } from '@/types/mapScene';

import { buildDirectToLayer } from './buildDirectToLayer';
import { selectDirectToTarget, useActiveNav } from '../activeNavStore';

const EMPTY_LAYER: MapLayer = { id: 'direct-to' };

/** The course line starts at the ownship, so it disappears when the fix expires. */
export function useDirectToLayer(): MapLayer {
  const { colors } = useTheme();
  const target = useActiveNav(selectDirectToTarget);
  const fix = usePosition((state) => (target ? state.fix : null));
  return useMemo(
    () => (fix && target ? buildDirectToLayer(fix, target, colors) : EMPTY_LAYER),
    [fix, target, colors]
  );
}
