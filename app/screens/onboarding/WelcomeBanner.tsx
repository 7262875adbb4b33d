import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DAY_THEME, RADIUS } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

export function WelcomeBanner(): ReactElement {
  const { t } = useTranslation();
  const markSize = useWindowLayout().isShort ? 84 : 148;
  return (
    <View style={styles.banner}>
      <Image
        source={require('@/assets/images/mark.png')}
        style={{ width: markSize, height: markSize }}
        aria-hidden
      />
      <AppText variant="title" color="onInstrument" role="heading">
        {t('common.appName')}
      </AppText>
      <AppText color="onInstrument" style={styles.tagline}>
        {t('onboarding.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    maxHeight: 420,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 24,
    paddingTop: 8,
    paddingBottom: 24,
    borderRadius: RADIUS.panel,
    backgroundColor: DAY_THEME.colors.accent,
  },
  tagline: { textAlign: 'center' },
});
