import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';
import { Touchable } from './Touchable';

type Props = {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  isFloating?: boolean;
  testID?: string;
};

/** A banner that states a condition and, where there is one, the remedy. */
export function Notice({
  tone,
  icon,
  title,
  message,
  action,
  isFloating = false,
  testID,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor: colors[background] },
        isFloating && styles.floating,
      ]}
      testID={testID}>
      <Icon name={icon} color={foreground} />
      <View style={[styles.body, !isFloating && styles.wrapping]}>
        <View style={[styles.texts, !isFloating && styles.wrappingTexts]}>
          <AppText variant="captionStrong">{title}</AppText>
          {message !== undefined && (
            <AppText variant="caption" color="text" style={styles.message}>
              {message}
            </AppText>
          )}
        </View>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={[styles.action, isFloating && styles.floatingAction]}
            testID={testID && `${testID}-action`}>
            <AppText variant="captionStrong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: 10 },
  // On a page a long action moves below the text. Over the map the notice keeps its height.
  wrapping: { flexWrap: 'wrap' },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 0, paddingVertical: 10 },
  wrappingTexts: { flexBasis: 160 },
  message: { fontSize: 13, lineHeight: 17 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  floatingAction: { maxWidth: '42%' },
  actionLabel: { textAlign: 'right' },
});
