import { useMemo } from 'react';

import type { Route } from '@/aviation/perspective/scenery';
import type { Approach } from '@/types/navigation';

import { useGuidance } from './guidanceStore';

/** The tunnel is vertical guidance too, so it disappears with a flagged altitude. */
export function useApproachRoute(approach: Approach): Route {
  const hasTunnel = useGuidance(({ status }) => status !== 'inaccurateAltitude');
  return useMemo(() => ({ kind: 'approach', approach, hasTunnel }), [approach, hasTunnel]);
}
