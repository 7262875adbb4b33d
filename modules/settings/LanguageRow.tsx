import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { OptionList } from '@/components/ui/OptionList';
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
        <Dialog title={t('settings.language')} onDismiss={() => setIsChoosing(false)}>
          <OptionList
            options={options}
            value={chosenLanguage ?? 'device'}
            onChange={(value) => {
              updateSettings({ locale: value === 'device' ? null : value });
              setIsChoosing(false);
            }}
            testID="language"
          />
        </Dialog>
      )}
    </>
  );
}
