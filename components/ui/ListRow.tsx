import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  /** Replaces the chevron that a pressable row ends with. */
  trailing?: ReactNode;
  onPress?(): void;
  testID?: string;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  trailing,
  onPress,
  testID,
}: Props): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <View style={styles.texts}>
        <AppText>{title}</AppText>
        {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {value !== undefined && (
        <AppText color="secondaryText" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="secondaryText" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  texts: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
