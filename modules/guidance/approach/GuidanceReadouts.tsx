import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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
  const window = useWindowDimensions();
  const { isNarrow } = useWindowLayout();
  const { distance, height, path, requiredVs, speed } = useGuidanceQuantities();
  const isLowPathAlert = useGuidance((guidance) => guidance.isLowPathAlert);
  const actualVs = formatVerticalSpeed(usePosition(selectActualVsFpm));
  const cellStyle = window.width > window.height ? styles.halfCell : styles.thirdCell;
  const cell = { fontSize: isNarrow ? 22 : 28, style: cellStyle };
  return (
    <View style={styles.grid}>
      <Readout
        {...cell}
        label={t(isNarrow ? 'approach.distanceShort' : 'approach.distance')}
        quantity={distance}
        testID="threshold-distance"
      />
      <Readout {...cell} label={t('approach.height')} quantity={height} testID="threshold-height" />
      <Readout
        {...cell}
        label={t('approach.path')}
        quantity={path}
        color={isLowPathAlert ? 'caution' : 'text'}
        testID="path-error"
      />
      <Readout
        {...cell}
        label={t('approach.groundSpeed')}
        quantity={speed}
        testID="approach-speed"
      />
      <Readout
        {...cell}
        label={t('approach.requiredVs')}
        quantity={requiredVs}
        color="courseOnInstrument"
        testID="required-vs"
      />
      <Readout {...cell} label={t('approach.actualVs')} quantity={actualVs} testID="actual-vs" />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  halfCell: { width: '50%', paddingRight: 4 },
  thirdCell: { width: '33.3%', paddingRight: 4 },
});
