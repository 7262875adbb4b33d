import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FONTS, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';
import type { FlightCategory } from '@/services/weather/flightCategory';

import { getCategoryColors } from './categoryColors';

type Props = { category: FlightCategory | null | undefined };

export function CategoryBadge({ category }: Props): ReactElement | null {
  const { isNight } = useTheme();
  if (!category) return null;
  const { tint, text } = getCategoryColors(category, isNight);
  return (
    <View style={[styles.badge, { backgroundColor: tint }]} testID="flight-category">
      <AppText style={[styles.label, { color: text }]}>{category}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.pill },
  label: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
});
