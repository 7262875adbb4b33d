import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/providers/ThemeContext';
import type { ReportKind } from '@/services/weather/WeatherSource';

import type { RefreshStatus } from './reportStore';

const MESSAGE_KEYS = {
  loading: 'common.loading',
  offline: 'weather.status.offline',
  failed: 'weather.status.failed',
} as const;

const NOT_ISSUED_KEYS = { METAR: 'weather.status.noMetar', TAF: 'weather.status.noTaf' } as const;

type Props = { kind: ReportKind; status: RefreshStatus };

/** Says why there is no report. */
export function NoReport({ kind, status }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const icon = status === 'updated' ? 'information-circle-outline' : 'cloud-offline-outline';
  return (
    <View style={styles.row} testID={`no-report-${status}`}>
      {status === 'loading' ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name={icon} size={20} color="secondaryText" />
      )}
      <AppText variant="caption" style={styles.message}>
        {t(status === 'updated' ? NOT_ISSUED_KEYS[kind] : MESSAGE_KEYS[status])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  message: { flex: 1 },
});
