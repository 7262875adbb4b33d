import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { Button } from '@/components/ui/Button';

import { PrivacyPolicyPage } from './PrivacyPolicyPage';

/** Opens the policy in a modal, so that it also works in onboarding, which has no navigator. */
export function PrivacyPolicyButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closePolicy = (): void => setIsOpen(false);
  return (
    <>
      <Button
        label={t('privacy.title')}
        icon="shield-checkmark-outline"
        variant="plain"
        onPress={() => setIsOpen(true)}
        testID="open-privacy-policy"
      />
      <Modal
        visible={isOpen}
        animationType="slide"
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'landscape']}
        onRequestClose={closePolicy}>
        <PrivacyPolicyPage onBack={closePolicy} />
      </Modal>
    </>
  );
}
