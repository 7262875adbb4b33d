import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useFlight, useTrack } from '@/hooks/useFlight';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { HealthCard } from '@/modules/health/HealthCard';
import { DeleteFlightDialog } from '@/modules/logbook/DeleteFlightDialog';
import { DuplicateCard } from '@/modules/logbook/detail/DuplicateCard';
import { FiguresCard } from '@/modules/logbook/detail/FiguresCard';
import { FlightActions } from '@/modules/logbook/detail/FlightActions';
import { LandingList } from '@/modules/logbook/detail/LandingList';
import { LogEntrySection } from '@/modules/logbook/detail/LogEntrySection';
import { PartialRecordingNotice } from '@/modules/logbook/detail/PartialRecordingNotice';
import { TimesCard } from '@/modules/logbook/detail/TimesCard';
import { getFlightTitle, joinDetails } from '@/modules/logbook/flightLabels';
import { FlightPlaceholder } from '@/modules/logbook/FlightPlaceholder';
import { useFormatter } from '@/providers/FormatterContext';
import type { TrackPoint } from '@/types/track';

import type { StackScreenProps } from '../navigation/routes';

const NO_POINTS: TrackPoint[] = [];
const NO_BREAK_SPACE = '\u00A0';

export function FlightDetailScreen({
  navigation,
  route,
}: StackScreenProps<'FlightDetail'>): ReactElement {
  const { flightId } = route.params;
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const { formatDate } = useFormatter();
  const { data: flight, status, refetch } = useFlight(flightId);
  const track = useTrack(flightId);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  if (!flight || track.isPending) {
    return (
      <FlightPlaceholder
        status={track.isPending ? 'pending' : status}
        onRetry={refetch}
        onBack={navigation.goBack}
      />
    );
  }

  const points = track.data ?? NO_POINTS;
  const dateText = formatDate(flight.departedAt, 'dayWithYear');
  const sourceText = t(`logbook.source.${flight.source}`).replaceAll(' ', NO_BREAK_SPACE);
  const openEditor = (): void => navigation.navigate('FlightEdit', { flightId });
  const header = (
    <ScreenHeader
      title={getFlightTitle(flight, t)}
      subtitle={joinDetails(dateText, !isNarrow && sourceText)}
      onBack={navigation.goBack}
      action={
        <RoundButton
          icon="create-outline"
          label={t('logbook.edit.title')}
          onPress={openEditor}
          testID="edit-flight"
        />
      }
    />
  );

  return (
    <Screen header={header} testID="flight-detail">
      <ScrollContent>
        {track.isError && (
          <Notice
            tone="warning"
            icon="alert-circle"
            title={t('logbook.detail.trackFailed')}
            action={{ label: t('common.retry'), onPress: track.refetch }}
          />
        )}
        <DuplicateCard
          flight={flight}
          onOpenFlight={(id) => navigation.replace('FlightDetail', { flightId: id })}
        />
        <TimesCard flight={flight} />
        <PartialRecordingNotice flight={flight} onEdit={openEditor} />
        <FlightActions
          flight={flight}
          onReplay={() => navigation.navigate('Replay', { flightId })}
        />
        <FiguresCard flight={flight} points={points} />
        <LogEntrySection flight={flight} onEdit={openEditor} />
        <LandingList
          events={flight.events}
          onOpenDebrief={(landingAt) => navigation.navigate('Debrief', { flightId, landingAt })}
        />
        <HealthCard flight={flight} points={points} />
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('logbook.delete.action')}
          onPress={() => setIsConfirmingDeletion(true)}
          testID="delete-flight"
        />
      </ScrollContent>
      {isConfirmingDeletion && (
        <DeleteFlightDialog
          flight={flight}
          onClose={() => setIsConfirmingDeletion(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}
