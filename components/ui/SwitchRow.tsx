import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/providers/ThemeContext';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange(isOn: boolean): void;
  testID?: string;
};

export function SwitchRow({ isOn, onChange, testID, ...rowProps }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          hitSlop={12}
          value={isOn}
          onValueChange={onChange}
          thumbColor={colors.onInstrument}
          trackColor={{ true: colors.accent, false: colors.secondaryText }}
          testID={testID}
        />
      }
    />
  );
}
