import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlightEvent, TrackPoint } from '@/types/track';

import { useChartColors } from './chartColors';
import { ChartHeader } from './ChartHeader';
import { ProfilePlot } from './ProfilePlot';

type Props = { points: TrackPoint[]; events?: FlightEvent[] };

const HEIGHT = 150;

/** The profile of at least two `points`, with its title and legend, for use in a card. */
export function ProfileChart({ points, events = [] }: Props): ReactElement {
  const { t } = useTranslation();
  const chartColors = useChartColors();
  const hasAltitude = points.some(({ altMsl }) => altMsl !== null);
  const dimensions = hasAltitude ? (['altitude', 'speed'] as const) : (['speed'] as const);
  return (
    <>
      <ChartHeader
        title={t('charts.profile')}
        legend={dimensions.map((name) => ({
          label: t(`charts.${name}`),
          color: chartColors[name],
        }))}
      />
      <ProfilePlot points={points} events={events} height={HEIGHT} />
    </>
  );
}
