import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useFormatter } from '@/providers/FormatterContext';
import type { EpochMs } from '@/types/time';
import type { FlightEvent, FlightEventKind } from '@/types/track';

import { joinDetails } from '../flightLabels';

type ArrivalKind = Exclude<FlightEventKind, 'takeoff'>;

const ARRIVAL_ICONS: Record<ArrivalKind, IconName> = {
  fullStop: 'flag-outline',
  touchAndGo: 'repeat',
  goAround: 'trending-up',
};

function isArrival(event: FlightEvent): event is FlightEvent & { kind: ArrivalKind } {
  return event.kind !== 'takeoff';
}

type Props = { events: FlightEvent[]; onOpenDebrief(landingAt: EpochMs): void };

export function LandingList({ events, onOpenDebrief }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const arrivals = events.filter(isArrival);
  if (arrivals.length === 0) return null;
  return (
    <ListSection title={t('logbook.landing.title')} footnote={t('logbook.landing.hint')}>
      {arrivals.map((event, index) => (
        <ListRow
          key={event.t}
          icon={ARRIVAL_ICONS[event.kind]}
          title={t(`logbook.landing.${event.kind}`)}
          subtitle={joinDetails(
            event.airportIdent ?? t('logbook.landing.unknownAirport'),
            event.runwayEndIdent !== null &&
              t('logbook.landing.runway', { runway: event.runwayEndIdent }),
            event.isNight && t('logbook.landing.night')
          )}
          value={formatTime(event.t).value}
          onPress={() => onOpenDebrief(event.t)}
          testID={`landing-${index}`}
        />
      ))}
    </ListSection>
  );
}
