import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PITCH_DEG } from '@/aviation/perspective/frame';
import { Button } from '@/components/ui/Button';
import { NIGHT_THEME } from '@/constants/theme';
import { useActiveNav } from '@/modules/guidance/activeNavStore';
import { CalloutsButton } from '@/modules/guidance/approach/CalloutsButton';
import { DeviationBars } from '@/modules/guidance/approach/DeviationBars';
import { GuidanceFlag } from '@/modules/guidance/approach/GuidanceFlag';
import { GuidanceReadouts } from '@/modules/guidance/approach/GuidanceReadouts';
import { selectApproach } from '@/modules/guidance/approach/guidanceStore';
import { useApproachRoute } from '@/modules/guidance/approach/useApproachRoute';
import { useApproachTitles } from '@/modules/guidance/approach/useApproachTitles';
import type { Approach } from '@/types/navigation';

import type { StackScreenProps } from '../navigation/routes';
import { FlightDisplay } from './flight-display/FlightDisplay';

/** A field of view of 37°, in which a runway is recognisable from several miles. */
const ZOOM = 1.5;

export function ApproachScreen({ navigation }: StackScreenProps<'Approach'>): ReactElement {
  const approach = useActiveNav(selectApproach);

  useEffect(() => {
    if (approach === null) navigation.goBack();
  }, [approach, navigation]);

  if (approach === null) return <View style={styles.closing} />;
  return <ApproachGuidance approach={approach} />;
}

type Props = { approach: Approach };

function ApproachGuidance({ approach }: Props): ReactElement {
  const { t } = useTranslation();
  const cancelNavigation = useActiveNav((state) => state.cancelNavigation);
  const titles = useApproachTitles(approach);
  const route = useApproachRoute(approach);
  return (
    <FlightDisplay
      {...titles}
      action={<CalloutsButton />}
      route={route}
      pitchDeg={MAX_PITCH_DEG}
      zoom={ZOOM}
      Flag={GuidanceFlag}
      instruments={<DeviationBars />}
      testID="approach-screen">
      <GuidanceReadouts />
      <Button
        label={t('approach.end')}
        variant="tinted"
        onPress={cancelNavigation}
        testID="end-approach"
      />
    </FlightDisplay>
  );
}

const styles = StyleSheet.create({
  closing: { flex: 1, backgroundColor: NIGHT_THEME.colors.instrument },
});
