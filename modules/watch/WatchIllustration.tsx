import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeContext';

type Props = { isLinked: boolean };

/** A watch that shows a track, and a phone that lists it. */
export function WatchIllustration({ isLinked }: Props): ReactElement {
  const { colors } = useTheme();
  const outline = isLinked ? colors.accent : colors.secondaryText;
  const tint = isLinked ? colors.accentTint : colors.divider;
  return (
    <Svg width={220} height={112} viewBox="0 0 220 112" aria-hidden>
      <Rect x={22} y={8} width={32} height={96} rx={9} fill={tint} />
      <Rect x={64} y={43} width={6} height={13} rx={2} fill={outline} />
      <Rect
        x={11}
        y={25}
        width={54}
        height={62}
        rx={16}
        fill={colors.surface}
        stroke={outline}
        strokeWidth={3}
      />
      <Path
        d="M24 71C37 71 33 55 41 52S52 47 52 41"
        fill="none"
        stroke={outline}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={24} cy={71} r={3.5} fill={outline} />
      <Circle cx={52} cy={41} r={3.5} fill={outline} />

      {[86, 99, 112, 125, 138].map((x) => (
        <Circle key={x} cx={x} cy={56} r={3} fill={isLinked ? outline : tint} />
      ))}

      <Rect
        x={154}
        y={4}
        width={56}
        height={104}
        rx={13}
        fill={colors.surface}
        stroke={outline}
        strokeWidth={3}
      />
      <Rect x={174} y={11} width={16} height={4} rx={2} fill={outline} />
      <Rect x={162} y={25} width={40} height={20} rx={5} fill={isLinked ? outline : tint} />
      <Rect x={162} y={50} width={40} height={20} rx={5} fill={tint} />
      <Rect x={162} y={75} width={40} height={20} rx={5} fill={tint} />
    </Svg>
  );
}
