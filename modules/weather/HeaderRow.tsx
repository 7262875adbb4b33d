import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = PropsWithChildren<{ trailing?: ReactNode }>;

/** `trailing` stands at the right, or below where it does not fit. */
export function HeaderRow({ trailing, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.leading}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  leading: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 8 },
});
