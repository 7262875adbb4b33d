import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { ListRow } from '@/components/ui/ListRow';
import { PAGE_MARGIN } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useTheme } from '@/providers/ThemeContext';

type Props = { onAddByHand(): void; onImport(): void; onClose(): void };

/** Not a modal: iOS cannot present the file picker while a modal is being dismissed. */
export function AddFlightMenu({ onAddByHand, onImport, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useBackButton(useIsFocused(), onClose);

  function selectAction(action: () => void): void {
    onClose();
    action();
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.background }]}
      />
      <Card isFloating style={styles.menu}>
        <DividedList>
          <ListRow
            icon="pencil-outline"
            title={t('logbook.add.byHand')}
            subtitle={t('logbook.add.byHandHint')}
            onPress={() => selectAction(onAddByHand)}
            testID="add-by-hand"
          />
          <ListRow
            icon="document-outline"
            title={t('trackImport.action')}
            subtitle={t('logbook.add.importHint')}
            onPress={() => selectAction(onImport)}
            testID="logbook-import"
          />
        </DividedList>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.8 },
  menu: { marginHorizontal: PAGE_MARGIN, paddingVertical: 4 },
});
