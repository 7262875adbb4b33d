import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/providers/ThemeContext';

import { WatchIllustration } from './WatchIllustration';
import { useWatch } from './watchStore';

export function PairingCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = useWatch((state) => state.pairingStatus);
  const refresh = useWatch((state) => state.refresh);

  return (
    <Card style={styles.card} testID="watch-pairing">
      <WatchIllustration isLinked={status === 'ready'} />
      {status === null ? (
        <ActivityIndicator color={colors.accent} accessibilityLabel={t('common.loading')} />
      ) : (
        <>
          <AppText variant="heading" role="heading" aria-live="polite" style={styles.title}>
            {t(`watch.status.${status}.title`)}
          </AppText>
          <AppText color="secondaryText" style={styles.message}>
            {t(`watch.status.${status}.message`)}
          </AppText>
        </>
      )}
      {status === 'unknown' && (
        <Button
          label={t('common.retry')}
          variant="tinted"
          style={styles.button}
          onPress={() => void refresh()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 8, paddingVertical: 24 },
  title: { marginTop: 8, textAlign: 'center' },
  button: { marginTop: 8 },
  message: { maxWidth: 420, textAlign: 'center' },
});
