import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/providers/ThemeContext';

/** Fades a full-screen map under the status bar, so that the clock stays legible. */
export function StatusBarScrim(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return <View style={[styles.scrim, { height: insets.top, backgroundColor: colors.mapGround }]} />;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.9 },
});
