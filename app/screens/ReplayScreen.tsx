import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import { getFlightTitle } from '@/modules/logbook/flightLabels';
import { createPlaybackStore, PlaybackProvider } from '@/modules/replay/playbackStore';
import { createReplayTrack } from '@/modules/replay/replayTrack';
import type { Flight } from '@/types/flight';
import type { EpochMs } from '@/types/time';
import type { TrackPoint } from '@/types/track';

import { ReplayView } from './replay/ReplayView';
import { TrackLoader } from './replay/TrackLoader';
import type { StackScreenProps } from '../navigation/routes';

type Props = { flight: Flight; points: TrackPoint[]; startAt?: EpochMs; onBack(): void };

function Replay({ flight, points, startAt, onBack }: Props): ReactElement {
  const [track] = useState(() => createReplayTrack(flight, points));
  const [store] = useState(() => createPlaybackStore(track, startAt));
  return (
    <PlaybackProvider value={store}>
      <ReplayView flight={flight} track={track} startAt={startAt} onBack={onBack} />
    </PlaybackProvider>
  );
}

export function ReplayScreen({ navigation, route }: StackScreenProps<'Replay'>): ReactElement {
  const { t } = useTranslation();
  const { flightId, startAt } = route.params;
  return (
    <TrackLoader flightId={flightId} onBack={navigation.goBack}>
      {(flight, points) =>
        points.length > 1 ? (
          <Replay flight={flight} points={points} startAt={startAt} onBack={navigation.goBack} />
        ) : (
          <Screen
            header={<ScreenHeader title={getFlightTitle(flight, t)} onBack={navigation.goBack} />}>
            <StateView
              icon="map-outline"
              title={t('logbook.detail.replay')}
              message={t('logbook.detail.noTrack')}
              testID="replay-no-track"
            />
          </Screen>
        )
      }
    </TrackLoader>
  );
}
