import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon, type IconName } from '@/components/ui/Icon';
import { type Tone, TONES } from '@/components/ui/tones';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';
import { useShowToast } from '@/providers/ToastContext';
import { MAX_FLIGHT_FILE_MB } from '@/services/watch/readFlightFile';
import type { PendingTransfer, TransferProblem } from '@/services/watch/WatchInbox';

import { useReceivedText } from './useReceivedText';
import { useWatch } from './watchStore';

const PROBLEM_STYLES: Record<TransferProblem, { tone: Tone; icon: IconName; canRetry: boolean }> = {
  partial: { tone: 'info', icon: 'hourglass-outline', canRetry: true },
  notSaved: { tone: 'caution', icon: 'warning-outline', canRetry: true },
  newerVersion: { tone: 'caution', icon: 'arrow-up-circle-outline', canRetry: false },
  oversized: { tone: 'warning', icon: 'alert-circle-outline', canRetry: false },
  invalid: { tone: 'warning', icon: 'alert-circle-outline', canRetry: false },
};

type Props = { transfer: PendingTransfer };

export function PendingTransferCard({ transfer }: Props): ReactElement {
  const { recordingId, problem, receivedAt } = transfer;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useShowToast();
  const receivedText = useReceivedText(receivedAt);
  const retryTransfers = useWatch((state) => state.retryTransfers);
  const discardTransfer = useWatch((state) => state.discardTransfer);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const retry = useMutation({
    mutationFn: retryTransfers,
    onSuccess() {
      if (problem === 'partial')
        showToast({ tone: 'success', message: t('watch.resendRequested') });
    },
  });
  const discard = useMutation({
    mutationFn: () => discardTransfer(recordingId),
    onError: () => showToast({ tone: 'error', message: t('watch.discardFailed') }),
    onSettled: () => setIsConfirmingDiscard(false),
  });

  const { tone, icon, canRetry } = PROBLEM_STYLES[problem];
  const { background, foreground } = TONES[tone];
  return (
    <Card style={styles.card} testID={`pending-transfer-${problem}`}>
      <View style={styles.header}>
        <View style={[styles.iconTile, { backgroundColor: colors[background] }]}>
          <Icon name={icon} color={foreground} />
        </View>
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{t(`watch.problem.${problem}.title`)}</AppText>
          <AppText variant="caption">{receivedText}</AppText>
        </View>
      </View>
      <AppText variant="caption" color="text">
        {t(`watch.problem.${problem}.message`, { limit: MAX_FLIGHT_FILE_MB })}
      </AppText>
      <View style={styles.buttons}>
        <Button
          label={t('watch.discard')}
          variant="plain"
          onPress={() => setIsConfirmingDiscard(true)}
          testID={`discard-transfer-${problem}`}
        />
        {canRetry && (
          <Button
            label={t('common.retry')}
            variant="plain"
            isBusy={retry.isPending}
            onPress={retry.mutate}
            testID={`retry-transfer-${problem}`}
          />
        )}
      </View>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('watch.discardTitle')}
          message={t('watch.discardMessage')}
          confirmLabel={t('watch.discard')}
          isDestructive
          isBusy={discard.isPending}
          onConfirm={discard.mutate}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  iconTile: { padding: 11, borderRadius: RADIUS.field },
  titles: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -10,
    marginRight: -12,
  },
});
