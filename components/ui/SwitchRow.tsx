import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange(isOn: boolean): void;
  testID?: string;
};

/** The whole row is the switch, because the system's control is too small a target in flight. */
export function SwitchRow({ isOn, onChange, testID, ...rowProps }: Props): ReactElement {
  const { colors } = useTheme();
  const trackStyle = { backgroundColor: isOn ? colors.accent : colors.divider };
  const thumbStyle = { backgroundColor: isOn ? colors.onAccent : colors.secondaryText };
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
      testID={testID}>
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, trackStyle, isOn && styles.trackOn]}>
            <View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 4, borderRadius: RADIUS.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
