import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import type { LogbookEntry } from '@/services/logbook/logbookQueries';

import { getFlightTitle, joinDetails, SOURCE_ICONS } from '../flightLabels';
import { TrackThumbnail } from './TrackThumbnail';

type Props = { entry: LogbookEntry; onPress(): void; onDelete(): void };

export function FlightCard({ entry, onPress, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useWindowLayout();
  const { formatDate, formatDistance, formatHoursMinutes } = useFormatter();
  const hasDistance = entry.distanceNm !== null && !isNarrow;
  const details = joinDetails(
    formatDate(entry.departedAt, 'day'),
    hasDistance && formatDistance(entry.distanceNm, 0).text
  );
  return (
    <Touchable
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={onDelete}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface }]}
      testID={`flight-${entry.id}`}>
      <TrackThumbnail thumbnail={entry.thumbnail} size={isNarrow ? 48 : 60} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.fill}>
            {getFlightTitle(entry, t)}
          </AppText>
          <AppText
            variant="heading"
            color={entry.isCounted ? 'text' : 'secondaryText'}
            style={styles.duration}>
            {formatHoursMinutes(entry.flightMin)}
          </AppText>
        </View>
        <View style={styles.wrappingLine}>
          <View style={[styles.line, styles.shrinking]}>
            <Icon name={SOURCE_ICONS[entry.source]} size={14} color="secondaryText" />
            <AppText variant="caption" style={styles.shrinking}>
              {details}
            </AppText>
          </View>
          <AppText variant="caption">
            {t('logbook.list.landingCount', { count: entry.landings })}
          </AppText>
        </View>
        {!entry.isCounted && (
          <View style={styles.badgeLine}>
            <Badge tone="caution" icon="copy-outline" label={t('logbook.duplicate.badge')} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  wrappingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 6,
  },
  shrinking: { flexShrink: 1 },
  fill: { flex: 1 },
  duration: { fontVariant: ['tabular-nums'] },
  badgeLine: { flexDirection: 'row', marginTop: 4 },
});
