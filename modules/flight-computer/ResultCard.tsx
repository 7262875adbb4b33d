import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Readout } from '@/components/Readout';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';

import type { Calculation } from './Calculation';

type Props = Pick<Calculation, 'results' | 'diagram' | 'problem'>;

export function ResultCard({ results, diagram, problem }: Props): ReactElement {
  return (
    <Card testID="calculator-results">
      <View style={styles.row}>
        {diagram}
        <View style={[styles.results, !diagram && styles.grid]}>
          {results.map(({ label, quantity }, index) => (
            <Readout
              key={label}
              label={label}
              quantity={quantity}
              fontSize={diagram ? 22 : 28}
              color={index === 0 ? 'accent' : 'text'}
              style={!diagram && styles.cell}
            />
          ))}
        </View>
      </View>
      {problem && (
        <Notice tone="caution" icon="warning" title={problem} testID="calculator-problem" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  results: { flex: 1, rowGap: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 12 },
  cell: { minWidth: '47%' },
});
