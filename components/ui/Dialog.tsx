import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useTheme } from '@/providers/ThemeContext';

import { AppText } from './AppText';

type Props = PropsWithChildren<{
  title: string;
  message?: string;
  /** Called for Android's back button and for a press outside the dialog. */
  onDismiss(): void;
  /** Stays in view while the children scroll. */
  footer?: ReactNode;
  testID?: string;
}>;

/** A modal card. It is shown for as long as it is mounted. */
export function Dialog({
  title,
  message,
  onDismiss,
  footer,
  children,
  testID,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { isWide } = useWindowLayout();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS drops a modal that opens while another is still fading out.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.card, isWide && styles.wideCard, { backgroundColor: colors.surface }]}
          testID={testID}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
            {children}
          </ScrollView>
          {footer !== undefined && (
            <View style={[styles.footer, { borderColor: colors.divider }]}>{footer}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 20 },
  card: { width: '100%', maxWidth: 420, maxHeight: '86%', borderRadius: RADIUS.panel },
  wideCard: { maxWidth: 500 },
  content: { gap: 12, padding: 20 },
  footer: {
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
