import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { debriefApproaches } from '@/aviation/debrief/debriefApproaches';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { LoadErrorView, LoadingView } from '@/components/ui/StateView';
import { useAirport } from '@/hooks/useAirport';
import { joinDetails } from '@/modules/logbook/flightLabels';
import { FlightPlaceholder } from '@/modules/logbook/FlightPlaceholder';
import { DebriefView } from '@/modules/replay/debrief/DebriefView';
import { FINAL_DURATION_MS } from '@/modules/replay/replayTrack';
import { useFormatter } from '@/providers/FormatterContext';
import type { EpochMs } from '@/types/time';
import type { FlightEvent, TrackPoint } from '@/types/track';

import { TrackLoader } from './replay/TrackLoader';
import type { StackScreenProps } from '../navigation/routes';

type Props = {
  events: FlightEvent[];
  points: TrackPoint[];
  landing: FlightEvent;
  onReplay(startAt: EpochMs): void;
  onBack(): void;
};

function Debrief({ events, points, landing, onReplay, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const [selectedEvent, setSelectedEvent] = useState(landing);
  const { data: airport, status, refetch } = useAirport(landing.airportIdent);
  const debriefs = useMemo(() => {
    const airportEvents = events.filter(
      ({ airportIdent }) => airportIdent === landing.airportIdent
    );
    return debriefApproaches(airportEvents, points, airport ?? null);
  }, [events, points, landing, airport]);

  const { airportIdent, runwayEndIdent, kind } = selectedEvent;
  const title = joinDetails(
    airportIdent ?? t('logbook.landing.unknownAirport'),
    runwayEndIdent !== null && t('logbook.landing.runway', { runway: runwayEndIdent })
  );
  const subtitle = joinDetails(
    kind !== 'takeoff' && t(`logbook.landing.${kind}`),
    formatTime(selectedEvent.t).text
  );

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} onBack={onBack} />}
      testID="debrief-screen">
      {status === 'pending' && <LoadingView />}
      {status === 'error' && <LoadErrorView onRetry={refetch} />}
      {status === 'success' && (
        <DebriefView
          debriefs={debriefs}
          selectedIndex={debriefs.findIndex(({ event }) => event.t === selectedEvent.t)}
          onSelect={(index) => setSelectedEvent(debriefs[index].event)}
          onReplay={() => onReplay(selectedEvent.t - FINAL_DURATION_MS)}
        />
      )}
    </Screen>
  );
}

export function DebriefScreen({ navigation, route }: StackScreenProps<'Debrief'>): ReactElement {
  const { flightId, landingAt } = route.params;
  const { goBack } = navigation;
  return (
    <TrackLoader flightId={flightId} onBack={goBack}>
      {({ events }, points) => {
        const landing = events.find(({ kind, t }) => kind !== 'takeoff' && t === landingAt);
        return landing ? (
          <Debrief
            events={events}
            points={points}
            landing={landing}
            onReplay={(startAt) => navigation.navigate('Replay', { flightId, startAt })}
            onBack={goBack}
          />
        ) : (
          <FlightPlaceholder status="success" onRetry={goBack} onBack={goBack} />
        );
      }}
    </TrackLoader>
  );
}
