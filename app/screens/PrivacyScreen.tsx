import type { ReactElement } from 'react';

import { PrivacyPolicyPage } from '@/modules/settings/privacy/PrivacyPolicyPage';

type Props = { navigation: { goBack(): void } };

export function PrivacyScreen({ navigation }: Props): ReactElement {
  return <PrivacyPolicyPage onBack={navigation.goBack} />;
}
