import { createContext, type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';

import type { FieldName, FieldValues } from './fields';
import { useFields } from './useFields';

export type FillSource = { kind: 'leg' | 'metar'; label: string; getValues(): FieldValues };

export const FillSourcesContext = createContext<FillSource[]>([]);

type Props = { names: FieldName[] };

/** One button for each source that has a value for one of the fields in `names`. */
export function FillButtons({ names }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { getCodec, setText } = useFields();
  const sources = useContext(FillSourcesContext).filter((source) =>
    names.some((name) => name in source.getValues())
  );
  if (sources.length === 0) return null;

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
        {sources.map(({ kind, label, getValues }) => (
          <Button
            key={kind}
            label={label}
            variant="tinted"
            onPress={() => fillFields(getValues())}
            style={styles.button}
            testID={`fill-${kind}`}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
});
