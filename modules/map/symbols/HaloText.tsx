import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

const HALO_WIDTH = 3;

const NARROW_CHARACTERS = /[ .,:I1il-]/g;
const WIDE_CHARACTERS = /[MW]/g;

/** Returns the width of a `HaloText` in points. SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const narrowCount = text.match(NARROW_CHARACTERS)?.length ?? 0;
  const wideCount = text.match(WIDE_CHARACTERS)?.length ?? 0;
  const widthEm = text.length * 0.72 - narrowCount * 0.27 + wideCount * 0.32;
  return Math.ceil(widthEm * fontSize + HALO_WIDTH);
}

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
