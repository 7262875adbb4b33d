import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';

/** Stacks the result and input cards. In landscape they stand side by side, so both are in view. */
export function CalculatorLayout({ children }: PropsWithChildren): ReactElement {
  const { isWide, isShort } = useWindowLayout();
  const isSideBySide = isWide && isShort;
  return (
    <View style={[styles.cards, isSideBySide && styles.row]}>
      {Children.map(children, (child) => (
        <View style={isSideBySide && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 10 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
