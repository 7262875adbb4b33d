import type { ReactElement } from 'react';

import { WindDial } from '@/components/WindDial';
import { useWindowLayout } from '@/hooks/useWindowLayout';

type Props = { runwayDeg: number | null; windFromDeg: number | null };

export function RunwayDiagram({ runwayDeg, windFromDeg }: Props): ReactElement {
  const { isNarrow, isShort } = useWindowLayout();
  return (
    <WindDial
      size={isNarrow || isShort ? 96 : 140}
      runwayHeadingsDeg={runwayDeg === null ? [] : [runwayDeg]}
      windFromDeg={windFromDeg}
    />
  );
}
