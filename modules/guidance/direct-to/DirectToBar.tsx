import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Readout } from '@/components/Readout';
import { Card } from '@/components/ui/Card';
import { RoundButton } from '@/components/ui/RoundButton';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { usePosition } from '@/modules/position/positionStore';
import { useFormatter } from '@/providers/FormatterContext';
import type { NavTarget } from '@/types/navigation';

import { computeDirectToGuidance } from './computeDirectToGuidance';
import { selectDirectToTarget, useActiveNav } from '../activeNavStore';

type Props = { onShowTarget(target: NavTarget): void };

export function DirectToBar({ onShowTarget }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const target = useActiveNav(selectDirectToTarget);
  const cancelNavigation = useActiveNav((state) => state.cancelNavigation);
  if (!target) return null;

  const fontSize = isNarrow ? 16 : 20;
  return (
    <Card isFloating style={styles.bar} testID="direct-to-bar">
      <Touchable onPress={() => onShowTarget(target)} style={styles.target} testID="show-target">
        <Readout
          label={t('navigation.directTo.target')}
          quantity={target.ident ?? t('navigation.directTo.point')}
          color="course"
          fontSize={fontSize}
          testID="direct-to-target"
        />
      </Touchable>
      <GuidanceReadouts target={target} fontSize={fontSize} />
      <RoundButton
        icon="close"
        variant="neutral"
        label={t('navigation.directTo.cancel')}
        onPress={cancelNavigation}
        testID="cancel-direct-to"
      />
    </Card>
  );
}

type GuidanceReadoutsProps = { target: NavTarget; fontSize: number };

function GuidanceReadouts({ target, fontSize }: GuidanceReadoutsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fix = usePosition((state) => state.fix);
  const declinationDeg = usePosition((state) => state.declinationDeg);
  const guidance = fix && computeDirectToGuidance(fix, target, declinationDeg);
  return (
    <View style={styles.readouts}>
      <Readout
        label={t('navigation.directTo.course')}
        quantity={formatter.formatBearing(guidance?.courseMagneticDeg ?? null, 'magnetic')}
        fontSize={fontSize}
        style={styles.readout}
        testID="direct-to-course"
      />
      <Readout
        label={t('navigation.directTo.distance')}
        quantity={formatter.formatDistance(guidance?.distanceNm ?? null)}
        fontSize={fontSize}
        style={styles.readout}
        testID="direct-to-distance"
      />
      <Readout
        label={t('navigation.directTo.ete')}
        quantity={formatter.formatDuration(guidance?.eteMin ?? null)}
        fontSize={fontSize}
        style={styles.readout}
        testID="direct-to-ete"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 6, paddingLeft: 14 },
  target: { maxWidth: '26%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  readouts: { flex: 1, flexDirection: 'row', justifyContent: 'space-around', gap: 6 },
  readout: { flexShrink: 1 },
});
