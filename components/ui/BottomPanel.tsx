import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DimensionValue,
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIDE_PANEL_WIDTH } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useTheme } from '@/providers/ThemeContext';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

export const MAX_PANEL_HEIGHT_PERCENT = 62;

type Props = PropsWithChildren<{
  title?: string;
  subtitle?: ReactNode;
  /** Shown beside the title. */
  badge?: ReactNode;
  /** Stays at the bottom in a wide window. */
  isFullWidth?: boolean;
  /** Applies to a panel at the bottom. */
  maxHeight?: DimensionValue;
  onClose?(): void;
  onLayout?(event: LayoutChangeEvent): void;
  testID?: string;
}>;

/** A panel over the bottom of a map, or over its left side in a wide window. */
export function BottomPanel({
  title,
  subtitle,
  badge,
  isFullWidth = false,
  maxHeight = `${MAX_PANEL_HEIGHT_PERCENT}%`,
  onClose,
  onLayout,
  children,
  testID,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isWide } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = 16 + (hasTabBar ? 0 : insets.bottom);
  return (
    <View
      onLayout={onLayout}
      style={[
        styles.panel,
        isWide && !isFullWidth
          ? [styles.side, { left: insets.left + 12 }]
          : [styles.bottom, { maxHeight }],
        { backgroundColor: colors.surface },
      ]}
      testID={testID}>
      {title !== undefined && (
        <View style={styles.header}>
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <AppText variant="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
              {badge}
            </View>
            {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
          </View>
          {onClose && (
            <RoundButton
              icon="close"
              variant="neutral"
              label={t('common.close')}
              onPress={onClose}
              testID="close-panel"
            />
          )}
        </View>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    bottom: 0,
    paddingTop: 16,
    gap: 12,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    // The light outline sets the panel off from the map at night.
    boxShadow: '0 -2px 10px rgba(0, 0, 0, 0.18), 0 0 0 1px rgba(255, 255, 255, 0.12)',
  },
  bottom: { left: 0, right: 0 },
  side: { width: SIDE_PANEL_WIDTH, maxWidth: '55%', maxHeight: '92%' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 20 },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  title: { flexShrink: 1, fontSize: 24, lineHeight: 30 },
  content: { gap: 12, paddingHorizontal: 20 },
});
