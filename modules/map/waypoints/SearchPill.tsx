import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CONTROL_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

type Props = { onOpenSearch(): void; onOpenNearest(): void };

export function SearchPill({ onOpenSearch, onOpenNearest }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card isFloating style={styles.pill}>
      <Touchable onPress={() => onOpenSearch()} style={styles.prompt} testID="open-search">
        <Icon name="search" size={20} color="secondaryText" />
        <AppText color="secondaryText" style={styles.placeholder}>
          {t('navigation.search.placeholder')}
        </AppText>
      </Touchable>
      <Touchable onPress={() => onOpenNearest()} style={styles.chipTarget} testID="open-nearest">
        <View style={[styles.chip, { backgroundColor: colors.accentTint }]}>
          <AppText variant="captionStrong" color="accent">
            {t('navigation.nearest.chip')}
          </AppText>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', gap: 0, padding: 0, borderRadius: RADIUS.pill },
  prompt: {
    flex: 1,
    minHeight: CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 16,
  },
  placeholder: { flex: 1, lineHeight: 19 },
  chipTarget: { padding: 6 },
  chip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 14, borderRadius: RADIUS.pill },
});
