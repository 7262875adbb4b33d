import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { type Tone, TONES } from '@/components/ui/tones';
import { MAX_IMPORT_FILE_MB } from '@/constants/limits';
import { RADIUS } from '@/constants/theme';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import { UNKNOWN_TEXT } from '@/services/formatting/quantity';
import type { Flight } from '@/types/flight';

import type { FileOutcome, FileResult } from './importTrackFiles';

type Props = { result: FileResult };
type Appearance = { icon: IconName; tone: Tone };

const SKIPPED: Appearance = { icon: 'remove', tone: 'neutral' };
const FAILED: Appearance = { icon: 'alert', tone: 'warning' };
const APPEARANCES: Record<FileOutcome['status'], Appearance> = {
  added: { icon: 'checkmark', tone: 'normal' },
  duplicate: SKIPPED,
  noFlight: SKIPPED,
  cancelled: SKIPPED,
  invalid: FAILED,
  tooLarge: FAILED,
  unreadable: FAILED,
  saveFailed: FAILED,
};

export function FileResultRow({ result: { fileName, outcome } }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { icon, tone } = APPEARANCES[outcome.status];

  function describeFlight({ startedAt, takeoffAt, fromIdent, toIdent, landings }: Flight): string {
    return t('trackImport.flight', {
      date: formatter.formatDate(takeoffAt ?? startedAt, 'date'),
      from: fromIdent ?? UNKNOWN_TEXT,
      to: toIdent ?? UNKNOWN_TEXT,
      count: landings,
    });
  }

  function describeOutcome(): string[] {
    if (outcome.status === 'added') return outcome.flights.map(describeFlight);
    if (outcome.status !== 'invalid') {
      return [t(`trackImport.skipped.${outcome.status}`, { limit: MAX_IMPORT_FILE_MB })];
    }
    const { code, line, value } = outcome.error;
    return [t(`trackImport.errors.${code}`, { line, value })];
  }

  return (
    <View accessible style={styles.row} testID={`track-import-${outcome.status}`}>
      <View style={[styles.iconCircle, { backgroundColor: colors[TONES[tone].background] }]}>
        <Icon name={icon} size={18} color={TONES[tone].foreground} />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </AppText>
        {describeOutcome().map((description, index) => (
          <AppText key={index} variant="caption" color="secondaryText">
            {description}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  iconCircle: {
    width: 32,
    height: 32,
    marginTop: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  texts: { flex: 1, gap: 2 },
});
