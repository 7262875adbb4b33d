import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/providers/FormatterContext';
import type { SkippedRecord, SkipReason } from '@/services/airspace/AirspaceFile';

const MAX_LISTED_NAME_COUNT = 5;

type Props = { records: SkippedRecord[] };

function listNames(records: SkippedRecord[]): string {
  const names = [...new Set(records.map(({ name }) => name))];
  const ellipsis = names.length > MAX_LISTED_NAME_COUNT ? ', …' : '';
  return names.slice(0, MAX_LISTED_NAME_COUNT).join(', ') + ellipsis;
}

/** Groups the records by the reason for skipping them. */
export function SkippedRecordList({ records }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (records.length === 0) return null;

  const reasons: SkipReason[] = [...new Set(records.map(({ reason }) => reason))];
  return (
    <View style={styles.list}>
      <AppText variant="label" role="heading">
        {t('airspace.import.skipped')}
      </AppText>
      {reasons.map((reason) => {
        const group = records.filter((record) => record.reason === reason);
        return (
          <View key={reason}>
            <View style={styles.reasonRow}>
              <AppText variant="captionStrong" style={styles.reason}>
                {t(`airspace.import.skipReasons.${reason}`)}
              </AppText>
              <AppText variant="captionStrong">{formatter.formatNumber(group.length)}</AppText>
            </View>
            <AppText variant="caption">{listNames(group)}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  reasonRow: { flexDirection: 'row', gap: 12 },
  reason: { flex: 1 },
});
