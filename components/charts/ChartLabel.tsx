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
  /** Keeps lines off a label inside the plot. */
  hasHalo?: boolean;
};

const BASELINE_OFFSET = 4;
const HALO_WIDTH = 4;

export function ChartLabel(props: Props): ReactElement {
  const { text, x, y, anchor = 'middle', color, isStrong, hasHalo } = props;
  const { colors } = useTheme();
  const textProps = {
    x,
    y: y + BASELINE_OFFSET,
    textAnchor: anchor,
    fontFamily: isStrong ? FONTS.semibold : FONTS.regular,
    fontSize: LABEL_FONT_SIZE,
  };
  return (
    <>
      {hasHalo && (
        <Text
          {...textProps}
          stroke={colors.surface}
          strokeWidth={HALO_WIDTH}
          strokeLinejoin="round">
          {text}
        </Text>
      )}
      <Text {...textProps} fill={color ?? colors.secondaryText}>
        {text}
      </Text>
    </>
  );
}
