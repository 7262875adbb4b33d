import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import { PageToastOutlet } from './ToastOutlet';

type Props = PropsWithChildren<{ header?: ReactNode; footer?: ReactNode; testID?: string }>;

/** A page that stays clear of the system bars and the keyboard. Its children supply scrolling. */
export function Screen({ header, footer, children, testID }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    marginTop: insets.top,
    marginBottom: hasTabBar ? 0 : insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
      testID={testID}>
      <View style={[styles.fill, safeAreaStyle]}>
        <View style={styles.column}>
          {header !== undefined && <View style={styles.bar}>{header}</View>}
          <View style={styles.fill}>
            {children}
            <PageToastOutlet />
          </View>
          {footer !== undefined && <View style={styles.bar}>{footer}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  bar: { gap: 8, paddingHorizontal: PAGE_MARGIN, paddingTop: 8, paddingBottom: 10 },
});
