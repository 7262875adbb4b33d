import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartHeader } from '@/components/charts/ChartHeader';
import { Readout } from '@/components/Readout';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { LOGGED_ALTITUDE_STEP } from '@/constants/precision';
import { RADIUS } from '@/constants/theme';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import type { Extreme } from '@/services/statistics/statisticsQueries';

type Props = { extremes: Extreme[]; onOpenFlight(flightId: string): void };

const TILES = [
  { name: 'maxAltMsl', labelKey: 'maxAltMsl', dimension: 'altitude' },
  { name: 'minAltMsl', labelKey: 'minAltMsl', dimension: 'altitude' },
  { name: 'maxAltAgl', labelKey: 'maxAltAgl', dimension: 'altitude' },
  { name: 'minAltAgl', labelKey: 'minAltAgl', dimension: 'altitude' },
  { name: 'maxSpeedKt', labelKey: 'maxSpeed', dimension: 'speed' },
  { name: 'minSpeedKt', labelKey: 'minSpeed', dimension: 'speed' },
] as const;

export function ExtremesCard({ extremes, onOpenFlight }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAltitude, formatSpeed, formatDate } = useFormatter();
  const tileStyle = [styles.tile, { backgroundColor: colors.background }];

  function renderTile({ name, labelKey, dimension }: (typeof TILES)[number]): ReactElement {
    const extreme = extremes.find((candidate) => candidate.name === name);
    const value = extreme?.value ?? null;
    const readout = (
      <Readout
        label={t(`logbook.field.${labelKey}`)}
        quantity={
          dimension === 'speed' ? formatSpeed(value) : formatAltitude(value, LOGGED_ALTITUDE_STEP)
        }
        fontSize={20}
        testID={`statistics-${name}`}
      />
    );
    if (!extreme) {
      return (
        <View key={name} style={tileStyle}>
          {readout}
        </View>
      );
    }
    const dateText = formatDate(extreme.departedAt, 'date');
    return (
      <Touchable
        key={name}
        accessibilityHint={t('statistics.opensFlight')}
        onPress={() => onOpenFlight(extreme.flightId)}
        style={tileStyle}
        testID={`open-${name}`}>
        {readout}
        <View style={styles.link}>
          <AppText variant="caption" color="accent" style={styles.date}>
            {dateText}
          </AppText>
          <Icon name="chevron-forward" size={14} />
        </View>
      </Touchable>
    );
  }

  return (
    <Card>
      <ChartHeader title={t('statistics.extremes')} />
      <View style={styles.grid}>{TILES.map(renderTile)}</View>
      {extremes.length > 0 && <AppText variant="caption">{t('statistics.aglNote')}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
  },
  link: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1, fontSize: 13 },
});
