import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

type Props = PropsWithChildren<{ icon: IconName; title: string; message: string; testID?: string }>;

/** An empty or failed state. `children` are the actions that lead out of it. */
export function StateView({ icon, title, message, children, testID }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container} testID={testID}>
      <View style={[styles.iconCircle, { backgroundColor: colors.accentTint }]}>
        <Icon name={icon} size={34} />
      </View>
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingView({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container} testID="loading">
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText variant="caption" style={styles.text}>
        {message ?? t('common.loading')}
      </AppText>
    </View>
  );
}

export function LoadErrorView({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      icon="alert-circle-outline"
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedMessage')}>
      <Button label={t('common.retry')} variant="tinted" icon="refresh" onPress={onRetry} />
    </StateView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 20 },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: RADIUS.pill,
  },
  text: { maxWidth: 420, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 340, gap: 8, marginTop: 12 },
});
