import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { useChartColors } from '@/components/charts/chartColors';
import { ChartHeader } from '@/components/charts/ChartHeader';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/providers/FormatterContext';
import { UNIT_SYMBOLS } from '@/services/formatting/quantity';
import { SPEED_BAND_WIDTH_KT } from '@/types/track';

type Props = { speedBandSeconds: number[] };

/** Below this longest time in a band, the axis shows minutes. */
const MIN_SECONDS_FOR_HOURS = 3 * 3600;

function SpeedChart({ speedBandSeconds }: Props): ReactElement {
  const { t } = useTranslation();
  const { units, formatSpeed, formatNumber } = useFormatter();
  const chartColors = useChartColors();
  const speedUnit = UNIT_SYMBOLS[units.speed];
  const formatBandStart = (index: number): string => formatSpeed(index * SPEED_BAND_WIDTH_KT).value;

  const flownIndexes = speedBandSeconds.flatMap((seconds, index) => (seconds > 0 ? index : []));
  const firstIndex = flownIndexes[0];
  const lastIndex = flownIndexes[flownIndexes.length - 1];
  const totalSeconds = speedBandSeconds.reduce((sum, seconds) => sum + seconds);
  const peakSeconds = Math.max(...speedBandSeconds);
  const peakIndex = speedBandSeconds.indexOf(peakSeconds);
  const isInHours = peakSeconds >= MIN_SECONDS_FOR_HOURS;

  // The last band has no upper limit.
  const peakBandEnd =
    peakIndex === speedBandSeconds.length - 1 ? '+' : `–${formatBandStart(peakIndex + 1)}`;
  const summary = t('statistics.speedSummary', {
    band: `${formatBandStart(peakIndex)}${peakBandEnd} ${speedUnit}`,
    percent: formatNumber((100 * peakSeconds) / totalSeconds),
  });
  const bars = speedBandSeconds.map((seconds, index) => ({
    label: formatBandStart(index),
    value: seconds / (isInHours ? 3600 : 60),
  }));

  return (
    <>
      <BarChart
        bars={bars.slice(firstIndex, lastIndex + 1)}
        valueUnit={isInHours ? t('common.duration.hourUnit') : t('common.duration.minuteUnit')}
        labelUnit={speedUnit}
        summary={summary}
        color={chartColors.speed}
        testID="statistics-speed-chart"
      />
      <AppText variant="caption" aria-hidden>
        {summary}
      </AppText>
    </>
  );
}

export function SpeedProfileCard({ speedBandSeconds }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ChartHeader title={t('statistics.speedProfile')} />
      {speedBandSeconds.some((seconds) => seconds > 0) ? (
        <SpeedChart speedBandSeconds={speedBandSeconds} />
      ) : (
        <AppText variant="caption">{t('statistics.noSpeeds')}</AppText>
      )}
    </Card>
  );
}
