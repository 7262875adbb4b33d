import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { LoadErrorView, LoadingView, StateView } from '@/components/ui/StateView';
import { useActiveNav } from '@/modules/guidance/activeNavStore';
import { useField } from '@/modules/guidance/approach/setup/useField';
import type { Approach } from '@/types/navigation';

import type { StackScreenProps } from '../navigation/routes';
import { AirportPicker } from './approach-setup/AirportPicker';
import { RunwayPicker } from './approach-setup/RunwayPicker';

export function ApproachSetupScreen({
  navigation,
  route,
}: StackScreenProps<'ApproachSetup'>): ReactElement {
  const startApproach = useActiveNav((state) => state.startApproach);
  const [airportIdent, setAirportIdent] = useState(route.params.airportIdent ?? null);

  function handleStart(approach: Approach): void {
    startApproach(approach);
    navigation.replace('Approach');
  }

  if (airportIdent === null) {
    return <AirportPicker onSelect={setAirportIdent} onBack={navigation.goBack} />;
  }
  return (
    <AirportSetup
      airportIdent={airportIdent}
      onChangeAirport={() => setAirportIdent(null)}
      onStart={handleStart}
      onBack={navigation.goBack}
    />
  );
}

type Props = {
  airportIdent: string;
  onChangeAirport(): void;
  onStart(approach: Approach): void;
  onBack(): void;
};

function AirportSetup({ airportIdent, ...actions }: Props): ReactElement {
  const { t } = useTranslation();
  const field = useField(airportIdent);
  if (field.data) return <RunwayPicker field={field.data} {...actions} />;
  return (
    <Screen header={<ScreenHeader title={t('approach.setup.title')} onBack={actions.onBack} />}>
      {field.isPending && <LoadingView />}
      {field.isError && <LoadErrorView onRetry={field.refetch} />}
      {field.isSuccess && (
        <StateView
          icon="help-circle-outline"
          title={t('approach.setup.notFoundTitle')}
          message={t('approach.setup.notFoundMessage')}>
          <Button label={t('approach.setup.changeAirport')} onPress={actions.onChangeAirport} />
        </StateView>
      )}
    </Screen>
  );
}
