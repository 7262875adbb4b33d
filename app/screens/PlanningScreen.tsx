import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { WeatherView } from '@/modules/weather/list/WeatherView';
import { useStationList } from '@/modules/weather/stationListStore';

import { PrefilledFlightComputer } from './planning/PrefilledFlightComputer';
import type { TabScreenProps } from '../navigation/routes';

const VIEWS = ['weather', 'flightComputer'] as const;
type PlanningView = (typeof VIEWS)[number];

export function PlanningScreen({ navigation }: TabScreenProps<'Planning'>): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, isShort } = useWindowLayout();
  const isKeyboardOpen = useIsKeyboardOpen();
  const idents = useStationList((state) => state.idents);
  const [view, setView] = useState<PlanningView>('weather');
  const [pressedIdent, setPressedIdent] = useState<string | null>(null);
  const selectedIdent = idents.find((ident) => ident === pressedIdent) ?? idents.at(0) ?? null;

  const header = (
    <>
      {!isShort && <ScreenHeader title={t('common.tabs.planning')} />}
      <SegmentedControl<PlanningView>
        options={VIEWS.map((value) => ({ value, label: t(`${value}.title`) }))}
        value={view}
        onChange={setView}
        isProportional={isNarrow}
        testID="planning-view"
      />
    </>
  );

  // A phone in landscape has about 130 pt above the keyboard, which the fields need.
  const hasHeader = !(isShort && isKeyboardOpen);
  return (
    <Screen header={hasHeader ? header : null} testID="planning">
      {view === 'weather' ? (
        <WeatherView
          selectedIdent={selectedIdent}
          onSelect={setPressedIdent}
          onOpen={(ident) => navigation.navigate('WeatherDetail', { ident })}
        />
      ) : (
        <PrefilledFlightComputer weatherIdent={selectedIdent} />
      )}
    </Screen>
  );
}
