import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

type Props = { stepIndex: number; stepCount: number };

export function StepIndicator({ stepIndex, stepCount }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      accessibilityLabel={t('onboarding.progress', { step: stepIndex + 1, total: stepCount })}
      style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor: index <= stepIndex ? colors.accent : colors.divider },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  bar: { flex: 1, height: 4, borderRadius: RADIUS.pill },
});
