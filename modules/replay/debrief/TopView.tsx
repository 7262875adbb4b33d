import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import type { ThresholdOffset } from '@/aviation/approach/glidepath';
import type { MeasuredApproach } from '@/aviation/debrief/debriefApproaches';
import { FEET_PER_NM, METERS_PER_FOOT } from '@/aviation/units';
import type { Axis } from '@/components/charts/axes';
import { useChartColors } from '@/components/charts/chartColors';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { ChartHeader } from '@/components/charts/ChartHeader';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { LineSeries } from '@/components/charts/LineSeries';
import type { ChartPoint } from '@/components/charts/series';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';

import { ApproachLines } from './ApproachLines';
import { formatLength } from './gateFigures';
import { useDebriefUnits } from './useDebriefUnits';

const HEIGHT = 164;
/** Wide enough for the turn onto final, and narrow enough to show a drift of one runway width. */
const HALF_WIDTH = { ft: 600, m: 200 };
const NOMINAL_RUNWAY_WIDTH_M = 23;
const RUNWAY_OPACITY = 0.45;
const SIDE_LABEL_INSET = 10;

type Props = { selected: MeasuredApproach; others: MeasuredApproach[] };

/** A plan view, stretched sideways. The pilot's left is at the top. */
export function TopView({ selected, others }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const centrelineColor = useChartColors().altitude;
  const formatter = useFormatter();
  const { units, formatNumber } = formatter;
  const { distanceAxis, heightUnit, convertHeight } = useDebriefUnits();
  const { runway, gates } = selected;

  function toChartPoint({ distanceNm, crossTrackNm }: ThresholdOffset): ChartPoint {
    return { x: distanceNm, y: convertHeight(crossTrackNm * FEET_PER_NM) };
  }

  const halfWidth = HALF_WIDTH[units.altitude];
  const yAxis: Axis = {
    domain: [halfWidth, -halfWidth],
    ticks: [-1, -0.5, 0, 0.5, 1].map((fraction) => ({
      value: fraction * halfWidth,
      label: formatNumber(Math.abs(fraction) * halfWidth),
    })),
    unit: heightUnit,
  };
  const runwayHalfWidth = convertHeight(
    (runway.runwayWidthM ?? NOMINAL_RUNWAY_WIDTH_M) / METERS_PER_FOOT / 2
  );
  const crossingOffsetFt = (gates.at(-1)?.reading?.crossTrackNm ?? NaN) * FEET_PER_NM;
  const summary = t(crossingOffsetFt < 0 ? 'debrief.top.summaryLeft' : 'debrief.top.summaryRight', {
    offset: formatLength(Math.abs(crossingOffsetFt), formatter).text,
  });

  return (
    <Card>
      <ChartHeader
        title={t('debrief.top.title')}
        legend={[
          { label: t('debrief.flown'), color: colors.accent },
          { label: t('debrief.top.centreline'), color: centrelineColor },
        ]}
      />
      <ChartFrame
        xAxis={distanceAxis}
        yAxis={yAxis}
        height={HEIGHT}
        summary={summary}
        testID="debrief-top">
        {(plot) => (
          <>
            <Rect
              x={plot.toX(0)}
              y={plot.toY(-runwayHalfWidth)}
              width={plot.right - plot.toX(0)}
              height={plot.toY(runwayHalfWidth) - plot.toY(-runwayHalfWidth)}
              fill={colors.secondaryText}
              fillOpacity={RUNWAY_OPACITY}
            />
            <LineSeries
              plot={plot}
              points={distanceAxis.domain.map((x) => ({ x, y: 0 }))}
              color={centrelineColor}
              width={1.5}
              isDashed
            />
            <ChartLabel
              text={t('debrief.top.left')}
              x={plot.right}
              y={plot.top + SIDE_LABEL_INSET}
              anchor="end"
            />
            <ChartLabel
              text={t('debrief.top.right')}
              x={plot.right}
              y={plot.bottom - SIDE_LABEL_INSET}
              anchor="end"
            />
            <ApproachLines
              plot={plot}
              selectedLine={selected.points.map(toChartPoint)}
              otherLines={others.map(({ points }) => points.map(toChartPoint))}
              gates={gates.flatMap(({ reading }) => (reading ? [toChartPoint(reading)] : []))}
              testID="debrief-top"
            />
          </>
        )}
      </ChartFrame>
    </Card>
  );
}
