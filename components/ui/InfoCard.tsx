import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

type Props = PropsWithChildren<{ icon: IconName; title: string; message: string; testID?: string }>;

/** A card that explains one subject. `children` are its actions. */
export function InfoCard({ icon, title, message, children, testID }: Props): ReactElement {
  return (
    <Card testID={testID}>
      <View style={styles.header}>
        <Icon name={icon} />
        <AppText variant="bodyStrong" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="secondaryText">{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, marginBottom: -4 },
  title: { flex: 1 },
});
