import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/RoundButton';
import { useSettings } from '@/modules/settings/settingsStore';

export function CalloutsButton(): ReactElement {
  const { t } = useTranslation();
  const calloutsOn = useSettings((state) => state.calloutsOn);
  const updateSettings = useSettings((state) => state.updateSettings);
  return (
    <RoundButton
      icon={calloutsOn ? 'volume-high' : 'volume-mute'}
      variant="instrument"
      label={t(calloutsOn ? 'approach.turnCalloutsOff' : 'approach.turnCalloutsOn')}
      onPress={() => updateSettings({ calloutsOn: !calloutsOn })}
      testID="toggle-callouts"
    />
  );
}
