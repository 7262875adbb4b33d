import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Readout } from '@/components/Readout';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { type PositionState, usePosition } from '@/modules/position/positionStore';
import { useFormatter } from '@/providers/FormatterContext';

import { useGuidance } from './guidanceStore';
import { useGuidanceQuantities } from './useGuidanceQuantities';

const VERTICAL_SPEED_STEP_FPM = 10;

function selectActualVsFpm({ guidanceFix, verticalSpeedFpm }: PositionState): number | null {
  if (guidanceFix === null || verticalSpeedFpm === null) return null;
  return Math.round(verticalSpeedFpm / VERTICAL_SPEED_STEP_FPM) * VERTICAL_SPEED_STEP_FPM;
}

export function GuidanceReadouts(): ReactElement {
  const { t } = useTranslation();
  const { formatVerticalSpeed } = useFormatter();
  const { isNarrow } = useWindowLayout();
  const { distance, height, path, requiredVs, speed } = useGuidanceQuantities();
  const isLowPathAlert = useGuidance((guidance) => guidance.isLowPathAlert);
  const actualVs = formatVerticalSpeed(usePosition(selectActualVsFpm));
  const cell = { fontSize: isNarrow ? 22 : 28, style: styles.cell };
  return (
    <>
      <View style={styles.row}>
        <Readout
          {...cell}
          label={t('approach.distance')}
          quantity={distance}
          testID="threshold-distance"
        />
        <Readout
          {...cell}
          label={t('approach.height')}
          quantity={height}
          testID="threshold-height"
        />
        <Readout
          {...cell}
          label={t('approach.path')}
          quantity={path}
          color={isLowPathAlert ? 'caution' : 'text'}
          testID="path-error"
        />
      </View>
      <View style={styles.row}>
        <Readout
          {...cell}
          label={t('approach.requiredVs')}
          quantity={requiredVs}
          color="courseOnInstrument"
          testID="required-vs"
        />
        <Readout {...cell} label={t('approach.actualVs')} quantity={actualVs} testID="actual-vs" />
        <Readout
          {...cell}
          label={t('approach.groundSpeed')}
          quantity={speed}
          testID="approach-speed"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  cell: { flex: 1 },
});
