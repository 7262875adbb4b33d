import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeContext';

import { SELECTION_RING_SIZE } from './layoutSymbols';

export const ICON_SIZE = 34;

const HEXAGON_PATH = 'M-11 0L-5.5 -9.5H5.5L11 0L5.5 9.5H-5.5Z';
const NDB_DOT_RINGS = [
  { radius: 6, dotCount: 9 },
  { radius: 10.5, dotCount: 15 },
];

/** Puts the origin at the centre. */
function getSvgProps(size: number): { width: number; height: number; viewBox: string } {
  return { width: size, height: size, viewBox: `${-size / 2} ${-size / 2} ${size} ${size}` };
}

type AirportProps = { color: string; hasRunwayBar: boolean };

/** The runway bar points up; the marker's rotation turns it. */
export function AirportIcon({ color, hasRunwayBar }: AirportProps): ReactElement {
  const { mapGround } = useTheme().colors;
  return (
    <Svg {...getSvgProps(ICON_SIZE)}>
      <Circle r={9} fill="none" stroke={mapGround} strokeWidth={5.5} />
      <Circle r={9} fill="none" stroke={color} strokeWidth={2.75} />
      {hasRunwayBar && (
        <Rect
          x={-2.75}
          y={-13.5}
          width={5.5}
          height={27}
          rx={0.75}
          fill={mapGround}
          stroke={color}
          strokeWidth={1.75}
        />
      )}
    </Svg>
  );
}

export function VorIcon({ color, hasDme }: { color: string; hasDme: boolean }): ReactElement {
  const { mapGround } = useTheme().colors;
  return (
    <Svg {...getSvgProps(ICON_SIZE)}>
      <Path d={HEXAGON_PATH} fill="none" stroke={mapGround} strokeWidth={4.5} />
      {hasDme && <Rect x={-11.5} y={-10} width={23} height={20} fill="none" stroke={color} />}
      <Path d={HEXAGON_PATH} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
      <Circle r={2} fill={color} />
    </Svg>
  );
}

export function NdbIcon({ color }: { color: string }): ReactElement {
  const { mapGround } = useTheme().colors;
  return (
    <Svg {...getSvgProps(ICON_SIZE)}>
      <Circle r={12.5} fill={mapGround} fillOpacity={0.6} />
      {NDB_DOT_RINGS.map(({ radius, dotCount }) => (
        <Circle
          key={radius}
          r={radius}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={[0.1, (2 * Math.PI * radius) / dotCount - 0.1]}
        />
      ))}
      <Circle r={2.25} fill={color} />
    </Svg>
  );
}

export function SelectionRing({ color }: { color: string }): ReactElement {
  return (
    <Svg {...getSvgProps(SELECTION_RING_SIZE)}>
      <Circle
        r={SELECTION_RING_SIZE / 2 - 1.5}
        fill={color}
        fillOpacity={0.16}
        stroke={color}
        strokeWidth={2}
      />
    </Svg>
  );
}
