import type { ReactElement } from 'react';

import { WindDial } from '@/components/WindDial';

import { useDiagramSize } from './useDiagramSize';

/** Leaves room for the labels of the wind components, which are the longest. */
const DIAL_SCALE = 0.85;

type Props = { runwayDeg: number | null; windFromDeg: number | null };

export function RunwayDiagram({ runwayDeg, windFromDeg }: Props): ReactElement {
  const size = Math.round(useDiagramSize() * DIAL_SCALE);
  return (
    <WindDial
      size={size}
      runwayHeadingsDeg={runwayDeg === null ? [] : [runwayDeg]}
      windFromDeg={windFromDeg}
    />
  );
}
