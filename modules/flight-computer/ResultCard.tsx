import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Readout } from '@/components/Readout';
import { Card } from '@/components/ui/Card';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import type { Calculation } from './Calculation';

type Props = Pick<Calculation, 'results' | 'diagram'>;

export function ResultCard({ results, diagram }: Props): ReactElement {
  const { isWide, isShort } = useWindowLayout();
  const isTablet = isWide && !isShort;
  const isGrid = isTablet || !diagram;
  return (
    <Card testID="calculator-results">
      <View style={[styles.row, isTablet && styles.tabletRow]}>
        {diagram}
        <View style={[styles.results, isGrid && styles.grid, isTablet && styles.tabletGrid]}>
          {results.map(({ label, quantity }, index) => (
            <Readout
              key={label}
              label={label}
              quantity={quantity}
              fontSize={isGrid ? 28 : 22}
              color={index === 0 ? 'accent' : 'text'}
              style={isGrid && (isTablet && !diagram ? styles.quarterCell : styles.halfCell)}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  results: { flex: 1, rowGap: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 12 },
  halfCell: { minWidth: '47%' },
  quarterCell: { minWidth: '23%' },
  tabletRow: { gap: 32 },
  tabletGrid: { rowGap: 24 },
});
