import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileChart } from '@/components/charts/ProfileChart';
import { Readout } from '@/components/Readout';
import { Card } from '@/components/ui/Card';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useFormatter } from '@/providers/FormatterContext';
import type { Flight } from '@/types/flight';
import type { TrackPoint } from '@/types/track';

type Props = { flight: Flight; points: TrackPoint[] };

/** GPS altitude is no more accurate than this. */
const ALTITUDE_STEP = 10;
const COLUMN_INDEXES = [0, 1, 2];

/** The profile chart, with the counts and the extremes of altitude and speed. */
export function FiguresCard({ flight, points }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatAltitude, formatSpeed, formatHoursMinutes } = useFormatter();
  const fontSize = useWindowLayout().isNarrow ? 18 : 20;
  const hasNight = Boolean(flight.nightMin || flight.nightTakeoffs || flight.nightLandings);

  const countFigures = [
    ['takeoffs', formatNumber(flight.takeoffs)],
    ['landings', formatNumber(flight.landings)],
    ['patternCount', formatNumber(flight.patternCount)],
  ] as const;
  const nightFigures = [
    ['nightTakeoffs', formatNumber(flight.nightTakeoffs)],
    ['nightLandings', formatNumber(flight.nightLandings)],
    ['nightTime', formatHoursMinutes(flight.nightMin)],
  ] as const;
  const trackFigures = [
    ['maxAltMsl', formatAltitude(flight.maxAltMsl, ALTITUDE_STEP)],
    ['maxAltAgl', formatAltitude(flight.maxAltAgl, ALTITUDE_STEP)],
    ['maxSpeed', formatSpeed(flight.maxSpeedKt)],
    ['minAltMsl', formatAltitude(flight.minAltMsl, ALTITUDE_STEP)],
    ['minAltAgl', formatAltitude(flight.minAltAgl, ALTITUDE_STEP)],
    ['minSpeed', formatSpeed(flight.minSpeedKt)],
  ] as const;
  const figures = [
    ...countFigures,
    ...(hasNight ? nightFigures : []),
    ...(flight.pointCount > 0 ? trackFigures : []),
  ];

  return (
    <Card>
      {points.length > 1 && <ProfileChart points={points} events={flight.events} />}
      <View style={styles.grid}>
        {COLUMN_INDEXES.map((columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {figures
              .filter((_, index) => index % COLUMN_INDEXES.length === columnIndex)
              .map(([name, quantity]) => (
                <Readout
                  key={name}
                  label={t(`logbook.field.${name}`)}
                  quantity={quantity}
                  fontSize={fontSize}
                  testID={`flight-${name}`}
                />
              ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: 6 },
  // Sized by its content, so that a long label can use the room that a short one leaves.
  column: { flexGrow: 1, flexShrink: 1, gap: 14 },
});
