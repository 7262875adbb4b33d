import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { StateView } from '@/components/ui/StateView';

type Props = { onRecord(): void; onPairWatch(): void; onRestore(): void };

export function EmptyLogbook({ onRecord, onPairWatch, onRestore }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <View>
        <StateView
          icon="book-outline"
          title={t('logbook.empty.title')}
          message={t('logbook.empty.message')}
          testID="logbook-empty"
        />
      </View>
      <ListSection>
        <ListRow
          icon="watch-outline"
          title={t('logbook.empty.watchTitle')}
          subtitle={t('logbook.empty.watchMessage')}
          onPress={onPairWatch}
          testID="empty-pair-watch"
        />
        <ListRow
          icon="radio-button-on"
          title={t('logbook.empty.recordTitle')}
          subtitle={t('logbook.empty.recordMessage')}
          onPress={onRecord}
          testID="empty-record"
        />
        <ListRow
          icon="archive-outline"
          title={t('logbook.empty.restoreTitle')}
          subtitle={t('logbook.empty.restoreMessage')}
          onPress={onRestore}
          testID="empty-restore"
        />
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 10 },
});
