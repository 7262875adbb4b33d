import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListSection } from '@/components/ui/ListSection';
import { RADIUS } from '@/constants/theme';
import { useServices } from '@/providers/ServicesContext';
import { useTheme } from '@/providers/ThemeContext';

import { useWatch } from './watchStore';

type StepProps = { stepNumber: number; text: string; isDone: boolean };

function PairingStep({ stepNumber, text, isDone }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.step}>
      <View
        accessible
        accessibilityLabel={isDone ? t('common.done') : undefined}
        style={[styles.marker, { backgroundColor: colors[isDone ? 'normalTint' : 'accentTint'] }]}>
        {isDone ? (
          <Icon name="checkmark" size={18} color="normalText" />
        ) : (
          <AppText variant="captionStrong" color="accent">
            {stepNumber}
          </AppText>
        )}
      </View>
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

export function PairingSteps(): ReactElement | null {
  const { t } = useTranslation();
  const { platform } = useServices().watch;
  const status = useWatch((state) => state.pairingStatus);

  if (status === 'unsupported') return null;
  const steps = [
    {
      text: t(`watch.steps.${platform}.pair`),
      isDone: status === 'ready' || status === 'appNotInstalled',
    },
    { text: t(`watch.steps.${platform}.install`), isDone: status === 'ready' },
    { text: t('watch.steps.start'), isDone: false },
    { text: t('watch.steps.stop'), isDone: false },
  ];
  return (
    <ListSection title={t('watch.steps.title')} footnote={t('watch.steps.footnote')}>
      {steps.map((step, index) => (
        <PairingStep key={step.text} stepNumber={index + 1} {...step} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  text: { flex: 1 },
});
