import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { convertFromBaseUnit } from '@/aviation/units';
import type { Axis } from '@/components/charts/axes';
import { BarChart } from '@/components/charts/BarChart';
import { useChartColors } from '@/components/charts/chartColors';
import { ChartHeader } from '@/components/charts/ChartHeader';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/providers/FormatterContext';
import { createQuantity, UNIT_SYMBOLS } from '@/services/formatting/quantity';
import { SPEED_BAND_WIDTH_KT } from '@/types/track';

type Props = { speedBandSeconds: number[] };

const TICK_COUNT = 7;

/** A histogram. Its axis has round speeds in the pilot's unit, whatever the limits of the bands. */
function SpeedChart({ speedBandSeconds }: Props): ReactElement {
  const { t } = useTranslation();
  const { units, formatNumber } = useFormatter();
  const chartColors = useChartColors();
  const unit = UNIT_SYMBOLS[units.speed];
  const bandWidth = convertFromBaseUnit('speed', SPEED_BAND_WIDTH_KT, units.speed);

  const flownIndexes = speedBandSeconds.flatMap((seconds, index) => (seconds > 0 ? index : []));
  // The margins keep the outermost labels clear of the vertical axis and the unit.
  const domain: Axis['domain'] = [
    (Math.min(...flownIndexes) - 0.5) * bandWidth,
    (Math.max(...flownIndexes) + 1.5) * bandWidth,
  ];
  const ticks = scaleLinear(domain, [0, 1])
    .ticks(Math.min(TICK_COUNT, flownIndexes.length + 1))
    .filter((value) => value >= 0)
    .map((value) => ({ value, label: formatNumber(value) }));

  const totalSeconds = speedBandSeconds.reduce((sum, seconds) => sum + seconds);
  const peakSeconds = Math.max(...speedBandSeconds);
  const peakIndex = speedBandSeconds.indexOf(peakSeconds);
  const [peakStart, peakEnd] = [peakIndex, peakIndex + 1].map((index) =>
    formatNumber(index * bandWidth)
  );
  const isLastBand = peakIndex === speedBandSeconds.length - 1;
  const summary = t('statistics.speedSummary', {
    band: createQuantity(isLastBand ? `${peakStart}+` : `${peakStart}–${peakEnd}`, unit).text,
    percent: formatNumber((100 * peakSeconds) / totalSeconds),
  });

  return (
    <>
      <BarChart
        bars={speedBandSeconds.map((seconds, index) => ({
          x: (index + 0.5) * bandWidth,
          durationMin: seconds / 60,
        }))}
        xAxis={{ domain, ticks, unit }}
        spacing={bandWidth}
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
