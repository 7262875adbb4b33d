import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { getMaximum } from '@/aviation/flight-analysis/series';
import { useFormatter } from '@/providers/FormatterContext';
import { createQuantity, UNIT_SYMBOLS } from '@/services/formatting/quantity';
import type { FlightEvent, TrackPoint } from '@/types/track';

import { type Axis, createTimeAxis, createValueAxis } from './axes';
import { useChartColors } from './chartColors';
import { ChartFrame } from './ChartFrame';
import { EventMarks } from './EventMarks';
import { LineSeries } from './LineSeries';
import type { Plot } from './plot';
import { createProfileSeries, type ProfileSeries } from './profileSeries';
import { getKnownValues } from './series';

type Props = {
  /** At least two. */
  points: TrackPoint[];
  events: FlightEvent[];
  height: number;
  renderOverlay?(plot: Plot): ReactNode;
};

const MIN_HEIGHT_FOR_THREE_INTERVALS = 130;

/** Altitude on the left axis and ground speed on the right, against time. */
export function ProfilePlot({ points, events, height, renderOverlay }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { units, formatNumber, formatTime } = formatter;
  const chartColors = useChartColors();
  const { width } = useWindowDimensions();
  const series = useMemo(() => createProfileSeries(points, units, width), [points, units, width]);
  const startedAt = points[0].t;
  const endedAt = points[points.length - 1].t;

  function createAxis(dimension: keyof ProfileSeries): Axis {
    const values = getKnownValues(series[dimension]);
    const axis = createValueAxis({
      values: dimension === 'speed' ? [0, ...values] : values,
      formatTick: formatNumber,
      intervalCount: height < MIN_HEIGHT_FOR_THREE_INTERVALS ? 2 : 3,
      unit: UNIT_SYMBOLS[units[dimension]],
      color: chartColors[dimension],
    });
    if (values.length > 0) return axis;
    // The ticks stay, without labels, because they draw the grid.
    return { domain: axis.domain, ticks: axis.ticks.map(({ value }) => ({ value, label: '' })) };
  }

  function formatMaximum(dimension: keyof ProfileSeries): string {
    const maximum = getMaximum(getKnownValues(series[dimension]));
    if (maximum === null) return t('charts.notRecorded');
    return createQuantity(formatNumber(maximum), UNIT_SYMBOLS[units[dimension]]).text;
  }

  return (
    <ChartFrame
      xAxis={createTimeAxis(startedAt, endedAt, formatter)}
      yAxis={createAxis('altitude')}
      rightYAxis={createAxis('speed')}
      height={height}
      summary={t('charts.profileSummary', {
        from: formatTime(startedAt).value,
        to: formatTime(endedAt).text,
        altitude: formatMaximum('altitude'),
        speed: formatMaximum('speed'),
      })}
      renderOverlay={renderOverlay}
      testID="profile-chart">
      {(plot) => (
        <>
          <LineSeries
            plot={plot}
            points={series.altitude}
            color={chartColors.altitude}
            isFilled
            testID="profile-altitude"
          />
          <LineSeries
            plot={plot}
            points={series.speed}
            color={chartColors.speed}
            axis="right"
            width={1.5}
            testID="profile-speed"
          />
          <EventMarks plot={plot} events={events} />
        </>
      )}
    </ChartFrame>
  );
}
