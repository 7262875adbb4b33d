import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FLOATING_SHADOW, RADIUS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';

import { useAirspaceStatus } from './airspaceStatusStore';
import { formatCategory, formatLimit } from './formatAirspace';

/** The whole banner acknowledges the warning, since a small button is hard to hit in turbulence. */
export function AirspaceWarningBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow, isShort } = useWindowLayout();
  const isCompact = isNarrow || isShort;
  const formatter = useFormatter();
  const warning = useAirspaceStatus((state) => state.warning);
  const acknowledgeWarning = useAirspaceStatus((state) => state.acknowledgeWarning);
  const name = warning && (warning.airspace.name || t(`airspace.kinds.${warning.airspace.kind}`));
  useAnnouncement(name ?? undefined);
  if (!warning) return null;

  const { airspace, minutesToEntry, isUncertain } = warning;
  const hasEntered = minutesToEntry === 0;
  const foreground = hasEntered ? 'onWarning' : 'onCaution';
  const titleVariant = isCompact ? 'captionStrong' : 'bodyStrong';
  const limits = `${formatLimit(airspace.floor, formatter)} – ${formatLimit(airspace.ceiling, formatter)}`;
  const time = hasEntered
    ? t(isUncertain ? 'airspace.warning.possiblyInside' : 'airspace.warning.inside')
    : t('airspace.warning.timeToEntry', { time: formatter.formatDuration(minutesToEntry).text });
  return (
    <Touchable
      aria-live="assertive"
      accessibilityHint={t('airspace.warning.hint')}
      onPress={acknowledgeWarning}
      style={[
        styles.banner,
        isNarrow && styles.narrowBanner,
        { backgroundColor: hasEntered ? colors.warning : colors.caution },
      ]}
      testID="airspace-warning">
      {!isNarrow && <Icon name="warning" color={foreground} />}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant={titleVariant} color={foreground} numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <AppText variant={titleVariant} color={foreground}>
            {time}
          </AppText>
        </View>
        <AppText variant="caption" color={foreground} style={isCompact && styles.compactDetails}>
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
    gap: 8,
    minHeight: 56,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
  narrowBanner: { gap: 2, paddingLeft: 10, paddingRight: 8 },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  name: { flexShrink: 1 },
  compactDetails: { fontSize: 13, lineHeight: 17 },
});
