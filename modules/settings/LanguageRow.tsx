import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { OptionPills } from '@/components/ui/OptionPills';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { LANGUAGES } from '@/types/settings';

import { LANGUAGE_NAMES } from './languageNames';
import { useSettings } from './settingsStore';
import { useLanguage } from './useLanguage';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const chosenLanguage = useSettings((state) => state.locale);
  const updateSettings = useSettings((state) => state.updateSettings);
  const [isChoosing, setIsChoosing] = useState(false);
  const closeDialog = (): void => setIsChoosing(false);

  const options = [
    { value: 'device', label: t('settings.deviceLanguage') } as const,
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];

  return (
    <>
      <ListRow
        icon="language"
        title={t('settings.language')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsChoosing(true)}
        testID="language-row"
      />
      {isChoosing && (
        <Dialog
          title={t('settings.language')}
          onDismiss={closeDialog}
          footer={<Button label={t('common.cancel')} variant="plain" onPress={closeDialog} />}>
          <View role="radiogroup" accessibilityLabel={t('settings.language')} style={styles.grid}>
            <OptionPills
              variant="chip"
              pillStyle={styles.option}
              options={options}
              value={chosenLanguage ?? 'device'}
              onChange={(value) => {
                updateSettings({ locale: value === 'device' ? null : value });
                closeDialog();
              }}
              testID="language"
            />
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: { flexGrow: 1, flexBasis: 112, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
});
