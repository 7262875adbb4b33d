import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';

import { PendingTransferCard } from './PendingTransferCard';
import { useWatch } from './watchStore';

/** The watch recordings that are not in the logbook yet. Renders nothing when there are none. */
export function PendingTransfers(): ReactElement | null {
  const { t } = useTranslation();
  const pendingTransfers = useWatch((state) => state.pendingTransfers);
  const hasCheckFailed = useWatch((state) => state.hasCheckFailed);
  const retryTransfers = useWatch((state) => state.retryTransfers);

  if (pendingTransfers.length === 0 && !hasCheckFailed) return null;
  return (
    <View style={styles.list} testID="pending-transfers">
      {hasCheckFailed && (
        <Notice
          tone="caution"
          icon="warning-outline"
          title={t('watch.checkFailedTitle')}
          message={t('watch.checkFailedMessage')}
          action={{ label: t('common.retry'), onPress: () => void retryTransfers() }}
          testID="watch-check-failed"
        />
      )}
      {pendingTransfers.map((transfer) => (
        <PendingTransferCard key={transfer.recordingId} transfer={transfer} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
