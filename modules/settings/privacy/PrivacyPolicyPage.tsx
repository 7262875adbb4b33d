import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { InfoCard } from '@/components/ui/InfoCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useTheme } from '@/providers/ThemeContext';

const SECTIONS = [
  { key: 'location', icon: 'navigate' },
  { key: 'health', icon: 'heart' },
  { key: 'watch', icon: 'watch' },
  { key: 'backups', icon: 'archive' },
  { key: 'tiles', icon: 'map' },
  { key: 'mapVendors', icon: 'phone-portrait' },
  { key: 'weather', icon: 'partly-sunny' },
  { key: 'deletion', icon: 'trash' },
] as const;

type Props = { onBack(): void };

export function PrivacyPolicyPage({ onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen
      header={<ScreenHeader title={t('privacy.title')} onBack={onBack} />}
      testID="privacy-policy">
      <ScrollContent>
        <Card style={[styles.summary, { backgroundColor: colors.accentTint }]}>
          <Icon name="shield-checkmark" size={32} />
          <AppText>{t('privacy.summary')}</AppText>
        </Card>
        {SECTIONS.map(({ key, icon }) => (
          <InfoCard
            key={key}
            icon={icon}
            title={t(`privacy.sections.${key}.title`)}
            message={t(`privacy.sections.${key}.message`)}
            testID={`privacy-${key}`}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
});
