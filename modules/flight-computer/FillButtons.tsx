import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useTheme } from '@/providers/ThemeContext';

import type { FillSource } from './Calculation';
import type { FieldName, FieldValues } from './fields';
import { useFields } from './useFields';

const ICONS = { leg: 'navigate', metar: 'partly-sunny', result: 'calculator' } as const;

type Props = { names: FieldName[]; sources: FillSource[] };

/** One button for each source that has a value for one of the fields in `names`. */
export function FillButtons({ names, sources }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useWindowLayout();
  const { getCodec, setText } = useFields();
  const usefulSources = sources.filter((source) =>
    names.some((name) => name in source.getValues())
  );
  if (usefulSources.length === 0) return null;
  const hasIcons = usefulSources.length <= (isNarrow ? 1 : 2);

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
            {hasIcons && <Icon name={ICONS[kind]} size={16} />}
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
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: RADIUS.field,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
