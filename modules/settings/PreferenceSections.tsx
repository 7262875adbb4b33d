import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ui/ListSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { THEME_CHOICES } from '@/types/settings';

import { ChoiceRow } from './ChoiceRow';
import { LanguageRow } from './LanguageRow';
import { useSettings } from './settingsStore';

const THEME_CONTROL_WIDTH = 222;

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const theme = useSettings((state) => state.theme);
  const updateSettings = useSettings((state) => state.updateSettings);
  return (
    <ListSection title={t('settings.display')}>
      <ChoiceRow
        icon="contrast"
        title={t('settings.theme.title')}
        options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={theme}
        onChange={(value) => updateSettings({ theme: value })}
        controlWidth={THEME_CONTROL_WIDTH}
        isProportional
        testID="theme"
      />
      <LanguageRow />
    </ListSection>
  );
}

export function InFlightSection(): ReactElement {
  const { t } = useTranslation();
  const { calloutsOn, autoRecordOn, updateSettings } = useSettings((state) => state);
  return (
    <ListSection title={t('settings.inFlight')}>
      <SwitchRow
        icon="volume-high-outline"
        title={t('settings.callouts')}
        subtitle={t('settings.calloutsHint')}
        isOn={calloutsOn}
        onChange={(isOn) => updateSettings({ calloutsOn: isOn })}
        testID="callouts-switch"
      />
      <SwitchRow
        icon="radio-button-on"
        title={t('settings.autoRecord')}
        subtitle={t('settings.autoRecordHint')}
        isOn={autoRecordOn}
        onChange={(isOn) => updateSettings({ autoRecordOn: isOn })}
        testID="auto-record-switch"
      />
    </ListSection>
  );
}
