import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { FLOATING_SHADOW, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

type Props = ViewProps & { isFloating?: boolean };

export function Card({ isFloating = false, style, ...viewProps }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface },
        isFloating && styles.floating,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, gap: 12, borderRadius: RADIUS.card },
  floating: { boxShadow: FLOATING_SHADOW },
});
