import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useBackButton } from '@/hooks/useBackButton';
import { HealthPermissionCard } from '@/modules/health/HealthPermissionCard';
import { LocationPermissionCard } from '@/modules/position/LocationPermissionCard';
import { Disclaimers } from '@/modules/settings/Disclaimers';
import { LanguageRow } from '@/modules/settings/LanguageRow';
import { PrivacyPolicyButton } from '@/modules/settings/privacy/PrivacyPolicyButton';
import { useSettings } from '@/modules/settings/settingsStore';
import { UnitSection } from '@/modules/settings/UnitSection';

import { StepIndicator } from './onboarding/StepIndicator';
import { WelcomeBanner } from './onboarding/WelcomeBanner';

const STEPS = ['welcome', 'permissions', 'disclaimers'] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useSettings((state) => state.updateSettings);
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];
  const goBack = (): void => setStepIndex(stepIndex - 1);
  useBackButton(stepIndex > 0, goBack);

  const header = (
    <>
      <StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />
      {step !== 'welcome' && <ScreenHeader title={t(`onboarding.${step}`)} onBack={goBack} />}
    </>
  );
  const footer =
    step === 'disclaimers' ? (
      <Button
        label={t('onboarding.accept')}
        onPress={() => updateSettings({ disclaimerAccepted: true })}
        testID="accept-disclaimers"
      />
    ) : (
      <Button
        label={t('onboarding.continue')}
        onPress={() => setStepIndex(stepIndex + 1)}
        testID="onboarding-continue"
      />
    );

  return (
    <Screen header={header} footer={footer} testID="onboarding">
      <ScrollContent key={step}>
        {step === 'welcome' && (
          <>
            <WelcomeBanner />
            <ListSection>
              <LanguageRow />
            </ListSection>
            <UnitSection dimensions={['speed', 'altitude', 'distance']} />
          </>
        )}
        {step === 'permissions' && (
          <>
            <LocationPermissionCard />
            <HealthPermissionCard />
            <PrivacyPolicyButton />
          </>
        )}
        {step === 'disclaimers' && <Disclaimers />}
      </ScrollContent>
    </Screen>
  );
}
