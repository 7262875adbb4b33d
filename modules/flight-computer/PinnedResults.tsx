import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Readout } from '@/components/Readout';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { PAGE_MARGIN } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import type { Calculation } from './Calculation';

type Props = { calculation: Calculation; onPress(): void; style?: StyleProp<ViewStyle> };

/** Keeps the answer in view while the pilot types in a field far below the result card. */
export function PinnedResults({ calculation, onPress, style }: Props): ReactElement {
  const { colors } = useTheme();
  const { results, keyResults = results.slice(0, 2), problem } = calculation;
  return (
    <View style={[styles.container, style]}>
      <Touchable accessibilityHint={problem ?? undefined} onPress={onPress} testID="pinned-results">
        <Card isFloating style={[styles.card, { backgroundColor: colors.instrument }]}>
          {keyResults.map(({ label, quantity }) => (
            <Readout
              key={label}
              label={label}
              quantity={quantity}
              fontSize={20}
              color="onInstrument"
              secondaryColor="onInstrumentSecondary"
              style={styles.result}
            />
          ))}
          {problem && <Icon name="warning" color="caution" />}
        </Card>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: PAGE_MARGIN, right: PAGE_MARGIN },
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8 },
  result: { flexGrow: 1, flexShrink: 1 },
});
