import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import { HALO_WIDTH } from './estimateTextWidth';

type Props = {
  x: number;
  /** The baseline. */
  y: number;
  fontSize: number;
  color: string;
  textAnchor?: 'start' | 'middle' | 'end';
  children: string;
};

/** SVG text with an outline in the ground's colour, which keeps it legible over lines and tiles. */
export function HaloText({ color, textAnchor = 'middle', ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const textProps = { ...props, textAnchor, fontFamily: FONTS.bold };
  return (
    <>
      <Text
        {...textProps}
        fill={colors.mapGround}
        stroke={colors.mapGround}
        strokeWidth={HALO_WIDTH}
        strokeLinejoin="round"
      />
      <Text {...textProps} fill={color} />
    </>
  );
}
