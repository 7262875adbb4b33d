import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Readout } from '@/components/Readout';
import { RADIUS } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useTheme } from '@/providers/ThemeContext';

type Props = Pick<ComponentProps<typeof Readout>, 'label' | 'quantity' | 'fontSize' | 'testID'>;

export function ReadoutTile(props: Props): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useWindowLayout();
  return (
    <Readout
      fontSize={isNarrow ? 18 : 24}
      style={[styles.tile, { backgroundColor: colors.background }]}
      {...props}
    />
  );
}

export function ReadoutTileGrid({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    paddingLeft: 10,
    paddingRight: 4,
    paddingVertical: 8,
    borderRadius: RADIUS.field,
  },
});
