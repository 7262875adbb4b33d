import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { type Tone, TONES } from '@/components/ui/tones';
import { CONTROL_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';
import type { BackupStatus } from '@/services/backup/BackupWriter';

import { useBackupStatus, useBackupWriter } from './BackupWriterContext';

type Description = { tone: Tone; icon: IconName; title: string; message: string };

function describeStatus(
  { hasFailed, pendingCount }: BackupStatus,
  flightCount: number,
  t: TFunction
): Description {
  const pendingMessage = t('backup.status.pending', { count: pendingCount });
  if (hasFailed)
    return {
      tone: 'caution',
      icon: 'warning',
      title: t('backup.status.failedTitle'),
      message: pendingMessage,
    };
  if (pendingCount > 0)
    return {
      tone: 'info',
      icon: 'sync',
      title: t('backup.status.writingTitle'),
      message: pendingMessage,
    };
  const message = t('backup.status.automatic');
  return flightCount === 0
    ? { tone: 'accent', icon: 'archive-outline', title: t('backup.status.emptyTitle'), message }
    : {
        tone: 'normal',
        icon: 'shield-checkmark',
        title: t('backup.status.doneTitle', { count: flightCount }),
        message,
      };
}

type Props = { flightCount: number };

export function BackupStatusCard({ flightCount }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const writer = useBackupWriter();
  const status = useBackupStatus();
  const { tone, icon, title, message } = describeStatus(status, flightCount, t);
  return (
    <Card>
      <View aria-live="polite" style={styles.row}>
        <View style={[styles.iconCircle, { backgroundColor: colors[TONES[tone].background] }]}>
          <Icon name={icon} size={26} color={TONES[tone].foreground} />
        </View>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption">{message}</AppText>
        </View>
      </View>
      {status.hasFailed && (
        <>
          <AppText variant="caption" color="text">
            {status.location.kind === 'chosen'
              ? t('backup.status.failedDirectoryHint')
              : t('backup.status.failedStorageHint')}
          </AppText>
          <Button
            variant="tinted"
            icon="refresh"
            label={t('common.retry')}
            onPress={writer.writePendingBackups}
            testID="retry-backup"
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  iconCircle: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  texts: { flex: 1 },
});
