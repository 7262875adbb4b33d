import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FLOATING_SHADOW, RADIUS } from '@/constants/theme';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';

import { useAirspaceStatus } from './airspaceStatusStore';
import { formatCategory, formatLimit } from './formatAirspace';

/** The whole banner acknowledges the warning, since a small button is hard to hit in turbulence. */
export function AirspaceWarningBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const warning = useAirspaceStatus((state) => state.warning);
  const acknowledgeWarning = useAirspaceStatus((state) => state.acknowledgeWarning);
  if (!warning) return null;

  const { airspace, minutesToEntry, isUncertain } = warning;
  const hasEntered = minutesToEntry === 0;
  const foreground = hasEntered ? 'onWarning' : 'onCaution';
  const limits = `${formatLimit(airspace.floor, formatter)} – ${formatLimit(airspace.ceiling, formatter)}`;
  const time = hasEntered
    ? t(isUncertain ? 'airspace.warning.possiblyInside' : 'airspace.warning.inside')
    : t('airspace.warning.timeToEntry', { time: formatter.formatDuration(minutesToEntry).text });
  return (
    <Touchable
      aria-live="assertive"
      accessibilityHint={t('airspace.warning.hint')}
      onPress={acknowledgeWarning}
      style={[styles.banner, { backgroundColor: hasEntered ? colors.warning : colors.caution }]}
      testID="airspace-warning">
      <Icon name="warning" size={24} color={foreground} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" color={foreground} numberOfLines={1} style={styles.name}>
            {airspace.name || t(`airspace.kinds.${airspace.kind}`)}
          </AppText>
          <AppText variant="bodyStrong" color={foreground} style={styles.time}>
            {time}
          </AppText>
        </View>
        <AppText variant="caption" color={foreground}>
          {[formatCategory(airspace, t), limits].join(' · ')}
        </AppText>
      </View>
      <AppText variant="bodyStrong" color={foreground}>
        {t('airspace.warning.acknowledge')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', gap: 5 },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
