import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeContext';
import type { AirspaceKind } from '@/types/airspace';

import { AIRSPACE_STYLES, applyOpacity, BAND_OPACITY } from './airspaceStyles';

const SIZE = 24;

type Props = { kind: AirspaceKind };

/** A sample of how the map draws `kind`. */
export function AirspaceSwatch({ kind }: Props): ReactElement {
  const { colors } = useTheme();
  const style = AIRSPACE_STYLES[kind];
  const tint = colors[style.fillColor];
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      {style.hasBand && (
        <Rect
          x={3.5}
          y={3.5}
          width={SIZE - 7}
          height={SIZE - 7}
          rx={2}
          fill="none"
          stroke={applyOpacity(tint, BAND_OPACITY)}
          strokeWidth={5}
        />
      )}
      <Rect
        x={1}
        y={1}
        width={SIZE - 2}
        height={SIZE - 2}
        rx={4}
        fill={applyOpacity(tint, style.fillOpacity)}
        stroke={colors[style.edgeColor]}
        strokeWidth={style.edgeWidth}
        strokeDasharray={style.isDashed ? [4, 2.75] : undefined}
      />
    </Svg>
  );
}
