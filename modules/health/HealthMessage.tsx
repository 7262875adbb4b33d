import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

type Props = { title: string; message: string; testID: string };

export function HealthMessage({ title, message, testID }: Props): ReactElement {
  return (
    <View aria-live="polite" style={styles.container} testID={testID}>
      <AppText variant="captionStrong">{title}</AppText>
      <AppText variant="caption">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2 },
});
