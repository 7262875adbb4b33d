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
  return (
    <>
      <ChartHeader
        title={t('charts.profile')}
        legend={[
          { label: t('charts.altitude'), color: chartColors.altitude },
          { label: t('charts.speed'), color: chartColors.speed },
        ]}
      />
      <ProfilePlot points={points} events={events} height={HEIGHT} />
    </>
  );
}
