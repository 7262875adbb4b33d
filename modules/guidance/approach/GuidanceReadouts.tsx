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
/** With text at 130%, the first column holds the longest label and the last the longest value. */
const COLUMN_WIDTHS = ['35%', '30.5%', '34%'] as const;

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
  const isLandscape = window.width > window.height;
  const readouts = [
    {
      testID: 'threshold-distance',
      label: t(isNarrow ? 'approach.distanceShort' : 'approach.distance'),
      quantity: distance,
    },
    { testID: 'threshold-height', label: t('approach.height'), quantity: height },
    {
      testID: 'path-error',
      label: t('approach.path'),
      quantity: path,
      color: isLowPathAlert ? 'caution' : 'text',
    },
    { testID: 'approach-speed', label: t('approach.groundSpeed'), quantity: speed },
    {
      testID: 'required-vs',
      label: t('approach.requiredVs'),
      quantity: requiredVs,
      color: 'courseOnInstrument',
    },
    { testID: 'actual-vs', label: t('approach.actualVs'), quantity: actualVs },
  ] as const;
  return (
    <View style={styles.grid}>
      {readouts.map((readoutProps, index) => (
        <Readout
          key={readoutProps.testID}
          fontSize={isNarrow ? 22 : 26}
          style={{ width: isLandscape ? '50%' : COLUMN_WIDTHS[index % COLUMN_WIDTHS.length] }}
          {...readoutProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
});
