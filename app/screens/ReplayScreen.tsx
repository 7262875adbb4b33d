import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import { getFlightTitle } from '@/modules/logbook/flightLabels';
import { createPlaybackStore, PlaybackProvider } from '@/modules/replay/playbackStore';
import { createReplayTrack } from '@/modules/replay/replayTrack';
import type { Flight } from '@/types/flight';
import type { TrackPoint } from '@/types/track';

import { ReplayView } from './replay/ReplayView';
import { TrackLoader } from './replay/TrackLoader';
import type { StackScreenProps } from '../navigation/routes';

type Props = { flight: Flight; points: TrackPoint[]; onBack(): void };

function Replay({ flight, points, onBack }: Props): ReactElement {
  const [track] = useState(() => createReplayTrack(flight, points));
  const [store] = useState(() => createPlaybackStore(track));
  return (
    <PlaybackProvider value={store}>
      <ReplayView flight={flight} track={track} onBack={onBack} />
    </PlaybackProvider>
  );
}

export function ReplayScreen({ navigation, route }: StackScreenProps<'Replay'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TrackLoader flightId={route.params.flightId} onBack={navigation.goBack}>
      {(flight, points) =>
        points.length > 1 ? (
          <Replay flight={flight} points={points} onBack={navigation.goBack} />
        ) : (
          <Screen
            header={<ScreenHeader title={getFlightTitle(flight, t)} onBack={navigation.goBack} />}>
            <StateView
              icon="map-outline"
              title={t('logbook.detail.replay')}
              message={t('logbook.detail.noTrack')}
            />
          </Screen>
        )
      }
    </TrackLoader>
  );
}
