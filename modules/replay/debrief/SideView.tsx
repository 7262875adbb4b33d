import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Line, Polygon } from 'react-native-svg';

import { getTargetHeightFt, getVerticalDotFt } from '@/aviation/approach/glidepath';
import { getRunwayRiseFt } from '@/aviation/debrief/altitudeBias';
import type { MeasuredApproach } from '@/aviation/debrief/debriefApproaches';
import type { ApproachPoint } from '@/aviation/debrief/gates';
import { DEBRIEF_LENGTH_NM, ROLLOUT_LENGTH_NM } from '@/aviation/debrief/traceApproach';
import { createValueAxis } from '@/components/charts/axes';
import { useChartColors } from '@/components/charts/chartColors';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { ChartHeader } from '@/components/charts/ChartHeader';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { LineSeries } from '@/components/charts/LineSeries';
import type { Plot } from '@/components/charts/plot';
import type { ChartPoint } from '@/components/charts/series';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';

import { ApproachLines } from './ApproachLines';
import { formatLength } from './gateFigures';
import { useDebriefUnits } from './useDebriefUnits';

const HEIGHT = 190;
const CROSSING_LABEL_LIFT = 16;
const BAND_OPACITY = 0.13;

/** Includes the last point before the left edge, from which the line enters the plot. */
function getDrawnPoints({ points }: MeasuredApproach): ApproachPoint[] {
  const firstIndex = points.findIndex(({ distanceToGoNm }) => distanceToGoNm <= DEBRIEF_LENGTH_NM);
  return points.slice(Math.max(0, firstIndex - 1));
}

type Props = { selected: MeasuredApproach; others: MeasuredApproach[] };

/** Height above the threshold against the distance still to fly. The band is one dot either way. */
export function SideView({ selected, others }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pathColor = useChartColors().altitude;
  const formatter = useFormatter();
  const { distanceAxis, heightUnit, convertHeight } = useDebriefUnits();
  const { runway, gates } = selected;

  function toChartPoint(point: Pick<ApproachPoint, 'distanceToGoNm' | 'heightFt'>): ChartPoint {
    return {
      x: point.distanceToGoNm,
      y: point.heightFt === null ? null : convertHeight(point.heightFt),
    };
  }

  function getPathHeight(distanceNm: number, dots = 0): number {
    const targetFt = getTargetHeightFt(distanceNm, runway.thresholdCrossingHeightFt);
    return convertHeight(targetFt + dots * getVerticalDotFt(distanceNm));
  }

  function getBandCorners({ toX, toY }: Plot): number[] {
    const corners = [
      [DEBRIEF_LENGTH_NM, 1],
      [0, 1],
      [0, -1],
      [DEBRIEF_LENGTH_NM, -1],
    ];
    return corners.flatMap(([distanceNm, dots]) => [
      toX(distanceNm),
      toY(getPathHeight(distanceNm, dots)),
    ]);
  }

  const heights = [selected, ...others]
    .flatMap(getDrawnPoints)
    .map(({ heightFt }) => convertHeight(Math.max(0, heightFt ?? 0)));
  const yAxis = createValueAxis({
    values: [0, getPathHeight(DEBRIEF_LENGTH_NM, 1), ...heights],
    formatTick: formatter.formatNumber,
    intervalCount: 4,
    unit: heightUnit,
  });
  const crossingHeightFt = gates.at(-1)?.reading?.heightFt ?? null;
  const crossingHeight = formatLength(crossingHeightFt, formatter).text;

  return (
    <Card>
      <ChartHeader
        title={t('debrief.side.title')}
        legend={[
          { label: t('debrief.flown'), color: colors.accent },
          { label: t('debrief.side.path'), color: pathColor },
        ]}
      />
      <ChartFrame
        xAxis={distanceAxis}
        yAxis={yAxis}
        height={HEIGHT}
        summary={t('debrief.side.summary', { height: crossingHeight })}
        testID="debrief-side">
        {(plot) => (
          <>
            <Polygon points={getBandCorners(plot)} fill={pathColor} fillOpacity={BAND_OPACITY} />
            <Line
              x1={plot.toX(0)}
              y1={plot.toY(0) + 3}
              x2={plot.right}
              y2={plot.toY(convertHeight(getRunwayRiseFt(runway, ROLLOUT_LENGTH_NM))) + 3}
              stroke={colors.secondaryText}
              strokeWidth={5}
            />
            <LineSeries
              plot={plot}
              points={[DEBRIEF_LENGTH_NM, 0].map((x) => ({ x, y: getPathHeight(x) }))}
              color={pathColor}
              width={1.5}
              isDashed
            />
            <ApproachLines
              plot={plot}
              selectedLine={getDrawnPoints(selected).map(toChartPoint)}
              otherLines={others.map((approach) => getDrawnPoints(approach).map(toChartPoint))}
              gates={gates.flatMap(({ reading }) => (reading ? [toChartPoint(reading)] : []))}
              testID="debrief-side"
            />
            {crossingHeightFt !== null && (
              <ChartLabel
                text={crossingHeight}
                x={plot.toX(0) + CROSSING_LABEL_LIFT / 2}
                y={plot.toY(convertHeight(Math.max(0, crossingHeightFt))) - CROSSING_LABEL_LIFT}
                color={colors.accent}
                isStrong
                hasHalo
              />
            )}
          </>
        )}
      </ChartFrame>
    </Card>
  );
}
