import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';

import { DeviationBar } from './DeviationBar';

const SIZES = {
  short: { length: 176, thickness: 30 },
  phone: { length: 228, thickness: 36 },
  tablet: { length: 360, thickness: 46 },
};

/** Both bars, along the right and bottom edges of the parent. */
export function DeviationBars(): ReactElement {
  const { isShort, isWide } = useWindowLayout();
  const size = isShort ? SIZES.short : SIZES[isWide ? 'tablet' : 'phone'];
  return (
    <>
      <View style={styles.vertical}>
        <DeviationBar axis="vertical" {...size} testID="vertical-bar" />
      </View>
      <View style={styles.lateral}>
        <DeviationBar axis="lateral" {...size} testID="lateral-bar" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  vertical: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
  lateral: { position: 'absolute', right: 0, bottom: 12, left: 0, alignItems: 'center' },
});
