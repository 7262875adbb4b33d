import type { ReactElement } from 'react';

import { WindDial } from '@/components/WindDial';

import { useDiagramSize } from './useDiagramSize';

type Props = { runwayDeg: number | null; windFromDeg: number | null };

export function RunwayDiagram({ runwayDeg, windFromDeg }: Props): ReactElement {
  const size = useDiagramSize();
  return (
    <WindDial
      size={size}
      runwayHeadingsDeg={runwayDeg === null ? [] : [runwayDeg]}
      windFromDeg={windFromDeg}
    />
  );
}
