import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONTS, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

type Props = { label: string; tone?: Tone; icon?: IconName; testID?: string };

export function Badge({ label, tone = 'accent', icon, testID }: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]} testID={testID}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
});
