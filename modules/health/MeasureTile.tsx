import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Readout } from '@/components/Readout';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useTheme } from '@/providers/ThemeContext';
import type { MeasureSummary } from '@/services/health/summarizeReadings';

import { useMeasureFormat } from './useMeasureFormat';

type Props = { summary: MeasureSummary; isSelected: boolean; onPress(): void };

/** A measure's average above its range. */
export function MeasureTile({ summary, isSelected, onPress }: Props): ReactElement {
  const { measure, minimum, average, maximum } = summary;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useWindowLayout();
  const { formatValue, describeSummary } = useMeasureFormat(measure);
  // A dash between signed values would read as a sign.
  const separator = measure === 'skinTempChange' ? '…' : '–';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={describeSummary(summary)}
      onPress={() => onPress()}
      style={[
        styles.tile,
        isNarrow ? styles.narrowTile : styles.regularTile,
        isSelected && { backgroundColor: colors.accentTint },
      ]}
      testID={`health-${measure}`}>
      <Readout
        label={t(`health.shortName.${measure}`)}
        quantity={formatValue(average)}
        fontSize={20}
        color={isSelected ? 'accent' : 'text'}
      />
      <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit style={styles.range}>
        {formatValue(minimum).value + separator + formatValue(maximum).value}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { paddingLeft: 8, paddingRight: 2, paddingVertical: 8, borderRadius: RADIUS.field },
  narrowTile: { width: '50%' },
  // Four share a row, and one with a long value takes room from the others.
  regularTile: { flexGrow: 1, minWidth: '20.5%', maxWidth: '33%' },
  range: { fontSize: 12, lineHeight: 16 },
});
