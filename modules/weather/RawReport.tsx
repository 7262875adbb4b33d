import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';
import { isCancelledTaf } from '@/services/weather/decodeTaf';

import type { ShownReport } from './useStationWeather';

const KIND_PREFIX = /^(METAR|TAF) /;
const TAF_CHANGE_GROUP = / (PROB\d{2}(?: TEMPO| INTER)?|TEMPO|INTER|BECMG|FM\d{6})/g;

type Props = { report: ShownReport<{ undecodedGroups: string[] }> };

/** The report as issued, with a note on whatever the decoded view leaves out. */
export function RawReport({ report: { raw, kind, decoded } }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = raw.replace(KIND_PREFIX, '');
  const problem = kind === 'TAF' && isCancelledTaf(raw) ? 'cancelled' : 'undecoded';
  return (
    <View style={styles.container}>
      {!decoded && <Notice tone="caution" icon="warning" title={t(`weather.status.${problem}`)} />}
      <View style={[styles.box, { backgroundColor: colors.background }]}>
        <AppText variant="mono" selectable style={styles.text} testID={`raw-${kind.toLowerCase()}`}>
          {kind === 'TAF' ? text.replace(TAF_CHANGE_GROUP, '\n$1') : text}
        </AppText>
      </View>
      {decoded && decoded.undecodedGroups.length > 0 && (
        <AppText variant="caption">
          {t('weather.status.undecodedGroups', { groups: decoded.undecodedGroups.join(' ') })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  box: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: RADIUS.field },
  text: { letterSpacing: -0.3 },
});
