import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import type { FillSource } from './Calculation';
import type { FieldName, FieldValues } from './fields';
import { useFields } from './useFields';

type Props = { names: FieldName[]; sources: FillSource[] };

/** One button for each source that has a value for one of the fields in `names`. */
export function FillButtons({ names, sources }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getCodec, setText } = useFields();
  const usefulSources = sources.filter((source) =>
    names.some((name) => name in source.getValues())
  );
  if (usefulSources.length === 0) return null;

  function fillFields(values: FieldValues): void {
    for (const name of names) {
      const value = values[name];
      if (value !== undefined) setText(name, getCodec(name).formatValue(value));
    }
  }

  return (
    <View style={styles.container}>
      <AppText variant="label">{t('flightComputer.fill.title')}</AppText>
      <View style={styles.buttons}>
        {usefulSources.map(({ kind, label, getValues }) => (
          <Touchable
            key={kind}
            onPress={() => fillFields(getValues())}
            style={[styles.button, { backgroundColor: colors.accentTint }]}
            testID={`fill-${kind}`}>
            <AppText variant="captionStrong" color="accent" style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  buttons: { flexDirection: 'row', gap: 6 },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.field,
  },
  label: { textAlign: 'center' },
});
