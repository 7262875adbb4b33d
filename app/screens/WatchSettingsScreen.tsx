import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { getFlightTitle } from '@/modules/logbook/flightLabels';
import { LastFlightSection } from '@/modules/watch/LastFlightSection';
import { PairingCard } from '@/modules/watch/PairingCard';
import { PairingSteps } from '@/modules/watch/PairingSteps';
import { PendingTransfers } from '@/modules/watch/PendingTransfers';

import type { StackScreenProps } from '../navigation/routes';

type Props = StackScreenProps<'WatchSettings'>;

export function WatchSettingsScreen({ navigation }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('watch.title')} onBack={navigation.goBack} />}
      testID="watch-settings">
      <ScrollContent>
        <PairingCard />
        <PendingTransfers />
        <LastFlightSection
          getTitle={(flight) => getFlightTitle(flight, t)}
          onOpenFlight={(flightId) => navigation.navigate('FlightDetail', { flightId })}
        />
        <PairingSteps />
      </ScrollContent>
    </Screen>
  );
}
