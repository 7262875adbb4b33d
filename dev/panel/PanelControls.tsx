import { NIGHT_THEME } from '@/constants/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { Preview } from '../createPreview';

export type SectionProps = { preview: Preview };

export function PanelSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

type ButtonProps = { label: string; isSelected?: boolean; onPress(): void };

export function PanelButton({ label, isSelected = false, onPress }: ButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={[styles.button, isSelected && styles.selectedButton]}>
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
  );
}

const { colors } = NIGHT_THEME;

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { color: colors.secondaryText, fontSize: 12, fontWeight: '600' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { padding: 8, borderRadius: 8, backgroundColor: colors.divider },
  selectedButton: { backgroundColor: colors.accent },
  label: { color: colors.text, fontSize: 13 },
  selectedLabel: { color: colors.onAccent },
});
