import {
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PITCH_DEG } from '@/aviation/perspective/frame';
import type { Route } from '@/aviation/perspective/scenery';
import type { FlagProps } from '@/components/StatusFlag';
import { Button } from '@/components/ui/Button';
import { BoxAltitudeControl } from '@/modules/cockpit/BoxAltitudeControl';
import { CockpitFlag } from '@/modules/cockpit/CockpitFlag';
import { CockpitReadouts } from '@/modules/cockpit/CockpitReadouts';
import { LegSummary } from '@/modules/cockpit/LegSummary';
import { PitchControl } from '@/modules/cockpit/PitchControl';
import { useActiveNav } from '@/modules/guidance/activeNavStore';
import { GuidanceFlag } from '@/modules/guidance/approach/GuidanceFlag';
import { useApproachRoute } from '@/modules/guidance/approach/useApproachRoute';
import { useApproachTitles } from '@/modules/guidance/approach/useApproachTitles';
import { useFirstKnownValue } from '@/modules/position/useFirstKnownValue';
import type { Approach, NavTarget } from '@/types/navigation';

import type { StackScreenProps } from '../navigation/routes';
import { FlightDisplay } from './flight-display/FlightDisplay';

/** A field of view of 53°. */
const ZOOM = 1;
const NO_ROUTE: Route = { kind: 'none' };

type Navigation = StackScreenProps<'Cockpit'>['navigation'];

export function CockpitScreen({ navigation }: StackScreenProps<'Cockpit'>): ReactElement {
  const { t } = useTranslation();
  const activeNav = useActiveNav((state) => state.activeNav);
  if (activeNav.mode === 'approach') {
    return <ApproachCockpit approach={activeNav.approach} navigation={navigation} />;
  }
  if (activeNav.mode === 'direct') {
    return <DirectToCockpit target={activeNav.target} />;
  }
  return (
    <Cockpit
      title={t('cockpit.title')}
      subtitle={t('cockpit.noTarget')}
      route={NO_ROUTE}
      Flag={CockpitFlag}>
      <Button
        label={t('cockpit.chooseTarget')}
        icon="navigate"
        onPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { opensSearch: true } })}
        testID="cockpit-direct-to"
      />
    </Cockpit>
  );
}

type ApproachProps = { approach: Approach; navigation: Navigation };

function ApproachCockpit({ approach, navigation }: ApproachProps): ReactElement {
  const { t } = useTranslation();
  const titles = useApproachTitles(approach);
  const route = useApproachRoute(approach);
  return (
    <Cockpit {...titles} route={route} Flag={GuidanceFlag}>
      <Button
        label={t('approach.openGuidance')}
        variant="tinted"
        icon="trending-down"
        onPress={() => navigation.navigate('Approach')}
        testID="cockpit-open-approach"
      />
    </Cockpit>
  );
}

type DirectToProps = { target: NavTarget };

function DirectToCockpit({ target }: DirectToProps): ReactElement {
  const { t } = useTranslation();
  const [altitudeFt, setAltitudeFt] = useFirstKnownValue(
    (state) => state.guidanceFix?.altMslFt ?? null
  );
  const route = useMemo(
    (): Route => (altitudeFt === null ? NO_ROUTE : { kind: 'direct', target, altitudeFt }),
    [target, altitudeFt]
  );
  const title = target.ident
    ? t('cockpit.directTo', { ident: target.ident })
    : t('cockpit.directToPoint');
  return (
    <Cockpit
      title={title}
      subtitle={<LegSummary target={target} />}
      route={route}
      Flag={CockpitFlag}>
      <BoxAltitudeControl altitudeFt={altitudeFt} onChange={setAltitudeFt} />
    </Cockpit>
  );
}

type CockpitProps = PropsWithChildren<{
  title: string;
  subtitle: ReactNode;
  route: Route;
  Flag: ComponentType<FlagProps>;
}>;

function Cockpit({ children, ...displayProps }: CockpitProps): ReactElement {
  const [pitchDeg, setPitchDeg] = useState(MAX_PITCH_DEG);
  return (
    <FlightDisplay {...displayProps} pitchDeg={pitchDeg} zoom={ZOOM} testID="cockpit-screen">
      <CockpitReadouts />
      <PitchControl pitchDeg={pitchDeg} onChange={setPitchDeg} />
      {children}
    </FlightDisplay>
  );
}
