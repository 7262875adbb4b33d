import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Readout } from '@/components/Readout';
import { AppText } from '@/components/ui/AppText';
import type { HealthMeasure, HealthReading } from '@/services/health/HealthReading';
import type { ReadingWindow } from '@/services/health/readingWindow';
import { summarizeReadings } from '@/services/health/summarizeReadings';
import type { TrackPoint } from '@/types/track';

import { MeasureChart } from './MeasureChart';
import { MeasureTile } from './MeasureTile';
import { useMeasureFormat } from './useMeasureFormat';

type Props = {
  /** At least one. */
  readings: HealthReading[];
  window: ReadingWindow;
  points: TrackPoint[];
};

const FIGURES = ['minimum', 'average', 'maximum'] as const;

/** A tile for each measure, and the selected one in detail. */
export function ReadingsView({ readings, window, points }: Props): ReactElement {
  const { t } = useTranslation();
  const summaries = useMemo(() => summarizeReadings(readings), [readings]);
  const [selectedMeasure, setSelectedMeasure] = useState<HealthMeasure | null>(null);
  const selected = summaries.find(({ measure }) => measure === selectedMeasure) ?? summaries[0];
  const { formatValue } = useMeasureFormat(selected.measure);
  const readingCount = t('health.readingCount', { count: selected.readings.length });
  return (
    <>
      <View role="radiogroup" style={styles.tiles}>
        {summaries.map((summary) => (
          <MeasureTile
            key={summary.measure}
            summary={summary}
            isSelected={summary === selected}
            onPress={() => setSelectedMeasure(summary.measure)}
          />
        ))}
      </View>
      <MeasureChart summary={selected} window={window} points={points} />
      <View style={styles.figures}>
        {FIGURES.map((figure) => (
          <Readout
            key={figure}
            label={t(`health.${figure}`)}
            quantity={formatValue(selected[figure])}
            fontSize={20}
            style={styles.figure}
            testID={`health-${figure}`}
          />
        ))}
      </View>
      <AppText variant="caption" style={styles.source} testID="health-source">
        {[...selected.sourceApps, readingCount].join(' · ')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8, marginTop: -4 },
  figures: { flexDirection: 'row', gap: 4 },
  figure: { flex: 1 },
  source: { fontSize: 13 },
});
