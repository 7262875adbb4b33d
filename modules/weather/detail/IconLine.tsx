import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';

type Props = { icon: IconName; text: string; isCaution?: boolean };

export function IconLine({ icon, text, isCaution = false }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={isCaution ? 'cautionText' : 'secondaryText'} />
      </View>
      <AppText
        variant={isCaution ? 'captionStrong' : 'caption'}
        color={isCaution ? 'cautionText' : 'text'}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 8, maxWidth: '100%' },
  icon: { paddingTop: 2 },
  text: { flexShrink: 1 },
});
