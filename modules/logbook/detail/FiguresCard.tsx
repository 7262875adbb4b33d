import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileChart } from '@/components/charts/ProfileChart';
import { Readout } from '@/components/Readout';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LOGGED_ALTITUDE_STEP } from '@/constants/precision';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import type { Quantity } from '@/services/formatting/quantity';
import type { Flight } from '@/types/flight';
import type { TrackPoint } from '@/types/track';

type Figure = [name: string, label: string, quantity: Quantity | string];

/** Three columns. A figure that needs more room takes it, and moves the last to another line. */
function FigureRow({ figures }: { figures: Figure[] }): ReactElement {
  const fontSize = useWindowLayout().isNarrow ? 18 : 20;
  return (
    <View style={styles.row}>
      {figures.map(([name, label, quantity], index) => (
        <Readout
          key={name}
          label={label}
          quantity={quantity}
          fontSize={fontSize}
          style={index < figures.length - 1 && styles.leadingFigure}
          testID={`flight-${name}`}
        />
      ))}
    </View>
  );
}

/** The part of the takeoffs, landings and time that was at night. */
function NightFigures({ flight }: { flight: Flight }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber, formatHoursMinutes } = useFormatter();
  const formatCount = (count: number): string =>
    formatNumber(flight.nightMin === null ? null : count);
  return (
    <View style={[styles.night, { borderTopColor: colors.divider }]}>
      <View style={styles.nightTitle}>
        <Icon name="moon" size={15} />
        <AppText variant="captionStrong" role="heading">
          {t('statistics.night')}
        </AppText>
      </View>
      <FigureRow
        figures={[
          ['nightTakeoffs', t('logbook.field.takeoffs'), formatCount(flight.nightTakeoffs)],
          ['nightLandings', t('logbook.field.landings'), formatCount(flight.nightLandings)],
          ['nightTime', t('logbook.field.nightTime'), formatHoursMinutes(flight.nightMin)],
        ]}
      />
    </View>
  );
}

type Props = { flight: Flight; points: TrackPoint[] };

/** The profile chart, with the counts and the extremes of altitude and speed. */
export function FiguresCard({ flight, points }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatAltitude, formatSpeed } = useFormatter();
  const { takeoffs, landings, nightMin, nightTakeoffs, nightLandings } = flight;
  const isNightUnknown = nightMin === null && takeoffs + landings > 0;
  const hasExtremes = flight.maxAltMsl !== null || flight.maxSpeedKt !== null;
  const hasNight = Boolean(nightMin || nightTakeoffs || nightLandings);

  const counts = (['takeoffs', 'landings', 'patternCount'] as const).map((name): Figure => [
    name,
    t(`logbook.field.${name}`),
    formatNumber(flight[name]),
  ]);

  function getExtremes(extreme: 'min' | 'max'): Figure[] {
    const altitudes = ([`${extreme}AltMsl`, `${extreme}AltAgl`] as const).map((name): Figure => [
      name,
      t(`logbook.field.${name}`),
      formatAltitude(flight[name], LOGGED_ALTITUDE_STEP),
    ]);
    const speedName = `${extreme}Speed` as const;
    const speed = formatSpeed(flight[`${speedName}Kt`]);
    return [...altitudes, [speedName, t(`logbook.field.${speedName}`), speed]];
  }

  return (
    <Card>
      {points.length > 1 && <ProfileChart points={points} events={flight.events} />}
      <FigureRow figures={counts} />
      {hasExtremes && (
        <>
          <FigureRow figures={getExtremes('max')} />
          <FigureRow figures={getExtremes('min')} />
        </>
      )}
      {(hasNight || isNightUnknown) && <NightFigures flight={flight} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  leadingFigure: { minWidth: '32%', paddingRight: 8 },
  night: { gap: 6, paddingTop: 12, borderTopWidth: 1 },
  nightTitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
