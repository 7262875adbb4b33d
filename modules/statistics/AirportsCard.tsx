import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartHeader } from '@/components/charts/ChartHeader';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';
import type { VisitedAirport } from '@/services/statistics/getStatistics';

type Props = {
  /** The most visited first. */
  airports: VisitedAirport[];
};

export function AirportsCard({ airports }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card testID="statistics-airports">
      <ChartHeader title={t('statistics.airports')} />
      {airports.length === 0 && <AppText variant="caption">{t('statistics.noAirports')}</AppText>}
      {airports.map(({ ident, name, flightCount }) => {
        const width = `${(100 * flightCount) / airports[0].flightCount}%` as const;
        return (
          <View
            key={ident}
            accessible
            style={styles.airport}
            testID={`statistics-airport-${ident}`}>
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{ident}</AppText>
              <AppText variant="caption" style={styles.name}>
                {name}
              </AppText>
              <AppText variant="captionStrong">
                {t('statistics.flightCount', { count: flightCount })}
              </AppText>
            </View>
            <View style={[styles.bar, { backgroundColor: colors.accentTint }]}>
              <View style={[styles.bar, { width, backgroundColor: colors.accent }]} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  airport: { gap: 4 },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  name: { flex: 1 },
  bar: { height: 6, borderRadius: RADIUS.pill },
});
