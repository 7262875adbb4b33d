import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Readout } from '@/components/Readout';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RoundButton } from '@/components/ui/RoundButton';
import { Touchable } from '@/components/ui/Touchable';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { usePosition } from '@/modules/position/positionStore';
import { useFormatter } from '@/providers/FormatterContext';
import type { NavTarget } from '@/types/navigation';

import { computeDirectToGuidance } from './computeDirectToGuidance';
import { selectDirectToTarget, useActiveNav } from '../activeNavStore';

/** A longer ident is set smaller, so that the figures stay on its line. */
const MAX_FULL_SIZE_LENGTH = 5;

type Props = { onShowTarget(target: NavTarget): void };

export function DirectToBar({ onShowTarget }: Props): ReactElement | null {
  const { t } = useTranslation();
  const target = useActiveNav(selectDirectToTarget);
  const cancelNavigation = useActiveNav((state) => state.cancelNavigation);
  if (!target) return null;
  return (
    <Card isFloating style={styles.bar} testID="direct-to-bar">
      <Touchable onPress={() => onShowTarget(target)} style={styles.guidance} testID="show-target">
        <GuidanceReadouts target={target} />
      </Touchable>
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

function GuidanceReadouts({ target }: { target: NavTarget }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const formatter = useFormatter();
  const fix = usePosition((state) => state.fix);
  const declinationDeg = usePosition((state) => state.declinationDeg);
  const guidance = fix && computeDirectToGuidance(fix, target, declinationDeg);
  const fontSize = isNarrow ? 16 : 19;
  const targetLabel = target.ident ?? t('navigation.directTo.point');
  return (
    <>
      <View style={[styles.row, styles.readouts]}>
        <Readout
          label={t('navigation.directTo.target')}
          quantity={targetLabel}
          color="course"
          testID="direct-to-target"
          fontSize={targetLabel.length > MAX_FULL_SIZE_LENGTH ? fontSize - 3 : fontSize}
        />
        <Readout
          label={t('navigation.directTo.course')}
          quantity={formatter.formatBearing(guidance?.courseMagneticDeg ?? null, 'magnetic')}
          testID="direct-to-course"
          fontSize={fontSize}
        />
        <Readout
          label={t('navigation.directTo.distance')}
          quantity={formatter.formatDistance(guidance?.distanceNm ?? null)}
          testID="direct-to-distance"
          fontSize={fontSize}
        />
        <Readout
          label={t('navigation.directTo.ete')}
          quantity={formatter.formatDuration(guidance?.eteMin ?? null)}
          testID="direct-to-ete"
          fontSize={fontSize}
        />
      </View>
      <View style={styles.row}>
        <AppText variant="caption" numberOfLines={1} style={[styles.footnote, styles.name]}>
          {target.name}
        </AppText>
        <AppText variant="caption" style={styles.footnote} testID="direct-to-eta">
          {t('navigation.directTo.eta', { time: formatter.formatTime(guidance?.eta ?? null).text })}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 7, paddingLeft: 12 },
  guidance: { flex: 1 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 6 },
  readouts: { flexWrap: 'wrap' },
  footnote: { fontSize: 12, lineHeight: 15 },
  name: { flex: 1 },
});
