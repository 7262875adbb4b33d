import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { CreditSection } from '@/modules/settings/CreditSection';
import { Disclaimers } from '@/modules/settings/Disclaimers';

import type { StackScreenProps } from '../navigation/routes';

export function LegalScreen({ navigation }: StackScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.links.legal')} onBack={navigation.goBack} />}>
      <ScrollContent>
        <Disclaimers />
        <CreditSection />
      </ScrollContent>
    </Screen>
  );
}
