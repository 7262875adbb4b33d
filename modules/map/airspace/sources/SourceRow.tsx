import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { MS_PER_DAY } from '@/constants/time';
import { useFormatter } from '@/providers/FormatterContext';
import { useServices } from '@/providers/ServicesContext';
import type { AirspaceSource } from '@/types/airspace';

/** Two AIRAC cycles. */
const MAX_AGE_DAYS = 56;

type Props = PropsWithChildren<{ source: AirspaceSource }>;

/** `children` are the source's actions. */
export function SourceRow({ source, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const formatter = useFormatter();
  const { name, credit, publishedAt, addedAt, airspaceCount } = source;
  const time = publishedAt ?? addedAt;
  const isOutdated = clock.now() - time > MAX_AGE_DAYS * MS_PER_DAY;
  const details = [
    t('airspace.sources.count', {
      count: airspaceCount,
      number: formatter.formatNumber(airspaceCount),
    }),
    t(publishedAt === null ? 'airspace.sources.added' : 'airspace.sources.dated', {
      date: formatter.formatDate(time, 'date'),
    }),
  ];
  return (
    <View style={styles.row} testID="airspace-source">
      <AppText variant="bodyStrong">{name}</AppText>
      <AppText variant="caption" color="text">
        {details.join(' · ')}
      </AppText>
      <AppText variant="caption">{credit ?? t('airspace.sources.noCredit')}</AppText>
      {isOutdated && (
        <View style={styles.badge}>
          <Badge
            tone="caution"
            icon="warning"
            label={t('airspace.sources.outdated', { days: MAX_AGE_DAYS })}
          />
        </View>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 12 },
  badge: { alignItems: 'flex-start', marginTop: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 10 },
});
