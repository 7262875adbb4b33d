import type { ReactElement } from 'react';
import { Text, type TextAnchor } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import { LABEL_FONT_SIZE } from './plot';

type Props = {
  text: string;
  x: number;
  /** The middle of the text's height. */
  y: number;
  anchor?: TextAnchor;
  color?: string;
  isStrong?: boolean;
};

const BASELINE_OFFSET = 4;

export function ChartLabel({
  text,
  x,
  y,
  anchor = 'middle',
  color,
  isStrong,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET}
      textAnchor={anchor}
      fill={color ?? colors.secondaryText}
      fontFamily={isStrong ? FONTS.semibold : FONTS.regular}
      fontSize={LABEL_FONT_SIZE}>
      {text}
    </Text>
  );
}
