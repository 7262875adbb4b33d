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
/** The first column holds the longest label, and the others the longest values. */
const COLUMN_WIDTHS = ['34.5%', '31%', '34.4%'] as const;
const COMPACT_COLUMN_WIDTHS = ['29%', '35.5%', '35.4%'] as const;
const COMPACT_MIN_FONT_SCALE = 1.15;

function selectActualVsFpm({ guidanceFix, verticalSpeedFpm }: PositionState): number | null {
  if (guidanceFix === null || verticalSpeedFpm === null) return null;
  return Math.round(verticalSpeedFpm / VERTICAL_SPEED_STEP_FPM) * VERTICAL_SPEED_STEP_FPM;
}

export function GuidanceReadouts(): ReactElement {
  const { t } = useTranslation();
  const { formatVerticalSpeed } = useFormatter();
  const window = useWindowDimensions();
  const { isNarrow, isWide } = useWindowLayout();
  const { distance, height, path, requiredVs, speed } = useGuidanceQuantities();
  const isLowPathAlert = useGuidance((guidance) => guidance.isLowPathAlert);
  const actualVs = formatVerticalSpeed(usePosition(selectActualVsFpm));
  const isLandscape = window.width > window.height;
  const isCompact = isNarrow || (!isWide && window.fontScale >= COMPACT_MIN_FONT_SCALE);
  const columnWidths = isCompact ? COMPACT_COLUMN_WIDTHS : COLUMN_WIDTHS;
  const phoneFontSize = isNarrow ? 22 : 25;
  const wideFontSize = isLandscape ? 30 : 38;
  const readouts = [
    {
      testID: 'threshold-distance',
      label: t(isCompact ? 'approach.distanceShort' : 'approach.distance'),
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
          fontSize={isWide ? wideFontSize : phoneFontSize}
          style={{ width: isLandscape ? '50%' : columnWidths[index % columnWidths.length] }}
          {...readoutProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
});
