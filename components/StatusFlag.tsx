import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import { AppText } from './ui/AppText';
import { Icon, type IconName } from './ui/Icon';

const TONES = {
  info: { background: 'instrument', foreground: 'onInstrument', icon: 'information-circle' },
  caution: { background: 'caution', foreground: 'onCaution', icon: 'warning' },
  warning: { background: 'warning', foreground: 'onWarning', icon: 'alert-circle' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken; icon: IconName }>;

export type FlagTone = keyof typeof TONES;

export type FlagProps = {
  /** Omits the message. */
  isCompact: boolean;
};

type Props = FlagProps & { tone: FlagTone; title: string; message: string; testID: string };

/** An instrument's flag, in solid colours that read over sky and ground. */
export function StatusFlag({ tone, title, message, isCompact, testID }: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground, icon } = TONES[tone];
  return (
    <View role="alert" style={[styles.flag, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={24} color={foreground} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={foreground} testID={testID}>
          {title}
        </AppText>
        {!isCompact && (
          <AppText variant="caption" color={foreground} style={styles.message}>
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
    paddingRight: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  texts: { flexShrink: 1 },
  message: { fontSize: 13, lineHeight: 17 },
});
