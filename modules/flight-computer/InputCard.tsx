import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';

import type { FillSource } from './Calculation';
import { CalculatorField } from './CalculatorField';
import type { FieldName } from './fields';
import { FillButtons } from './FillButtons';

type Props = PropsWithChildren<{ names: FieldName[]; fillSources: FillSource[] }>;

/** `children` follow the fields. */
export function InputCard({ names, fillSources, children }: Props): ReactElement {
  return (
    <Card>
      <FillButtons names={names} sources={fillSources} />
      {names.length > 0 && (
        <View style={styles.grid}>
          {names.map((name) => (
            <CalculatorField key={name} name={name} />
          ))}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
