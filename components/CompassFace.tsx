import type { ReactElement } from 'react';
import { Circle, G, Line, Text } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

const TICK_ANGLES_DEG = [30, 60, 90, 120, 150, 180, 210, 240, 270, 300, 330];
const NORTH_SYMBOL = 'N';

type Props = { northFontSize: number };

/** The north-up background of an SVG diagram: a disc of radius 46 around the origin. */
export function CompassFace({ northFontSize }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      <Circle r={46} fill={colors.background} stroke={colors.divider} />
      {TICK_ANGLES_DEG.map((angleDeg) => (
        <Line
          key={angleDeg}
          y1={-45}
          y2={-40}
          stroke={colors.secondaryText}
          strokeOpacity={0.6}
          transform={`rotate(${angleDeg})`}
        />
      ))}
      <Text
        y={-43 + northFontSize}
        fontSize={northFontSize}
        fontFamily={FONTS.semibold}
        textAnchor="middle"
        fill={colors.secondaryText}>
        {NORTH_SYMBOL}
      </Text>
    </G>
  );
}
