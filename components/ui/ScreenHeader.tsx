import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONTROL_SIZE } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

type Props = {
  title: string;
  subtitle?: string;
  /** Without it, the header has the large title of a tab. */
  onBack?(): void;
  action?: ReactNode;
};

export function ScreenHeader({ title, subtitle, onBack, action }: Props): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, isShort } = useWindowLayout();
  const hasCompactTitle = !onBack && (isNarrow || isShort);
  return (
    <View style={styles.header}>
      {onBack && (
        <RoundButton icon="chevron-back" label={t('common.back')} onPress={onBack} testID="back" />
      )}
      <View style={styles.texts}>
        <AppText
          variant={onBack ? 'heading' : 'title'}
          role="heading"
          numberOfLines={2}
          style={hasCompactTitle && styles.compactTitle}>
          {title}
        </AppText>
        {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: CONTROL_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  compactTitle: { fontSize: 26, lineHeight: 32 },
});
