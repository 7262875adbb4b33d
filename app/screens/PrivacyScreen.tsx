import type { ReactElement } from 'react';

import { PrivacyPolicyPage } from '@/modules/settings/privacy/PrivacyPolicyPage';

import type { StackScreenProps } from '../navigation/routes';

export function PrivacyScreen({ navigation }: StackScreenProps<'Privacy'>): ReactElement {
  return <PrivacyPolicyPage onBack={navigation.goBack} />;
}
