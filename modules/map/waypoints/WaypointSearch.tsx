import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RoundButton } from '@/components/ui/RoundButton';
import { SearchField } from '@/components/ui/SearchField';

import { NearestList } from './NearestList';
import { SearchResults } from './SearchResults';
import { useNearestCaption } from './useNearestCaption';
import type { RowAction, WaypointActions } from './WaypointRow';

type Props = WaypointActions & { rowAction: RowAction; onClose(): void };

/** Lists the nearest airports until the pilot types. Direct-To opens without the keyboard. */
export function WaypointSearch({ onClose, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const nearestCaption = useNearestCaption();
  const query = text.trim();
  return (
    <View style={styles.search} testID="waypoint-search">
      <View style={styles.fieldRow}>
        <SearchField
          isFloating
          autoFocus={rowProps.rowAction === 'showDetails'}
          value={text}
          onChangeText={setText}
          placeholder={t('navigation.search.placeholder')}
          style={styles.field}
          testID="search-input"
        />
        <RoundButton
          isFloating
          icon="close"
          label={t('common.close')}
          onPress={onClose}
          testID="close-search"
        />
      </View>
      <Card isFloating style={styles.card}>
        <ScrollView
          automaticallyAdjustKeyboardInsets
          // Unlike `keyboardDismissMode`, this also works for a list too short to scroll.
          onTouchMove={Keyboard.dismiss}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}>
          {query === '' ? (
            <>
              <AppText variant="label" style={styles.listTitle}>
                {nearestCaption ?? t('navigation.nearest.title')}
              </AppText>
              <NearestList {...rowProps} />
            </>
          ) : (
            <SearchResults query={query} {...rowProps} />
          )}
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { flexShrink: 1, gap: 8, pointerEvents: 'box-none' },
  fieldRow: { flexDirection: 'row', gap: 8 },
  field: { flex: 1 },
  card: { flexShrink: 1, padding: 0 },
  list: { paddingLeft: 16, paddingRight: 10 },
  listTitle: { marginTop: 14 },
});
