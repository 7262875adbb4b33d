import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Circle } from 'react-native-svg';

import { createTimeAxis, createValueAxis } from '@/components/charts/axes';
import { useChartColors } from '@/components/charts/chartColors';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { ChartHeader } from '@/components/charts/ChartHeader';
import { LineSeries } from '@/components/charts/LineSeries';
import { createProfileSeries } from '@/components/charts/profileSeries';
import { getKnownValues, reduceSeries } from '@/components/charts/series';
import { MS_PER_MINUTE } from '@/constants/time';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import { UNIT_SYMBOLS } from '@/services/formatting/quantity';
import type { ReadingWindow } from '@/services/health/readingWindow';
import type { MeasureSummary } from '@/services/health/summarizeReadings';
import type { TrackPoint } from '@/types/track';

import { createSaturationAxis } from './saturationAxis';
import { useMeasureFormat } from './useMeasureFormat';

type Props = { summary: MeasureSummary; window: ReadingWindow; points: TrackPoint[] };

const HEIGHT = 150;
const COLUMN_COUNT = 120;
/** The line breaks between readings that are further apart. */
const MAX_CONNECTED_STEP_MS = 20 * MS_PER_MINUTE;
/** Up to this many readings are marked one by one. */
const MAX_DOT_COUNT = 40;
const DOT_RADIUS = 3;

/** A measure against time, over the altitude where the flight has a track. */
export function MeasureChart({ summary, window: { from, to }, points }: Props): ReactElement {
  const { measure, readings, minimum, maximum } = summary;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const altitudeColor = useChartColors().altitude;
  const formatter = useFormatter();
  const { units, formatNumber } = formatter;
  const format = useMeasureFormat(measure);
  const { width } = useWindowDimensions();

  const altitudeSeries = useMemo(() => {
    const pointsInWindow = points.filter((point) => point.t >= from && point.t <= to);
    return createProfileSeries(pointsInWindow, units, width).altitude;
  }, [points, from, to, units, width]);
  const altitudes = getKnownValues(altitudeSeries);
  const hasAltitude = altitudes.length > 0;
  const measureSeries = reduceSeries(readings, {
    getX: (reading) => reading.t,
    getY: ({ value }) => format.convertValue(value),
    columnCount: COLUMN_COUNT,
    maxStep: MAX_CONNECTED_STEP_MS,
  });
  const markedReadings = readings.length <= MAX_DOT_COUNT ? readings : [];

  const measureScale =
    measure === 'spo2'
      ? createSaturationAxis(minimum, formatNumber)
      : createValueAxis({
          values: [minimum, maximum].map(format.convertValue),
          formatTick: format.formatConvertedValue,
          resolution: 10 ** -format.fractionDigits,
        });
  const measureAxis = { ...measureScale, unit: format.unit, color: colors.accent };
  const altitudeAxis = createValueAxis({
    values: altitudes,
    formatTick: formatNumber,
    unit: UNIT_SYMBOLS[units.altitude],
    color: altitudeColor,
  });

  return (
    <>
      <ChartHeader
        title={t(`health.name.${measure}`)}
        legend={hasAltitude ? [{ label: t('charts.altitude'), color: altitudeColor }] : []}
      />
      <ChartFrame
        xAxis={createTimeAxis(from, to, formatter)}
        yAxis={measureAxis}
        rightYAxis={hasAltitude ? altitudeAxis : undefined}
        height={HEIGHT}
        summary={format.describeSummary(summary)}
        testID="health-chart">
        {(plot) => (
          <>
            {hasAltitude && (
              <LineSeries
                plot={plot}
                points={altitudeSeries}
                color={altitudeColor}
                axis="right"
                width={1}
                isFilled
                testID="health-altitude"
              />
            )}
            <LineSeries plot={plot} points={measureSeries} color={colors.accent} />
            {markedReadings.map((reading, index) => (
              <Circle
                key={index}
                cx={plot.toX(reading.t)}
                cy={plot.toY(format.convertValue(reading.value))}
                r={DOT_RADIUS}
                fill={colors.accent}
              />
            ))}
          </>
        )}
      </ChartFrame>
    </>
  );
}
